import type { PetSafetySubject } from '@sunsill/core';

import { Badge } from '../../../shared/ui';
import { describePetSafety } from '../describePetSafety';

export function PetSafetyBadge({ plant }: { plant: PetSafetySubject }) {
  const { title, icon, color } = describePetSafety(plant);
  return <Badge title={title} icon={icon} color={color} />;
}
