import { ModelBackgroundRemover } from '../cutout/modelBackgroundRemover';
import { ModelIdentifier } from '../identify/modelIdentifier';
import { createSmtpMailer } from '../mail/smtpMailer';
import { createDiskMediaStore } from '../media/diskMediaStore';
import { createReferencePhotoService } from '../reference-photos';
import { createLogger } from './logger';
import type { Settings } from './settings';

/** Builds the real implementations that depend only on `settings`. The caller loads the models. */
export function createAdapters(settings: Settings) {
  return {
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings),
    mediaStore: createDiskMediaStore(settings.MEDIA_DIRECTORY),
    referencePhotos: createReferencePhotoService(settings.REFERENCE_PHOTO_DIRECTORY),
    identifier: new ModelIdentifier(),
    backgroundRemover: new ModelBackgroundRemover(),
  };
}
