import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../../../shared/theme';
import { Button, Row, Text } from '../../../../shared/ui';

interface SubsectionProps {
  title: string;
  action: Pick<ComponentProps<typeof Button>, 'title' | 'label' | 'icon' | 'onPress'>;
  children: ReactNode;
}

/** A titled part of a tile, below a divider. */
export function Subsection({ title, action, children }: SubsectionProps) {
  const colors = useColors();
  return (
    <View style={[styles.subsection, { borderColor: colors.border }]}>
      <Row>
        <Text role="heading" variant="strong" style={styles.title}>
          {title}
        </Text>
        <Button {...action} variant="text" isCompact style={styles.action} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  subsection: { borderTopWidth: 1, marginTop: spacing.md },
  title: { flex: 1 },
  action: { marginRight: -spacing.sm },
});
