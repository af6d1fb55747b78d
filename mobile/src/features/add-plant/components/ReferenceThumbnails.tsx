import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, useColors } from '../../../shared/theme';
import { Row, Touchable } from '../../../shared/ui';

interface ReferenceThumbnailsProps {
  commonName: string;
  urls: string[];
  height: number;
  selectedUrl?: string;
  onPress: (url: string) => void;
  onError?: (url: string) => void;
}

export function ReferenceThumbnails({
  commonName,
  urls,
  height,
  ...props
}: ReferenceThumbnailsProps) {
  const { t } = useTranslation('addPlant');
  const colors = useColors();
  return (
    <Row gap="sm">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          label={t('compare.open', { name: commonName, number: index + 1 })}
          aria-selected={url === props.selectedUrl}
          onPress={() => props.onPress(url)}
          style={[
            styles.thumbnail,
            url === props.selectedUrl && styles.selected,
            { backgroundColor: colors.control, borderColor: colors.action, height },
          ]}
        >
          <Image
            source={{ uri: url }}
            transition={150}
            onError={() => props.onError?.(url)}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.md, flex: 1, overflow: 'hidden' },
  selected: { borderWidth: 3 },
});
