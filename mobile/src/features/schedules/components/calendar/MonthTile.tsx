import { addDays, CARE_TYPES, type Day, getMonthStart } from '@sunsill/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { formatDay } from '../../../../i18n/formatDay';
import { spacing } from '../../../../shared/theme';
import { IconButton, Row, Text, Tile } from '../../../../shared/ui';
import { CalendarDayCell } from './CalendarDayCell';
import { CareDot } from './CareDot';

const MONDAY_INDEX = 1;
const SAMPLE_MONDAY = '2024-01-01';
const SAMPLE_WEEK = Array.from({ length: 7 }, (_, offset) => addDays(SAMPLE_MONDAY, offset));

/** `Calendar` reads its theme only on mount, so all colors come from our own components. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader() {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {SAMPLE_WEEK.map(day => (
        <Text
          key={day}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {formatDay(day, 'weekdayShort')}
        </Text>
      ))}
    </Row>
  );
}

function Legend() {
  const { t } = useTranslation('schedules');
  return (
    <Row aria-hidden wrap gap="lg" justify="center" style={styles.legend}>
      {CARE_TYPES.map(type => (
        <Row key={type} gap="xs">
          <CareDot type={type} />
          <Text variant="caption" color={type}>
            {t(`type.${type}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface MonthTileProps {
  today: Day;
  /** Determines the month that is shown. */
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

export function MonthTile({ today, selectedDay, onSelectDay }: MonthTileProps) {
  const { t } = useTranslation('schedules');
  const monthStart = getMonthStart(selectedDay);
  const selectDate = useCallback((date: DateData) => onSelectDay(date.dateString), [onSelectDay]);

  return (
    <Tile style={styles.tile}>
      <Row style={styles.titleRow}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={monthStart <= today}
          onPress={() => onSelectDay(getMonthStart(selectedDay, -1))}
        />
        <Text role="heading" variant="heading" align="center" style={styles.fill}>
          {formatDay(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => onSelectDay(getMonthStart(selectedDay, 1))}
        />
      </Row>
      <Calendar
        initialDate={monthStart}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        disableMonthChange
        markedDates={{ [selectedDay]: { selected: true } }}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDayCell}
        theme={CALENDAR_THEME}
        onDayPress={selectDate}
      />
      <Legend />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  titleRow: { paddingHorizontal: spacing.sm },
  weekdays: { paddingBottom: spacing.xs, paddingTop: spacing.md },
  legend: { paddingTop: spacing.sm },
  fill: { flex: 1 },
});
