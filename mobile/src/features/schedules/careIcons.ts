import type { CareAction, CareType, Season } from '@sunsill/core';

import type { IconName } from '../../shared/ui';

export const CARE_TYPE_ICONS: Record<CareType, IconName> = {
  water: 'water',
  feed: 'bottle-tonic-plus',
  rotate: 'rotate-right',
};

export const CARE_ACTION_ICONS: Record<CareAction, IconName> = {
  done: 'check-bold',
  skipped: 'skip-next-outline',
  snoozed: 'alarm-snooze',
};

export const SEASON_ICONS: Record<Season, IconName> = {
  spring: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
  winter: 'snowflake',
};
