import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../../shared/theme';
import {
  Button,
  Column,
  Icon,
  IconCircle,
  ListRow,
  Sheet,
  Text,
  Touchable,
} from '../../../shared/ui';
import { StoredPhoto, usePhotoPicker } from '../../photos';
import { usePickerSheet } from '../hooks/usePickerSheet';
import { usePlantField } from '../hooks/usePlantField';

export function PhotoField() {
  const { t } = useTranslation('plantForm');
  const colors = useColors();
  const { value: fileName, onChange } = usePlantField('plant.photoFileName');
  const { sheetProps, openSheet, selectValue } = usePickerSheet<string | null>(onChange);
  const [pickPhoto] = usePhotoPicker(selectValue);
  const title = t(fileName === null ? 'photo.add' : 'photo.change');
  return (
    <>
      <Touchable
        label={title}
        onPress={openSheet}
        style={[
          styles.frame,
          fileName === null && styles.emptyFrame,
          { borderColor: colors.outline },
        ]}
      >
        {fileName === null ? (
          <>
            <Icon name="camera-plus-outline" size={26} color="action" />
            <Text variant="caption" color="action" align="center" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </>
        ) : (
          <>
            <StoredPhoto fileName={fileName} resolution="thumbnail" style={styles.thumbnail} />
            <View style={[styles.badge, { backgroundColor: colors.action }]}>
              <Icon name="camera" size={15} color="onAccent" />
            </View>
          </>
        )}
      </Touchable>
      <Sheet title={title} {...sheetProps}>
        {fileName !== null && (
          <StoredPhoto fileName={fileName} resolution="full" style={styles.preview} />
        )}
        <Column>
          <ListRow
            title={t('photo.camera')}
            leading={<IconCircle name="camera-outline" />}
            onPress={() => pickPhoto('camera')}
          />
          <ListRow
            title={t('photo.gallery')}
            leading={<IconCircle name="image-outline" />}
            onPress={() => pickPhoto('gallery')}
          />
        </Column>
        {fileName !== null && (
          <Button
            isCompact
            variant="text"
            color="alert"
            title={t('photo.remove')}
            onPress={() => selectValue(null)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.sm,
    borderWidth: 3,
    height: 104,
    marginRight: spacing.lg,
    padding: 3,
    width: 84,
  },
  emptyFrame: {
    alignItems: 'center',
    borderStyle: 'dashed',
    borderWidth: 1.5,
    gap: spacing.xs,
    justifyContent: 'center',
  },
  thumbnail: { borderRadius: 6, flex: 1 },
  badge: { borderRadius: radius.pill, padding: 6, position: 'absolute', right: -12, top: -12 },
  preview: { aspectRatio: 1.2, borderRadius: radius.card, width: '100%' },
});
