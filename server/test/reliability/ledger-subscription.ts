import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { LedgerEvent } from '../../src/features/ledger/schemas.js';
import { waitUntil } from './wait-until.js';

/** Connects to the ledger feed. The connection ends when `server` closes. */
export async function subscribeToLedger(server: { url: string }) {
  const socket = new WebSocket(`${server.url}/ledger/events`);
  const events: LedgerEvent[] = [];
  socket.on('message', (message) => events.push(...JSON.parse(message.toString())));
  await once(socket, 'open');
  return {
    socket,
    events,
    waitForEvent: (type: LedgerEvent['type']) =>
      waitUntil(() => events.find((event) => event.type === type)),
  };
}
