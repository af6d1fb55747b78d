import path from 'node:path';

import type { Piscina } from 'piscina';

import { ApiError } from '../http/apiError';
import type { Photo } from '../images/photo';
import { startInferenceWorker } from '../models/inferenceWorker';
import { CHANNEL_COUNT } from '../models/rgbImage';
import { SerialQueue } from '../models/serialQueue';
import type { BackboneOptions } from './backbone/backbone';
import type { Identifier, SpeciesProbability } from './identifier';
import type { ViewResult, ViewTask, WorkerOptions } from './identify.worker';
import { renderCropView, renderFullView } from './views';

export const DEFAULT_HEAD_PATH = path.join(__dirname, 'speciesHead.bin');

const QUEUE_LIMITS = { maxWaitingCount: 24, retryAfterSeconds: 3 };
const BLANK_VIEW = { width: 224, height: 224, pixels: new Uint8Array(224 * 224 * CHANNEL_COUNT) };

/** Identifies with the backbone and the species head. Throws `model_unavailable` until `load` resolves. */
export class ModelIdentifier implements Identifier {
  private readonly queue = new SerialQueue(QUEUE_LIMITS);
  private worker?: Piscina<ViewTask, ViewResult>;
  private isLoaded = false;

  async load(options: BackboneOptions & { headPath?: string }): Promise<void> {
    const workerOptions: WorkerOptions = {
      ...options,
      headPath: options.headPath ?? DEFAULT_HEAD_PATH,
    };
    this.worker = startInferenceWorker(path.join(__dirname, 'identify.worker'), workerOptions);
    // The worker reads the model files on its first task.
    await this.worker.run({ view: BLANK_VIEW, previousEmbeddings: [] });
    this.isLoaded = true;
  }

  isReady(): boolean {
    return this.isLoaded;
  }

  identify(photo: Photo, signal?: AbortSignal): Promise<SpeciesProbability[]> {
    return this.queue.run(async () => {
      const fullView = await renderFullView(photo);
      const first = await this.classifyView({ view: fullView, previousEmbeddings: [] });
      if (first.isConclusive) return first.candidates;

      signal?.throwIfAborted();
      const cropView = await renderCropView(photo, first.plantBounds);
      const second = await this.classifyView({
        view: cropView,
        previousEmbeddings: [first.embedding],
      });
      return second.candidates;
    }, signal);
  }

  async close(): Promise<void> {
    await this.worker?.close();
    this.isLoaded = false;
  }

  private classifyView(task: ViewTask): Promise<ViewResult> {
    if (this.worker && this.isLoaded) return this.worker.run(task);
    throw new ApiError('model_unavailable', 'The identification model is not loaded.');
  }
}
