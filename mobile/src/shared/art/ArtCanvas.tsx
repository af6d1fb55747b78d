import Svg, { Path } from 'react-native-svg';

import type { Layer } from './geometry/layer';

interface ArtCanvasProps {
  /** Painted in order, so the last layer is in front. */
  layers: Layer[];
  viewBox: string;
  width: number;
  height: number;
}

/** Drawings are decorative and hidden from screen readers: the enclosing control has the label. */
export function ArtCanvas({ layers, viewBox, width, height }: ArtCanvasProps) {
  return (
    <Svg width={width} height={height} viewBox={viewBox} aria-hidden>
      {layers.map(({ path, color, strokeWidth, opacity }, index) =>
        strokeWidth === undefined ? (
          <Path key={index} d={path} fill={color} fillOpacity={opacity} />
        ) : (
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
        ),
      )}
    </Svg>
  );
}
