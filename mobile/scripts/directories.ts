import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(__dirname, '..');
export const ANDROID_RESOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src/main/res');
export const IOS_ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios/Sunsill/Images.xcassets');
