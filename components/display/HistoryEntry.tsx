import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { themedStyles } from '../theme/palette';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: ReactNode;
  when: string;
  alert?: boolean;
  /** Ends the thread at this entry's dot. */
  last?: boolean;
  onPress?: () => void;
}

const DOT = 11;
/** `when` wraps below a title that it would leave narrower than this, at the default text size. */
const MIN_TITLE_WIDTH = 120;

/** One entry of a dotted timeline. Each draws its own piece of the thread, so a list can recycle it. */
export function HistoryEntry({ title, detail, when, alert, last, onPress }: Props): ReactNode {
  const styles = useStyles();
  const fontScale = PixelRatio.getFontScale();
  const dotTop = (TYPE.item.lineHeight * fontScale - DOT) / 2;
  const content = (
    <>
      <View style={[styles.thread, last ? { height: dotTop } : styles.fullThread]} />
      <View style={[styles.dot, alert && styles.alertDot, { top: dotTop }]} />
      <View style={styles.top}>
        <Text variant="item" style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          {when}
        </Text>
      </View>
      {detail ? (
        <Text variant="detail" tone={alert ? 'alert' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable label={null} onPress={onPress} style={styles.entry}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.entry}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  entry: { minHeight: SIZE.touch, paddingLeft: DOT + 17, paddingBottom: 10 },
  thread: { position: 'absolute', top: 0, left: (DOT - 1) / 2, width: 1, backgroundColor: palette.border },
  fullThread: { bottom: 0 },
  dot: {
    position: 'absolute',
    left: 0,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: palette.ink,
  },
  alertDot: { backgroundColor: palette.alert },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
