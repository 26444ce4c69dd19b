import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Inline, Text, themedStyles } from '@/components';
import { CORNER, LAYOUT } from '@/constants/theme';

interface Props {
  title: string;
  summary: string;
  alert?: boolean;
  /** The records concerned, by name. */
  names: readonly string[];
  buttons: ReactNode[];
  children?: ReactNode;
}

/** Something that waits for a decision, with the buttons that make it. */
export function DecisionCard({ title, summary, alert, names, buttons, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={[styles.card, alert && styles.alert]}>
      <View>
        <Text variant="item">{title}</Text>
        <Text variant="detail" tone={alert ? 'alert' : 'muted'}>
          {summary}
        </Text>
      </View>
      {names.length > 0 && <Text variant="detail">{names.join('\n')}</Text>}
      {children}
      <Inline>{buttons}</Inline>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: LAYOUT.gap,
    marginTop: LAYOUT.gap,
    padding: LAYOUT.inset,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.border,
  },
  alert: { borderColor: palette.alert },
}));
