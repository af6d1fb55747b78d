import type { Group, GroupKind } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import {
  Column,
  IconButton,
  IconCircle,
  ListRow,
  Row,
  Sheet,
  useConfirmDeletion,
} from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { selectGroups } from '../groups.selectors';
import { deleteGroup, reorderGroups } from '../groups.thunks';
import { moveItem } from '../moveItem';
import { GroupNameDialog } from './GroupNameDialog';

interface GroupActionsSheetProps {
  kind: GroupKind;
  group: Group;
  isOpen: boolean;
  onClose: () => void;
}

export function GroupActionsSheet({ kind, group, isOpen, onClose }: GroupActionsSheetProps) {
  const { t } = useTranslation(['groups', 'common']);
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const ids = useAppSelector(state => selectGroups(state, kind)).map(({ id }) => id);
  const index = ids.indexOf(group.id);
  const [isRenaming, setIsRenaming] = useState(false);

  const [moveGroup] = useAsyncAction((offset: number) =>
    dispatch(reorderGroups(kind, moveItem(ids, group.id, index + offset))),
  );

  const [confirmAndDelete] = useAsyncAction(async () => {
    onClose();
    const isConfirmed = await confirmDeletion(
      t('deleteTitle', { name: group.name }),
      t(`${kind}.deleteMessage`),
    );
    if (isConfirmed) await dispatch(deleteGroup(kind, group.id));
  });

  function startRenaming() {
    onClose();
    setIsRenaming(true);
  }

  const moveButtons = (
    <Row gap="sm">
      <IconButton
        icon="arrow-up"
        label={t('moveUp')}
        isDisabled={index === 0}
        onPress={() => moveGroup(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown')}
        isDisabled={index === ids.length - 1}
        onPress={() => moveGroup(1)}
      />
    </Row>
  );

  return (
    <>
      <Sheet title={group.name} isOpen={isOpen} onClose={onClose}>
        <Column>
          <ListRow
            title={t('rename')}
            leading={<IconCircle name="pencil-outline" />}
            onPress={startRenaming}
          />
          <ListRow
            title={t('position', { position: index + 1, total: ids.length })}
            leading={<IconCircle name="swap-vertical" />}
            trailing={moveButtons}
          />
          <ListRow
            title={t('common:delete')}
            leading={<IconCircle name="trash-can-outline" color="alert" />}
            onPress={confirmAndDelete}
          />
        </Column>
      </Sheet>
      {isRenaming && (
        <GroupNameDialog kind={kind} group={group} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
