import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EarTag, Marker, Text } from '@/components';
import { SPACE } from '@/constants/theme';
import { dueDateFor } from '@/src/ranch/breeding/gestation';
import { pregnancyOf } from '@/src/ranch/breeding/pregnancy';
import { PREGNANCY_WORDS } from '@/src/ranch/breeding/words';
import { takesWeight, visitOfEntry, type Chute, type Entry } from '@/src/ranch/chute/entry';
import { isPregChecked } from '@/src/ranch/chute/jobs';
import { holdBadge, holdOn } from '@/src/ranch/health/withdrawal';
import type { Animal } from '@/src/ranch/herd/animal';
import { groupName } from '@/src/ranch/herd/groups';
import { describeChange, lastWeight, weightChange } from '@/src/ranch/herd/weights';
import { classWord, STATUS_WORDS } from '@/src/ranch/herd/words';
import { daysBetween, formatDay, type Day } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import type { Send } from './chuteDesk';
import { Readout } from './Readout';

export interface EntryProps extends Chute {
  animal: Animal;
  entry: Entry;
  compact: boolean;
  send: Send;
}

/** A longer breed is omitted, so that truncation never hides the class. */
const MAX_LEADING_BREED_LENGTH = 9;

function formatTitle(animal: Animal): string {
  if (animal.name) return animal.name;
  const { breed } = animal.record;
  return breed && breed.length <= MAX_LEADING_BREED_LENGTH
    ? `${breed} ${classWord(animal).toLowerCase()}`
    : classWord(animal);
}

/** Within ten months the year goes without saying, and there is little room for it. */
function weighedWhen(date: Day, today: Day): string {
  return date === today ? 'today' : `on ${formatDay(date, daysBetween(date, today) < 300 ? date : today)}`;
}

/** What the crew should know before the gate opens. */
function remarks({ ranch, working, animal, entry }: EntryProps): string {
  const state = pregnancyOf(ranch, animal)?.state;
  const isStray = !!working.groupId && animal.groupId !== working.groupId;
  return dotted(
    animal.status !== 'active' && STATUS_WORDS[animal.status],
    animal.toCull && 'To cull',
    state && state !== 'exposed' && PREGNANCY_WORDS[state],
    isStray && `In ${groupName(ranch, animal.groupId) ?? 'no group'}`,
    entry.groupId && `Sort to ${groupName(ranch, entry.groupId)}`,
    !entry.isNew && entry.tag && `New tag ${entry.tag}`,
    entry.externalId && `New ID …${entry.externalId.slice(-6)}`,
  );
}

export function AnimalHeading(props: EntryProps): ReactNode {
  const { ranch, animal, entry, compact } = props;
  const hold = holdOn(ranch, animal);
  const last = lastWeight(ranch, animal);

  const remark = remarks(props);
  return (
    <View role="group" aria-label="In the chute" style={styles.heading}>
      <EarTag filled tag={animal.tag} size={compact ? 'small' : 'medium'} />
      <View style={styles.share}>
        <Text variant={compact ? 'strong' : 'heading'} numberOfLines={1}>
          {entry.isNew ? `New ${classWord(animal).toLowerCase()}` : formatTitle(animal)}
        </Text>
        <Text variant={compact ? 'caption' : 'detail'} tone="muted">
          {last
            ? `Last ${ranch.measures.weight.format(last.weightKg)} ${weighedWhen(last.date, ranch.today)}`
            : 'No weight on record'}
        </Text>
        {remark ? <Text variant={compact ? 'badge' : 'label'}>{remark}</Text> : null}
      </View>
      {hold && (
        <View style={styles.hold}>
          <Marker alert label={holdBadge(hold)} />
          {hold.clearOn && hold.unrecorded.length === 0 ? (
            <Text variant="axis" tone="alert">
              Clear {formatDay(hold.clearOn, ranch.today)}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}

/** The weight and the days bred, whichever this animal needs. */
export function Figures({ ranch, working, animal, entry, compact, send }: EntryProps): ReactNode {
  const hasWeight = takesWeight({ ranch, working }, entry);
  const hasDays = isPregChecked(ranch, working, animal);
  if (!hasWeight && !hasDays) return null;
  const { today, measures } = ranch;
  const { weightKg, daysBred } = visitOfEntry({ ranch, working }, entry);
  // A second pass is compared with the weight before today's, as the first was.
  const last = lastWeight(ranch, animal);
  const change = weightChange(ranch, animal, {
    id: last?.date === today ? last.id : undefined,
    date: today,
    weightKg,
  });
  const due = daysBred && daysBred < 1_000 && dueDateFor(animal.species, today, daysBred);
  const figure = (keying: Entry['keying']): Omit<Parameters<typeof Readout>[0], 'label'> => ({
    value: entry[keying],
    active: entry.keying === keying,
    compact,
    onPress: hasWeight && hasDays ? () => send({ type: 'edit', changes: { keying } }) : undefined,
  });
  const gain = change ? describeChange(ranch, change) : 'Weight';
  return (
    <View style={styles.figures}>
      {hasWeight && (
        <View style={styles.share}>
          <Readout
            label="Weight"
            unit={measures.weight.unit}
            detail={working.weigh ? gain : 'A guess, for the dose'}
            {...figure('weight')}
          />
        </View>
      )}
      {hasDays && (
        <View style={styles.share}>
          <Readout
            label="Days bred"
            unit="days"
            detail={due ? `Due ${formatDay(due, today)}` : 'Days bred'}
            {...figure('daysBred')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  figures: { flexDirection: 'row', gap: SPACE.sm },
  hold: { alignItems: 'flex-end', gap: 2 },
  share: { flex: 1 },
});
