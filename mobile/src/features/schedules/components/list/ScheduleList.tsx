import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlantArt } from '../../../../shared/art';
import { useAppNavigation } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  EmptyState,
  ScrollContent,
  SectionHeading,
  useContentPadding,
} from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { type ScheduleRow, selectScheduleRows } from '../../scheduleList.selectors';
import { ScheduleTile } from './ScheduleTile';

export function ScheduleList() {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const rows = useAppSelector(selectScheduleRows);
  const contentPadding = useContentPadding();

  function renderRow({ item }: { item: ScheduleRow }) {
    if (typeof item !== 'string') return <ScheduleTile {...item} />;
    return (
      <View style={styles.heading}>
        <SectionHeading title={t(`list.section.${item}`)} />
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          image={<PlantArt illustrationId="pilea" potId="face" size={170} />}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button
            title={t('list.addFirst')}
            icon="plus"
            onPress={() => navigation.navigate('ScheduleForm', {})}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (typeof row === 'string' ? row : row.schedule.id)}
      getItemType={row => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm, paddingLeft: spacing.xs, paddingTop: spacing.xs },
});
