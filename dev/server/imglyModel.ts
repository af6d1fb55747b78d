import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';

const MODEL_KEY = '/models/medium';

type ResourceIndex = Record<typeof MODEL_KEY, { chunks: { hash: string }[] }>;

/**
 * Joins the chunks of IMG.LY's IS-Net build into one file in `outputDirectory` and returns its path.
 * The package is under the AGPL, so only development and tests may use it.
 */
export async function assembleImglyModel(outputDirectory: string): Promise<string> {
  const modelPath = path.resolve(outputDirectory, 'imgly-isnet-medium.onnx');
  if (existsSync(modelPath)) return modelPath;

  const indexPath = require.resolve('@imgly/background-removal-data/dist/resources.json');
  const index = JSON.parse(await readFile(indexPath, 'utf8')) as ResourceIndex;
  const temporaryPath = `${modelPath}.${randomUUID()}.partial`;
  await mkdir(outputDirectory, { recursive: true });
  for (const { hash } of index[MODEL_KEY].chunks) {
    await appendFile(temporaryPath, await readFile(path.join(path.dirname(indexPath), hash)));
  }
  await rename(temporaryPath, modelPath);
  return modelPath;
}
