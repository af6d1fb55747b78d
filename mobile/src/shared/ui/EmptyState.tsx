import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';
import { Tile } from './Tile';

interface EmptyStateProps {
  /** An illustration or an `IconCircle`. */
  image: ReactNode;
  title: string;
  message: string;
  /** Buttons for the next steps. */
  children?: ReactNode;
}

export function EmptyState({ image, title, message, children }: EmptyStateProps) {
  return (
    <Tile style={styles.tile}>
      <Column align="center">{image}</Column>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.lg, padding: spacing.xl } });
