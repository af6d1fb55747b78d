import type { CareCompletion } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { formatDayCompact } from '../../../i18n/formatDay';
import { useAsyncAction } from '../../../shared/hooks';
import { IconButton, IconCircle, ListRow, useConfirm } from '../../../shared/ui';
import { selectToday, useAppDispatch, useAppSelector } from '../../../store';
import { removeCareHistoryEntry } from '../../care';
import { getCompletionIcon } from '../careIcons';
import { formatCompletion, formatPastDay } from '../careText';
import { RowTile } from './RowTile';

export function CareHistoryTile({ entry }: { entry: CareCompletion }) {
  const { t } = useTranslation('schedules');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const today = useAppSelector(selectToday);
  const title = formatCompletion(entry);
  const description = t('history.entry', { title, day: formatDayCompact(entry.occurredOn, today) });

  const [confirmRemove] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('history.removeTitle'),
      message: t('history.removeMessage', { description }),
      confirmTitle: t('history.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(removeCareHistoryEntry(entry));
  });

  return (
    <RowTile tint={entry.action === 'done' ? entry.type : undefined}>
      <ListRow
        title={title}
        subtitle={formatPastDay(entry.occurredOn, today)}
        leading={<IconCircle {...getCompletionIcon(entry)} />}
        trailing={
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            color="textSecondary"
            label={t('history.removeLabel', { description })}
            onPress={confirmRemove}
          />
        }
      />
    </RowTile>
  );
}
