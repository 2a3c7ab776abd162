import { describe, expect } from 'vitest';
import { createVerifiedWatch, createWatch } from '../../../dev/factories/watches.js';
import { getBody, getOwnWatch, listIds } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { getSequentialTime } from '../../support/dates.js';
import { test } from '../../support/role-fixtures.js';

const omega = { brand: 'Omega', model: 'Seamaster', serial: 'AB1234CD' };

function postDraft(client: Client, fields: object = {}) {
  return client.post('/watches').send({ ...omega, ...fields });
}

describe('GET /watches', () => {
  test('a new member has no watches', async ({ pool, member }) => {
    await createWatch(pool);

    expect(await getBody(member, '/watches')).toEqual({ items: [], nextCursor: null });
  });

  test('the newest watch comes first', async ({ pool, user, member }) => {
    const older = await createWatch(pool, { owner: user, createdAt: getSequentialTime(0) });
    const newer = await createWatch(pool, { owner: user, createdAt: getSequentialTime(1) });

    expect(await listIds(member, '/watches', { limit: 1 })).toEqual([newer.id, older.id]);
  });
});

describe('POST /watches', () => {
  test('the serial is stored normalized', async ({ member }) => {
    const { body } = await postDraft(member, { serial: 'ab-12 34cd' }).expect(201);

    expect(body).toMatchObject({ serial: 'AB1234CD', serialMasked: 'AB••••CD' });
  });

  test('a new watch is a draft, whatever the request says', async ({ member }) => {
    const { body } = await postDraft(member, { status: 'verified' });

    expect(body).toMatchObject({ status: 'draft', certificate: null });
  });

  test.for([
    ['jlc', 'Jaeger-LeCoultre'],
    ['Brietling', 'Brietling'],
  ])('the brand %s is stored as %s', async ([brand, expectedBrand], { member }) => {
    const { body } = await postDraft(member, { brand });

    expect(body.brand).toBe(expectedBrand);
  });

  test.for([{ serial: 'unknown' }, { model: ' ' }, { year: 2999 }, { year: 68 }])(
    '%j is refused by field name',
    async (fields, { member }) => {
      const { body } = await postDraft(member, fields).expect(400);

      expect(Object.keys(body.error.fieldErrors)).toEqual(Object.keys(fields));
    },
  );

  test.for(['brand', 'model', 'referenceNo'])(
    'the %s cannot reveal the serial',
    async (fieldName, { member }) => {
      const { body } = await postDraft(member, { [fieldName]: 'Diver ab-1234-cd' }).expect(400);

      expect(body.error.fieldErrors).toHaveProperty(fieldName);
    },
  );

  test('the same owner’s second attempt is refused before payment', async ({
    pool,
    user,
    member,
  }) => {
    await createVerifiedWatch(pool, { ...omega, owner: user });

    const { body } = await postDraft(member, { brand: 'OMEGA', serial: 'ab 1234 cd' }).expect(409);

    expect(body.error.code).toBe('duplicate_watch');
  });

  test('the same serial under another brand is another watch', async ({ member }) => {
    await postDraft(member).expect(201);

    await postDraft(member, { brand: 'Rolex' }).expect(201);
  });
});

describe('PATCH /watches/:id', () => {
  test('a change keeps the fields that it omits', async ({ member }) => {
    const { body: draft } = await postDraft(member, { referenceNo: '2531.80', year: 1998 });

    await member.patch(`/watches/${draft.id}`).send({ model: 'Speedmaster' }).expect(200);

    expect(await getOwnWatch(member, draft)).toEqual({ ...draft, model: 'Speedmaster' });
  });

  test('the optional fields can be cleared', async ({ member }) => {
    const { body: draft } = await postDraft(member, { referenceNo: '2531.80', year: 1998 });

    const { body } = await member
      .patch(`/watches/${draft.id}`)
      .send({ referenceNo: '', year: null });

    expect(body).toMatchObject({ referenceNo: null, year: null });
  });

  test('the serial cannot become one that the stored model reveals', async ({ member }) => {
    const { body: draft } = await postDraft(member, { model: 'Seamaster 512348' });

    await member.patch(`/watches/${draft.id}`).send({ serial: '512348' }).expect(400);
  });

  test('the serial cannot become that of the owner’s other watch', async ({
    pool,
    user,
    member,
  }) => {
    const { serial } = await createWatch(pool, { owner: user });
    const { body: draft } = await postDraft(member);

    await member.patch(`/watches/${draft.id}`).send({ serial }).expect(409);
  });
});
