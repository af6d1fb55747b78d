import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../../shared/theme';
import { Column, Icon, Tile } from '../../../shared/ui';
import { PlantImage } from '../../photos';
import type { PlantRowProps } from '../plantRows';
import { GroupHeading } from './GroupHeading';
import { PlantButton } from './PlantButton';
import { PlantNames } from './PlantNames';
import { ToxicMark } from './ToxicMark';

const IMAGE_SIZE = 56;

/** A row of the List view. */
export function CompactRow({ row, title }: PlantRowProps) {
  return (
    <>
      {title !== undefined && <GroupHeading title={title} row={row} />}
      {row.plants.map((plant, columnIndex) => (
        <PlantButton key={columnIndex} plant={plant} style={styles.button}>
          <Tile style={styles.tile}>
            <PlantImage plant={plant} size={IMAGE_SIZE} />
            <Column fill>
              <PlantNames plant={plant} />
            </Column>
            <ToxicMark plant={plant} />
            <Icon name="chevron-right" size={24} color="textSecondary" />
          </Tile>
        </PlantButton>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.sm },
  tile: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
