import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

interface Props extends ViewProps {
  onTouchDown: (pointer: { isMouse: boolean }) => void;
}

/**
 * A view that reports each finger that lands on it. `onTouchStart` can't: Android sends that event to
 * the view under the first finger for as long as any finger is down.
 */
export function TouchDownDetector({ onTouchDown, ...viewProps }: Props): ReactNode {
  // The gesture is never activated, so it cancels neither a child's press nor another gesture.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .manualActivation(true)
    .onTouchesDown(({ pointerType }) => onTouchDown({ isMouse: pointerType === PointerType.MOUSE }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
