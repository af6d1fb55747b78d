import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SPECIES_CATALOG } from '@sunsill/core';

import { DEFAULT_HEAD_PATH } from '../../backend/src/identify/modelIdentifier';
import { DATA_DIRECTORY, ensureBackboneFile, runCommand } from './command';
import { computeHeldOutAnswer } from './evaluation/answers';
import { printMetrics } from './evaluation/metrics';
import { fitHeadFile } from './fitting/fitHeadFile';

const USAGE = 'Usage: npm run ml:fit -- <directory>... [--exclude <directory>] [--output <file>]';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      exclude: { type: 'string', multiple: true },
      output: { type: 'string', default: DEFAULT_HEAD_PATH },
    },
  });
  if (positionals.length === 0) throw new Error(USAGE);

  const { head, photos, heldOutPhotos, excludedCount } = await fitHeadFile({
    photoDirectories: positionals,
    excludedDirectories: values.exclude,
    headPath: values.output,
    backbonePath: await ensureBackboneFile(),
    cacheDirectory: path.join(DATA_DIRECTORY, 'embeddings'),
    threadCount: availableParallelism(),
    showsProgress: true,
  });

  const unlistedLabels = photos.flatMap(({ label }) =>
    label.isPlant && !label.speciesId ? label.name : [],
  );
  console.log(
    `Labels outside the catalog: ${[...new Set(unlistedLabels)].join(', ') || 'none'}.\n`,
  );
  console.log(`Left out ${excludedCount} near-duplicates of excluded photos.`);
  console.log(
    `Wrote ${values.output}: ${photos.length} photos, ${head.species.length} of ${SPECIES_CATALOG.length} species.`,
  );
  console.log('Cross-validated by source, without the plant detector:');
  printMetrics(
    heldOutPhotos.map(heldOut => ({
      label: heldOut.photo.label,
      ...computeHeldOutAnswer(head, heldOut),
    })),
  );
});
