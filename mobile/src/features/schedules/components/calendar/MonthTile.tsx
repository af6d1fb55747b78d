import { CARE_TYPES, type Day, getMonthStart } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDay } from '../../../../i18n/formatDay';
import { spacing } from '../../../../shared/theme';
import { Column, IconButton, Row, Text, Tile } from '../../../../shared/ui';
import { listMonthWeeks, listWeekDays } from '../../monthWeeks';
import { CalendarDayCell } from './CalendarDayCell';
import { CareDot } from './CareDot';

function WeekdayHeader({ days }: { days: Day[] }) {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {days.map(day => (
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
      <WeekdayHeader days={listWeekDays(today)} />
      {listMonthWeeks(monthStart).map(week => (
        <Row key={week[0]}>
          {week.map(day => (
            <Column key={day} fill align="center">
              {getMonthStart(day) === monthStart && (
                <CalendarDayCell
                  day={day}
                  today={today}
                  isSelected={day === selectedDay}
                  onSelect={onSelectDay}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
      <Legend />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  titleRow: { paddingHorizontal: spacing.xs },
  weekdays: { paddingBottom: spacing.xs, paddingTop: spacing.md },
  legend: { paddingTop: spacing.sm },
  fill: { flex: 1 },
});
