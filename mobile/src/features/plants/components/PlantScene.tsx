import type { Plant } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShelfPlank } from '../../../shared/art';
import { useAppNavigation } from '../../../shared/navigation';
import { createTint, spacing, useColors } from '../../../shared/theme';
import { Column, Touchable } from '../../../shared/ui';
import { PlantImage, StoredPhoto } from '../../photos';

const PLANK_WIDTH = 288;
const ARCH_SIZE = 240;
const IMAGE_SIZE = 216;

/** The plant on a shelf. The user's photo, if any, stands beside it and opens the viewer. */
export function PlantScene({ plant }: { plant: Plant }) {
  const { t } = useTranslation('plants');
  const navigation = useAppNavigation();
  const colors = useColors();
  const { id: plantId, photoFileName: fileName } = plant;
  return (
    <Column align="center">
      <Column align="center" justify="flex-end" style={styles.imageArea}>
        <View style={[styles.arch, { backgroundColor: createTint(colors.action) }]} />
        <PlantImage plant={plant} size={IMAGE_SIZE} />
        {fileName !== null && (
          <Touchable
            label={t('openPhoto')}
            onPress={() => navigation.navigate('JournalPhotos', { plantId, fileName })}
            style={[
              styles.frame,
              { backgroundColor: colors.tileStart, borderColor: colors.outline },
            ]}
          >
            <StoredPhoto fileName={fileName} resolution="thumbnail" style={styles.photo} />
          </Touchable>
        )}
      </Column>
      <ShelfPlank width={PLANK_WIDTH} />
    </Column>
  );
}

const styles = StyleSheet.create({
  imageArea: { height: ARCH_SIZE, width: PLANK_WIDTH },
  arch: {
    borderTopLeftRadius: ARCH_SIZE / 2,
    borderTopRightRadius: ARCH_SIZE / 2,
    height: ARCH_SIZE,
    position: 'absolute',
    width: ARCH_SIZE,
  },
  frame: {
    borderRadius: 4,
    borderWidth: 3,
    bottom: 0,
    padding: 3,
    position: 'absolute',
    right: spacing.xs,
  },
  photo: { height: 72, width: 58 },
});
