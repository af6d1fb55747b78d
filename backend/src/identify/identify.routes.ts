import { Router } from 'express';

import { receivePhoto } from '../images/photoUpload';
import { createDisconnectSignal } from '../models/disconnectSignal';
import { type IdentifyDependencies, identifyPhoto } from './identify.service';

export function createIdentifyRouter(dependencies: IdentifyDependencies): Router {
  return Router().post('/identify', async (request, response) => {
    const signal = createDisconnectSignal(response);
    const photo = await receivePhoto(request, response);
    response.json(await identifyPhoto(dependencies, photo, signal));
  });
}
