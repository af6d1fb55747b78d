import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  createOpenPlantAction,
  type RootRoutes,
  useAppNavigation,
} from '../../../shared/navigation';
import { selectRecord, useAppDispatch, useAppSelector } from '../../../store';
import { openedReminderHandled, selectOpenedReminder } from '../reminders.slice';

const TODAY_PARAMS: RootRoutes['Tabs'] = {
  screen: 'TodayTab',
  params: { screen: 'Today', pop: true },
};

/** Shows the plant of a pressed reminder, or Today for a summary. Call it under the root stack. */
export function useOpenedReminderNavigation(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector(selectOpenedReminder);
  const plantId = useAppSelector(state => selectRecord(state, 'plant', reminder?.plantId)?.id);

  useEffect(() => {
    if (!reminder) return;
    dispatch(openedReminderHandled());
    navigation.dispatch(
      plantId ? createOpenPlantAction(plantId) : StackActions.popTo('Tabs', TODAY_PARAMS),
    );
  }, [dispatch, navigation, plantId, reminder]);
}
