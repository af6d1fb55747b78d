import type { PlantType } from '@sunsill/core';

import { ILLUSTRATION_TAXA } from './illustrationTaxa';
import { ILLUSTRATION_IDS, type IllustrationId } from './plants/illustrations';

const ILLUSTRATION_BY_TAXON = new Map(
  ILLUSTRATION_IDS.flatMap(id => {
    const taxa = ILLUSTRATION_TAXA[id].toLowerCase().split(/,\s+/);
    return taxa.map(taxon => [taxon, id] as const);
  }),
);

const ILLUSTRATION_BY_PLANT_TYPE: Record<PlantType, IllustrationId> = {
  succulent: 'echeveria',
  fern: 'boston-fern',
  palm: 'parlor-palm',
  trailing: 'pothos',
  flowering: 'african-violet',
  herb: 'basil',
  other: 'rubber-plant',
};

interface PlantIdentity {
  scientificName?: string | null;
  plantType: PlantType;
}

/** Returns the closest illustration: by species, else by genus, else by `plantType`. */
export function suggestIllustrationId({
  scientificName,
  plantType,
}: PlantIdentity): IllustrationId {
  // Single letters are hybrid markers ("x"), not parts of the name.
  const [genus = '', epithet = ''] = scientificName?.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  return (
    ILLUSTRATION_BY_TAXON.get(`${genus} ${epithet}`) ??
    ILLUSTRATION_BY_TAXON.get(genus) ??
    ILLUSTRATION_BY_PLANT_TYPE[plantType]
  );
}
