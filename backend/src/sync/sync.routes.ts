import { SYNC_MAX_BODY_BYTES, SYNC_VERSION, syncRequestSchema } from '@sunsill/core';
import compression from 'compression';
import { Router } from 'express';

import type { AppDependencies } from '../app/dependencies';
import { getSession, requireSession } from '../auth/session.middleware';
import { ApiError } from '../http/apiError';
import { createJsonParser, parseInput } from '../http/requestBody';
import { syncAccount } from './sync.service';

const versionSchema = syncRequestSchema.pick({ version: true });

/** Runs before full validation, because another version's body may have another shape. */
function checkVersion(body: unknown): void {
  const { version } = parseInput(versionSchema, body);
  if (version === SYNC_VERSION) return;
  throw new ApiError(
    'sync_version_unsupported',
    `Expected sync version ${SYNC_VERSION}, received ${version}.`,
  );
}

export function createSyncRouter(dependencies: AppDependencies): Router {
  return Router().post(
    '/sync',
    requireSession(dependencies),
    createJsonParser(SYNC_MAX_BODY_BYTES),
    compression(),
    async (request, response) => {
      checkVersion(request.body);
      const syncRequest = parseInput(syncRequestSchema, request.body);
      response.json(await syncAccount(dependencies, getSession(response).accountId, syncRequest));
    },
  );
}
