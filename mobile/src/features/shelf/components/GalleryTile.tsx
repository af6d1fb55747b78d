import type { Plant } from '@sunsill/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { createTint, radius, spacing, useColors } from '../../../shared/theme';
import { Tile } from '../../../shared/ui';
import { PlantImage, StoredPhoto } from '../../photos';
import { PlantButton } from './PlantButton';
import { PlantNames } from './PlantNames';
import { ToxicMark } from './ToxicMark';

const PANEL_OVERLAP = radius.card;

export function GalleryTile({ plant, width }: { plant: Plant; width: number }) {
  const colors = useColors();
  const photoFileName = plant.displayMode === 'photo' ? plant.photoFileName : null;
  return (
    <PlantButton plant={plant} style={[styles.tile, { width, backgroundColor: colors.control }]}>
      <View style={[styles.imageArea, { height: width + PANEL_OVERLAP }]}>
        {photoFileName === null ? (
          <PlantImage plant={plant} size={width - spacing.md} />
        ) : (
          <>
            <StoredPhoto
              fileName={photoFileName}
              resolution="thumbnail"
              style={StyleSheet.absoluteFill}
            />
            <LinearGradient
              colors={[createTint(colors.tileEnd, 0), colors.tileEnd]}
              style={styles.fade}
            />
          </>
        )}
        <ToxicMark plant={plant} style={styles.toxicMark} />
      </View>
      <Tile style={styles.panel}>
        <PlantNames plant={plant} />
      </Tile>
    </PlantButton>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.card, overflow: 'hidden' },
  imageArea: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: PANEL_OVERLAP },
  fade: { bottom: 0, height: '36%', left: 0, position: 'absolute', right: 0 },
  toxicMark: { position: 'absolute', right: spacing.sm, top: spacing.sm },
  panel: {
    borderRadius: radius.card,
    flexGrow: 1,
    marginTop: -PANEL_OVERLAP,
    padding: spacing.md,
  },
});
