import path from 'node:path';

import type { Piscina } from 'piscina';

import { ApiError } from '../http/apiError';
import { decodePhoto, type Photo } from '../images/photo';
import { startInferenceWorker } from '../models/inferenceWorker';
import { readRgbImage, type RgbImage } from '../models/rgbImage';
import { SerialQueue } from '../models/serialQueue';
import type { BackgroundRemover } from './backgroundRemover';
import { createMask, MASK_SIZE } from './mask';
import { renderCutout } from './renderCutout';

const QUEUE_LIMITS = { maxWaitingCount: 4, retryAfterSeconds: 10 };

/** Runs IS-Net in a thread that starts with the first request, so that it costs no memory until then. */
export class ModelBackgroundRemover implements BackgroundRemover {
  private readonly queue = new SerialQueue(QUEUE_LIMITS);
  private modelPath?: string;
  private worker?: Piscina<RgbImage, Uint8ClampedArray>;

  useModel(modelPath: string): void {
    this.modelPath = modelPath;
  }

  removeBackground(photo: Photo, signal?: AbortSignal): Promise<Buffer> {
    return this.queue.run(async () => {
      const input = await decodePhoto(photo, image =>
        readRgbImage(image.resize(MASK_SIZE, MASK_SIZE, { fit: 'fill' })),
      );
      return renderCutout(photo, createMask(await this.getWorker().run(input)));
    }, signal);
  }

  async close(): Promise<void> {
    this.modelPath = undefined;
    await this.worker?.close();
  }

  private getWorker() {
    if (!this.modelPath) throw new ApiError('model_unavailable', 'The cutout model is not loaded.');
    this.worker ??= startInferenceWorker(path.join(__dirname, 'cutout.worker'), this.modelPath);
    return this.worker;
  }
}
