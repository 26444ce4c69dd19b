import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { themedStyles } from '../theme/palette';
import { PINNED_FONT_SCALE } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: ReactNode;
  /** What a screen reader says, when the line's own words are not enough. */
  label?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Reddens the icon, or the detail of a line that has none. */
  alert?: boolean;
  chevron?: boolean;
  /** Makes the line a checkbox, or with `single` one choice among several. */
  selected?: boolean;
  single?: boolean;
  onPress?: () => void;
  /** A control of its own at the end of the line, outside the line's touch area. */
  action?: ReactNode;
}

/** `trailing` and `action` wrap below text that they would leave narrower than this, at the default text size. */
const MIN_TEXT_WIDTH = 112;
/** Large text wraps below a `leading` that would leave it narrower than this, times the font scale. */
const MIN_WORD_WIDTH = 85;

/** One line of a list, over a hairline. */
export function ListLine({
  title,
  detail,
  label,
  icon,
  leading,
  trailing,
  alert,
  chevron,
  selected,
  single,
  onPress,
  action,
}: Props): ReactNode {
  const styles = useStyles();
  const fontScale = PixelRatio.getFontScale();
  const flexibleText = [styles.words, { flexBasis: MIN_TEXT_WIDTH * fontScale }];
  const style = [styles.line, !!detail && styles.tall, action ? flexibleText : styles.ruled];
  const choiceRole = single ? 'radio' : 'checkbox';
  const canWrapBelowLeading = !!leading && fontScale > PINNED_FONT_SCALE;
  const body = (
    <>
      {icon ? <Icon name={icon} tone={alert ? 'alert' : 'ink'} /> : leading}
      <View style={[styles.content, canWrapBelowLeading && { flexBasis: MIN_WORD_WIDTH * fontScale }]}>
        <View style={flexibleText}>
          <Text variant="item">{title}</Text>
          {detail ? (
            <Text variant="detail" tone={alert && !icon ? 'alert' : 'muted'}>
              {detail}
            </Text>
          ) : null}
        </View>
        {typeof trailing === 'string' || typeof trailing === 'number' ? (
          <Text variant="detail" tone="muted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </>
  );
  const content = (
    <>
      {canWrapBelowLeading ? <View style={[styles.content, styles.wideGap]}>{body}</View> : body}
      {selected !== undefined && (
        <Icon name={MARKS[choiceRole][selected ? 'on' : 'off']} tone={selected ? 'ink' : 'idle'} />
      )}
      {chevron && <Icon name="chevron-right" size={16} tone="muted" />}
    </>
  );
  const line = onPress ? (
    <Touchable
      label={label ?? null}
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!action) return line;
  return (
    <View style={[styles.pair, styles.ruled]}>
      {line}
      {action}
    </View>
  );
}

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'check-circle', off: 'circle-outline' },
} as const;

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingVertical: SPACE.sm,
  },
  tall: { minHeight: SIZE.line },
  ruled: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  wideGap: { columnGap: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1 },
}));
