import type { Day } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay } from '../../../i18n/formatDay';
import { useServices } from '../../hooks/useServices';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode. */
  value: string;
  /** Shows "Not set" and uses `value` only as the picker's starting point. */
  isEmpty?: boolean;
  maxDay?: Day;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  isEmpty,
  maxDay,
  onChange,
  ...field
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const formatTime = useTimeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const formattedValue = mode === 'date' ? formatDay(value, 'dayMonthYear') : formatTime(value);

  function confirmValue(selectedValue: string) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SelectField
        {...field}
        valueText={isEmpty ? t('notSet') : formattedValue}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          title={field.label}
          value={value}
          maxDay={maxDay}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
