import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '@/constants/theme';
import type { IconName } from '../display/Icon';

/** Something that the user can do, for a component to draw as it sees fit. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The control's spoken name, or `null` when the text inside it says everything. */
  label: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, big enough for a glove, and dimmed while pressed. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...rest }: Props): ReactNode {
  // Most handlers are new closures after each change to the ranch. A stable one lets Pressable skip its render.
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={() => latestOnPress.current()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
