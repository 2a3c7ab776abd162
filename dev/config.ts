import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppConfig } from '@/app/services/types';

const DEV_SERVER_PORT = 4000;

export function readDevConfig(): AppConfig {
  const expoUrl = new URL(
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  // The default is the host that Expo serves from, which a phone on the same network can reach.
  const configuredUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${expoUrl.hostname}:${DEV_SERVER_PORT}`;
  const apiUrl = new URL(configuredUrl, expoUrl.href).origin;
  return {
    apiUrl,
    // The dev server's default PUBLIC_URL is localhost, also for a phone.
    linkOrigins: [apiUrl, `http://localhost:${DEV_SERVER_PORT}`],
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@lugmark.example',
  };
}
