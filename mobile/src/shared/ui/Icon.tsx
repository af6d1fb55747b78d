import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type ColorToken, useColors } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
