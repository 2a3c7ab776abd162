import { describe, expect } from 'vitest';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import { checkSerial } from '../../support/api-reads.js';
import { test } from '../../support/role-fixtures.js';

const omega = { brand: 'Omega', serial: 'AB1234CD' };

describe('matching', () => {
  test('an alias and a pasted serial find the stolen watch', async ({ pool, visitor }) => {
    await createStolenWatch(pool, { brand: 'Audemars Piguet', serial: '512348' });

    const check = await checkSerial(visitor, { brand: 'ap', serial: 'N° 512’348' });

    expect(check).toMatchObject({
      result: 'stolen',
      query: { brand: 'Audemars Piguet', serialMasked: '••••48' },
    });
  });

  test.for(['AB1234', 'B1234CD', 'AB1234CD5'])(
    'the partial match %s gives no_record',
    async (serial, { pool, visitor }) => {
      await createStolenWatch(pool, omega);

      expect(await checkSerial(visitor, { ...omega, serial })).toMatchObject({
        result: 'no_record',
      });
    },
  );

  test('an ownerless theft report takes precedence over a verified watch', async ({
    pool,
    user,
    member,
    visitor,
  }) => {
    await createStolenWatch(pool, { ...omega, owner: user });
    await member.delete('/me').expect(204);
    await createVerifiedWatch(pool, omega);

    expect(await checkSerial(visitor, omega)).toMatchObject({ result: 'stolen' });
  });

  test('a disputed registration does not change the result', async ({ pool, visitor }) => {
    await createVerifiedWatch(pool, { ...omega, model: 'Seamaster' });
    await createWatch(pool, {
      ...omega,
      model: 'De Ville',
      status: 'pending_review',
      isDisputed: true,
    });

    expect(await checkSerial(visitor, omega)).toMatchObject({
      result: 'registered',
      watch: { model: 'Seamaster' },
    });
  });

  test('a check by serial does not reveal the certificate code', async ({ pool, visitor }) => {
    const watch = await createVerifiedWatch(pool);

    expect(JSON.stringify(await checkSerial(visitor, watch))).not.toContain(watch.code);
  });

  test('concurrent checks each get their own result', async ({ pool, visitor }) => {
    const watches = [await createStolenWatch(pool), omega, await createVerifiedWatch(pool)];

    const checks = await Promise.all(
      [...watches, ...watches].map((watch) => checkSerial(visitor, watch)),
    );

    const expectedResults = ['stolen', 'no_record', 'registered'];
    expect(checks.map((check) => check.result)).toEqual([...expectedResults, ...expectedResults]);
  });

  test('a result must not be cached', async ({ visitor }) => {
    await visitor.get('/check').query(omega).expect(200).expect('Cache-Control', 'no-store');
  });

  test.for([
    {},
    { brand: 'Omega' },
    { serial: 'AB1234CD' },
    { brand: '--', serial: 'AB1234CD' },
    { brand: 'Omega', serial: 'unknown' },
    { ...omega, code: 'K7M2X9QRT4' },
  ])('the query %j is an error, not a result', async (query, { visitor }) => {
    await visitor.get('/check').query(query).expect(400);
  });
});

describe('hasSimilarStolenSerial', () => {
  const stolenWatch = { brand: 'Omega', serial: '0510I48' };

  test.for(['O51OI48', '0510148', '05I0I48', '510I48', '000510I48'])(
    '%s is similar to 0510I48, and shows nothing of its report',
    async (serial, { pool, visitor }) => {
      await createStolenWatch(pool, stolenWatch);

      expect(await checkSerial(visitor, { ...stolenWatch, serial })).toMatchObject({
        result: 'no_record',
        hasSimilarStolenSerial: true,
        watch: null,
        theftReport: null,
      });
    },
  );

  test.for([
    { serial: '0510I49' },
    { serial: '0S10I48' },
    { serial: '0510I4B' },
    { serial: '0510L48' },
    { serial: '0510I480' },
    { brand: 'Rolex' },
  ])('%j is not similar to Omega 0510I48', async (difference, { pool, visitor }) => {
    await createStolenWatch(pool, stolenWatch);

    const check = await checkSerial(visitor, { ...stolenWatch, ...difference });

    expect(check.hasSimilarStolenSerial).toBe(false);
  });

  test('a closed report does not set it', async ({ pool, visitor }) => {
    await createRecoveredWatch(pool, stolenWatch);

    const check = await checkSerial(visitor, { ...stolenWatch, serial: '510148' });

    expect(check.hasSimilarStolenSerial).toBe(false);
  });

  test('an exact match does not set it', async ({ pool, visitor }) => {
    const watch = await createStolenWatch(pool);

    expect(await checkSerial(visitor, watch)).toMatchObject({ hasSimilarStolenSerial: false });
  });
});

describe('unlisted brands', () => {
  test('a misspelled brand gets a suggestion and is not corrected', async ({ pool, visitor }) => {
    const watch = await createStolenWatch(pool, { brand: 'Breitling' });

    expect(await checkSerial(visitor, { ...watch, brand: 'Brietling' })).toMatchObject({
      result: 'no_record',
      query: { brand: 'Brietling' },
      isBrandUnlisted: true,
      brandSuggestions: ['Breitling'],
    });
  });

  test('a watch of an unlisted brand is found under its key', async ({ pool, visitor }) => {
    const watch = await createStolenWatch(pool, { brand: 'Atelier Wén' });

    expect(await checkSerial(visitor, { ...watch, brand: 'atelier-wen' })).toMatchObject({
      result: 'stolen',
      isBrandUnlisted: true,
    });
  });
});
