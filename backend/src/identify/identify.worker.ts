import { readFile } from 'node:fs/promises';

import { workerData } from 'piscina';

import type { RgbImage } from '../models/rgbImage';
import { type Backbone, type BackboneOptions, loadBackbone } from './backbone/backbone';
import { decodeHead } from './head/headFile';
import { type Prediction, predictSpecies } from './head/prediction';
import type { SpeciesHead } from './head/speciesHead';
import { extractViewFeatures, type ViewFeatures } from './viewFeatures';

export interface WorkerOptions extends BackboneOptions {
  headPath: string;
}

export interface ViewTask {
  view: RgbImage;
  /** The embeddings of the same photo's earlier views. */
  previousEmbeddings: Float32Array[];
}

export type ViewResult = ViewFeatures & Prediction;

const options = workerData as WorkerOptions;
let head: SpeciesHead | undefined;
let backbone: Backbone | undefined;

export default async function classifyView({
  view,
  previousEmbeddings,
}: ViewTask): Promise<ViewResult> {
  head ??= decodeHead(await readFile(options.headPath));
  backbone ??= await loadBackbone(options);
  const features = await extractViewFeatures(backbone, view, head.projection.mean);
  return { ...features, ...predictSpecies(head, [...previousEmbeddings, features.embedding]) };
}
