import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { submitApplication, uploadDocument } from '../../support/api-actions.js';
import { getOwnBusiness } from '../../support/api-reads.js';
import { test } from '../../support/role-fixtures.js';

const application = { name: 'Hartwell Vintage', regNumber: '08841276', city: 'London' };
const SUBMITTED_STATUSES = ['pending_payment', 'under_review', 'verified', 'lapsed'];

describe('starting an application', () => {
  test('it can be resumed with its fields and documents', async ({ member }) => {
    const { body: business } = await member.post('/businesses').send(application).expect(201);
    const { body: document } = await uploadDocument(member, business).expect(201);

    expect(await getOwnBusiness(member)).toMatchObject({
      ...application,
      status: 'applied',
      documents: [document],
    });
  });

  test('an account has at most one business', async ({ pool, user, member }) => {
    await createBusiness(pool, { owner: user, status: 'rejected' });

    await member.post('/businesses').send(application).expect(409);
  });

  test.for(Object.keys(application))('a blank %s is refused', async (fieldName, { member }) => {
    const { body } = await member.post('/businesses').send({ ...application, [fieldName]: '  ' });

    expect(Object.keys(body.error.fieldErrors)).toEqual([fieldName]);
  });
});

describe('documents', () => {
  test('a document can be removed before submission', async ({ pool, user, member }) => {
    const business = await createBusiness(pool, { owner: user, status: 'applied' });
    const { body: document } = await uploadDocument(member, business);

    await member.delete(`/businesses/${business.id}/documents/${document.id}`).expect(204);

    expect(await getOwnBusiness(member)).toMatchObject({ documents: [] });
  });

  test('a document cannot be removed after submission', async ({ pool, user, member }) => {
    const business = await createBusiness(pool, { owner: user, status: 'applied' });
    const { body } = await submitApplication(member, business);

    await member.delete(`/businesses/${business.id}/documents/${body.documents[0].id}`).expect(409);
  });

  test.for(SUBMITTED_STATUSES)(
    'a %s business cannot add one',
    async (status, { pool, user, member }) => {
      const business = await createBusiness(pool, { owner: user, status });

      await uploadDocument(member, business).expect(409);
    },
  );
});

describe('submission', () => {
  test('a complete application waits for payment', async ({ pool, user, member }) => {
    const business = await createBusiness(pool, { owner: user, status: 'applied' });

    const { body } = await submitApplication(member, business);

    expect(body.status).toBe('pending_payment');
  });

  test.for(['identity', 'business'])(
    'the %s document alone is not enough',
    async (kind, { pool, user, member }) => {
      const business = await createBusiness(pool, { owner: user, status: 'applied' });
      await uploadDocument(member, business, kind).expect(201);

      await member.post(`/businesses/${business.id}/submit`).expect(400);
    },
  );

  test('a rejected application returns to review without a payment', async ({
    pool,
    user,
    member,
  }) => {
    const business = await createBusiness(pool, {
      owner: user,
      status: 'rejected',
      rejectReason: 'Blurred.',
    });

    const { body } = await submitApplication(member, business);

    expect(body).toMatchObject({ status: 'under_review', rejectReason: null });
  });

  test.for(SUBMITTED_STATUSES)(
    'a %s business cannot be submitted',
    async (status, { pool, user, member }) => {
      const { id } = await createBusiness(pool, { owner: user, status });

      await member.post(`/businesses/${id}/submit`).expect(409);
    },
  );
});
