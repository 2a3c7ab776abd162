import type { LedgerEvent } from '@/app/api/schema';

/** Replaces the global WebSocket. A test calls the `emit` methods in place of the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitClose(): void {
    this.onclose?.();
  }

  /** An empty `events` is a heartbeat. */
  emitEvents(events: LedgerEvent[]): void {
    this.onmessage?.({ data: JSON.stringify(events) });
  }
}

export function getLatestSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('no WebSocket has been opened');
  return socket;
}
