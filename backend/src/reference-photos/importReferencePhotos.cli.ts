import { importReferencePhotos } from './import/importReferencePhotos';
import { parseImportSettings } from './import/importSettings';

async function runImportCommand(): Promise<void> {
  const isFinished = await importReferencePhotos({
    settings: parseImportSettings(process.env),
    logger: console,
    onProgress({ species, savedCount, completedSpeciesCount, totalSpeciesCount }) {
      const position = `${completedSpeciesCount}/${totalSpeciesCount}`;
      console.info(`${position} ${species.scientificName}: ${savedCount} added`);
    },
  });
  if (isFinished) console.info('The reference photos are up to date.');
  else process.exitCode = 1;
}

runImportCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
