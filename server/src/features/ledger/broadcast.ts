import {
  setImmediate as yieldToEventLoop,
  setTimeout as waitMilliseconds,
} from 'node:timers/promises';
import type { WebSocket } from 'ws';
import type { LedgerEvent } from './schemas.js';

const DEBOUNCE_MS = 75;
const MAX_DEBOUNCE_MS = 500;
const SOCKETS_PER_ITERATION = 250;
const MAX_BUFFERED_BYTES = 256 * 1024;

/** Yields between groups of sockets, so that checks are answered during a broadcast. */
export async function visitSockets(
  sockets: Set<WebSocket>,
  visitSocket: (socket: WebSocket) => void,
): Promise<void> {
  for (const [index, socket] of [...sockets].entries()) {
    if (index % SOCKETS_PER_ITERATION === 0) await yieldToEventLoop();
    visitSocket(socket);
  }
}

/** Returns a function that sends an event to `sockets`. Events that arrive together share a message. */
export function createBroadcaster(sockets: Set<WebSocket>): (event: LedgerEvent) => void {
  const pendingEvents: LedgerEvent[] = [];
  let isFlushing = false;

  /** A pass over the sockets costs about the same for 1 event as for 50, so a burst gets one pass. */
  async function waitForEndOfBurst(): Promise<void> {
    const deadline = performance.now() + MAX_DEBOUNCE_MS;
    let previousCount: number;
    do {
      previousCount = pendingEvents.length;
      await waitMilliseconds(DEBOUNCE_MS);
    } while (pendingEvents.length > previousCount && performance.now() < deadline);
  }

  async function flushEvents(): Promise<void> {
    isFlushing = true;
    while (pendingEvents.length > 0) {
      await waitForEndOfBurst();
      const message = Buffer.from(JSON.stringify(pendingEvents.splice(0)));
      await visitSockets(sockets, (socket) => {
        // A client that does not read is dropped. It refetches when it reconnects.
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(message, { binary: false });
      });
    }
    isFlushing = false;
  }

  return (event) => {
    pendingEvents.push(event);
    if (!isFlushing) void flushEvents();
  };
}
