import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { TextLink } from '../controls/TextLink';
import type { Action } from '../controls/Touchable';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
}

/** The small capitals over a part of a page, with an optional link at the right. */
export function SectionHeading({ title, action }: Props): ReactNode {
  return (
    <View style={[styles.heading, !action && styles.alone]}>
      <Text role="heading" aria-level={2} variant="section" tone="muted" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

/** A heading over lines that touch, free of the gap that a page puts between its children. */
export function Section({ children, ...heading }: Props & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeading {...heading} />
      <View style={!heading.action && styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  alone: { paddingTop: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  lines: { paddingTop: SPACE.xs },
});
