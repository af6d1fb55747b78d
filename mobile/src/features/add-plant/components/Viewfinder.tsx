import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../shared/theme';

const CORNER_BRACKETS =
  'M1 22V13Q1 1 13 1H22M78 1H87Q99 1 99 13V22M99 78V87Q99 99 87 99H78M22 99H13Q1 99 1 87V78';

/** Draws a camera's framing brackets around its centered `children`. */
export function Viewfinder({ size, children }: { size: number; children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.brackets}>
        <Path
          d={CORNER_BRACKETS}
          fill="none"
          stroke={colors.action}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  brackets: { position: 'absolute' },
});
