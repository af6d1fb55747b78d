import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
} from 'react-native';

import { formatDay } from '../../../i18n/formatDay';
import { spacing } from '../../../shared/theme';
import { Column, IconButton, Row, Text } from '../../../shared/ui';
import { StoredPhoto } from '../../photos';
import type { PlantPhoto } from '../hooks/usePlantPhotos';

interface PhotoPagerProps {
  photos: PlantPhoto[];
  index: number;
  width: number;
  onPhotoChange: (fileName: string) => void;
}

/** Mounts only the current photo and its neighbors. The buttons are the alternative to swiping. */
export function PhotoPager({ photos, index, width, onPhotoChange }: PhotoPagerProps) {
  const { t } = useTranslation('journal');
  const listRef = useRef<FlatList<PlantPhoto>>(null);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState(0);
  const currentPhoto = photos[index];

  function getCaption(photo: PlantPhoto): string {
    if (photo.kind === 'plant') return t('photos.plantPhoto');
    const date = formatDay(photo.occurredOn, 'dayMonthYear');
    return t('photos.caption', { kind: t(`kinds.${photo.kind}`), date });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const photo = photos[Math.round(nativeEvent.contentOffset.x / width)];
    if (photo) onPhotoChange(photo.fileName);
  }

  function scrollToPhoto(photoIndex: number) {
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={photo => photo.fileName}
        renderItem={({ item }) => (
          <StoredPhoto
            fileName={item.fileName}
            resolution="full"
            fit="contain"
            label={getCaption(item)}
            style={{ width, height }}
          />
        )}
        getItemLayout={(_photos, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: itemIndex * width,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onScroll={handleScroll}
      />
      <Row gap="md" style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t('photos.previous')}
          isDisabled={index === 0}
          onPress={() => scrollToPhoto(index - 1)}
        />
        <Column fill aria-live="polite">
          <Text variant="label" align="center">
            {currentPhoto && getCaption(currentPhoto)}
          </Text>
          <Text variant="detail" color="textSecondary" align="center">
            {t('photos.position', { position: index + 1, total: photos.length })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('photos.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => scrollToPhoto(index + 1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg },
});
