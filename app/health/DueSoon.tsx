import type { ReactNode } from 'react';

import { Section, Text } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { dueSoon, isOverdue, SOON_DAYS } from '@/src/ranch/health/due';

import { useNavigator } from '../navigation/routes';
import { DueLine } from './DueLine';

const MOST_OVERDUE = 3;
const MOST_COMING = 4;

/** Home's part of the due list. A backlog never crowds out what is coming. */
export function DueSoon({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  if (!ranch.loaded || ranch.animals().length === 0) return null;
  const { followUps, births } = dueSoon(ranch);
  const shown = [
    ...followUps.filter((item) => isOverdue(item, ranch.today)).slice(-MOST_OVERDUE),
    ...followUps.filter((item) => !isOverdue(item, ranch.today)).slice(0, MOST_COMING),
  ];
  const more = followUps.length - shown.length;
  const lines = [...shown, ...births];
  return (
    <Section
      title={`Due in ${SOON_DAYS} days`}
      action={{ label: more > 0 ? `${more} more due` : 'All due', onPress: () => navigator.navigate('Due') }}
    >
      {lines.map((item) => (
        <DueLine key={item.key} ranch={ranch} item={item} />
      ))}
      {lines.length === 0 && (
        <Text variant="detail" tone="muted">
          No follow-ups or births this week.
        </Text>
      )}
    </Section>
  );
}
