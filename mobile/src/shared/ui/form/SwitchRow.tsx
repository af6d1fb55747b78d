import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '../../theme';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control: a switch alone is smaller than the minimum touch target. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} color={colors.action} />
    </View>
  );
  return (
    <Touchable
      label={title}
      role="switch"
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow title={title} subtitle={subtitle} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'box-only' } });
