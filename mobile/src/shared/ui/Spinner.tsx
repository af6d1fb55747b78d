import { ActivityIndicator, View } from 'react-native';

import { useColors } from '../theme';

/** The wrapper carries the name, because the native `ActivityIndicator` ignores `aria-label`. */
export function Spinner({ label, size }: { label: string; size?: 'small' | 'large' }) {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden size={size} color={colors.action} />
    </View>
  );
}
