import type { PushPayload, PushService, PushToken } from '../../src/services/push.js';

interface FakePushService extends PushService {
  tokens: PushToken[];
  sends: { userIds: string[]; payload: PushPayload }[];
}

/** Records tokens and sends in memory. */
export function createFakePushService(): FakePushService {
  return {
    tokens: [],
    sends: [],
    register(token) {
      this.tokens.push(token);
      return Promise.resolve();
    },
    send(userIds, payload) {
      this.sends.push({ userIds, payload });
      return Promise.resolve();
    },
  };
}
