import { parseArgs } from 'node:util';

import { ModelIdentifier } from '../../backend/src/identify/modelIdentifier';
import { ensureBackboneFile, runCommand } from './command';
import { type LabeledPhoto, listLabeledPhotos } from './dataset/labeledPhotos';
import { computeLocalAnswer, requestServerAnswer } from './evaluation/answers';
import { type Answer, printMetrics } from './evaluation/metrics';
import { mapWithProgress } from './progress';

const USAGE = 'Usage: npm run ml:evaluate -- <directory>... [--server <url> | --head <file>]';

async function evaluatePhotos(
  photos: LabeledPhoto[],
  getAnswer: (photoPath: string) => Promise<Answer>,
) {
  const getOutcome = async ({ label, filePath }: LabeledPhoto) => {
    const answer = await getAnswer(filePath).catch((cause: Error) => {
      throw new Error(`Could not identify ${filePath}: ${cause.message}`, { cause });
    });
    return { label, ...answer };
  };
  printMetrics(
    await mapWithProgress(photos, getOutcome, { title: 'Identifying', showsProgress: true }),
  );
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { server: { type: 'string' }, head: { type: 'string' } },
  });
  const { server: serverUrl, head: headPath } = values;
  if (positionals.length === 0 || (serverUrl && headPath)) throw new Error(USAGE);

  const photos = await listLabeledPhotos(positionals);
  if (serverUrl)
    return evaluatePhotos(photos, photoPath => requestServerAnswer(serverUrl, photoPath));

  const identifier = new ModelIdentifier();
  await identifier.load({ backbonePath: await ensureBackboneFile(), headPath });
  await evaluatePhotos(photos, photoPath => computeLocalAnswer(identifier, photoPath));
  await identifier.close();
});
