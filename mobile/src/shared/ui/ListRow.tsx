import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" size={24} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
});
