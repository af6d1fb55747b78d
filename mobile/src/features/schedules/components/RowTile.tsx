import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../../shared/theme';
import { Tile } from '../../../shared/ui';

/** A compact tile that includes the gap to the next row of its list. */
export function RowTile({ style, ...props }: ComponentProps<typeof Tile>) {
  return <Tile {...props} style={[styles.tile, style]} />;
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.card,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
});
