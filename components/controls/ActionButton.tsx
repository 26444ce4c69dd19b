import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { SIZE, SPACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles, toneColor, usePalette } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

const TONES = { solid: 'inverse', outline: 'ink', plain: 'ink', danger: 'alert' } as const;

interface Props extends Action {
  look?: keyof typeof TONES;
  busy?: boolean;
  disabled?: boolean;
}

/** A pill button that says what it will do. While busy it spins and takes no taps. */
export function ActionButton({ label, icon, look = 'solid', busy, disabled, onPress }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const tone = TONES[look];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[look]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={toneColor(palette, tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant={look === 'plain' ? 'item' : 'strong'} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: SIZE.control / 2,
  },
  label: { flexShrink: 1 },
  solid: { backgroundColor: palette.ink },
  outline: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.background },
  plain: { paddingHorizontal: SPACE.sm },
  danger: { borderWidth: 1, borderColor: palette.alert },
}));
