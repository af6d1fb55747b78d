import path from 'node:path';

import express, { Router } from 'express';

import { PHOTO_SUBDIRECTORY } from './photoManifest';
import { REFERENCE_PHOTO_ROUTE } from './referencePhoto.service';

export function createReferencePhotoRouter(directory: string): Router {
  return Router().use(
    REFERENCE_PHOTO_ROUTE,
    express.static(path.join(directory, PHOTO_SUBDIRECTORY), {
      index: false,
      maxAge: '30d',
      redirect: false,
    }),
  );
}
