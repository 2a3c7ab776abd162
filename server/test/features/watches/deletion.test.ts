import { describe, expect } from 'vitest';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import { payForWatch, uploadProof } from '../../support/api-actions.js';
import { checkCode, checkSerial } from '../../support/api-reads.js';
import { listStoredFiles } from '../../support/images.js';
import { decideWatch } from '../../support/moderation-actions.js';
import { test } from '../../support/role-fixtures.js';
import { expireRecentAuthentication } from '../../support/sessions.js';

describe('DELETE /watches/:id', () => {
  test.for(['draft', 'pending_payment', 'pending_review', 'rejected'])(
    'a %s watch is deleted without a password',
    async (status, { pool, user, member }) => {
      const { id } = await createWatch(pool, { owner: user, status });
      await expireRecentAuthentication(pool, user);

      await member.delete(`/watches/${id}`).expect(204);

      await member.get(`/watches/${id}`).expect(404);
    },
  );

  test.for([
    ['verified', createVerifiedWatch],
    ['recovered', createRecoveredWatch],
  ] as const)(
    'a %s watch needs a recent password entry',
    async ([, createCertifiedWatch], { pool, user, member }) => {
      const { id } = await createCertifiedWatch(pool, { owner: user });
      await expireRecentAuthentication(pool, user);

      const { body } = await member.delete(`/watches/${id}`).expect(403);

      expect(body.error.code).toBe('reauthentication_required');
    },
  );

  test('a stolen watch is refused until it is marked recovered', async ({ pool, user, member }) => {
    const { id } = await createStolenWatch(pool, { owner: user });
    await member.delete(`/watches/${id}`).expect(409, /until you mark it recovered/);

    await member.post(`/watches/${id}/recovered`).expect(200);

    await member.delete(`/watches/${id}`).expect(204);
  });

  test('the owner of a certified watch gets a mail', async ({ pool, user, member, server }) => {
    const { id } = await createVerifiedWatch(pool, { owner: user });

    await member.delete(`/watches/${id}`).expect(204);
    await server.runPendingJobs();

    expect(server.sentMail).toMatchObject([
      { recipient: user.email, subject: expect.stringContaining('deleted') },
    ]);
  });

  test('the proof files are deleted', async ({ pool, user, member, server }) => {
    const watch = await createWatch(pool, { owner: user });
    await uploadProof(member, watch).expect(201);
    expect(await listStoredFiles(server)).not.toEqual([]);

    await member.delete(`/watches/${watch.id}`).expect(204);
    await server.runPendingJobs();

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('after a sale the serial is registered, but the old certificate is not', async ({
    pool,
    user,
    member,
    moderator,
    visitor,
    createClient,
  }) => {
    const soldWatch = await createVerifiedWatch(pool);
    await createClient(soldWatch.owner).delete(`/watches/${soldWatch.id}`).expect(204);

    const boughtWatch = await createWatch(pool, {
      owner: user,
      serial: soldWatch.serial,
      status: 'pending_payment',
    });
    await payForWatch(member, boughtWatch).expect(200);
    await decideWatch(moderator, 'approve', boughtWatch).expect(204);

    expect(await checkSerial(visitor, boughtWatch)).toMatchObject({ result: 'registered' });
    expect(await checkCode(visitor, soldWatch.code)).toMatchObject({ result: 'no_record' });
  });
});
