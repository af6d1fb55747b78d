import { CARE_TYPES, type CareTask, type Day } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { formatDay } from '../../../../i18n/formatDay';
import { radius, spacing, useColors } from '../../../../shared/theme';
import { Row, Text, Touchable } from '../../../../shared/ui';
import { selectToday, useAppSelector } from '../../../../store';
import { selectDayForecast } from '../../forecast.selectors';
import { CARE_DOT_SIZE, CareDot } from './CareDot';

/** The subset of the props that `Calendar` passes to its `dayComponent`. */
interface CalendarDayCellProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function listCareTypes(tasks: CareTask[]) {
  return CARE_TYPES.filter(type => tasks.some(task => task.type === type));
}

/** Ignores the library's `state` prop, whose "today" comes from the system clock. */
export function CalendarDayCell({ date, marking, onPress }: CalendarDayCellProps) {
  const { t } = useTranslation('schedules');
  const colors = useColors();
  const today = useAppSelector(selectToday);
  const day: Day = date?.dateString ?? today;
  const careTypes = listCareTypes(useAppSelector(state => selectDayForecast(state, day)));
  const isSelected = marking?.selected === true;
  const isToday = day === today;

  const typeNames = careTypes.map(type => t(`activity.${type}`));
  return (
    <Touchable
      label={[formatDay(day, 'weekdayDayMonth'), ...typeNames].join(', ')}
      aria-selected={isSelected}
      disabled={day < today}
      onPress={() => onPress?.(date)}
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
        {date?.day}
      </Text>
      <Row gap="xxs" style={styles.dots}>
        {careTypes.map(type => (
          <CareDot key={type} type={type} />
        ))}
      </Row>
    </Touchable>
  );
}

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
