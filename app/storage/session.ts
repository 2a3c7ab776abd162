import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { Session } from '@/app/api/schema';
import type { SessionStorage } from '@/app/services/sessionStorage';
import type { Services } from '@/app/services/types';
import { storedCheckHistory } from './checkHistory';
import { storedWatchCache } from './watchCache';

// The user is stored with the token, so that the app starts signed in while offline.
const sessionSchema = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(['member', 'business', 'moderator']),
    pushOptIn: z.boolean(),
    createdAt: z.string().datetime(),
    suspension: z.object({ endsAt: z.string().datetime(), reason: z.string() }).nullable(),
  }),
});

/** Returns null if the stored session is missing or damaged. */
export async function loadStoredSession(sessionStorage: SessionStorage): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await sessionStorage.readSession()) ?? ''));
  } catch {
    return null;
  }
}

export async function clearStoredUserData({
  sessionStorage,
  deleteCachedFiles,
}: Services): Promise<void> {
  // A failure of one store must not keep the others from being cleared.
  await Promise.allSettled([
    sessionStorage.deleteSession(),
    deleteCachedFiles(),
    AsyncStorage.multiRemove([storedCheckHistory.key, storedWatchCache.key]),
  ]);
}
