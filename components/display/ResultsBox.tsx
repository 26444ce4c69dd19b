import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import { themedStyles } from '../theme/palette';
import { Text } from './Text';

/** One line of a `ResultsBox`. */
export interface ResultLine {
  label: string;
  value: string | number;
  alert?: boolean;
}

/** The grey box of labelled values under a form. It skips empty entries, and is absent with none. */
export function ResultsBox({
  lines,
}: {
  lines: readonly (ResultLine | false | null | undefined)[];
}): ReactNode {
  const styles = useStyles();
  if (!lines.some(Boolean)) return null;
  return (
    <View role="list" style={styles.box}>
      {lines.map((line, index) => line && <ResultRow key={index} {...line} />)}
    </View>
  );
}

function ResultRow({ label, value, alert }: ResultLine): ReactNode {
  const styles = useStyles();
  return (
    <View role="listitem" accessible style={styles.line}>
      <Text variant="detail" tone="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" tone={alert ? 'alert' : 'ink'} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingHorizontal: LAYOUT.inset,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.box,
    backgroundColor: palette.tile,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
}));
