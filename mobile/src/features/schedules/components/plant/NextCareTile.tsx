import type { CareType, Day } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionTile, Sheet, Text } from '../../../../shared/ui';
import { selectToday, useAppSelector } from '../../../../store';
import { logCare, selectPlantTasks } from '../../../care';
import { describeCareResult } from '../../describeCareResult';
import { useUndoableCare } from '../../hooks/useUndoableCare';
import { LogCareForm } from './LogCareForm';
import { NextTaskRow } from './NextTaskRow';

export function NextCareTile({ plantId }: { plantId: string }) {
  const { t } = useTranslation('schedules');
  const today = useAppSelector(selectToday);
  const tasks = useAppSelector(state => selectPlantTasks(state, plantId));
  const commitCare = useUndoableCare();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitCare(type: CareType, occurredOn: Day) {
    const entry = { plantId, type, occurredOn };
    setIsSheetOpen(false);
    commitCare(logCare(entry), state => describeCareResult(state, entry, 'done'));
  }

  const logButton = (
    <Button title={t('log.title')} variant="tonal" isCompact onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <SectionTile title={t('plant.nextCare')} action={logButton}>
      {tasks.length === 0 && <Text color="textSecondary">{t('plant.noTasks')}</Text>}
      {tasks.map(task => (
        <NextTaskRow
          key={task.id}
          task={task}
          today={today}
          onComplete={() => submitCare(task.type, today)}
        />
      ))}
      <Sheet title={t('log.title')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <LogCareForm today={today} onSubmit={submitCare} />
      </Sheet>
    </SectionTile>
  );
}
