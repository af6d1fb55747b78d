import type { CareCompletion, CareType, Season } from '@sunsill/core';

import type { IconName } from '../../shared/ui';

export const CARE_TYPE_ICONS: Record<CareType, IconName> = {
  water: 'water',
  feed: 'bottle-tonic-plus',
  rotate: 'rotate-right',
};

export const SEASON_ICONS: Record<Season, IconName> = {
  spring: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
  winter: 'snowflake',
};

/** A skip gets neither the icon nor the color of its care type: no care was given. */
export function getCompletionIcon({ action, type }: CareCompletion) {
  if (action === 'skipped') return { name: 'skip-next-outline', color: 'textSecondary' } as const;
  return { name: CARE_TYPE_ICONS[type], color: type };
}
