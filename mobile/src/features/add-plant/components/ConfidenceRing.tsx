import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

const SIZE = 56;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 25, fill: 'none', strokeWidth: 5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** A match from a photo is never presented as certain. */
const MAX_PERCENT = 99;

export function ConfidenceRing({ confidence }: { confidence: number }) {
  const { t } = useTranslation('addPlant');
  const colors = useColors();
  const percent = Math.min(Math.floor(confidence * 100), MAX_PERCENT);
  const text = percent === 0 ? t('results.underOnePercent') : t('results.percent', { percent });
  return (
    <View accessible aria-label={t('results.confidence', { value: text })} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.control} />
        <Circle
          {...RING}
          stroke={colors.action}
          strokeDasharray={[CIRCUMFERENCE * confidence, CIRCUMFERENCE]}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', height: SIZE, justifyContent: 'center', width: SIZE },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
