import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../platform/Services';
import { createIdentityProviders } from './account/createIdentityProviders';
import type { GoogleClientIds } from './account/googleIdentityProvider';
import { keychainTokenStore } from './account/keychainTokenStore';
import { SystemDateTimeDialog } from './date-time/SystemDateTimeDialog';
import { systemClock } from './date-time/systemClock';
import { nativeImageResizer } from './photos/nativeImageResizer';
import { systemPhotoPicker } from './photos/systemPhotoPicker';
import { notifeeReminderScheduler } from './reminders/notifeeReminderScheduler';
import { documentsFileStore } from './storage/documentsFileStore';
import { createSqliteDatabase } from './storage/sqliteDatabase';
import { DATABASE_FILE_NAME } from './storage/storageNames';
import { systemDevice } from './systemDevice';

export function createNativeServices(
  apiClient: AxiosInstance,
  googleClientIds: GoogleClientIds,
): Services {
  return {
    apiClient,
    clock: systemClock,
    createId: randomUUID,
    database: createSqliteDatabase(DATABASE_FILE_NAME),
    DateTimeDialog: SystemDateTimeDialog,
    device: systemDevice,
    fileStore: documentsFileStore,
    identityProviders: createIdentityProviders(googleClientIds),
    imageResizer: nativeImageResizer,
    keyValueStore: AsyncStorage,
    photoPicker: systemPhotoPicker,
    reminderScheduler: notifeeReminderScheduler,
    tokenStore: keychainTokenStore,
  };
}
