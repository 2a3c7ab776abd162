import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 1_000;
const HEARTBEAT_INTERVAL_MS = 2_000;
const RESPONSE_TIMEOUT_MS = 5_000;

interface ChannelListenerOptions {
  databaseUrl: string;
  channel: string;
  logger: Logger;
  onNotification: (payload: string) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Runs LISTEN on a dedicated connection. pg does not reconnect a client, so this does. */
export async function startChannelListener(
  options: ChannelListenerOptions,
): Promise<{ close(): Promise<void> }> {
  const { databaseUrl, channel, logger, onNotification, onReconnect } = options;
  let client: pg.Client;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function scheduleReconnect(error: Error): void {
    if (isClosed || reconnectTimer) return;
    logger.warn({ err: error, channel }, 'LISTEN connection lost');
    clearTimeout(heartbeatTimer);
    void client.end();
    reconnectTimer = setTimeout(() => {
      reconnectTimer = undefined;
      openConnection().then(onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  /** A connection that only listens does not notice a peer that has stopped answering. */
  function scheduleHeartbeat(): void {
    if (isClosed || reconnectTimer) return;
    heartbeatTimer = setTimeout(() => {
      client.query('SELECT 1').then(scheduleHeartbeat, scheduleReconnect);
    }, HEARTBEAT_INTERVAL_MS);
  }

  async function openConnection(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('error', scheduleReconnect);
    client.on('notification', ({ payload = '' }) => onNotification(payload));
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    scheduleHeartbeat();
  }

  await openConnection();
  return {
    async close() {
      isClosed = true;
      clearTimeout(heartbeatTimer);
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
