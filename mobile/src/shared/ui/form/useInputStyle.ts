import { radius, spacing, useColors } from '../../theme';

/** Returns the box style that text and select fields share. */
export function useInputStyle(hasError: boolean) {
  const colors = useColors();
  return {
    backgroundColor: colors.page,
    borderColor: hasError ? colors.alert : colors.outline,
    borderRadius: radius.md,
    borderWidth: 1,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  };
}
