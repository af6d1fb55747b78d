import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Layer } from './geometry/layer';

interface ArtCanvasProps {
  /** Painted in order, so the last layer is in front. */
  layers: Layer[];
  viewBox: string;
  width: number;
  height: number;
}

function renderLayer({ path, color, strokeWidth, opacity }: Layer, index: number) {
  if (strokeWidth === undefined) {
    return <Path key={index} d={path} fill={color} fillOpacity={opacity} />;
  }
  return (
    <Path
      key={index}
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Drawings are decorative: the enclosing control has the accessible name and receives touches. */
export function ArtCanvas({ layers, viewBox, width, height }: ArtCanvasProps) {
  return (
    <View aria-hidden style={styles.canvas}>
      {/* react-native-svg truncates its layout size, which would crop a fractional drawing. */}
      <Svg width={Math.floor(width)} height={Math.floor(height)} viewBox={viewBox}>
        {layers.map(renderLayer)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
