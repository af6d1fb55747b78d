import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';
import { Tile } from '../Tile';

/** Android's inset ends at the edge of its navigation bar, whereas that of iOS includes a margin. */
const NAVIGATION_BAR_MARGIN = Platform.OS === 'android' ? spacing.sm : 0;

function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + NAVIGATION_BAR_MARGIN, spacing.md);
}

/** Overlaps the content above by its corner radius, so that content scrolls under the corners. */
export function BottomBar({ style, ...props }: ViewProps) {
  const paddingBottom = useBottomPadding();
  return <Tile {...props} style={[styles.bar, { paddingBottom }, style]} />;
}

/** Rises with the keyboard, which then covers its safe area padding. */
export function StickyBottomBar({ children }: { children: ReactNode }) {
  const coveredPadding = useBottomPadding() - spacing.md;
  return (
    <KeyboardStickyView offset={{ opened: coveredPadding }}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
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
