import type { ComponentType } from 'react';
import type { BillingService } from './billing';
import type { DatePickerProps } from './DeviceDatePicker';
import type { DocumentService } from './documents';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { SessionStorage } from './sessionStorage';

export interface AppConfig {
  apiUrl: string;
  /** The origins whose certificate and business links the app opens. */
  linkOrigins: string[];
  supportEmail: string;
}

/** What an entry point passes to `<App>`. */
export interface Services {
  config: AppConfig;
  billing: BillingService;
  notifications: NotificationService;
  sessionStorage: SessionStorage;
  documents: DocumentService;
  photos: PhotoService;
  DatePicker: ComponentType<DatePickerProps>;
  shareText: (message: string) => Promise<unknown>;
  deleteCachedFiles: () => Promise<void>;
  openSettings: () => Promise<void>;
}
