import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a sheet that closes once a value is selected. */
export function usePickerSheet<Value>(onChange: (value: Value) => void) {
  const [isOpen, setIsOpen] = useState(false);
  return {
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
    openSheet() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    selectValue(value: Value) {
      setIsOpen(false);
      onChange(value);
    },
  };
}
