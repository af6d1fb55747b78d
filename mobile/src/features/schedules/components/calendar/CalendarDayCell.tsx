import { CARE_TYPES, type CareTask, type Day } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDay } from '../../../../i18n/formatDay';
import { radius, spacing, useColors } from '../../../../shared/theme';
import { Row, Text, Touchable } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectDayForecast } from '../../forecast.selectors';
import { CARE_DOT_SIZE, CareDot } from './CareDot';

interface CalendarDayCellProps {
  day: Day;
  today: Day;
  isSelected: boolean;
  onSelect: (day: Day) => void;
}

function listCareTypes(tasks: CareTask[]) {
  return CARE_TYPES.filter(type => tasks.some(task => task.type === type));
}

export const CalendarDayCell = memo(function CalendarDayCell(props: CalendarDayCellProps) {
  const { day, today, isSelected, onSelect } = props;
  const { t } = useTranslation('schedules');
  const colors = useColors();
  const careTypes = listCareTypes(useAppSelector(state => selectDayForecast(state, day)));
  const isToday = day === today;

  const typeNames = careTypes.map(type => t(`activity.${type}`));
  return (
    <Touchable
      label={[formatDay(day, 'weekdayDayMonth'), ...typeNames].join(', ')}
      aria-selected={isSelected}
      disabled={day < today}
      onPress={() => onSelect(day)}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.control, borderColor: colors.action },
      ]}
    >
      <Text
        variant={isToday || isSelected ? 'strong' : 'body'}
        color={isToday ? 'action' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {Number(day.slice(-2))}
      </Text>
      <Row gap="xxs" style={styles.dots}>
        {careTypes.map(type => (
          <CareDot key={type} type={type} />
        ))}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radius.md,
    borderWidth: 1.5,
    justifyContent: 'center',
  },
  dots: { height: CARE_DOT_SIZE, marginBottom: spacing.xxs },
});
