import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, themedStyles, Touchable } from '@/components';
import { CORNER, SPACE } from '@/constants/theme';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** Over the figure. */
  prompt?: string;
  /** Under the figure. */
  detail?: string;
  /** Whether the keys write here. */
  active: boolean;
  compact: boolean;
  /** Given when there are two to choose between. */
  onPress?(): void;
}

const LONGEST_AT_FULL_SIZE = 8;

/** What has been keyed, large enough to read at arm's length. */
export function Readout({ label, value, unit, prompt, detail, active, compact, onPress }: Props): ReactNode {
  const styles = useStyles();
  const isSmall = compact || value.length > LONGEST_AT_FULL_SIZE;
  const words = (text: string | undefined): ReactNode =>
    text ? (
      <Text variant={compact || onPress ? 'caption' : 'detail'} tone="muted" align="center" numberOfLines={1}>
        {text}
      </Text>
    ) : null;
  const content = (
    <>
      {!compact && words(prompt)}
      <View style={styles.figure}>
        <Text
          variant={isSmall ? 'title' : onPress ? 'headline' : 'display'}
          numberOfLines={1}
          style={styles.digits}
        >
          {value || (active ? '\u200b' : '–')}
        </Text>
        {active && (!value || !unit) && <View style={[styles.caret, isSmall && styles.shortCaret]} />}
        {unit ? (
          <Text variant={compact || onPress ? 'strong' : 'heading'} tone="muted">
            {unit}
          </Text>
        ) : null}
        {compact && !value && <View style={styles.beside}>{words(prompt)}</View>}
      </View>
      {words(detail)}
    </>
  );
  const style = [styles.panel, compact && styles.compact];
  if (!onPress) {
    return (
      <View role="group" aria-label={label} style={[style, compact && styles.singleRow]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${label}: ${value || 'blank'}`}
      onPress={onPress}
      style={[style, active && styles.chosen]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    justifyContent: 'center',
    padding: 7,
    borderRadius: CORNER.tile,
    borderWidth: 2,
    borderColor: palette.tile,
    backgroundColor: palette.tile,
  },
  compact: { minHeight: 48, padding: 0 },
  singleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: 40,
  },
  chosen: { borderColor: palette.ink },
  figure: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: SPACE.xs },
  digits: { flexShrink: 1 },
  beside: { alignSelf: 'center' },
  caret: { alignSelf: 'center', width: 3, height: 44, backgroundColor: palette.ink },
  shortCaret: { width: 2, height: 26 },
}));
