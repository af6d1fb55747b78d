import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Accent, radius, spacing } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Tile } from './Tile';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  color?: Accent;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Banner({ icon, message, title, color = 'action', children }: BannerProps) {
  return (
    <Tile tint={color} style={styles.tile}>
      <Row gap="md">
        <IconCircle name={icon} color={color} />
        <Column fill gap="xxs">
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.card, gap: spacing.md, padding: spacing.md },
});
