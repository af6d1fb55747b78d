import { NativeModules } from 'react-native';

// The UI kit's keyboard library subscribes to its native module on import, so import this first.
NativeModules.KeyboardController = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  preload: () => undefined,
  setDefaultMode: () => undefined,
  setInputMode: () => undefined,
  getConstants: () => ({}),
};
