import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

interface Props extends ViewProps {
  /** The keyboard height at which the view starts to rise. */
  clearance: number;
}

/**
 * Rises with the keyboard. `KeyboardStickyView` would move down by its offset when iOS reports an open
 * keyboard of zero height, as it does for an input that takes only an EID reader.
 */
export function AboveKeyboard({ clearance, style, ...viewProps }: Props): ReactNode {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, keyboardOffset.value + clearance) }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
