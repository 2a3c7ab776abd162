import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { getDatabaseUrl } from '../../dev/databases.js';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A TCP proxy to the test database, so that a fault affects no other client of PostgreSQL. */
export async function startDatabaseProxy(databaseName: string) {
  const url = new URL(getDatabaseUrl(databaseName));
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'dropping' | 'stalled' = 'forwarding';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const server = createServer({ noDelay: true }, (downstream) => {
    trackSocket(downstream);
    if (state === 'dropping') return downstream.destroy();
    if (state === 'stalled') return downstream.resume();
    const upstream = trackSocket(connect({ ...upstreamAddress, noDelay: true }));
    downstream.pipe(upstream).pipe(downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function dropConnections() {
    state = 'dropping';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    /** Closes open and new connections, as a stopped database does. */
    dropConnections,
    /** Discards all traffic without closing a connection, as a network partition does. */
    stallConnections() {
      state = 'stalled';
      for (const socket of sockets) socket.unpipe().resume();
    },
    /** Forwards new connections. A stalled connection stays stalled. */
    acceptConnections() {
      state = 'forwarding';
    },
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
