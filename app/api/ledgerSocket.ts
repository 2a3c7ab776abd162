import { getAbsoluteUrl } from './client';
import type { LedgerEvent } from './schema';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
/** The server sends a heartbeat every 30 s. */
const HEARTBEAT_TIMEOUT_MS = 70_000;

interface LedgerSocketListeners {
  onOpen: () => void;
  onClose: () => void;
  onEvents: (events: LedgerEvent[]) => void;
}

/** Keeps the ledger's WebSocket connected until the returned function is called. */
export function connectLedgerSocket({
  onOpen,
  onClose,
  onEvents,
}: LedgerSocketListeners): () => void {
  let socket: WebSocket;
  /** The heartbeat timeout while connected, and the backoff delay while disconnected. */
  let timer: ReturnType<typeof setTimeout>;
  let backoffMs = INITIAL_BACKOFF_MS;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    onClose();
  }

  function scheduleReconnect(): void {
    closeSocket();
    // Jitter spreads the reconnections after a server restart.
    timer = setTimeout(openSocket, backoffMs * (0.5 + Math.random() / 2));
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  function resetHeartbeatTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function openSocket(): void {
    socket = new WebSocket(getAbsoluteUrl('/ledger/events').replace(/^http/, 'ws'));
    resetHeartbeatTimeout();
    socket.onclose = scheduleReconnect;
    socket.onopen = () => {
      backoffMs = INITIAL_BACKOFF_MS;
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      resetHeartbeatTimeout();
      const events: LedgerEvent[] = JSON.parse(data);
      if (events.length > 0) onEvents(events);
    };
  }

  openSocket();
  return closeSocket;
}
