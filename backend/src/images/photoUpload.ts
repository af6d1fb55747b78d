import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { ApiError } from '../http/apiError';
import { inspectPhoto, type Photo } from './photo';

export const PHOTO_MAX_BYTES = 10_000_000;
const MULTIPART_OVERHEAD_BYTES = 16_000;

const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 8, fieldSize: 1000 },
  }).single('photo'),
);

export interface UploadedPhoto extends Photo {
  /** The `filename` of the multipart part, as sent by the client. */
  fileName: string;
}

function createMissingPhotoError(): ApiError {
  return new ApiError('photo_missing', 'Expected a file in the multipart field "photo".');
}

function createOversizedPhotoError(): ApiError {
  return new ApiError('photo_too_large', `The photo is larger than ${PHOTO_MAX_BYTES} bytes.`);
}

function convertUploadError(cause: unknown): ApiError {
  if (!(cause instanceof MulterError)) {
    return new ApiError('body_malformed', 'The multipart body is truncated or malformed.', {
      cause,
    });
  }
  if (cause.code === 'LIMIT_FILE_SIZE') return createOversizedPhotoError();
  if (cause.code === 'LIMIT_UNEXPECTED_FILE') return createMissingPhotoError();
  return new ApiError('invalid_request', 'Expected only one multipart part, the file "photo".');
}

/** Reads the multipart field `photo` into memory and checks its size, format and dimensions. */
export async function receivePhoto(request: Request, response: Response): Promise<UploadedPhoto> {
  // Multer reads an oversized body to its end before it reports the error.
  if (Number(request.get('Content-Length')) > PHOTO_MAX_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw createOversizedPhotoError();
  }
  await parseMultipartBody(request, response).catch(cause => {
    throw convertUploadError(cause);
  });
  if (!request.file) throw createMissingPhotoError();
  return { ...(await inspectPhoto(request.file.buffer)), fileName: request.file.originalname };
}
