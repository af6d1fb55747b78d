import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import { Badge, Column, Icon, Text, Touchable } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import type { CoveringSchedule } from '../../../care';
import { CARE_TYPE_ICONS } from '../../careIcons';
import { formatRule } from '../../careText';
import { selectScopeName } from '../../scheduleList.selectors';

function getStatus({ schedule, isGoverning }: CoveringSchedule) {
  if (!isGoverning) return 'overridden';
  return schedule.active ? 'governing' : 'paused';
}

export function CoveringScheduleRow({ schedule, isGoverning }: CoveringSchedule) {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const scopeName = useAppSelector(state => selectScopeName(state, schedule));
  const status = getStatus({ schedule, isGoverning });

  const ruleText = formatRule(schedule);
  const scopeText = schedule.scopeKind === 'plant' ? t('plant.ownScope') : scopeName;
  const statusText = t(`status.${status}`);
  return (
    <Touchable
      label={[ruleText, scopeText, statusText].join(', ')}
      onPress={() => navigation.navigate('ScheduleForm', { scheduleId: schedule.id })}
      style={styles.row}
    >
      <Icon
        name={CARE_TYPE_ICONS[schedule.type]}
        color={isGoverning ? schedule.type : 'textSecondary'}
      />
      <Column fill>
        <Text variant="label" color={isGoverning ? 'text' : 'textSecondary'}>
          {ruleText}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {scopeText}
        </Text>
      </Column>
      <Badge title={statusText} color={status === 'governing' ? 'safe' : 'textSecondary'} />
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
