import type { ScheduleUsage } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAsyncAction, useTimeFormatter } from '../../../../shared/hooks';
import { useAppNavigation } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import { Column, IconButton, IconCircle, Text, Touchable } from '../../../../shared/ui';
import { selectRecord, useAppDispatch, useAppSelector } from '../../../../store';
import { selectSeason, setScheduleActive } from '../../../care';
import { CARE_TYPE_ICONS } from '../../careIcons';
import { formatCurrentInterval, formatRule, formatUsage } from '../../careText';
import { selectScopeName } from '../../scheduleList.selectors';
import { CARE_THUMBNAIL_SIZE, CareThumbnail } from '../CareThumbnail';
import { RowTile } from '../RowTile';

export const ScheduleTile = memo(function ScheduleTile(usage: ScheduleUsage) {
  const { schedule } = usage;
  const { type, active } = schedule;
  const { t } = useTranslation('schedules');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTime = useTimeFormatter();
  const season = useAppSelector(selectSeason);
  const scopeName = useAppSelector(state => selectScopeName(state, schedule));
  const plant = useAppSelector(state => selectRecord(state, 'plant', schedule.scopeId));
  const [toggleActive] = useAsyncAction(() => dispatch(setScheduleActive(schedule.id, !active)));

  const ruleText = t('list.rule', {
    rule: formatRule(schedule),
    time: formatTime(schedule.timeOfDay),
  });
  const intervalText = formatCurrentInterval(schedule, season);
  const usageText = formatUsage(usage);
  const activity = t(`activity.${type}`);

  return (
    <RowTile tint={active ? type : undefined} style={styles.tile}>
      <Touchable
        label={[scopeName, ruleText, intervalText, usageText].join(', ')}
        onPress={() => navigation.navigate('ScheduleForm', { scheduleId: schedule.id })}
        style={styles.summary}
      >
        {plant ? (
          <CareThumbnail plant={plant} type={type} />
        ) : (
          <Column align="center" style={styles.icon}>
            <IconCircle name={CARE_TYPE_ICONS[type]} color={type} size={44} />
          </Column>
        )}
        <Column fill>
          <Text variant="strong">{scopeName}</Text>
          <Text variant="detail">{ruleText}</Text>
          <Text variant="label" color={active ? type : 'textSecondary'}>
            {intervalText}
          </Text>
          {!plant && (
            <Text variant="detail" color="textSecondary">
              {usageText}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon={active ? 'pause' : 'play'}
        color={active ? 'textSecondary' : 'action'}
        label={t(active ? 'list.pause' : 'list.resume', { activity, scopeName })}
        onPress={toggleActive}
      />
    </RowTile>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  icon: { width: CARE_THUMBNAIL_SIZE },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.sm },
});
