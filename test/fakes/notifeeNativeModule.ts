import { NativeModules } from 'react-native';

/**
 * The native half of Notifee, so that its real JavaScript and validators run under Jest.
 * Import this before Notifee, which looks the module up while it loads.
 */
export const notifeeNativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  getDisplayedNotifications: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(),
  setNotificationCategories: jest.fn(),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
