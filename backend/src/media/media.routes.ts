import path from 'node:path';

import { getMediaUrl, mediaFileNameSchema } from '@sunsill/core';
import { Router } from 'express';
import { z } from 'zod';

import type { AppDependencies } from '../app/dependencies';
import { getSession, requireSession } from '../auth/session.middleware';
import { parseInput } from '../http/requestBody';
import { receivePhoto } from '../images/photoUpload';
import { listMissingMedia, readMediaFile, saveMediaFile } from './media.service';
import { sanitizePhoto } from './mediaEncoding';

const namedFileSchema = z.object({ fileName: mediaFileNameSchema });
const pageQuerySchema = z.object({ after: mediaFileNameSchema.optional() });

export function createMediaRouter(dependencies: AppDependencies): Router {
  const router = Router().use('/media', requireSession(dependencies));

  router.post('/media', async (request, response) => {
    const photo = await receivePhoto(request, response);
    const { fileName } = parseInput(namedFileSchema, photo);
    const bytes = await sanitizePhoto(photo);
    await saveMediaFile(dependencies, getSession(response).accountId, fileName, bytes);
    response.json({ url: getMediaUrl(fileName) });
  });

  router.get('/media/missing', async (request, response) => {
    const { after } = parseInput(pageQuerySchema, request.query);
    const { accountId } = getSession(response);
    response.json(await listMissingMedia(dependencies, accountId, after));
  });

  router.get('/media/:fileName', async (request, response) => {
    const { fileName } = parseInput(namedFileSchema, request.params);
    const bytes = await readMediaFile(dependencies, getSession(response).accountId, fileName);
    response.type(path.extname(fileName)).send(bytes);
  });

  return router;
}
