import type { Group, GroupKind } from '@sunsill/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useAsyncAction } from '../../../shared/hooks';
import { spacing } from '../../../shared/theme';
import { Text, Touchable } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { selectPlantCounts } from '../groups.selectors';
import { reorderGroups } from '../groups.thunks';
import { DraggableRow } from './DraggableRow';

const ROW_HEIGHT = 82;

interface GroupListProps {
  kind: GroupKind;
  groups: Group[];
  onPressGroup: (groupId: string) => void;
}

export function GroupList({ kind, groups, onPressGroup }: GroupListProps) {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const plantCounts = useAppSelector(selectPlantCounts);
  const orderedIds = useSharedValue(groups.map(group => group.id));
  const rowHeight = ROW_HEIGHT * Math.max(1, PixelRatio.getFontScale());
  const [saveOrder, isSaving] = useAsyncAction((ids: string[]) =>
    dispatch(reorderGroups(kind, ids)),
  );

  // Also restores the stored order after a failed save.
  useEffect(() => {
    if (!isSaving) orderedIds.set(groups.map(group => group.id));
  }, [groups, isSaving, orderedIds]);

  return (
    <View style={{ height: groups.length * rowHeight }}>
      {groups.map(({ id, name }) => {
        const countText = t('plantCount', { count: plantCounts.get(id) ?? 0 });
        return (
          <DraggableRow
            key={id}
            id={id}
            height={rowHeight}
            orderedIds={orderedIds}
            onDrop={saveOrder}
          >
            <Touchable
              label={`${name}, ${countText}`}
              onPress={() => onPressGroup(id)}
              style={styles.summary}
            >
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="detail" color="textSecondary">
                {countText}
              </Text>
            </Touchable>
          </DraggableRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg },
});
