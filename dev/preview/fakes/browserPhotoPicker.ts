import type { PhotoPicker, PickResult } from '@sunsill/mobile/src/platform/PhotoPicker';

import { createObservable } from '../createObservable';

export const isCameraDenied = createObservable('preview.isCameraDenied', false);

function chooseFile(): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'canceled' });
    };
    input.click();
  });
}

/** Both the camera and the gallery open the browser's file chooser. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && isCameraDenied.getValue()) return { status: 'denied' };
    return chooseFile();
  },
};
