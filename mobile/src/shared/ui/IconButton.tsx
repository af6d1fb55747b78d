import { StyleSheet } from 'react-native';

import { type ColorToken, radius, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'tonal' | 'plain';
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, variant = 'tonal', color, ...props }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, variant === 'tonal' && { backgroundColor: colors.control }]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
});
