import type { NotificationService } from '@/app/services/notifications';

/** Expo Go on Android and the browser have no device push token. */
export const fakeNotifications: NotificationService = {
  requestPermission: async () => true,
  getPushToken: async () => ({ token: 'dev-push-token', platform: 'android' }),
  subscribeToTaps: () => () => undefined,
};
