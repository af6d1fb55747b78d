import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '@sunsill/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { typography } from '../../../shared/theme';
import { Field, IconButton, Row, Text, TextInput } from '../../../shared/ui';

interface IntervalFieldProps {
  label: string;
  /** The text as typed. Validate it with `intervalTextSchema`. */
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  ref?: Ref<NativeTextInput>;
}

export function IntervalField({
  label,
  value,
  onChange,
  hint,
  error,
  ...props
}: IntervalFieldProps) {
  const { t } = useTranslation('schedules');
  const dayCount = Number.parseInt(value, 10) || 0;

  function stepInterval(step: number) {
    onChange(String(Math.min(Math.max(dayCount + step, MIN_INTERVAL_DAYS), MAX_INTERVAL_DAYS)));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="sm">
        <TextInput
          ref={props.ref}
          label={label}
          value={value}
          hasError={error !== undefined}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={onChange}
          onBlur={props.onBlur}
          style={styles.input}
        />
        <Text style={styles.unit}>{t('interval.unit', { count: dayCount })}</Text>
        <IconButton
          icon="minus"
          label={t('interval.decrement')}
          isDisabled={dayCount <= MIN_INTERVAL_DAYS}
          onPress={() => stepInterval(-1)}
        />
        <IconButton
          icon="plus"
          label={t('interval.increment')}
          isDisabled={dayCount >= MAX_INTERVAL_DAYS}
          onPress={() => stepInterval(1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: typography.strong.fontFamily, textAlign: 'center', width: 80 },
  unit: { flex: 1 },
});
