import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { SectionHeading } from './SectionHeading';
import { Tile } from './Tile';

interface SectionTileProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function SectionTile({ title, action, children }: SectionTileProps) {
  return (
    <Tile style={styles.tile}>
      <SectionHeading title={title} action={action} />
      {children}
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.md } });
