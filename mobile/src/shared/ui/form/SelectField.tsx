import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyle } from './useInputStyle';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  /** Opens the picker. */
  onPress: () => void;
  leading?: ReactNode;
  icon?: IconName;
}

export function SelectField({ valueText, onPress, leading, icon, ...field }: SelectFieldProps) {
  const inputStyle = useInputStyle(field.error !== undefined);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${valueText}`}
        onPress={openPicker}
        style={[inputStyle, styles.row]}
      >
        {leading}
        <Text style={styles.value}>{valueText}</Text>
        <Icon name={icon ?? 'chevron-down'} size={22} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  value: { flex: 1, fontSize: 16 },
});
