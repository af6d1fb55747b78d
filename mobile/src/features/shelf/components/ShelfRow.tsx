import { StyleSheet, View } from 'react-native';

import { ShelfPlank } from '../../../shared/art';
import { type Accent, createTint, radius, spacing, useColors } from '../../../shared/theme';
import { Column, Row, Text } from '../../../shared/ui';
import { PlantImage } from '../../photos';
import type { PlantRow, PlantRowProps } from '../plantRows';
import { PlantCount } from './GroupHeading';
import { PlantButton } from './PlantButton';
import { ToxicMark } from './ToxicMark';

const ARCH_ACCENTS: Accent[] = ['action', 'safe', 'feed', 'water', 'rotate'];
const MAX_ARCH_RADIUS = 200;
const PLANK_OVERHANG = spacing.sm;
/** Images are wider than their columns, so that the leaves of adjacent plants interleave. */
const IMAGE_TO_COLUMN_RATIO = 1.16;

/** The part of a section's arched backdrop that lies behind `row`. */
function ArchBackground({ row, width }: { row: PlantRow; width: number }) {
  const colors = useColors();
  const accent = ARCH_ACCENTS[row.sectionIndex % ARCH_ACCENTS.length] ?? 'action';
  const topRadius = row.isFirst ? Math.min(MAX_ARCH_RADIUS, width / 2) : 0;
  const bottomRadius = row.isLast ? radius.card : 0;
  const shape = {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return (
    <View style={[StyleSheet.absoluteFill, shape, { backgroundColor: colors.tileEnd }]}>
      <Column fill style={[shape, { backgroundColor: createTint(colors[accent]) }]} />
    </View>
  );
}

export function ShelfRow({ row, title, width, columnCount }: PlantRowProps) {
  // A user's first plants are drawn larger until they fill a shelf.
  const isSparse = title === undefined && row.section.plants.length < columnCount;
  const columnWidth = Math.floor(
    (width - 2 * spacing.md) / (isSparse ? columnCount - 1 : columnCount),
  );
  const imageSize = Math.round(columnWidth * IMAGE_TO_COLUMN_RATIO);
  return (
    <View style={[styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow]}>
      <ArchBackground row={row} width={width} />
      {title !== undefined && (
        <Column align="center" style={styles.heading}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <PlantCount row={row} />
        </Column>
      )}
      <Row align="flex-start" justify="center">
        <View style={[styles.plank, { top: imageSize }]}>
          <ShelfPlank width={width + 2 * PLANK_OVERHANG} />
        </View>
        {row.plants.map((plant, columnIndex) => (
          // Keyed by column, so that a recycled row reuses its views.
          <PlantButton key={columnIndex} plant={plant} style={{ width: columnWidth }}>
            <Column align="center">
              <PlantImage plant={plant} size={imageSize} />
              <ToxicMark plant={plant} style={styles.toxicMark} />
            </Column>
            <Text variant="label" align="center" numberOfLines={2} style={styles.nickname}>
              {plant.nickname}
            </Text>
          </PlantButton>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  firstRow: { paddingTop: spacing.xxl },
  lastRow: { marginBottom: spacing.lg },
  heading: { alignSelf: 'center', maxWidth: '56%', paddingBottom: spacing.xs },
  plank: { left: -PLANK_OVERHANG, position: 'absolute' },
  toxicMark: { bottom: spacing.xs, left: '70%', position: 'absolute' },
  nickname: { marginTop: spacing.xl, paddingHorizontal: spacing.xs },
});
