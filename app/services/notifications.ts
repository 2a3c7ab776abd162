import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { RequestBody } from '@/app/api/operations';

const ANDROID_CHANNEL_ID = 'stolen-alerts';

export interface NotificationService {
  requestPermission(): Promise<boolean>;
  /** The APNs or FCM token. */
  getPushToken(): Promise<RequestBody<'registerPushToken'>>;
  /** Includes the tap that launched the app. A digest has no `theftReportId`. */
  subscribeToTaps(listener: (theftReportId: string | null) => void): () => void;
}

// No foreground handler is set: while the app is open, the ledger feed shows the alert as a toast.
export const deviceNotifications: NotificationService = {
  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Stolen alerts',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },
  async getPushToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      const theftReportId = response.notification.request.content.data?.theftReportId;
      Notifications.clearLastNotificationResponse();
      listener(typeof theftReportId === 'string' ? theftReportId : null);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
