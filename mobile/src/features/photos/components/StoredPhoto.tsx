import { Image, type ImageStyle } from 'expo-image';
import { type StyleProp, StyleSheet, View } from 'react-native';

import { getThumbnailFileName } from '../../../data/media.repository';
import { useServices } from '../../../shared/hooks';
import { useColors } from '../../../shared/theme';
import { Icon } from '../../../shared/ui';
import { selectIsMediaStored, useAppSelector } from '../../../store';

interface StoredPhotoProps {
  fileName: string;
  /** Lists use thumbnails, which are 560 px on the long edge. */
  resolution: 'thumbnail' | 'full';
  style: StyleProp<ImageStyle>;
  /** Omit when an enclosing control carries the accessible name. */
  label?: string;
  fit?: 'cover' | 'contain';
  position?: 'center' | 'bottom';
}

/** Shows a file from the media directory, or a placeholder until sync has downloaded it. */
export function StoredPhoto({
  fileName,
  resolution,
  style,
  label,
  fit,
  position,
}: StoredPhotoProps) {
  const { fileStore } = useServices();
  const colors = useColors();
  const isStored = useAppSelector(state => selectIsMediaStored(state, fileName));

  if (!isStored) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.control }, style]}>
        <Icon name="image-sync-outline" size={28} color="textSecondary" />
      </View>
    );
  }
  const uri = fileStore.getUri(resolution === 'full' ? fileName : getThumbnailFileName(fileName));
  return (
    <Image
      source={{ uri }}
      recyclingKey={fileName}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={fit}
      contentPosition={position}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
