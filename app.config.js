const path = require('node:path');

const APPLICATION_ID = 'com.lugmark.app';
const BACKGROUND_COLOR = '#0B0B0C';
const CAMERA_PERMISSION =
  'Lugmark uses the camera to scan certificate QR codes and to photograph your documents.';

module.exports = ({ projectRoot }) => {
  // The dev workspace reuses this file from its own project root.
  function getImagePath(fileName) {
    return path.relative(projectRoot, path.join(__dirname, 'assets/images', fileName));
  }

  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

  return {
    name: 'Lugmark',
    slug: 'lugmark',
    scheme: 'lugmark',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // Without this file, Android issues no push token.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // The check history holds full serials, so it stays out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/c/', '/b/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash-icon.png'),
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION,
          photosPermission:
            'Lugmark uses the photos you choose as proof of ownership, business documents and story pictures.',
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getImagePath('notification-icon.png'),
          color: '#E6BE6A',
          // The channel that app/services/notifications.ts creates.
          defaultChannel: 'stolen-alerts',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      '@react-native-community/datetimepicker',
    ],
  };
};
