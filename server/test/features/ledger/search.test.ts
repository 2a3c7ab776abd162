import { describe, expect } from 'vitest';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
} from '../../../dev/factories/watches.js';
import { getBody, getIds, listIds, listItems } from '../../support/api-reads.js';
import { getSequentialTime } from '../../support/dates.js';
import { test } from '../../support/fixtures.js';

describe('entries', () => {
  test('an entry holds the public fields and no others', async ({ pool, visitor }) => {
    const reportedAt = getSequentialTime(0);
    const fields = { brand: 'Omega', model: 'Seamaster', stolenOn: '2024-12-30', region: 'Lyon' };
    const { theftReportId: id } = await createStolenWatch(pool, {
      ...fields,
      serial: 'AB1234CD',
      reportedAt,
    });

    const expectedEntry = {
      ...fields,
      id,
      serialMasked: 'AB••••CD',
      reportedAt: reportedAt.toISOString(),
    };
    expect(await listItems(visitor, '/ledger')).toEqual([expectedEntry]);
    expect(await getBody(visitor, `/ledger/${id}`)).toEqual(expectedEntry);
  });

  test('verified and recovered watches are not listed', async ({ pool, visitor }) => {
    await createVerifiedWatch(pool);
    await createRecoveredWatch(pool);

    expect(await listIds(visitor, '/ledger')).toEqual([]);
  });

  test('a closed report has no detail', async ({ pool, visitor }) => {
    const { theftReportId } = await createRecoveredWatch(pool);

    await visitor.get(`/ledger/${theftReportId}`).expect(404);
  });

  test('the newest report comes first', async ({ pool, visitor }) => {
    for (const index of [1, 2, 0]) {
      await createStolenWatch(pool, { model: `M${index}`, reportedAt: getSequentialTime(index) });
    }

    const entries = await listItems(visitor, '/ledger', { limit: 2 });

    expect(entries.map((entry) => entry.model)).toEqual(['M2', 'M1', 'M0']);
  });

  test('reports of the same instant are each paged once', async ({ pool, visitor }) => {
    const reportedAt = getSequentialTime(0);
    const watches = await Promise.all(
      Array.from({ length: 5 }, () => createStolenWatch(pool, { reportedAt })),
    );

    const entries = await listItems(visitor, '/ledger', { limit: 2 });

    expect(getIds(entries).sort()).toEqual(watches.map((watch) => watch.theftReportId).sort());
  });

  test('the ledger must not be cached', async ({ visitor }) => {
    await visitor.get('/ledger').expect(200).expect('Cache-Control', 'no-store');
  });
});

describe('search', () => {
  const watches = [
    { brand: 'Omega', model: 'Seamaster', serial: 'AB1234CD' },
    { brand: 'Omega', model: 'Speedmaster' },
    { brand: 'Rolex', model: 'Sea-Dweller' },
    { brand: 'Audemars Piguet', model: 'Royal Oak' },
    { brand: 'A. Lange & Söhne', model: 'Datograph' },
    { brand: 'Bell & Ross', model: 'Diver' },
  ];

  test.for([
    [{ q: 'OMEGA' }, ['Seamaster', 'Speedmaster']],
    [{ q: 'omega sea' }, ['Seamaster']],
    [{ q: 'sea' }, ['Sea-Dweller', 'Seamaster']],
    [{ q: 'AP' }, ['Royal Oak']],
    [{ q: 'oak ap' }, ['Royal Oak']],
    [{ q: 'Lange & Soehne' }, ['Datograph']],
    [{ q: 'Lange & Soehne Datograph' }, ['Datograph']],
    [{ q: 'Lange & Soehne Saxonia' }, []],
    [{ q: 'diver bell and ross' }, ['Diver']],
    [{ q: 'Ω' }, ['Seamaster', 'Speedmaster']],
    [{ q: '%' }, []],
    [{ brand: 'ap' }, ['Royal Oak']],
    [{ model: 'sea dweller' }, ['Sea-Dweller']],
    [{ brand: 'Omega', q: 'speedmaster' }, ['Speedmaster']],
    [{ brand: 'Omega', q: 'S/N: ab-12 34cd' }, ['Seamaster']],
    [{ brand: 'Omega', model: 'Speedmaster', q: 'AB1234CD' }, ['Seamaster']],
    [{ q: 'AB1234CD' }, []],
    [{ brand: 'Rolex', q: 'AB1234CD' }, []],
    [{ brand: 'Omega', q: 'AB1234' }, []],
    [{ brand: 'Omega', q: 'AB••••CD' }, []],
  ])('%j finds %j', async ([query, expectedModels], { pool, visitor }) => {
    await Promise.all(watches.map((watch) => createStolenWatch(pool, watch)));

    const entries = await listItems(visitor, '/ledger', query);

    expect(entries.map((entry) => entry.model).sort()).toEqual(expectedModels);
  });

  test('the serial of a recovered watch finds nothing', async ({ pool, visitor }) => {
    const { brand, serial } = await createRecoveredWatch(pool);

    expect(await listIds(visitor, '/ledger', { brand, q: serial })).toEqual([]);
  });

  test('an entry that matches by serial and by model is listed once', async ({ pool, visitor }) => {
    const { brand, theftReportId } = await createStolenWatch(pool, {
      model: 'Seamaster 300 Ref. 210',
      serial: '300210',
    });

    expect(await listIds(visitor, '/ledger', { brand, q: '300 210' })).toEqual([theftReportId]);
  });
});
