import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { ErrorText } from './ErrorText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
}

export function Field({
  label,
  hint,
  error,
  accessory,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column style={styles.field}>
      <Row gap="sm">
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </Row>
      {children}
      <ErrorText message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, label: { flex: 1 } });
