import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Accent, MIN_TOUCH_SIZE, radius, spacing, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** The accessible name, where `title` alone is ambiguous. */
  label?: string;
  variant?: 'filled' | 'tonal' | 'text';
  color?: Accent | 'text';
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  variant = 'filled',
  color = 'action',
  icon,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const backgrounds = { filled: colors[color], tonal: colors.control, text: undefined };
  const contentColor = variant === 'filled' ? 'onAccent' : color;
  return (
    <Touchable
      label={props.label ?? title}
      aria-busy={props.isLoading}
      disabled={props.isDisabled || props.isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        props.isCompact && styles.compact,
        { backgroundColor: backgrounds[variant] },
        props.style,
      ]}
    >
      {props.isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !props.isLoading && <Icon name={icon} color={contentColor} />}
      <Text
        variant={props.isCompact ? 'label' : 'strong'}
        color={contentColor}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  title: { flexShrink: 1 },
});
