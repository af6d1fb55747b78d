import { NativeModules } from 'react-native';

let response;

/**
 * Sets the result of the native half of react-native-image-picker.
 * Import this before the library, which looks the module up while it loads.
 */
export function setImagePickerResponse(nextResponse) {
  response = nextResponse;
}

const launchPicker = (_options, callback) => callback(response);

NativeModules.ImagePicker = { launchCamera: launchPicker, launchImageLibrary: launchPicker };
