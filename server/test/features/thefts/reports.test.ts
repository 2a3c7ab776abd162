import { describe, expect, onTestFinished, vi } from 'vitest';
import {
  createVerifiedWatch,
  createWatch,
  type FactoryVerifiedWatch,
} from '../../../dev/factories/watches.js';
import { reportTheft } from '../../support/api-actions.js';
import { checkCode, checkSerial, getOwnWatch, listItems } from '../../support/api-reads.js';
import { getUtcDate } from '../../support/dates.js';
import { test as baseTest } from '../../support/role-fixtures.js';
import { expireRecentAuthentication } from '../../support/sessions.js';

const test = baseTest.extend<{ watch: FactoryVerifiedWatch }>({
  watch: async ({ pool, user }, use) => use(await createVerifiedWatch(pool, { owner: user })),
});

describe('reporting a theft', () => {
  test('the next check reads stolen', async ({ member, visitor, watch }) => {
    await checkSerial(visitor, watch);

    await reportTheft(member, watch).expect(200);

    expect(await checkSerial(visitor, watch)).toMatchObject({ result: 'stolen' });
  });

  test('the certificate stays valid and reads stolen', async ({ member, visitor, watch }) => {
    await checkCode(visitor, watch.code);

    await reportTheft(member, watch).expect(200);

    expect(await checkCode(visitor, watch.code)).toMatchObject({
      result: 'stolen',
      certificate: { revoked: false },
    });
  });

  test('the next ledger search lists the watch', async ({ member, visitor, watch }) => {
    await listItems(visitor, '/ledger', { q: 'Omega' });

    await reportTheft(member, watch, { region: 'Lyon' }).expect(200);

    expect(await listItems(visitor, '/ledger', { q: 'Omega' })).toMatchObject([{ region: 'Lyon' }]);
  });

  test('no password is needed', async ({ pool, user, member, watch }) => {
    await expireRecentAuthentication(pool, user);

    await reportTheft(member, watch).expect(200);
  });

  test('a retry returns the first report', async ({ member, watch }) => {
    const { body } = await reportTheft(member, watch).expect(200);

    await reportTheft(member, watch).expect(200, body);
  });

  test('an unverified watch gets the police advice', async ({ pool, user, member }) => {
    const unverifiedWatch = await createWatch(pool, { owner: user, status: 'pending_review' });

    await reportTheft(member, unverifiedWatch).expect(409, /police/);
  });

  test('the public region cannot reveal the serial', async ({ member, watch }) => {
    const { body } = await reportTheft(member, watch, { region: `Lyon ${watch.serial}` }).expect(
      400,
    );

    expect(body.error.fieldErrors).toHaveProperty('region');
  });
});

describe('stolenOn', () => {
  test.for([
    [1, 200],
    [2, 400],
  ])('the UTC date plus %i days gives %i', async ([days, status], { member, watch }) => {
    await reportTheft(member, watch, { stolenOn: getUtcDate({ days }) }).expect(status);
  });

  test.for(['2025-02-30', '2025-01-06T00:15:00+13:00', '06/01/2025'])(
    '%s is not a calendar date',
    async (stolenOn, { member, watch }) => {
      await reportTheft(member, watch, { stolenOn }).expect(400);
    },
  );

  test.for(['Pacific/Auckland', 'America/Los_Angeles'])(
    'is unchanged on a server in %s',
    async (timeZone, { member, visitor, watch }) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const date = { stolenOn: '2025-01-06' };

      const { body } = await reportTheft(member, watch, date).expect(200);

      const check = await checkSerial(visitor, watch);
      const [entry] = await listItems(visitor, '/ledger');
      expect([body.theftReport, check.theftReport, entry]).toMatchObject([date, date, date]);
    },
  );
});

describe('the police reference', () => {
  test('can be added later', async ({ member, watch }) => {
    await reportTheft(member, watch).expect(200);

    await member.patch(`/watches/${watch.id}/stolen`).send({ policeRef: 'CAD 4471' }).expect(200);

    expect(await getOwnWatch(member, watch)).toMatchObject({
      theftReport: { policeRef: 'CAD 4471' },
    });
  });

  test('is kept when only the retry of a report holds it', async ({ member, watch }) => {
    await reportTheft(member, watch).expect(200);

    const { body } = await reportTheft(member, watch, { policeRef: 'CAD 4471' }).expect(200);

    expect(body.theftReport.policeRef).toBe('CAD 4471');
  });
});
