import { once } from 'node:events';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { createBroadcaster } from '../../../src/features/ledger/broadcast.js';
import { test } from '../../support/fixtures.js';
import type { TestServer } from '../../support/test-server.js';

const HEARTBEAT_INTERVAL_MS = 30_000;

async function openSocket(server: TestServer, options?: ClientOptions) {
  const socket = new WebSocket(`${server.url}/ledger/events`, options);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return socket;
}

/** Returns the heartbeat message, or null if the server closes the connection instead. */
function triggerHeartbeat(socket: WebSocket) {
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  return Promise.race([
    once(socket, 'message').then(([message]) => message.toString()),
    once(socket, 'close').then(() => null),
  ]);
}

describe('the heartbeat', () => {
  test.beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
  });

  test('is an empty event list for a client that answers pings', async ({ startServer }) => {
    const socket = await openSocket(await startServer());
    await triggerHeartbeat(socket);
    // Frames are ordered, so this round trip ends after the server has read the client's pong.
    socket.ping();
    await once(socket, 'pong');

    expect(await triggerHeartbeat(socket)).toBe('[]');
  });

  test('drops a client that does not answer pings', async ({ startServer }) => {
    const socket = await openSocket(await startServer(), { autoPong: false });
    await triggerHeartbeat(socket);

    expect(await triggerHeartbeat(socket)).toBeNull();
  });
});

test('a broadcast drops a slow client and reaches the next one', async () => {
  const [slowSocket, fastSocket] = [10_000_000, 0].map((bufferedAmount) => ({
    bufferedAmount,
    send: vi.fn(),
    terminate: vi.fn(),
  }));
  const sockets = new Set([slowSocket, fastSocket] as unknown as WebSocket[]);

  createBroadcaster(sockets)({ type: 'resync' });

  await vi.waitFor(() => expect(fastSocket.send).toHaveBeenCalledOnce(), { timeout: 30_000 });
  expect(slowSocket.terminate).toHaveBeenCalledOnce();
});
