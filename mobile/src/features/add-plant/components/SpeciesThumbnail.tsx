import type { SpeciesProfile } from '@sunsill/core';

import { DEFAULT_POT_ID, PlantArt, suggestIllustrationId } from '../../../shared/art';

/** The illustration that the Plant Form will suggest for `profile`. */
export function SpeciesThumbnail({ profile, size }: { profile: SpeciesProfile; size: number }) {
  return (
    <PlantArt illustrationId={suggestIllustrationId(profile)} potId={DEFAULT_POT_ID} size={size} />
  );
}
