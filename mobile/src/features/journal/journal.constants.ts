import type { JournalKind } from '@sunsill/core';

import type { ColorToken } from '../../shared/theme';
import type { IconName } from '../../shared/ui';

export const JOURNAL_KIND_ICONS: Record<JournalKind, { name: IconName; color: ColorToken }> = {
  new_leaf: { name: 'leaf', color: 'safe' },
  flower: { name: 'flower', color: 'rotate' },
  moved: { name: 'swap-horizontal', color: 'water' },
  repotted: { name: 'shovel', color: 'action' },
  rooted: { name: 'sprout', color: 'feed' },
  note: { name: 'note-text-outline', color: 'textSecondary' },
};
