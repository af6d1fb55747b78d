import type { DateTimeDialogProps } from '@sunsill/mobile/src/platform/DateTimeDialog';
import { Dialog, DialogActions } from '@sunsill/mobile/src/shared/ui';
import { useRef } from 'react';

export function BrowserDateTimeDialog(props: DateTimeDialogProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) props.onConfirm(inputRef.current.value);
  }

  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <input
        ref={inputRef}
        required
        aria-label={props.title}
        className="date-time-input"
        type={props.mode}
        defaultValue={props.value}
        max={props.maxDay}
      />
      <DialogActions confirmTitle="OK" onConfirm={confirmValue} onCancel={props.onCancel} />
    </Dialog>
  );
}
