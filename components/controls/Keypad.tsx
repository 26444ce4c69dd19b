import { useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CORNER, SIZE, SPACE, TYPEFACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

interface Props {
  /** Gets a digit or ".". Two can arrive between renders, so append with a state updater. */
  onKey: (character: string) => void;
  onDelete: () => void;
  /** Takes the place of the decimal point. */
  corner?: Action;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const TALL_SCREEN = 800;

/** Big number keys for gloved hands. Keep it out of scrolling content: a key acts as it is touched. */
export function Keypad({ onKey, onDelete, corner }: Props): ReactNode {
  const styles = useStyles();
  const row = [styles.row, useWindowDimensions().height >= TALL_SCREEN && styles.tallRow];
  const characterKey = (character: string): ReactNode => (
    <Key
      key={character}
      label={character === '.' ? 'Decimal point' : character}
      onPress={() => onKey(character)}
    >
      <Text variant="title" style={styles.digit}>
        {character}
      </Text>
    </Key>
  );
  return (
    <View role="group" aria-label="Keypad" style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={row}>
          {digits.map(characterKey)}
        </View>
      ))}
      <View style={row}>
        {corner ? (
          <Touchable label={corner.label} onPress={corner.onPress} style={styles.key}>
            {corner.icon ? <Icon name={corner.icon} /> : <Text variant="item">{corner.label}</Text>}
          </Touchable>
        ) : (
          characterKey('.')
        )}
        {characterKey('0')}
        <Key label="Backspace" onPress={onDelete}>
          <Icon name="backspace-outline" />
        </Key>
      </View>
    </View>
  );
}

// Only one press can be under way at a time, so a second thumb landing early would be lost. Every
// touch is reported, though. The press is left to a mouse, a keyboard and a screen reader.
function Key({ label, onPress, children }: Action & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const touched = useRef(false);
  return (
    <Touchable
      label={label}
      onTouchStart={() => {
        touched.current = true;
        onPress();
      }}
      onPress={() => {
        if (!touched.current) onPress();
        touched.current = false;
      }}
      style={styles.key}
    >
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm, height: SIZE.control },
  tallRow: { height: 62 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  digit: { fontFamily: TYPEFACE.medium, userSelect: 'none' },
}));
