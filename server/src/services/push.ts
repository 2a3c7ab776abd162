import type { Logger } from 'pino';
import { executeStatement, type Database } from '../db/query.js';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
  userId: string;
  /** The token is deleted with this session, so a phone that signs out gets no more pushes. */
  sessionId: string;
}

export interface PushPayload {
  title: string;
  body: string;
  /** Null in a digest, which opens the ledger instead of one entry. */
  data: { theftReportId: string | null };
}

export interface PushService {
  register(token: PushToken): Promise<void>;
  send(userIds: string[], payload: PushPayload): Promise<void>;
}

/** Stores tokens and logs each send. Delivery to APNs and FCM needs a transport. */
export function createLoggingPushService(database: Database, logger: Logger): PushService {
  return {
    register: ({ token, platform, userId, sessionId }) =>
      executeStatement(
        database,
        `INSERT INTO push_tokens (token, platform, user_id, session_id) VALUES ($1, $2, $3, $4)
         ON CONFLICT (token) DO UPDATE SET platform = $2, user_id = $3, session_id = $4`,
        [token, platform, userId, sessionId],
      ),
    send(userIds, payload) {
      logger.info({ recipientCount: userIds.length, ...payload.data }, 'push has no transport');
      return Promise.resolve();
    },
  };
}
