import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../../../shared/theme';
import { Touchable } from '../../../shared/ui';

type SheetOptionProps = ComponentProps<typeof Touchable> & { isSelected: boolean };

export function SheetOption({ isSelected, style, ...props }: SheetOptionProps) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.page, borderColor: colors.action };
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && selectedStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    borderColor: 'transparent',
    borderRadius: radius.card,
    borderWidth: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
