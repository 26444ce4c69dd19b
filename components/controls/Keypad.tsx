import { useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CORNER, SIZE, SPACE, TYPEFACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { Touchable, type Action } from './Touchable';
import { TouchDownDetector } from './TouchDownDetector';

interface Props {
  /** Gets a digit or ".". Two can arrive between renders, so append with a state updater. */
  onKey: (character: string) => void;
  onDelete: () => void;
  /** Takes the place of the decimal point. */
  corner?: Action;
}

interface KeypadProps extends Props {
  /** The character drawn on the decimal key. */
  decimalSeparator?: string;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ-/'];
const TALL_SCREEN = 800;
const SHORT_SCREEN = 650;

/** Big number keys for gloved hands. Keep it out of scrolling content: a key acts as it is touched. */
export function Keypad({ onKey, onDelete, corner, decimalSeparator = '.' }: KeypadProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isShort = height < SHORT_SCREEN;
  const row = [styles.row, height >= TALL_SCREEN && styles.tallRow, isShort && styles.shortRow];
  const characterKey = (character: string): ReactNode => (
    <Key
      key={character}
      label={character === '.' ? 'Decimal point' : character}
      onPress={() => onKey(character)}
    >
      <Text variant="title" style={styles.digit}>
        {character === '.' ? decimalSeparator : character}
      </Text>
    </Key>
  );
  return (
    <View role="group" aria-label="Keypad" style={[styles.pad, isShort && styles.shortPad]}>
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

/** The letters of a tag, in the keypad's place. A key acts on release, so the pad can be swapped by it. */
export function LetterPad({ onKey, onDelete, corner }: Required<Props>): ReactNode {
  const styles = useStyles();
  const small = [styles.key, styles.smallKey];
  const letterKey = (letter: string): ReactNode => (
    <Touchable key={letter} label={letter} onPress={() => onKey(letter)} style={small}>
      <Text variant="heading" style={styles.digit}>
        {letter}
      </Text>
    </Touchable>
  );
  return (
    <View role="group" aria-label="Keypad" style={styles.letters}>
      {LETTERS.slice(0, 24).map(letterKey)}
      <Touchable label={corner.label} onPress={corner.onPress} style={small}>
        <Text variant="item">{corner.label}</Text>
      </Touchable>
      {LETTERS.slice(24).map(letterKey)}
      <Touchable label="Backspace" onPress={onDelete} style={small}>
        <Icon name="backspace-outline" />
      </Touchable>
    </View>
  );
}

// Only one press can be in progress at a time, so a key acts on touch down, which is reported for
// every finger. The press handler is for a keyboard or a screen reader.
function Key({ label, onPress, children }: Action & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isTouchPress = useRef(false);

  function markTouchPress(): void {
    isTouchPress.current = true;
  }

  function handleTouchDown(): void {
    markTouchPress();
    onPress();
  }

  function handlePress(): void {
    if (!isTouchPress.current) onPress();
    isTouchPress.current = false;
  }

  return (
    <TouchDownDetector onTouchDown={handleTouchDown} style={styles.keyCell}>
      {/* Gesture events have their own queue. Only onTouchStart is sure to precede the press. */}
      <Touchable label={label} onTouchStart={markTouchPress} onPress={handlePress} style={styles.key}>
        {children}
      </Touchable>
    </TouchDownDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm, height: SIZE.control },
  tallRow: { height: 62 },
  shortPad: { gap: SPACE.xs },
  shortRow: { height: SIZE.touch, gap: SPACE.xs },
  letters: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  // Its gap is a border, so that six still take a whole fingertip each on the narrowest phone.
  smallKey: { flexBasis: '16%', borderWidth: 2, borderColor: palette.background },
  keyCell: { flex: 1, flexDirection: 'row' },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  digit: { fontFamily: TYPEFACE.medium, userSelect: 'none' },
}));
