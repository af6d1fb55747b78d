import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, type TextVariant, typography, useColors } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
