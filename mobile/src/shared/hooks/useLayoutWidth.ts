import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's last non-zero width (0 before layout) and the `onLayout` handler to attach. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, handleLayout];
}
