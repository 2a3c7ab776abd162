import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { requireContext } from '@/app/utils/requireContext';
import { useSession } from './SessionProvider';

/**
 * Runs `action` at once for a member. A visitor first sees the sign-in screen with `reason`.
 * `action` is created before the sign-in, so it must not read the user from its closure.
 */
type RequireSignIn = (reason: string, action?: () => void) => void;

const SignInGateContext = createContext<RequireSignIn | null>(null);

export function SignInGateProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { user, isExpired } = useSession();
  const isSignedIn = user !== null;
  const pendingAction = useRef<() => void>(undefined);

  const requireSignIn = useCallback<RequireSignIn>(
    (reason, action) => {
      if (isSignedIn) return action?.();
      pendingAction.current = action;
      navigation.navigate('SignIn', { reason });
    },
    [isSignedIn, navigation],
  );

  useEffect(() => {
    // The timer lets the navigator first replace the screens of the previous session.
    const timer = setTimeout(() => {
      if (isExpired) requireSignIn('Your session has ended. Sign in again.');
      if (isSignedIn) pendingAction.current?.();
      pendingAction.current = undefined;
    });
    return () => clearTimeout(timer);
  }, [isSignedIn, isExpired, requireSignIn]);

  return <SignInGateContext value={requireSignIn}>{children}</SignInGateContext>;
}

export function useSignInGate(): RequireSignIn {
  return requireContext(use(SignInGateContext), 'SignInGateProvider');
}
