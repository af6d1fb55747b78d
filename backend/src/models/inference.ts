import { availableParallelism } from 'node:os';

import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { CHANNEL_COUNT, type RgbImage } from './rgbImage';

const MAX_THREAD_COUNT = 4;

/** Half of the cores (2 to 4), so that identification and cutouts can run at the same time. */
export const DEFAULT_THREAD_COUNT = Math.min(
  MAX_THREAD_COUNT,
  availableParallelism(),
  Math.max(2, Math.floor(availableParallelism() / 2)),
);

/** One entry per color channel, on the 0–255 scale. */
type ChannelStatistics = { mean: number; deviation: number }[];

export function createSessionOptions(threadCount: number): InferenceSession.SessionOptions {
  return {
    intraOpNumThreads: threadCount,
    logSeverityLevel: 3,
    // By default idle threads spin after a run, on cores that the next photo's decoder needs.
    extra: { session: { force_spinning_stop: '1' } },
  };
}

/** Returns the standardized image as a 1 × 3 × height × width tensor. */
export function createImageTensor(image: RgbImage, statistics: ChannelStatistics): Tensor {
  const { pixels, width, height } = image;
  const pixelCount = width * height;
  const values = new Float32Array(pixels.length);
  statistics.forEach(({ mean, deviation }, channel) => {
    for (let index = 0; index < pixelCount; index++) {
      const value = pixels[index * CHANNEL_COUNT + channel] ?? 0;
      values[channel * pixelCount + index] = (value - mean) / deviation;
    }
  });
  return new Tensor('float32', values, [1, CHANNEL_COUNT, height, width]);
}

export function getFloatOutput(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const values = outputs[name]?.data;
  if (values instanceof Float32Array) return values;
  throw new Error(`The model has no float32 output named "${name}".`);
}
