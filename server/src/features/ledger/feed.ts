import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { startChannelListener } from '../../db/channel-listener.js';
import type { Dependencies } from '../../dependencies.js';
import { createBroadcaster, visitSockets } from './broadcast.js';
import { LEDGER_CHANNEL } from './events.js';
import type { LedgerEvent } from './schemas.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Clients send no messages. */
const MAX_CLIENT_PAYLOAD_BYTES = 128;

/** Serves the WebSocket `/ledger/events` from the notifications of all server processes. */
export async function startLedgerFeed(
  server: Server,
  { config, logger }: Dependencies,
): Promise<{ close(): Promise<void> }> {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ledger/events',
    maxPayload: MAX_CLIENT_PAYLOAD_BYTES,
  });
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  server.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      socket.on('error', () => socket.terminate());
    });
  });

  function sendHeartbeat(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket)) return socket.terminate();
    socketsAwaitingPong.add(socket);
    socket.ping();
    // The WebSocket API hides pings from the app, which detects a dead connection by this message.
    socket.send('[]');
  }

  const broadcastEvent = createBroadcaster(socketServer.clients);
  const listener = await startChannelListener({
    databaseUrl: config.DATABASE_URL,
    channel: LEDGER_CHANNEL,
    logger,
    onNotification: (payload) => broadcastEvent(JSON.parse(payload) as LedgerEvent),
    onReconnect: () => broadcastEvent({ type: 'resync' }),
  });
  const heartbeatTimer = setInterval(
    () => void visitSockets(socketServer.clients, sendHeartbeat),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    async close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await listener.close();
    },
  };
}
