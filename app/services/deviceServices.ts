import { Linking, Share } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deleteCachedFiles } from './cachedFiles';
import { deviceDocuments } from './documents';
import { devicePhotos } from './photos';
import { secureSessionStorage } from './sessionStorage';
import type { Services } from './types';

/** The services that both entry points use on a phone. */
export const deviceServices: Omit<Services, 'config' | 'billing' | 'notifications'> = {
  sessionStorage: secureSessionStorage,
  documents: deviceDocuments,
  photos: devicePhotos,
  DatePicker: DeviceDatePicker,
  shareText: (message) => Share.share({ message }),
  deleteCachedFiles,
  openSettings: () => Linking.openSettings(),
};
