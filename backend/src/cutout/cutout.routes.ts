import { Router } from 'express';

import { receivePhoto } from '../images/photoUpload';
import { createDisconnectSignal } from '../models/disconnectSignal';
import type { BackgroundRemover } from './backgroundRemover';

interface CutoutDependencies {
  backgroundRemover: BackgroundRemover;
}

export function createCutoutRouter({ backgroundRemover }: CutoutDependencies): Router {
  return Router().post('/cutout', async (request, response) => {
    const signal = createDisconnectSignal(response);
    const photo = await receivePhoto(request, response);
    const png = await backgroundRemover.removeBackground(photo, signal);
    response.json({ url: `data:image/png;base64,${png.toString('base64')}` });
  });
}
