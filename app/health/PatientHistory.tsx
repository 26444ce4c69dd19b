import type { ReactNode } from 'react';

import { HistoryEntry, Notice, Section } from '@/components';
import { pregnancyOf } from '@/src/ranch/breeding/pregnancy';
import { describePregnancy } from '@/src/ranch/breeding/words';
import type { Ranch } from '@/src/ranch/core';
import { describeEvent } from '@/src/ranch/health/describe';
import { recentTreatments } from '@/src/ranch/health/history';
import type { Animal } from '@/src/ranch/herd/animal';
import { formatNearDay } from '@/src/records/days';

/** An animal's pregnancy and recent treatments, shown before a drug is chosen. */
export function PatientHistory({ ranch, animal }: { ranch: Ranch; animal: Animal }): ReactNode {
  const pregnancy = pregnancyOf(ranch, animal);
  const treatments = recentTreatments(ranch, animal);
  return (
    <>
      {pregnancy && <Notice icon="stethoscope" message={describePregnancy(pregnancy, ranch.today)} />}
      {treatments.length > 0 && (
        <Section title="Recent treatments">
          {treatments.map((event) => (
            <HistoryEntry
              key={event.id}
              {...describeEvent(ranch, event)}
              when={formatNearDay(event.date, ranch.today)}
              last={event === treatments.at(-1)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
