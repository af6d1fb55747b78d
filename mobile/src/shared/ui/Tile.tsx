import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Accent, createTint, radius, spacing, useColors } from '../theme';

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

function GradientFill({ from, to }: { from: string; to: string }) {
  return (
    <LinearGradient colors={[from, to]} start={LEFT_EDGE} end={RIGHT_EDGE} style={styles.fill} />
  );
}

interface TileProps extends ViewProps {
  /** An accent that fades out from the left edge. */
  tint?: Accent;
}

export function Tile({ tint, style, children, ...props }: TileProps) {
  const colors = useColors();
  return (
    <View {...props} style={[styles.tile, { borderColor: colors.border }, style]}>
      <GradientFill from={colors.tileStart} to={colors.tileEnd} />
      {tint && <GradientFill from={createTint(colors[tint])} to={createTint(colors[tint], 0)} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, borderWidth: 1, overflow: 'hidden', padding: spacing.lg },
  fill: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
});
