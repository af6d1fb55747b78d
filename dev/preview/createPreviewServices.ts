import type { Services } from '@sunsill/mobile/src/platform/Services';

import { browserTokenStore } from './account/browserTokenStore';
import { createFakeIdentityProviders } from './account/fakeIdentityProviders';
import { watchMailbox } from './account/mailbox';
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
  const apiClient = createPreviewApiClient();
  watchMailbox(apiClient);
  return {
    apiClient,
    clock: fakeClock,
    createId: () => crypto.randomUUID(),
    database: await openBrowserDatabase(),
    DateTimeDialog: BrowserDateTimeDialog,
    device: browserDevice,
    fileStore: await openBrowserFileStore(),
    identityProviders: createFakeIdentityProviders(apiClient),
    imageResizer: browserImageResizer,
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    photoPicker: browserPhotoPicker,
    reminderScheduler: previewReminderScheduler,
    tokenStore: browserTokenStore,
  };
}
