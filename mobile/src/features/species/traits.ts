import {
  LIGHT_LEVELS,
  PET_SAFETY_LEVELS,
  type Plant,
  PLANT_TYPES,
  WATERING_LEVELS,
} from '@sunsill/core';

import { i18n } from '../../i18n';
import type { ColorToken } from '../../shared/theme';
import type { IconName } from '../../shared/ui';

export type Trait = 'light' | 'watering' | 'petSafe' | 'plantType';

interface TraitStyle {
  icon: IconName;
  color: ColorToken;
}

interface TraitText {
  title: string;
  description: string;
}

export type TraitDisplay = TraitStyle & TraitText;

type TraitTable<Entry> = { [Name in Trait]: Record<Plant[Name], Entry> };

export const TRAIT_VALUES: { [Name in Trait]: readonly Plant[Name][] } = {
  light: LIGHT_LEVELS,
  watering: WATERING_LEVELS,
  petSafe: PET_SAFETY_LEVELS,
  plantType: PLANT_TYPES,
};

const TRAIT_STYLES: TraitTable<TraitStyle> = {
  light: {
    low: { icon: 'weather-cloudy', color: 'feed' },
    medium: { icon: 'weather-partly-cloudy', color: 'feed' },
    bright_indirect: { icon: 'weather-sunny', color: 'feed' },
    direct: { icon: 'white-balance-sunny', color: 'feed' },
  },
  watering: {
    low: { icon: 'water-outline', color: 'water' },
    medium: { icon: 'water', color: 'water' },
    high: { icon: 'water-plus', color: 'water' },
  },
  petSafe: {
    safe: { icon: 'paw', color: 'safe' },
    toxic: { icon: 'paw-off', color: 'alert' },
    unknown: { icon: 'help-circle-outline', color: 'textSecondary' },
  },
  plantType: {
    succulent: { icon: 'cactus', color: 'action' },
    fern: { icon: 'feather', color: 'action' },
    palm: { icon: 'palm-tree', color: 'action' },
    trailing: { icon: 'leaf', color: 'action' },
    flowering: { icon: 'flower', color: 'action' },
    herb: { icon: 'barley', color: 'action' },
    other: { icon: 'sprout', color: 'action' },
  },
};

/** Describes a value on its own. For a plant's pet safety, use `describePetSafety`. */
export function describeTrait<Name extends Trait>(trait: Name, value: Plant[Name]): TraitDisplay {
  const texts: TraitTable<TraitText> = i18n.getResourceBundle(i18n.language, 'species');
  return { ...TRAIT_STYLES[trait][value], ...texts[trait][value] };
}
