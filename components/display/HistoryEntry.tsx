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

/** One entry of a dotted timeline. Each draws its own piece of the thread, so a list can recycle it. */
export function HistoryEntry({ title, detail, when, alert, last, onPress }: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.rail}>
        <View
          style={[styles.thread, { height: (TYPE.item.lineHeight * PixelRatio.getFontScale() - DOT) / 2 }]}
        />
        <View style={[styles.dot, alert && styles.alertDot]} />
        {!last && <View style={[styles.thread, styles.onward]} />}
      </View>
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant="item" style={styles.title}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" align="right" style={styles.when}>
            {when}
          </Text>
        </View>
        {detail ? (
          <Text variant="detail" tone={alert ? 'alert' : 'muted'}>
            {detail}
          </Text>
        ) : null}
      </View>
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
  entry: { flexDirection: 'row', gap: 17, minHeight: SIZE.touch },
  rail: { width: DOT, alignItems: 'center' },
  thread: { width: 1, backgroundColor: palette.border },
  onward: { flex: 1 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: palette.ink },
  alertDot: { backgroundColor: palette.alert },
  words: { flex: 1, paddingBottom: 10 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  title: { flex: 1 },
  when: { maxWidth: '40%' },
}));
