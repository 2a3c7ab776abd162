import { replaceResetCode } from '../../../src/features/accounts/reset-code-queries.js';
import { hashSecret } from '../../../src/features/accounts/secret-hash.js';
import type { RequestFactories } from './request-factory.js';

export const NEW_PASSWORD = 'another-password';
const RESET_CODE = '48151623';
const codeHash = await hashSecret(RESET_CODE);

export const accountRequests: RequestFactories = {
  createAccount: ({ owner }) => ({
    body: { email: `new-${owner.email}`, password: NEW_PASSWORD, displayName: 'Robin Vale' },
  }),
  createSession: ({ owner }) => ({ body: { email: owner.email, password: owner.password } }),
  deleteSession: () => ({}),
  reauthenticateUser: ({ owner }) => ({ body: { password: owner.password } }),
  requestPasswordReset: ({ owner }) => ({ body: { email: owner.email } }),
  async confirmPasswordReset({ pool, owner }) {
    await replaceResetCode(pool, { userId: owner.id, codeHash });
    return { body: { email: owner.email, code: RESET_CODE, password: NEW_PASSWORD } };
  },
  getCurrentUser: () => ({}),
  updateCurrentUser: () => ({ body: { displayName: 'Robin Vale', pushOptIn: true } }),
  changePassword: ({ owner }) => ({
    body: { currentPassword: owner.password, newPassword: NEW_PASSWORD },
  }),
  deleteAccount: () => ({}),
  registerPushToken: () => ({ body: { token: 'device-token', platform: 'ios' } }),
};
