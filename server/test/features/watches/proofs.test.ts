import { expect } from 'vitest';
import { createWatch } from '../../../dev/factories/watches.js';
import { submitWatch, uploadProof } from '../../support/api-actions.js';
import { getOwnWatch } from '../../support/api-reads.js';
import { listStoredFiles } from '../../support/images.js';
import { test } from '../../support/role-fixtures.js';

test('a watch without a proof cannot be submitted', async ({ pool, user, member }) => {
  const { id } = await createWatch(pool, { owner: user });

  const { body } = await member.post(`/watches/${id}/submit`).expect(400);

  expect(body.error.fieldErrors).toHaveProperty('proofs');
});

test('of six concurrent uploads, five are kept', async ({ pool, user, member }) => {
  const watch = await createWatch(pool, { owner: user });

  const responses = await Promise.all(Array.from({ length: 6 }, () => uploadProof(member, watch)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 409]);
  expect((await getOwnWatch(member, watch)).proofs).toHaveLength(5);
});

test('removing a proof deletes its files', async ({ pool, user, member, server }) => {
  const watch = await createWatch(pool, { owner: user });
  const { body: proof } = await uploadProof(member, watch).expect(201);

  await member.delete(`/watches/${watch.id}/proofs/${proof.id}`).expect(204);
  await server.runPendingJobs();

  expect(await listStoredFiles(server)).toEqual([]);
});

test('the proof of a submitted watch cannot be removed through a draft', async ({
  pool,
  user,
  member,
}) => {
  const draft = await createWatch(pool, { owner: user });
  const { body: submittedWatch } = await submitWatch(
    member,
    await createWatch(pool, { owner: user }),
  );

  await member.delete(`/watches/${draft.id}/proofs/${submittedWatch.proofs[0].id}`);

  expect(await getOwnWatch(member, submittedWatch)).toEqual(submittedWatch);
});
