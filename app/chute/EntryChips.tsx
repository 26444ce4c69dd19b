import type { ReactNode } from 'react';

import { ChipButton, ChipBar, Notice } from '@/components';
import { visitOfEntry, type Entry } from '@/src/ranch/chute/entry';
import { isPregChecked, jobsFor, type Job } from '@/src/ranch/chute/jobs';
import { doseFor, doseText } from '@/src/ranch/health/doses';
import { earlyRepeat } from '@/src/ranch/health/eventChecks';

import { sexOptions } from '../shared/herdOptions';
import type { EntryProps } from './InTheChute';

/** A new animal's sex, the preg check result, and a toggle for each product and task. */
export function EntryChips({ ranch, working, animal, entry, compact, send }: EntryProps): ReactNode {
  const jobs = jobsFor(ranch, working, animal, entry.extras);
  const hasPregCheck = isPregChecked(ranch, working, animal);
  const { weightKg } = visitOfEntry({ ranch, working }, entry);
  const editEntry = (changes: Partial<Entry>): void => send({ type: 'edit', changes });
  const isSelected = ({ key, done }: Job): boolean => !done && !entry.skipped.includes(key);
  const warnings = jobs
    .filter(isSelected)
    .flatMap(({ details }) => earlyRepeat(ranch, [animal], details) ?? []);

  function formatJobLabel({ name, details, done }: Job): string {
    if (done) return `${name} ${done.product ? 'given' : 'done'}`;
    const { dose } = doseFor(ranch, animal, details, ranch.today, weightKg);
    const amount = doseText(ranch, { dose, doseUnit: details.doseUnit });
    return amount ? `${name} ${amount}` : name;
  }

  // Without check marks, two doses fit in one row of a 320-point screen.
  const checkIcon = compact ? undefined : 'check';
  return (
    <>
      {warnings.length > 0 && <Notice message={warnings.join(' ')} />}
      {(entry.isNew || hasPregCheck) && (
        <ChipBar>
          {entry.isNew &&
            sexOptions(animal.species)
              .filter(({ value }) => !entry.sex || value === entry.sex)
              .map(({ value, label }) => (
                <ChipButton
                  key={value}
                  label={label}
                  selected={!!entry.sex}
                  onPress={() => editEntry({ sex: entry.sex ? undefined : value })}
                />
              ))}
          {hasPregCheck && (
            <>
              <ChipButton
                label="Bred"
                selected={entry.result === 'bred'}
                onPress={() => editEntry({ result: 'bred', keying: 'daysBred' })}
              />
              <ChipButton
                label="Open"
                selected={entry.result === 'open'}
                onPress={() =>
                  editEntry({ result: 'open', daysBred: '', keying: working.weigh ? 'weight' : entry.keying })
                }
              />
            </>
          )}
        </ChipBar>
      )}
      {jobs.length > 0 && (
        <ChipBar>
          {jobs.map((job) => (
            <ChipButton
              key={job.key}
              label={formatJobLabel(job)}
              icon={job.done || isSelected(job) ? checkIcon : 'close'}
              selected={isSelected(job)}
              disabled={!!job.done}
              onPress={() => send({ type: 'toggle', key: job.key })}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
