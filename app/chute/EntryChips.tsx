import type { ReactNode } from 'react';

import { Chip, ChipBar, Notice } from '@/components';
import { visitOfEntry, type Entry } from '@/src/ranch/chute/entry';
import { isPregChecked, jobsFor, type Job } from '@/src/ranch/chute/jobs';
import { doseFor, doseText } from '@/src/ranch/health/doses';
import { earlyRepeat } from '@/src/ranch/health/eventChecks';
import { groupName } from '@/src/ranch/herd/groups';

import { sexOptions } from '../shared/herdOptions';
import type { SheetName } from './ChuteSheet';
import type { EntryProps } from './InTheChute';

/** What this animal gets, each a tap to skip, and what can be done to it alone. */
export function EntryChips(props: EntryProps & { onOpen(sheet: SheetName): void }): ReactNode {
  const { ranch, working, animal, entry, compact, send, onOpen } = props;
  const { weightKg } = visitOfEntry({ ranch, working }, entry);
  const edit = (changes: Partial<Entry>): void => send({ type: 'edit', changes });
  const jobs = jobsFor(ranch, working, animal, entry.extras);
  const isGiven = ({ key, done }: Job): boolean => !done && !entry.skipped.includes(key);
  const early = jobs.filter(isGiven).flatMap(({ details }) => earlyRepeat(ranch, [animal], details) ?? []);
  const isChecked = isPregChecked(ranch, working, animal);
  const sortedTo = groupName(ranch, entry.groupId);

  const jobChip = (job: Job): ReactNode => {
    const { key, name, details, done } = job;
    const { dose } = doseFor(ranch, animal, details, ranch.today, weightKg);
    const amount = done
      ? done.product
        ? 'given'
        : 'done'
      : doseText(ranch, { dose, doseUnit: details.doseUnit });
    return (
      <Chip
        key={key}
        label={amount ? `${name} ${amount}` : name}
        icon={done || isGiven(job) ? 'check' : 'close'}
        selected={isGiven(job)}
        disabled={!!done}
        onPress={() => send({ type: 'toggle', key })}
      />
    );
  };

  // In a single row, the dose that differs from head to head must be the one in view.
  const byWeight = compact ? jobs.filter(({ details }) => details.dosePerKg) : [];
  const usual = (
    <>
      {entry.isNew &&
        sexOptions(animal.species)
          .filter(({ value }) => !entry.sex || value === entry.sex)
          .map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={!!entry.sex}
              onPress={() => edit({ sex: entry.sex ? undefined : value })}
            />
          ))}
      {isChecked && (
        <>
          <Chip
            label="Bred"
            selected={entry.result === 'bred'}
            onPress={() => edit({ result: 'bred', keying: 'daysBred' })}
          />
          <Chip
            label="Open"
            selected={entry.result === 'open'}
            onPress={() =>
              edit({ result: 'open', daysBred: '', keying: working.weigh ? 'weight' : entry.keying })
            }
          />
        </>
      )}
      {[...new Set([...byWeight, ...jobs])].map(jobChip)}
    </>
  );
  const alone = (
    <>
      <Chip icon="plus" label="Treat" onPress={() => onOpen('treat')} />
      <Chip
        icon="note-outline"
        label="Note"
        role="button"
        selected={!!entry.notes}
        onPress={() => onOpen('note')}
      />
      <Chip
        icon="call-split"
        label={sortedTo ? `To ${sortedTo}` : 'Sort to'}
        role="button"
        selected={!!sortedTo}
        onPress={() => onOpen('sort')}
      />
      <Chip
        icon="tag-outline"
        label={entry.tag && !entry.isNew ? `Now ${entry.tag}` : 'Retag'}
        role="button"
        selected={!!entry.tag && !entry.isNew}
        onPress={() => onOpen('retag')}
      />
      {animal.status === 'active' && !animal.toCull && (
        <Chip
          icon="flag-outline"
          label="To cull"
          selected={!!entry.toCull}
          onPress={() => edit({ toCull: !entry.toCull })}
        />
      )}
    </>
  );

  return (
    <>
      {!compact && (jobs.length > 0 || entry.isNew || isChecked) && <ChipBar>{usual}</ChipBar>}
      <ChipBar scroll>
        {compact && usual}
        {alone}
      </ChipBar>
      {early.length > 0 && <Notice message={early.join(' ')} />}
    </>
  );
}
