import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../../platform/PhotoPicker';

const LAUNCHERS_BY_SOURCE = {
  camera: () => launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  gallery: () => launchImageLibrary({ mediaType: 'photo' }),
};

export const systemPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const { assets, didCancel, errorCode, errorMessage } = await LAUNCHERS_BY_SOURCE[source]();
    if (didCancel) return { status: 'canceled' };
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode === 'camera_unavailable') return { status: 'unavailable' };

    const uri = assets?.[0]?.uri;
    if (!uri) throw new Error(`The ${source} returned no photo: ${errorMessage ?? errorCode}`);
    return { status: 'picked', uri };
  },
};
