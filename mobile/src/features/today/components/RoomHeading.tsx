import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { spacing } from '../../../shared/theme';
import { Button, SectionHeading } from '../../../shared/ui';
import { selectRooms, useAppSelector } from '../../../store';
import { applyTaskAction } from '../../care';
import type { CommitCare } from '../../schedules';
import { selectRoomTasks, type TaskRoom } from '../today.selectors';

interface RoomHeadingProps {
  room: TaskRoom;
  commitCare: CommitCare;
}

export const RoomHeading = memo(function RoomHeading({ room, commitCare }: RoomHeadingProps) {
  const { t } = useTranslation('today');
  const tasks = useAppSelector(state => selectRoomTasks(state, room.id), shallowEqual);
  const hasRooms = useAppSelector(state => selectRooms(state).length > 0);
  const roomName = room.name ?? t(hasRooms ? 'room.unassigned' : 'room.only');

  function completeAllTasks() {
    const occurrenceKeys = tasks.map(task => task.occurrenceKey);
    commitCare(applyTaskAction(occurrenceKeys, 'done'), () =>
      t('room.completed', { count: tasks.length }),
    );
  }

  return (
    <View style={styles.heading}>
      <SectionHeading
        title={roomName}
        action={
          <Button
            title={t('room.complete')}
            label={t('room.completeLabel', { roomName })}
            icon="check-all"
            variant="text"
            isCompact
            onPress={completeAllTasks}
          />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xxs, paddingLeft: spacing.xs, paddingTop: spacing.xs },
});
