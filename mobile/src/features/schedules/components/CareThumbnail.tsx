import type { CareType, Plant } from '@sunsill/core';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../../shared/theme';
import { Icon } from '../../../shared/ui';
import { PlantImage } from '../../photos';
import { CARE_TYPE_ICONS } from '../careIcons';

export const CARE_THUMBNAIL_SIZE = 56;

/** The plant's picture with the icon of a care type in its corner. */
export function CareThumbnail({ plant, type }: { plant: Plant; type: CareType }) {
  const colors = useColors();
  return (
    <View>
      <PlantImage plant={plant} size={CARE_THUMBNAIL_SIZE} />
      <View style={[styles.badge, { backgroundColor: colors[type] }]}>
        <Icon name={CARE_TYPE_ICONS[type]} size={14} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    bottom: -2,
    height: 22,
    justifyContent: 'center',
    position: 'absolute',
    right: -2,
    width: 22,
  },
});
