import type { CareType } from '@sunsill/core';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../../../shared/theme';

export const CARE_DOT_SIZE = 8;

/** Care types differ in shape as well as color: a disc, a square and a ring. */
export function CareDot({ type }: { type: CareType }) {
  const color = useColors()[type];
  const backgroundColor = type === 'rotate' ? undefined : color;
  return <View style={[styles.dot, styles[type], { backgroundColor, borderColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { height: CARE_DOT_SIZE, width: CARE_DOT_SIZE },
  water: { borderRadius: radius.pill },
  feed: { borderRadius: 1 },
  rotate: { borderRadius: radius.pill, borderWidth: 2 },
});
