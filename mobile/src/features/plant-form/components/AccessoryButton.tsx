import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, typography } from '../../../shared/theme';
import { Icon, type IconName, Text, Touchable } from '../../../shared/ui';

interface AccessoryButtonProps {
  icon: IconName;
  title: string;
  label: string;
  onPress: () => void;
}

/** A full-size touch target that does not increase the height of a field's label row. */
export function AccessoryButton({ icon, title, label, onPress }: AccessoryButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={16} color="action" />
      <Text variant="label" color="action">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: (typography.label.lineHeight - MIN_TOUCH_SIZE) / 2,
  },
});
