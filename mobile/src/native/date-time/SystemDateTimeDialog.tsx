import { useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimeDialogProps } from '../../platform/DateTimeDialog';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerDialog } from './IosPickerDialog';
import { createPickerDates, formatPickedDate } from './pickerValues';
import { systemClock } from './systemClock';

const PickerDialog = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerDialog;

export function SystemDateTimeDialog(props: DateTimeDialogProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const [timeZone] = useState(systemClock.getTimeZone);
  return (
    <PickerDialog
      {...createPickerDates(props, timeZone)}
      mode={mode}
      title={title}
      onConfirm={date => onConfirm(formatPickedDate(mode, date, timeZone))}
      onCancel={onCancel}
    />
  );
}
