import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme';

export function Spinner({ label, size }: { label: string; size?: 'small' | 'large' }) {
  return <ActivityIndicator aria-label={label} size={size} color={useColors().action} />;
}
