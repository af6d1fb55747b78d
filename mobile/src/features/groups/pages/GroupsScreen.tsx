import type { GroupKind } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  IconCircle,
  Screen,
  ScrollContent,
  Segments,
  Text,
} from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { GroupActionsSheet } from '../components/GroupActionsSheet';
import { GroupList } from '../components/GroupList';
import { GroupNameDialog } from '../components/GroupNameDialog';
import { selectGroups } from '../groups.selectors';

const GROUP_KINDS: GroupKind[] = ['room', 'collection'];
const GROUP_ICONS = { room: 'sofa-outline', collection: 'tag-multiple-outline' } as const;

export function GroupsScreen() {
  const { t } = useTranslation('groups');
  const [kind, setKind] = useState<GroupKind>('room');
  const [overlay, setOverlay] = useState<'actions' | 'create' | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const groups = useAppSelector(state => selectGroups(state, kind));
  const selectedGroup = groups.find(group => group.id === selectedId);

  function openActions(groupId: string) {
    setSelectedId(groupId);
    setOverlay('actions');
  }

  const options = GROUP_KINDS.map(value => ({
    value,
    title: t(`${value}.tab`),
    icon: GROUP_ICONS[value],
  }));
  const header = (
    <Header title={t('title')} hasBackButton>
      <Segments label={t('title')} options={options} value={kind} onChange={setKind} />
    </Header>
  );
  const addButton = (
    <Button icon="plus" title={t(`${kind}.add`)} onPress={() => setOverlay('create')} />
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        {groups.length === 0 ? (
          <EmptyState
            image={<IconCircle name={GROUP_ICONS[kind]} size={72} />}
            title={t(`${kind}.emptyTitle`)}
            message={t(`${kind}.emptyMessage`)}
          >
            {addButton}
          </EmptyState>
        ) : (
          <>
            <Text variant="detail" color="textSecondary" align="center">
              {t('reorderHint')}
            </Text>
            <GroupList key={kind} kind={kind} groups={groups} onPressGroup={openActions} />
            {addButton}
          </>
        )}
      </ScrollContent>
      {selectedGroup && (
        <GroupActionsSheet
          kind={kind}
          group={selectedGroup}
          isOpen={overlay === 'actions'}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'create' && <GroupNameDialog kind={kind} onClose={() => setOverlay(null)} />}
    </Screen>
  );
}
