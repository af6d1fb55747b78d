import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

import type { PickerDialogProps } from './PickerDialogProps';

/** Uses the imperative API: the library's component resets the dialog whenever a callback changes. */
export function AndroidPickerDialog(props: PickerDialogProps) {
  const { mode, initialDate, maximumDate, onConfirm, onCancel } = props;
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      maximumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
