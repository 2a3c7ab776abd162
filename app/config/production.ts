import type { AppConfig } from '@/app/services/types';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set when the app is built`);
  return value;
}

export function readProductionConfig(): AppConfig {
  // Expo inlines a variable only where it is read as process.env.NAME.
  const apiUrl = new URL(requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL))
    .origin;
  const supportEmail = requireVariable(
    'EXPO_PUBLIC_SUPPORT_EMAIL',
    process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  );
  return { apiUrl, linkOrigins: [apiUrl], supportEmail };
}
