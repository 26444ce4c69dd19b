import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton, Text, themedStyles } from '@/components';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';
import type { Difference } from '@/src/ranch/disputes/differences';
import { describeDispute, settleDispute, type Dispute } from '@/src/ranch/disputes/disputes';

import { useSave } from '../shared/useSave';
import { DecisionCard } from './DecisionCard';

export function DisputeCard({ ranch, dispute }: { ranch: Ranch; dispute: Dispute }): ReactNode {
  const styles = useStyles();
  const save = useSave();
  const words = describeDispute(ranch, dispute);
  if (!words) return null;
  const { title, summary, author, differences, dependents, choices } = words;
  const buttons = choices.map(({ label, verdict }) => (
    <ActionButton
      key={verdict}
      label={label}
      look="outline"
      onPress={() => save((now) => settleDispute(now, { ...dispute, verdict }))}
    />
  ));
  return (
    <DecisionCard title={title} summary={summary} names={dependents} buttons={buttons}>
      {differences.length > 0 && (
        <View style={styles.versions}>
          <Version heading="You" side={0} differences={differences} />
          <Version heading={author} side={1} differences={differences} />
        </View>
      )}
    </DecisionCard>
  );
}

function Version(props: { heading: string; side: 0 | 1; differences: readonly Difference[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={props.heading} style={styles.version}>
      <Text variant="section" tone="muted" numberOfLines={1}>
        {props.heading}
      </Text>
      {props.differences.map(({ label, values }) => (
        <View key={label} accessible>
          <Text variant="detail" tone="muted">
            {label}
          </Text>
          <Text variant="strong">{values[props.side]}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  versions: { flexDirection: 'row', gap: SPACE.sm },
  version: {
    flex: 1,
    gap: SPACE.sm,
    padding: LAYOUT.gap,
    borderRadius: CORNER.box,
    backgroundColor: palette.tile,
  },
}));
