import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  EmptyState,
  Header,
  IconCircle,
  Screen,
  Spinner,
  useContentPadding,
} from '../../../shared/ui';
import { selectRecord, useAppSelector } from '../../../store';
import { CareHistoryTile } from '../components/CareHistoryTile';
import { useCareHistory } from '../hooks/useCareHistory';

const PAGE_SIZE = 100;

export function CareHistoryScreen({ route }: ScreenProps<'CareHistory'>) {
  const { plantId } = route.params;
  const { t } = useTranslation(['schedules', 'common']);
  const nickname = useAppSelector(state => selectRecord(state, 'plant', plantId)?.nickname);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: history, hasFailed, retry } = useCareHistory(plantId, limit);
  const contentPadding = useContentPadding();

  function loadNextPage() {
    if (history?.hasMore) setLimit(history.entries.length + PAGE_SIZE);
  }

  function renderEmptyState() {
    if (hasFailed) {
      return (
        <EmptyState
          image={<IconCircle name="alert-circle-outline" color="alert" size={56} />}
          title={t('history.failedTitle')}
          message={t('history.failedMessage')}
        >
          <Button title={t('common:retry')} onPress={retry} />
        </EmptyState>
      );
    }
    if (!history) return <Spinner label={t('history.loading')} />;
    return (
      <EmptyState
        image={<IconCircle name="history" size={56} />}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  return (
    <Screen header={<Header title={t('history.title')} subtitle={nickname} hasBackButton />}>
      <FlashList
        data={history?.entries ?? []}
        renderItem={({ item }) => <CareHistoryTile entry={item} />}
        keyExtractor={entry => entry.id}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}
