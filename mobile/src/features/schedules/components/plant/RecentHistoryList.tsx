import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../../shared/navigation';
import { Column, Icon, Row, Text } from '../../../../shared/ui';
import { selectToday, useAppSelector } from '../../../../store';
import { getCompletionIcon } from '../../careIcons';
import { formatCompletion, formatPastDay } from '../../careText';
import { useCareHistory } from '../../hooks/useCareHistory';
import { Subsection } from './Subsection';

const RECENT_ENTRY_COUNT = 3;

/** Renders nothing for a plant without history. */
export function RecentHistoryList({ plantId }: { plantId: string }) {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { data: history, hasFailed } = useCareHistory(plantId, RECENT_ENTRY_COUNT);
  if (!hasFailed && !history?.entries.length) return null;

  const action = {
    title: t('plant.seeAll'),
    label: t('plant.seeAllLabel'),
    onPress: () => navigation.navigate('CareHistory', { plantId }),
  };
  return (
    <Subsection title={t('plant.recentHistory')} action={action}>
      {hasFailed && <Text color="alert">{t('history.failedTitle')}</Text>}
      <Column gap="sm">
        {history?.entries.map(entry => (
          <Row key={entry.id} gap="sm" accessible>
            <Icon {...getCompletionIcon(entry)} />
            <Text
              variant={entry.action === 'done' ? 'label' : 'italic'}
              color={entry.action === 'done' ? 'text' : 'textSecondary'}
              style={styles.title}
            >
              {formatCompletion(entry)}
            </Text>
            <Text variant="detail" color="textSecondary">
              {formatPastDay(entry.occurredOn, today)}
            </Text>
          </Row>
        ))}
      </Column>
    </Subsection>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
