import type { Day } from '@sunsill/core';

/** Props of the system date or time picker, which is open while it is mounted. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode. */
  value: string;
  maxDay?: Day;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
