import type { Plant } from '@sunsill/core';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, useColors } from '../../../shared/theme';
import { Icon } from '../../../shared/ui';
import { describeTrait, isToxicToPets } from '../../species';

/** Renders nothing unless the plant is toxic to pets. */
export function ToxicMark({ plant, style }: { plant: Plant; style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  if (!isToxicToPets(plant)) return null;
  return (
    <View
      testID="toxic-mark"
      style={[styles.mark, { backgroundColor: colors.tileStart, borderColor: colors.alert }, style]}
    >
      <Icon name={describeTrait('petSafe', 'toxic').icon} size={14} color="alert" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
});
