import type { ReactNode } from 'react';

import { PagedList } from '@/app/shared/PagedList';
import { ListLine, Section } from '@/components';
import { formatStayDates } from '@/src/ranch/fields/labels';
import { getAnimalStays } from '@/src/ranch/herd/animalStays';
import { daysBetween } from '@/src/records/days';
import { counted } from '@/src/records/text';

import type { SectionProps } from './section';

const INITIAL_ROW_COUNT = 3;

/** The fields that the animal has been in, newest first. */
export function FieldStays({ ranch, animal }: SectionProps): ReactNode {
  const { today } = ranch;
  const stays = getAnimalStays(ranch, animal);
  if (stays.length === 0) return null;
  return (
    <Section title="Fields grazed">
      <PagedList
        items={stays}
        initialCount={INITIAL_ROW_COUNT}
        linkLabel="Show earlier fields"
        renderItem={({ field, inDate, outDate }) => (
          <ListLine
            key={inDate}
            title={field.name}
            detail={formatStayDates(inDate, outDate, today)}
            trailing={counted(daysBetween(inDate, outDate ?? today), 'day')}
          />
        )}
      />
    </Section>
  );
}
