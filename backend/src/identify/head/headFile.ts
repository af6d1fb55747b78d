import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { joinRows, normalizeVector, quantizeRows, splitRows } from '../vectors';
import type { HeadSpecies, SpeciesHead } from './speciesHead';

const MAX_INT8 = 127;

/** A constant modification time keeps the file identical for identical contents. */
const ARCHIVE_OPTIONS = { mtime: new Date(2000, 0, 1) };

/** A head file is a ZIP archive of these entries. Vectors are row-major and little-endian. */
type HeadArchive = Record<'head.json' | 'parameters.float32' | 'vectors.int8', Uint8Array>;

interface HeadMetadata extends Pick<SpeciesHead, 'embeddingVersion' | 'featureWeights'> {
  embeddingLength: number;
  plantDetectorBias: number;
  projectedLength: number;
  species: (Pick<HeadSpecies, 'speciesId' | 'priorFeatures'> & { exampleWeights: number[] })[];
}

export function encodeHead(head: SpeciesHead): Uint8Array {
  const { embeddingVersion, featureWeights, projection, species, plantDetector } = head;
  const metadata: HeadMetadata = {
    embeddingVersion,
    featureWeights,
    embeddingLength: projection.mean.length,
    plantDetectorBias: plantDetector.bias,
    projectedLength: projection.rows.length,
    species: species.map(({ speciesId, priorFeatures, examples }) => ({
      speciesId,
      priorFeatures,
      exampleWeights: examples.map(({ weight }) => weight),
    })),
  };
  const parameters = [plantDetector.weights, projection.mean, ...projection.rows];
  const unitVectors = species.flatMap(({ centroid, genusCentroid, examples }) => [
    centroid,
    genusCentroid,
    ...examples.map(({ vector }) => vector),
  ]);
  const archive: HeadArchive = {
    'head.json': strToU8(JSON.stringify(metadata)),
    'parameters.float32': new Uint8Array(joinRows(parameters).buffer),
    'vectors.int8': new Uint8Array(quantizeRows(unitVectors, MAX_INT8).values.buffer),
  };
  return zipSync(archive, ARCHIVE_OPTIONS);
}

function shiftRow(rows: Float32Array[]): Float32Array {
  const row = rows.shift();
  if (!row) throw new Error('The head file has fewer vectors than head.json describes.');
  return row;
}

export function decodeHead(fileBytes: Uint8Array): SpeciesHead {
  const archive = unzipSync(fileBytes) as HeadArchive;
  const metadata = JSON.parse(strFromU8(archive['head.json'])) as HeadMetadata;
  const { embeddingVersion, featureWeights, embeddingLength } = metadata;
  const parameters = splitRows(
    new Float32Array(archive['parameters.float32'].buffer),
    embeddingLength,
  );
  const quantizedValues = new Float32Array(new Int8Array(archive['vectors.int8'].buffer));
  const unitVectors = splitRows(quantizedValues, metadata.projectedLength).map(normalizeVector);
  return {
    embeddingVersion,
    featureWeights,
    plantDetector: { weights: shiftRow(parameters), bias: metadata.plantDetectorBias },
    projection: { mean: shiftRow(parameters), rows: parameters },
    species: metadata.species.map(({ exampleWeights, ...fields }) => ({
      ...fields,
      centroid: shiftRow(unitVectors),
      genusCentroid: shiftRow(unitVectors),
      examples: exampleWeights.map(weight => ({ vector: shiftRow(unitVectors), weight })),
    })),
  };
}
