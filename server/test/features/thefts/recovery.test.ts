import { describe, expect } from 'vitest';
import { createStolenWatch, type FactoryStolenWatch } from '../../../dev/factories/watches.js';
import { reportTheft } from '../../support/api-actions.js';
import { checkSerial, getOwnWatch, listIds } from '../../support/api-reads.js';
import { decideTheftReport } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';
import { expireRecentAuthentication } from '../../support/sessions.js';

const test = baseTest.extend<{ watch: FactoryStolenWatch }>({
  watch: async ({ pool, user }, use) => use(await createStolenWatch(pool, { owner: user })),
});

describe('marking a watch recovered', () => {
  test('makes the check read registered', async ({ member, visitor, watch }) => {
    await member.post(`/watches/${watch.id}/recovered`).expect(200);

    expect(await checkSerial(visitor, watch)).toMatchObject({ result: 'registered' });
  });

  test('needs a recent password entry', async ({ pool, user, member, visitor, watch }) => {
    await expireRecentAuthentication(pool, user);

    await member.post(`/watches/${watch.id}/recovered`).expect(403, /reauthentication_required/);

    expect(await checkSerial(visitor, watch)).toMatchObject({ result: 'stolen' });
  });

  test('sends the owner a mail', async ({ user, member, server, watch }) => {
    await member.post(`/watches/${watch.id}/recovered`).expect(200);
    await server.runPendingJobs();

    expect(server.sentMail).toMatchObject([
      { recipient: user.email, subject: expect.stringContaining('recovered') },
    ]);
  });

  test('and reporting it again leaves one open report', async ({ member, visitor, watch }) => {
    await member.post(`/watches/${watch.id}/recovered`).expect(200);
    await member.post(`/watches/${watch.id}/confirm-recovery`).expect(200);

    const { body } = await reportTheft(member, watch).expect(200);

    expect(await listIds(visitor, '/ledger')).toEqual([body.theftReport.id]);
  });
});

describe('a moderator who closes a theft report', () => {
  test('makes its watch recovered', async ({ member, moderator, watch }) => {
    await decideTheftReport(moderator, 'close', { id: watch.theftReportId }).expect(204);

    expect(await getOwnWatch(member, watch)).toMatchObject({
      status: 'recovered',
      theftReport: null,
    });
  });

  test('turns an ownerless one into no_record', async ({ member, moderator, visitor, watch }) => {
    await member.delete('/me').expect(204);

    await decideTheftReport(moderator, 'close', { id: watch.theftReportId }).expect(204);

    expect(await checkSerial(visitor, watch)).toMatchObject({ result: 'no_record' });
  });

  test('cannot clear a second theft through the first report', async ({
    member,
    moderator,
    watch,
  }) => {
    await member.post(`/watches/${watch.id}/recovered`).expect(200);
    await reportTheft(member, watch).expect(200);

    await decideTheftReport(moderator, 'close', { id: watch.theftReportId }).expect(409);

    expect(await getOwnWatch(member, watch)).toMatchObject({ status: 'stolen' });
  });
});
