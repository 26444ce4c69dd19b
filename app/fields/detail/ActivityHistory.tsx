import type { ReactNode } from 'react';

import { useNavigator } from '@/app/navigation/routes';
import { PagedList } from '@/app/shared/PagedList';
import { HistoryEntry, Section } from '@/components';
import { formatAuthor, mayEdit, type Ranch } from '@/src/ranch/core';
import { listFieldActivities, sumActivityCosts } from '@/src/ranch/fields/activities';
import { formatActivityQuantities } from '@/src/ranch/fields/labels';
import { formatNearDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { capitalized, dotted } from '@/src/records/text';

export function ActivityHistory({ ranch, fieldId }: { ranch: Ranch; fieldId: Id }): ReactNode {
  const navigator = useNavigator();
  const activities = listFieldActivities(ranch, fieldId);
  const totalCost = ranch.role === 'owner' ? sumActivityCosts(activities) : undefined;
  return (
    <Section title={dotted('Field work', totalCost !== undefined && ranch.measures.money.format(totalCost))}>
      <PagedList
        items={activities}
        emptyMessage="No spray, seeding, irrigation or fertilizer logged yet."
        renderItem={(activity, isLast) => (
          <HistoryEntry
            key={activity.id}
            title={dotted(capitalized(activity.type), activity.product)}
            detail={dotted(
              formatActivityQuantities(ranch, activity),
              activity.notes,
              formatAuthor(ranch, activity),
            )}
            when={formatNearDay(activity.date, ranch.today)}
            last={isLast}
            onPress={
              mayEdit(ranch, activity)
                ? () => navigator.navigate('FieldActivityForm', { id: activity.id })
                : undefined
            }
          />
        )}
      />
    </Section>
  );
}
