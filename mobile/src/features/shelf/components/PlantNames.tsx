import type { Plant } from '@sunsill/core';

import { Text } from '../../../shared/ui';

export function PlantNames({ plant }: { plant: Plant }) {
  const speciesName = plant.scientificName ?? plant.commonName;
  return (
    <>
      <Text variant="strong" numberOfLines={2}>
        {plant.nickname}
      </Text>
      {speciesName !== null && (
        <Text variant="italic" color="textSecondary" numberOfLines={1}>
          {speciesName}
        </Text>
      )}
    </>
  );
}
