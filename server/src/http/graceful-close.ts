import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

/**
 * Returns a function that closes `server` once its requests in flight have finished. On its own,
 * `server.close` waits for a connection that never sends a request, and keeps a busy one alive.
 */
export function createGracefulClose(server: Server): () => Promise<void> {
  const latestResponses = new Map<Socket, ServerResponse | null>();
  server.on('connection', (socket) => {
    latestResponses.set(socket, null);
    socket.once('close', () => latestResponses.delete(socket));
  });
  server.on('request', (request, response) => latestResponses.set(request.socket, response));

  return async () => {
    server.close();
    for (const [socket, response] of latestResponses) {
      if (response === null || response.writableFinished) socket.destroy();
      else if (response.headersSent) response.once('finish', () => socket.end());
      else response.setHeader('Connection', 'close');
    }
    await once(server, 'close');
  };
}
