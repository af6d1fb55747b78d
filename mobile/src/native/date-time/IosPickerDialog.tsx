import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '../../shared/theme';
import { Dialog, DialogActions } from '../../shared/ui';
import type { PickerDialogProps } from './PickerDialogProps';

/** iOS provides the picker as a view, without a dialog of its own. */
export function IosPickerDialog(props: PickerDialogProps) {
  const { mode, title, initialDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(initialDate);

  return (
    <Dialog title={title} onClose={onCancel}>
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={date}
        maximumDate={maximumDate}
        textColor={colors.text}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <DialogActions confirmTitle={t('ok')} onConfirm={() => onConfirm(date)} onCancel={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
