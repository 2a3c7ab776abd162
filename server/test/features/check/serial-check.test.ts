import { describe, expect } from 'vitest';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import { test } from '../../support/fixtures.js';

const omega = { brand: 'Omega', serial: 'AB1234CD' };

describe('GET /check by brand and serial', () => {
  test('a verified watch is registered, with its serial masked', async ({ pool, visitor }) => {
    await createVerifiedWatch(pool, omega);

    const { body } = await visitor.get('/check').query(omega).expect(200);

    expect(body).toMatchObject({
      result: 'registered',
      watch: { brand: 'Omega', model: 'Seamaster', serialMasked: 'AB••••CD' },
    });
  });

  test('a recovered watch is registered', async ({ pool, visitor }) => {
    await createRecoveredWatch(pool, omega);

    const { body } = await visitor.get('/check').query(omega);

    expect(body).toMatchObject({ result: 'registered', theftReport: null });
  });

  test('an open theft report gives stolen, with date and region', async ({ pool, visitor }) => {
    const theftReport = { stolenOn: '2027-01-06', region: 'Paris, France' };
    await createStolenWatch(pool, { ...omega, ...theftReport });

    const { body } = await visitor.get('/check').query(omega);

    expect(body).toMatchObject({ result: 'stolen', theftReport });
  });

  test('a theft report of a deleted account gives stolen', async ({ pool, visitor }) => {
    const watch = await createStolenWatch(pool, omega);
    await pool.query('DELETE FROM users WHERE id = $1', [watch.owner.id]);

    const { body } = await visitor.get('/check').query(omega);

    expect(body.result).toBe('stolen');
  });

  test.for(['draft', 'pending_payment', 'pending_review', 'rejected'])(
    'a %s watch gives no_record',
    async (status, { pool, visitor }) => {
      await createWatch(pool, { ...omega, status });

      const { body } = await visitor.get('/check').query(omega);

      expect(body).toMatchObject({ result: 'no_record', watch: null });
    },
  );

  test('the same serial under another brand gives no_record', async ({ pool, visitor }) => {
    await createStolenWatch(pool, omega);

    const { body } = await visitor.get('/check').query({ ...omega, brand: 'Rolex' });

    expect(body.result).toBe('no_record');
  });

  test('a repeated parameter is refused by name', async ({ visitor }) => {
    const { body } = await visitor.get('/check?brand=Omega&serial=1234&serial=5678').expect(400);

    expect(body.error.message).toContain('serial');
  });
});
