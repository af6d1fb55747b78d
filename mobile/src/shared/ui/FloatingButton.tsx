import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Render as the last child of a tab's `Screen`. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const colors = useColors();
  const boxShadow = `0 4px 12px ${colors.shadow}`;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.action, boxShadow }]}
    >
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    bottom: radius.tile + spacing.lg,
    height: FLOATING_BUTTON_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    right: spacing.lg,
    width: FLOATING_BUTTON_SIZE,
  },
});
