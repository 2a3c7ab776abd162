import { expect } from 'vitest';
import { createBusiness } from '../../dev/factories/businesses.js';
import { createVerifiedWatch } from '../../dev/factories/watches.js';
import {
  payForListing,
  payForWatch,
  postStoryWithImage,
  reportTarget,
  reportTheft,
  submitApplication,
  submitWatch,
} from '../support/api-actions.js';
import { checkCode, checkSerial, getOwnWatch, listIds, listItems } from '../support/api-reads.js';
import { test } from '../support/role-fixtures.js';

test('a new member registers a watch whose certificate reads registered', async ({
  visitor,
  moderator,
  createClient,
}) => {
  const { body: session } = await visitor
    .post('/auth/signup')
    .send({ email: 'elena@lugmark.test', password: 'correct horse', displayName: 'Elena' })
    .expect(201);
  const owner = createClient(session);
  const { body: watch } = await owner
    .post('/watches')
    .send({ brand: 'Omega', model: 'Seamaster', serial: 'ab-12 34cd' })
    .expect(201);
  await submitWatch(owner, watch);
  await payForWatch(owner, watch).expect(200);
  const [queuedId] = await listIds(moderator, '/moderation/watches');
  await moderator.post(`/moderation/watches/${queuedId}/approve`).expect(204);

  const { certificate } = await getOwnWatch(owner, watch);

  expect(await checkCode(visitor, certificate.code)).toMatchObject({
    result: 'registered',
    watch: { serialMasked: 'AB••••CD' },
  });
});

test('a watch that is stolen, recovered and deleted gives no_record', async ({
  pool,
  user,
  member,
  visitor,
}) => {
  const watch = await createVerifiedWatch(pool, { owner: user });
  await reportTheft(member, watch).expect(200);
  await member.post(`/watches/${watch.id}/recovered`).expect(200);
  await member.post(`/watches/${watch.id}/confirm-recovery`).expect(200);
  await member.delete(`/watches/${watch.id}`).expect(204);

  expect(await checkSerial(visitor, watch)).toMatchObject({ result: 'no_record' });
});

test('a business is listed after a declined payment, a rejection and a correction', async ({
  member,
  moderator,
  visitor,
}) => {
  const { body: business } = await member
    .post('/businesses')
    .send({ name: 'Hartwell Vintage', regNumber: '0884', city: 'London' })
    .expect(201);
  await submitApplication(member, business);
  await payForListing(member, business, { status: 'failed' }).expect(200);
  await payForListing(member, business).expect(200);
  await moderator
    .post(`/moderation/businesses/${business.id}/reject`)
    .send({ reason: 'The number is incomplete.' })
    .expect(204);
  await member.patch(`/businesses/${business.id}`).send({ regNumber: '08841276' }).expect(200);
  await member.post(`/businesses/${business.id}/submit`).expect(200);
  const [queuedId] = await listIds(moderator, '/moderation/businesses');
  await moderator.post(`/moderation/businesses/${queuedId}/approve`).expect(204);

  expect(await listIds(visitor, '/directory', { q: 'hartwell' })).toEqual([business.id]);
});

test('a story that is reported and removed leaves the feed', async ({
  pool,
  member,
  moderator,
  createClient,
}) => {
  const { owner } = await createBusiness(pool);
  const { body: story } = await postStoryWithImage(createClient(owner)).expect(201);
  await reportTarget(member, { type: 'story', id: story.id }).expect(201);
  const [review] = await listItems(moderator, '/moderation/reports');
  await moderator
    .post(`/moderation/reports/${review.targetId}/remove`)
    .send({ reason: 'Spam.' })
    .expect(204);

  expect(await listIds(member, '/stories')).toEqual([]);
});
