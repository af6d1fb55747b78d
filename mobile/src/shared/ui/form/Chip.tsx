import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  title: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ title, onPress, role = 'button', icon, isSelected }: ChipProps) {
  const colors = useColors();
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={title}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.action : colors.control }]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="label" color={contentColor} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
});
