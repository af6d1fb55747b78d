import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row gap="sm">
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
