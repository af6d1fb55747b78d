import { deriveProfile, type Plant, type PlantDetails } from '@sunsill/core';

import { Column } from '../../../shared/ui';
import {
  describePetSafety,
  describeTrait,
  type Trait,
  TRAIT_VALUES,
  TraitRow,
} from '../../species';
import { SheetOption } from './SheetOption';
import { SuggestedMark } from './SuggestedMark';

interface TraitOptionsProps {
  trait: Trait;
  plant: PlantDetails;
  suggestedValue: Plant[Trait] | null;
  onSelect: (value: Plant[Trait]) => void;
}

export function TraitOptions({ trait, plant, suggestedValue, onSelect }: TraitOptionsProps) {
  return (
    <Column gap="xs" role="radiogroup">
      {TRAIT_VALUES[trait].map(value => {
        const isSuggested = value === suggestedValue;
        const display =
          trait === 'petSafe' && isSuggested
            ? describePetSafety(deriveProfile(plant))
            : describeTrait(trait, value);
        return (
          <SheetOption
            key={value}
            label={display.title}
            accessibilityHint={display.description}
            isSelected={value === plant[trait]}
            onPress={() => onSelect(value)}
          >
            <TraitRow {...display}>{isSuggested && <SuggestedMark />}</TraitRow>
          </SheetOption>
        );
      })}
    </Column>
  );
}
