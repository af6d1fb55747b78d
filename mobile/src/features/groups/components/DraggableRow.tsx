import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE, radius, spacing } from '../../../shared/theme';
import { Icon, Tile } from '../../../shared/ui';
import { moveItem } from '../moveItem';

const MOVE_DURATION_MS = 150;

interface DraggableRowProps {
  id: string;
  height: number;
  /** The displayed order of all rows, which a drag updates on the UI thread. */
  orderedIds: SharedValue<string[]>;
  onDrop: (orderedIds: string[]) => void;
  children: ReactNode;
}

export function DraggableRow({ id, height, orderedIds, onDrop, children }: DraggableRowProps) {
  const dragTop = useSharedValue<number | null>(null);

  const dragGesture = Gesture.Pan()
    // Activates before the enclosing scroll view can claim the touch.
    .minDistance(0)
    .onStart(() => dragTop.set(orderedIds.get().indexOf(id) * height))
    .onChange(({ changeY }) => {
      const top = (dragTop.get() ?? 0) + changeY;
      dragTop.set(top);
      orderedIds.set(moveItem(orderedIds.get(), id, Math.round(top / height)));
    })
    .onEnd(() => {
      dragTop.set(null);
      scheduleOnRN(onDrop, orderedIds.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const restingTop = orderedIds.get().indexOf(id) * height;
    const translateY = dragTop.get() ?? withTiming(restingTop, { duration: MOVE_DURATION_MS });
    return { transform: [{ translateY }], zIndex: dragTop.get() === null ? 0 : 1 };
  });

  return (
    <Animated.View style={[styles.row, { height }, positionStyle]}>
      <Tile style={styles.tile}>
        {children}
        <GestureDetector gesture={dragGesture}>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag-horizontal-variant" size={24} color="textSecondary" />
          </View>
        </GestureDetector>
      </Tile>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { left: 0, paddingBottom: spacing.sm, position: 'absolute', right: 0, top: 0 },
  tile: { borderRadius: radius.card, flex: 1, flexDirection: 'row', padding: 0 },
  handle: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE + spacing.md },
});
