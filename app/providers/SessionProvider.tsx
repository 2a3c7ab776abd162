import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { setClientSession } from '@/app/api/client';
import type { Session, User } from '@/app/api/schema';
import { clearStoredUserData } from '@/app/storage/session';
import { requireContext } from '@/app/utils/requireContext';
import { useServices } from './ServicesProvider';

interface SessionState {
  user: User | null;
  /** The server ended the last session. */
  isExpired: boolean;
  /** The number of sessions that have ended since the app started. */
  endedSessionCount: number;
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  /** Removes the user's data from the phone. */
  endSession: () => Promise<void>;
}

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({
  initialSession,
  children,
}: {
  initialSession: Session | null;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const { sessionStorage } = services;
  const queryClient = useQueryClient();
  const [session, setSession] = useState(initialSession);
  const [isExpired, setIsExpired] = useState(false);
  const [endedSessionCount, setEndedSessionCount] = useState(0);
  const token = session?.token;

  const startSession = useCallback((newSession: Session) => {
    setIsExpired(false);
    setSession(newSession);
  }, []);

  const updateUser = useCallback((user: User) => {
    setSession((current) => (current?.user.id === user.id ? { ...current, user } : current));
  }, []);

  const endSession = useCallback(async () => {
    await clearStoredUserData(services);
    setSession(null);
    setEndedSessionCount((count) => count + 1);
  }, [services]);

  // A layout effect sets the token before the children start their requests.
  useLayoutEffect(() => {
    async function expireSession(): Promise<void> {
      await endSession();
      setIsExpired(true);
    }
    setClientSession(token ? { token, onExpired: expireSession } : null);
  }, [token, endSession]);

  // Responses depend on who asks, so no cached data passes from one session to the next.
  const cacheToken = useRef(token);
  useEffect(() => {
    if (cacheToken.current !== token) void queryClient.resetQueries();
    cacheToken.current = token;
  }, [token, queryClient]);

  useEffect(() => {
    // If the write fails, the session still works until the app closes.
    if (session) sessionStorage.writeSession(JSON.stringify(session)).catch(() => undefined);
  }, [session, sessionStorage]);

  const state = useMemo(
    () => ({
      user: session?.user ?? null,
      isExpired,
      endedSessionCount,
      startSession,
      updateUser,
      endSession,
    }),
    [session, isExpired, endedSessionCount, startSession, updateUser, endSession],
  );
  return <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  return requireContext(use(SessionContext), 'SessionProvider');
}
