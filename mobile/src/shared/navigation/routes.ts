import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScheduleTarget } from '@sunsill/core';

import type { AddPlantRoutes } from './addPlantRoutes';

/** Screens inside a tab's stack, shown with the tab bar. */
export type TabStackRoutes = {
  Today: undefined;
  Shelf: undefined;
  Schedules: undefined;
  Settings: undefined;
  PlantDetail: { plantId: string };
  CareHistory: { plantId: string };
  Groups: undefined;
  Account: undefined;
  About: undefined;
};

export type TabName = 'TodayTab' | 'ShelfTab' | 'SchedulesTab' | 'SettingsTab';
export type TabRoutes = Record<TabName, NavigatorScreenParams<TabStackRoutes> | undefined>;

/** Screens of the root stack, which cover the tab bar. */
export type RootRoutes = AddPlantRoutes & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  JournalEntry: { plantId: string; entryId?: string };
  JournalPhotos: { plantId: string; fileName: string };
  /** Edits `scheduleId`, or creates a schedule prefilled from `target`. */
  ScheduleForm: { scheduleId?: string; target?: Partial<ScheduleTarget> };
  ScopePicker: { scopeKind: 'plant' | 'collection'; selectedId: string | null };
  SignIn: undefined;
};

export type AppRoutes = RootRoutes & TabStackRoutes;
export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
