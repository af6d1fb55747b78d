import { StyleSheet, View } from 'react-native';

import { type ColorToken, createTint, radius, useColors } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export function IconCircle({ name, color = 'action', size = 36 }: IconCircleProps) {
  const backgroundColor = createTint(useColors()[color]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
});
