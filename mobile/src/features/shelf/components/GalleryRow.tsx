import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Row } from '../../../shared/ui';
import type { PlantRowProps } from '../plantRows';
import { GalleryTile } from './GalleryTile';
import { GroupHeading } from './GroupHeading';

export function GalleryRow({ row, title, width, columnCount }: PlantRowProps) {
  const tileWidth = (width - (columnCount - 1) * spacing.md) / columnCount;
  return (
    <>
      {title !== undefined && <GroupHeading title={title} row={row} />}
      <Row gap="md" align="stretch" style={styles.row}>
        {row.plants.map((plant, columnIndex) => (
          <GalleryTile key={columnIndex} plant={plant} width={tileWidth} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
