import type { Plant } from '@sunsill/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import { Touchable } from '../../../shared/ui';
import { isToxicToPets } from '../../species';

interface PlantButtonProps {
  plant: Plant;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Opens Plant Detail. Its accessible name includes what `ToxicMark` shows. */
export function PlantButton({ plant, children, style }: PlantButtonProps) {
  const { t } = useTranslation('shelf');
  const navigation = useAppNavigation();
  const { id: plantId, nickname } = plant;
  return (
    <Touchable
      label={isToxicToPets(plant) ? t('toxicPlant', { nickname }) : nickname}
      onPress={() => navigation.navigate('PlantDetail', { plantId })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
