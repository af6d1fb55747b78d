import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { identifyResultSchema } from '@sunsill/core';

import { rankSpecies } from '../../../backend/src/identify/head/prediction';
import type { SpeciesHead } from '../../../backend/src/identify/head/speciesHead';
import type { Identifier } from '../../../backend/src/identify/identifier';
import { inspectPhoto } from '../../../backend/src/images/photo';
import type { HeldOutPhoto } from '../fitting/crossValidation';
import { type Answer, createAnswer } from './metrics';

/** Posts the photo to a running server, and waits whenever that server is busy or rate-limits. */
export async function requestServerAnswer(serverUrl: string, photoPath: string): Promise<Answer> {
  const body = new FormData();
  body.append('photo', new Blob([await readFile(photoPath)]), 'photo');
  const response = await fetch(`${serverUrl.replace(/\/$/, '')}/identify`, {
    method: 'POST',
    body,
  });
  const text = await response.text();
  if (response.ok) return identifyResultSchema.parse(JSON.parse(text));

  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  if (!retryAfterSeconds) throw new Error(`POST /identify returned ${response.status}: ${text}`);
  await setTimeout(retryAfterSeconds * 1000);
  return requestServerAnswer(serverUrl, photoPath);
}

export async function computeLocalAnswer(
  identifier: Identifier,
  photoPath: string,
): Promise<Answer> {
  return createAnswer(await identifier.identify(await inspectPhoto(await readFile(photoPath))));
}

/** Returns the answer of a head that lacks the photo's source, without the plant detector. */
export function computeHeldOutAnswer(
  { featureWeights }: SpeciesHead,
  { species, features }: HeldOutPhoto,
): Answer {
  const first = rankSpecies(species, features.oneView, featureWeights.oneView);
  const last = first.isConclusive
    ? first
    : rankSpecies(species, features.twoViews, featureWeights.twoViews);
  return createAnswer(last.candidates);
}
