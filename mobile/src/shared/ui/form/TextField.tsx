import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export function TextField({
  label,
  hint,
  error,
  accessory,
  ...props
}: FieldProps & TextInputProps) {
  return (
    <Field label={label} hint={hint} error={error} accessory={accessory}>
      <TextInput {...props} label={label} hasError={error !== undefined} />
    </Field>
  );
}
