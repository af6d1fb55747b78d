import type { DateTimeDialogProps } from '../../platform/DateTimeDialog';

/** `DateTimeDialogProps` with the instants that the native pickers take. */
export interface PickerDialogProps extends Pick<
  DateTimeDialogProps,
  'mode' | 'title' | 'onCancel'
> {
  initialDate: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
}
