import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLayoutWidth } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { PALETTES, spacing, ThemeContext } from '../../../shared/theme';
import { Banner, Column, IconButton, SectionHeading } from '../../../shared/ui';
import { selectRecord, useAppSelector } from '../../../store';
import { JournalErrorBanner } from '../components/JournalErrorBanner';
import { PhotoPager } from '../components/PhotoPager';
import { usePlantPhotos } from '../hooks/usePlantPhotos';

/** Uses the dark palette in both themes. */
export function JournalPhotosScreen({ navigation, route }: ScreenProps<'JournalPhotos'>) {
  const { plantId } = route.params;
  const { t } = useTranslation(['journal', 'common']);
  const nickname = useAppSelector(state => selectRecord(state, 'plant', plantId)?.nickname);
  const { photos, hasFailed } = usePlantPhotos(plantId);
  const [fileName, setFileName] = useState(route.params.fileName);
  const [width, handleLayout] = useLayoutWidth();

  return (
    <ThemeContext value="evening">
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.screen}>
        <Column gap="lg" style={styles.header}>
          <SectionHeading
            title={nickname ?? t('timeline.title')}
            action={
              <IconButton icon="close" label={t('common:close')} onPress={navigation.goBack} />
            }
          />
          {hasFailed && <JournalErrorBanner />}
          {photos?.length === 0 && (
            <Banner icon="trash-can-outline" message={t('photos.deleted')} />
          )}
        </Column>
        <Column fill onLayout={handleLayout}>
          {width > 0 && photos && photos.length > 0 && (
            <PhotoPager
              // Remounts at the current photo when a resize or a sync moves its scroll offset.
              key={`${width}:${photos.length}`}
              photos={photos}
              index={Math.max(
                0,
                photos.findIndex(photo => photo.fileName === fileName),
              )}
              width={width}
              onPhotoChange={setFileName}
            />
          )}
        </Column>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: PALETTES.evening.page, flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
