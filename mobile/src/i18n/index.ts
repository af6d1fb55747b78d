import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './locales/en/account.json';
import addPlant from './locales/en/addPlant.json';
import art from './locales/en/art.json';
import common from './locales/en/common.json';
import groups from './locales/en/groups.json';
import journal from './locales/en/journal.json';
import onboarding from './locales/en/onboarding.json';
import photos from './locales/en/photos.json';
import plantForm from './locales/en/plantForm.json';
import plants from './locales/en/plants.json';
import reminders from './locales/en/reminders.json';
import schedules from './locales/en/schedules.json';
import settings from './locales/en/settings.json';
import shelf from './locales/en/shelf.json';
import species from './locales/en/species.json';
import today from './locales/en/today.json';

const en = {
  account,
  addPlant,
  art,
  common,
  groups,
  journal,
  onboarding,
  photos,
  plantForm,
  plants,
  reminders,
  schedules,
  settings,
  shelf,
  species,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Synchronous, because a headless reminder action translates text right after the bundle loads.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Text components do not parse markup, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
