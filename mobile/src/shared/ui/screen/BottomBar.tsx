import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';
import { Tile } from '../Tile';

/** Overlaps the content above by its corner radius, so that content scrolls under the corners. */
export function BottomBar({ style, ...props }: ViewProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <Tile {...props} style={[styles.bar, { paddingBottom }, style]} />;
}

const styles = StyleSheet.create({
  bar: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    gap: spacing.sm,
    marginBottom: -1,
    marginHorizontal: -1,
    marginTop: -radius.tile,
    paddingTop: spacing.md,
  },
});
