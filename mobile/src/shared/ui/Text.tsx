import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, type TextVariant, typography, useColors } from '../theme';

/** Android's own limit. iOS scales up to 3.57, at which headers and footers fill the screen. */
export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
