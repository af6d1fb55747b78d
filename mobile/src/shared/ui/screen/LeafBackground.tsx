import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../theme';

const SPRIG_PATH = [
  'M-1 0C-3-40-2-80-1-112H1C0-80-1-40 1 0Z',
  'M0-108C-16-122-13-146 0-160C13-146 16-122 0-108Z',
  'M0-78C-22-78-40-94-44-116C-22-114-4-100 0-78Z',
  'M0-66C4-88 22-102 45-104C41-82 22-66 0-66Z',
  'M0-36C-26-34-47-50-54-74C-28-74-7-60 0-36Z',
  'M0-22C7-46 28-60 54-60C47-36 26-20 0-22Z',
].join('');

const SPRIG_TRANSFORMS = [
  'translate(410 330) rotate(-42)',
  'translate(-22 560) rotate(38) scale(0.9)',
  'translate(400 800) rotate(-28) scale(1.25)',
  'translate(30 860) rotate(14) scale(0.95)',
];

export const LeafBackground = memo(function LeafBackground() {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
        {SPRIG_TRANSFORMS.map(transform => (
          <Path
            key={transform}
            d={SPRIG_PATH}
            transform={transform}
            fill={colors.control}
            fillOpacity={0.45}
          />
        ))}
      </Svg>
    </View>
  );
});
