import { useState, type ReactNode } from 'react';

import { ListLine, Section, TextLink } from '@/components';
import { getAnimalStays } from '@/src/ranch/herd/animalStays';
import { daysBetween, formatDay } from '@/src/records/days';
import { counted } from '@/src/records/text';

import type { SectionProps } from './section';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** The fields that the animal has been in, newest first. */
export function FieldStays({ ranch, animal }: SectionProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { today } = ranch;
  const stays = getAnimalStays(ranch, animal);
  if (stays.length === 0) return null;
  return (
    <Section title="Fields grazed">
      {stays.slice(0, rowCount).map(({ field, inDate, outDate }) => (
        <ListLine
          key={inDate}
          title={field.name}
          detail={
            outDate
              ? `${formatDay(inDate, today)} – ${formatDay(outDate, today)}`
              : `Since ${formatDay(inDate, today)}`
          }
          trailing={counted(daysBetween(inDate, outDate ?? today), 'day')}
        />
      ))}
      {stays.length > rowCount && (
        <TextLink label="Show earlier fields" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}
