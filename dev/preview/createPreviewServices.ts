import type { Services } from '@sunsill/mobile/src/platform/Services';

import { openBrowserDatabase } from './fakes/browserDatabase';
import { BrowserDateTimeDialog } from './fakes/BrowserDateTimeDialog';
import { browserDevice } from './fakes/browserDevice';
import { openBrowserFileStore } from './fakes/browserFileStore';
import { browserImageResizer } from './fakes/browserImageResizer';
import { browserPhotoPicker } from './fakes/browserPhotoPicker';
import { fakeClock } from './fakes/fakeClock';
import { createPreviewApiClient } from './fakes/previewApiClient';
import { previewReminderScheduler } from './reminders/previewReminderScheduler';

export async function createPreviewServices(): Promise<Services> {
  return {
    apiClient: createPreviewApiClient(),
    clock: fakeClock,
    createId: () => crypto.randomUUID(),
    database: await openBrowserDatabase(),
    DateTimeDialog: BrowserDateTimeDialog,
    device: browserDevice,
    fileStore: await openBrowserFileStore(),
    imageResizer: browserImageResizer,
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    photoPicker: browserPhotoPicker,
    reminderScheduler: previewReminderScheduler,
  };
}
