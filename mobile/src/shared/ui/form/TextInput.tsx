import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { typography, useColors, useThemeName } from '../../theme';
import { MAX_FONT_SCALE } from '../Text';
import { useInputStyle } from './useInputStyle';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, hasError = false, style, ...props }: TextInputProps) {
  const colors = useColors();
  const inputStyle = useInputStyle(hasError);
  return (
    <NativeTextInput
      aria-label={label}
      cursorColor={colors.action}
      keyboardAppearance={useThemeName() === 'evening' ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      {...props}
      style={[
        styles.input,
        inputStyle,
        { color: colors.text },
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: { fontFamily: typography.body.fontFamily, fontSize: 16 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
