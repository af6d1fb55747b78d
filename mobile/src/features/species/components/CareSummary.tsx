import type { CareBasics } from '@sunsill/core';

import { Column } from '../../../shared/ui';
import { describeTrait } from '../traits';
import { TraitRow } from './TraitRow';

export function CareSummary({ plant }: { plant: Pick<CareBasics, 'light' | 'watering'> }) {
  return (
    <Column gap="md">
      <TraitRow {...describeTrait('light', plant.light)} />
      <TraitRow {...describeTrait('watering', plant.watering)} />
    </Column>
  );
}
