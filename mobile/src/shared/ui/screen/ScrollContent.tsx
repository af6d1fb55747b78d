import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';
import { FLOATING_BUTTON_SIZE } from '../FloatingButton';

/** Keeps the focused field's error message and the form's main button above the keyboard. */
const KEYBOARD_OFFSET = 140;

/** Returns the padding that keeps a screen's scrolling content clear of its bars. */
export function useContentPadding({ hasFloatingButton = false } = {}) {
  const bottomOverlap = Math.max(useSafeAreaInsets().bottom, radius.tile);
  const buttonClearance = hasFloatingButton ? FLOATING_BUTTON_SIZE + spacing.lg : 0;
  return {
    paddingTop: radius.tile + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: bottomOverlap + spacing.lg + buttonClearance,
  };
}

export function ScrollContent(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, padding, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
