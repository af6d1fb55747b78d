import { type Group, GROUP_NAME_MAX_LENGTH, type GroupKind, groupSchema } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import { Dialog, DialogActions, TextField } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { findGroupByName, selectGroups } from '../groups.selectors';
import { createGroup, renameGroup } from '../groups.thunks';

interface GroupNameDialogProps {
  kind: GroupKind;
  /** The group to rename; omit to create one. */
  group?: Group;
  onCreated?: (groupId: string) => void;
  onClose: () => void;
}

export function GroupNameDialog(props: GroupNameDialogProps) {
  const { t } = useTranslation('groups');
  return (
    <Dialog title={props.group ? t('rename') : t(`${props.kind}.add`)} onClose={props.onClose}>
      <GroupNameForm {...props} />
    </Dialog>
  );
}

/** Holds its state inside the portal: a value passed through the portal lags one render behind. */
function GroupNameForm({ kind, group, onCreated, onClose }: GroupNameDialogProps) {
  const { t } = useTranslation(['groups', 'common']);
  const dispatch = useAppDispatch();
  const groups = useAppSelector(state => selectGroups(state, kind));
  const [text, setText] = useState(group?.name ?? '');
  const [isErrorShown, setIsErrorShown] = useState(false);

  function validateName(): string | undefined {
    if (!groupSchema.shape.name.safeParse(text).success) {
      return t('nameLength', { max: GROUP_NAME_MAX_LENGTH });
    }
    const duplicate = findGroupByName(
      groups.filter(({ id }) => id !== group?.id),
      text,
    );
    return duplicate && t('nameTaken', { name: duplicate.name });
  }

  const [saveName] = useAsyncAction(async () => {
    const hasError = validateName() !== undefined;
    setIsErrorShown(hasError);
    if (hasError) return;
    if (group) {
      await dispatch(renameGroup(kind, group.id, text));
    } else {
      const groupId = await dispatch(createGroup(kind, text));
      onCreated?.(groupId);
    }
    onClose();
  });

  return (
    <>
      <TextField
        autoFocus
        label={t('name')}
        value={text}
        error={isErrorShown ? validateName() : undefined}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => saveName()}
      />
      <DialogActions confirmTitle={t('common:save')} onConfirm={saveName} onCancel={onClose} />
    </>
  );
}
