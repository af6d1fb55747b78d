import { InferenceSession } from 'onnxruntime-node';
import { workerData } from 'piscina';

import {
  createImageTensor,
  createSessionOptions,
  DEFAULT_THREAD_COUNT,
  getFloatOutput,
} from '../models/inference';
import { CHANNEL_COUNT, type RgbImage } from '../models/rgbImage';

const ISNET_STATISTICS = Array.from({ length: CHANNEL_COUNT }, () => ({
  mean: 128,
  deviation: 256,
}));

const modelPath = workerData as string;
let session: InferenceSession | undefined;

/** Returns the foreground probability of each pixel of `image`, scaled to 0–255. */
export default async function predictMask(image: RgbImage): Promise<Uint8ClampedArray> {
  // With the arena or the memory pattern on, over 1 GB of activations stays allocated after a run.
  session ??= await InferenceSession.create(modelPath, {
    ...createSessionOptions(DEFAULT_THREAD_COUNT),
    enableCpuMemArena: false,
    enableMemPattern: false,
  });
  const [inputName] = session.inputNames;
  const [outputName] = session.outputNames;
  if (!inputName || !outputName) throw new Error(`${modelPath} has no input or no output.`);

  const feeds = { [inputName]: createImageTensor(image, ISNET_STATISTICS) };
  const probabilities = getFloatOutput(await session.run(feeds, [outputName]), outputName);
  return new Uint8ClampedArray(probabilities.map(probability => probability * 255));
}
