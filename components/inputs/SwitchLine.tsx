import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type SwitchProps } from 'react-native';
import { Switch } from 'react-native-paper';
import { SIZE, SPACE, type Palette } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { Decoration } from '../display/Decoration';
import { Text } from '../display/Text';
import { usePalette } from '../theme/palette';
import { FieldFrame, type FieldWords } from './FieldFrame';

export interface SwitchLineProps extends FieldWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** An on-or-off setting. The whole line is the switch, since the thumb alone is too small for a glove. */
export function SwitchLine({ label, hint, error, value, onChange, disabled }: SwitchLineProps): ReactNode {
  const palette = usePalette();
  return (
    <FieldFrame error={error}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.line}
      >
        <View style={styles.words}>
          <Text variant="item">{label}</Text>
          {hint ? (
            <Text variant="detail" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        <Decoration>
          <Switch value={value} {...switchLook(palette, value)} />
        </Decoration>
      </Touchable>
    </FieldFrame>
  );
}

function switchLook(palette: Palette, on: boolean): Pick<SwitchProps, 'thumbColor' | 'trackColor'> {
  // iOS draws the thumb inside the track; elsewhere it rides on top of a thin one.
  if (Platform.OS === 'ios') return { thumbColor: on ? palette.background : palette.idle };
  const look = {
    thumbColor: on ? palette.ink : palette.idle,
    trackColor: { true: palette.idle, false: palette.border },
  };
  const inBrowser = { activeThumbColor: palette.ink, activeTrackColor: palette.idle };
  return Platform.OS === 'web' ? { ...look, ...inBrowser } : look;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
});
