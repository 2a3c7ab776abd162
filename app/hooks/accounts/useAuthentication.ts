import {
  changePassword,
  confirmPasswordReset,
  createAccount,
  createSession,
  deleteSession,
  reauthenticateUser,
  requestPasswordReset,
} from '@/app/api/accounts';
import type { RequestBody } from '@/app/api/operations';
import { useSession } from '@/app/providers/SessionProvider';

interface Authentication {
  signInUser: (body: RequestBody<'createSession'>) => Promise<void>;
  signUpUser: (body: RequestBody<'createAccount'>) => Promise<void>;
  resetPassword: (body: RequestBody<'confirmPasswordReset'>) => Promise<void>;
  requestPasswordReset: typeof requestPasswordReset;
  changePassword: typeof changePassword;
  reauthenticateUser: typeof reauthenticateUser;
  signOutUser: () => Promise<void>;
}

export function useAuthentication(): Authentication {
  const { startSession, endSession } = useSession();
  return {
    signInUser: (body) => createSession(body).then(startSession),
    signUpUser: (body) => createAccount(body).then(startSession),
    resetPassword: (body) => confirmPasswordReset(body).then(startSession),
    requestPasswordReset,
    changePassword,
    reauthenticateUser,
    async signOutUser() {
      // The phone signs out even when the server cannot be reached.
      await Promise.allSettled([deleteSession(), endSession()]);
    },
  };
}
