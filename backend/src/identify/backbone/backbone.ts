import { readFile } from 'node:fs/promises';

import { InferenceSession } from 'onnxruntime-node';

import {
  createImageTensor,
  createSessionOptions,
  DEFAULT_THREAD_COUNT,
  getFloatOutput,
} from '../../models/inference';
import type { RgbImage } from '../../models/rgbImage';
import { splitRows } from '../vectors';
import { parseCheckpoint } from './checkpoint';
import type { Precision } from './linearLayer';
import { buildTransformerModel, INPUT_NAME, OUTPUT_NAME, PATCH_SIZE } from './transformerGraph';

const IMAGENET_STATISTICS = [
  { mean: 123.675, deviation: 58.395 },
  { mean: 116.28, deviation: 57.12 },
  { mean: 103.53, deviation: 57.375 },
];

export interface BackboneOptions {
  backbonePath: string;
  precision?: Precision;
  threadCount?: number;
}

interface Tokens {
  classToken: Float32Array;
  /** In row-major order. */
  patchTokens: Float32Array[];
}

/** The width and height of `image` must be multiples of `PATCH_SIZE`. */
export type Backbone = (image: RgbImage) => Promise<Tokens>;

export async function loadBackbone({
  backbonePath,
  precision = 'quantized',
  threadCount = DEFAULT_THREAD_COUNT,
}: BackboneOptions): Promise<Backbone> {
  const session = await InferenceSession.create(
    buildTransformerModel(parseCheckpoint(await readFile(backbonePath)), precision),
    createSessionOptions(threadCount),
  );

  return async image => {
    const outputs = await session.run({
      [INPUT_NAME]: createImageTensor(image, IMAGENET_STATISTICS),
    });
    const values = getFloatOutput(outputs, OUTPUT_NAME);
    const patchCount = (image.width * image.height) / PATCH_SIZE ** 2;
    const tokenLength = values.length / (1 + patchCount);
    return {
      classToken: values.subarray(0, tokenLength),
      patchTokens: splitRows(values.subarray(tokenLength), tokenLength),
    };
  };
}
