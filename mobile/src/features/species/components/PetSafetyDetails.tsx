import type { PetSafetySubject } from '@sunsill/core';

import { describePetSafety } from '../describePetSafety';
import { TraitRow } from './TraitRow';

/** The pet safety verdict with its condition and its authority. */
export function PetSafetyDetails({ plant }: { plant: PetSafetySubject }) {
  return <TraitRow {...describePetSafety(plant)} />;
}
