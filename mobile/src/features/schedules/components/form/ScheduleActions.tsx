import type { Schedule } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../../../shared/hooks';
import { Button, Row, useConfirmDeletion, useSnackbar } from '../../../../shared/ui';
import { useAppDispatch } from '../../../../store';
import { deleteSchedule, setScheduleActive } from '../../../care';

interface ScheduleActionsProps {
  schedule: Schedule;
  onDeleted: () => void;
}

/** Pause, resume and delete take effect at once, without saving the form. */
export function ScheduleActions({ schedule: { id, active }, onDeleted }: ScheduleActionsProps) {
  const { t } = useTranslation(['schedules', 'common']);
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const showSnackbar = useSnackbar();

  const [toggleActive] = useAsyncAction(async () => {
    await dispatch(setScheduleActive(id, !active));
    showSnackbar({ message: t(active ? 'form.paused' : 'form.resumed') });
  });

  const [confirmAndDelete] = useAsyncAction(async () => {
    const isConfirmed = await confirmDeletion(t('delete.title'), t('delete.message'));
    if (!isConfirmed) return;
    await dispatch(deleteSchedule(id));
    showSnackbar({ message: t('delete.done') });
    onDeleted();
  });

  return (
    <Row wrap gap="sm">
      <Button
        title={t(active ? 'form.pause' : 'form.resume')}
        icon={active ? 'pause' : 'play'}
        variant="tonal"
        color="text"
        onPress={toggleActive}
        style={styles.button}
      />
      <Button
        title={t('common:delete')}
        label={t('delete.label')}
        icon="trash-can-outline"
        variant="tonal"
        color="alert"
        onPress={confirmAndDelete}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
