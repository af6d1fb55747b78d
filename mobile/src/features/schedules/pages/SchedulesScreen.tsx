import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import { Header, IconButton, Screen, Segments } from '../../../shared/ui';
import { CareCalendar } from '../components/calendar/CareCalendar';
import { ScheduleList } from '../components/list/ScheduleList';

export function SchedulesScreen({ navigation }: ScreenProps<'Schedules'>) {
  const { t } = useTranslation('schedules');
  const [view, setView] = useState<'list' | 'calendar'>('list');

  const addButton = (
    <IconButton
      icon="plus"
      color="action"
      label={t('add')}
      onPress={() => navigation.navigate('ScheduleForm', {})}
    />
  );
  const header = (
    <Header title={t('title')} actions={addButton}>
      <Segments
        label={t('view.label')}
        options={[
          { value: 'list', title: t('view.list'), icon: 'format-list-bulleted' },
          { value: 'calendar', title: t('view.calendar'), icon: 'calendar-month-outline' },
        ]}
        value={view}
        onChange={setView}
      />
    </Header>
  );
  return <Screen header={header}>{view === 'list' ? <ScheduleList /> : <CareCalendar />}</Screen>;
}
