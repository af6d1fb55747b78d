import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';

import type { IdentityProviders } from '../auth/providers/providerSettings';
import type { BackgroundRemover } from '../cutout/backgroundRemover';
import type { Identifier } from '../identify/identifier';
import type { Mailer } from '../mail/mailer';
import type { MediaStore } from '../media/mediaStore';
import type { ReferencePhotoService } from '../reference-photos';
import type { Settings } from './settings';

export interface ServerContext {
  settings: Settings;
  dataSource: DataSource;
  logger: Logger;
}

/** Everything that an entry point builds and passes to `createApp`. */
export interface AppDependencies extends ServerContext, IdentityProviders {
  mailer: Mailer;
  mediaStore: MediaStore;
  referencePhotos: ReferencePhotoService;
  identifier: Identifier;
  backgroundRemover: BackgroundRemover;
}
