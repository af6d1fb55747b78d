import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import { Button, Chip, ChipGroup, Row, SelectField, Sheet } from '../../../shared/ui';
import { selectRooms, useAppDispatch, useAppSelector } from '../../../store';
import { findGroupByName } from '../groups.selectors';
import { createGroup } from '../groups.thunks';
import { GroupNameDialog } from './GroupNameDialog';

const NO_ROOM = 'none';

interface RoomFieldProps {
  value: string | null;
  onChange: (roomId: string | null) => void;
}

export function RoomField({ value, onChange }: RoomFieldProps) {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const rooms = useAppSelector(selectRooms);
  const [overlay, setOverlay] = useState<'sheet' | 'dialog' | null>(null);
  const selectedRoom = rooms.find(room => room.id === value);
  const options = rooms.map(room => ({ value: room.id, title: room.name }));
  const suggestedNames = t('suggestedRooms', { returnObjects: true }).filter(
    name => !findGroupByName(rooms, name),
  );

  function chooseRoom(roomId: string) {
    onChange(roomId === NO_ROOM ? null : roomId);
    setOverlay(null);
  }

  const [addSuggestedRoom] = useAsyncAction(async (name: string) =>
    chooseRoom(await dispatch(createGroup('room', name))),
  );

  return (
    <>
      <SelectField
        label={t('room.field')}
        valueText={selectedRoom?.name ?? t('noRoom')}
        onPress={() => setOverlay('sheet')}
      />
      <Sheet title={t('room.field')} isOpen={overlay === 'sheet'} onClose={() => setOverlay(null)}>
        <ChipGroup
          label={t('room.field')}
          options={[...options, { value: NO_ROOM, title: t('noRoom') }]}
          value={selectedRoom?.id ?? NO_ROOM}
          onChange={chooseRoom}
        />
        <Row wrap gap="sm">
          {suggestedNames.map(name => (
            <Chip key={name} icon="plus" title={name} onPress={() => addSuggestedRoom(name)} />
          ))}
        </Row>
        <Button
          variant="tonal"
          icon="pencil-outline"
          title={t('room.add')}
          onPress={() => setOverlay('dialog')}
        />
      </Sheet>
      {overlay === 'dialog' && (
        <GroupNameDialog kind="room" onCreated={chooseRoom} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}
