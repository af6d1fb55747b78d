export { importReferencePhotos } from './import/importReferencePhotos';
export { parseImportSettings } from './import/importSettings';
export { createReferencePhotoRouter } from './referencePhoto.routes';
export { createReferencePhotoService, type ReferencePhotoService } from './referencePhoto.service';
