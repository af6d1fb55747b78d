import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { Clock } from './Clock';
import type { Database } from './Database';
import type { DateTimeDialogProps } from './DateTimeDialog';
import type { Device } from './Device';
import type { FileStore } from './FileStore';
import type { IdentityProvider } from './IdentityProvider';
import type { ImageResizer } from './ImageResizer';
import type { KeyValueStore } from './KeyValueStore';
import type { PhotoPicker } from './PhotoPicker';
import type { ReminderScheduler } from './ReminderScheduler';
import type { TokenStore } from './TokenStore';

/** Every dependency that an entry point injects into the app. */
export interface Services {
  apiClient: AxiosInstance;
  clock: Clock;
  /** Returns a random lowercase UUID. */
  createId: () => string;
  database: Database;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  device: Device;
  fileStore: FileStore;
  /** The providers that this device and build support, in display order. */
  identityProviders: IdentityProvider[];
  imageResizer: ImageResizer;
  keyValueStore: KeyValueStore;
  photoPicker: PhotoPicker;
  reminderScheduler: ReminderScheduler;
  tokenStore: TokenStore;
}
