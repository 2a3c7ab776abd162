import { once } from 'node:events';
import { describe, expect, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createStolenWatch, createVerifiedWatch } from '../../../dev/factories/watches.js';
import { reportTheft } from '../../support/api-actions.js';
import { listItems } from '../../support/api-reads.js';
import { decideTheftReport } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const test = baseTest.extend<{ waitForEvents: (eventCount: number) => Promise<unknown[]> }>({
  /** Listens on a second server, which shares only the database with the first. */
  waitForEvents: async ({ startServer }, use) => {
    const { url } = await startServer();
    const events: unknown[] = [];
    const socket = new WebSocket(`${url}/ledger/events`);
    socket.on('message', (message) => events.push(...JSON.parse(message.toString())));
    await once(socket, 'open');
    await use(async (eventCount) => {
      await vi.waitUntil(() => events.length >= eventCount, { timeout: 30_000 });
      return events;
    });
    socket.terminate();
  },
});

describe('a client of another server instance', () => {
  test('receives a report as its ledger entry', async ({ pool, user, member, waitForEvents }) => {
    await reportTheft(member, await createVerifiedWatch(pool, { owner: user })).expect(200);

    const [entry] = await listItems(member, '/ledger');
    expect(await waitForEvents(1)).toEqual([{ type: 'reported', entry }]);
  });

  test('receives the closing of a report by a moderator', async ({
    pool,
    moderator,
    waitForEvents,
  }) => {
    const { theftReportId: id } = await createStolenWatch(pool);

    await decideTheftReport(moderator, 'close', { id }).expect(204);

    expect(await waitForEvents(1)).toMatchObject([{ type: 'closed', entry: { id } }]);
  });

  test('receives a retried report once, then its recovery', async ({
    pool,
    user,
    member,
    waitForEvents,
  }) => {
    const watch = await createVerifiedWatch(pool, { owner: user });

    await reportTheft(member, watch).expect(200);
    await reportTheft(member, watch).expect(200);
    await member.post(`/watches/${watch.id}/recovered`).expect(200);

    expect(await waitForEvents(2)).toMatchObject([{ type: 'reported' }, { type: 'closed' }]);
  });
});
