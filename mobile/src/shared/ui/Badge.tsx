import { StyleSheet } from 'react-native';

import { type ColorToken, radius, spacing, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  title: string;
  icon?: IconName;
  color?: ColorToken;
}

export function Badge({ title, icon, color = 'textSecondary' }: BadgeProps) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.control }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="caption" color={color} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.sm,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
});
