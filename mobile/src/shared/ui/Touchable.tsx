import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** The accessible name. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: requires a name, and adds the minimum size and pressed feedback. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      aria-label={label}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
