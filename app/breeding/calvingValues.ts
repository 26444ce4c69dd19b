import type { Option } from '@/components';
import { possibleSires } from '@/src/ranch/breeding/likelySire';
import { calfBreed, type CalvingInput } from '@/src/ranch/breeding/recordCalving';
import { EASE_WORDS } from '@/src/ranch/breeding/words';
import type { Ranch } from '@/src/ranch/core';
import { suggestCalfTag } from '@/src/ranch/herd/identity';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Sex, Species } from '@/src/records/schemas/herd';

import { sexOptions } from '../shared/herdOptions';

export interface NewbornValues {
  fate: 'alive' | 'stillborn' | 'grafted' | 'abortion';
  tag: string;
  sex: Sex | '';
  weightKg: string;
  fosterDamId: Id;
}

export interface CalvingValues {
  damId: Id;
  date: Day;
  calves: NewbornValues[];
  ease: string;
  sireId: Id;
  breed: string;
  groupId: Id;
  notes: string;
}

export const EASE_OPTIONS = Object.entries(EASE_WORDS).map(([value, label]) => ({ value, label }));

export function newbornSexOptions(species: Species): Option<Sex>[] {
  return sexOptions(species).filter(({ value }) => value === 'heifer' || value === 'male');
}

const BLANK_NEWBORN: NewbornValues = { fate: 'alive', tag: '', sex: '', weightKg: '', fosterDamId: '' };

function tagsOffered(ranch: Ranch, { damId, date, calves }: CalvingValues): string[] {
  const dam = ranch.animal(damId);
  return calves.reduce<string[]>(
    (tags) => [...tags, (dam && suggestCalfTag(ranch, dam, date, tags)) ?? ''],
    [],
  );
}

function offered(ranch: Ranch, { damId, date, sireId }: CalvingValues): Partial<CalvingValues> {
  const dam = ranch.animal(damId);
  if (!dam) return {};
  const [sire, rival] = possibleSires(ranch, dam, date);
  return {
    sireId: rival ? undefined : sire?.id,
    breed: calfBreed(dam, ranch.animal(sireId)),
    groupId: dam.groupId,
  };
}

/** Fills in what follows from the dam, the date and the sire. Whatever was typed over an offer stays. */
export function withOffers(ranch: Ranch, before: CalvingValues, edited: CalvingValues): CalvingValues {
  const values = { ...edited };
  // In this order, since the breed follows from the sire.
  for (const name of ['sireId', 'breed', 'groupId'] as const) {
    if (values[name] === (offered(ranch, before)[name] ?? ''))
      values[name] = offered(ranch, values)[name] ?? '';
  }
  const [oldTags, newTags] = [tagsOffered(ranch, before), tagsOffered(ranch, values)];
  values.calves = values.calves.map((calf, index) =>
    calf.tag === (oldTags[index] ?? '') ? { ...calf, tag: newTags[index] ?? '' } : calf,
  );
  return values;
}

export function startingCalving(ranch: Ranch, damId: Id = ''): CalvingValues {
  const blank = {
    damId: '',
    date: ranch.today,
    calves: [BLANK_NEWBORN],
    ease: '1',
    sireId: '',
    breed: '',
    groupId: '',
    notes: '',
  };
  return withOffers(ranch, blank, { ...blank, damId });
}

export function withAnotherNewborn(ranch: Ranch, { damId, date, calves }: CalvingValues): NewbornValues[] {
  const dam = ranch.animal(damId);
  const tag =
    dam &&
    suggestCalfTag(
      ranch,
      dam,
      date,
      calves.map((calf) => calf.tag),
    );
  return [...calves, { ...BLANK_NEWBORN, tag: tag ?? '' }];
}

export function calvingInput({ measures }: Ranch, values: CalvingValues): CalvingInput {
  return {
    ...values,
    ease: measures.number.parse(values.ease),
    calves: values.calves
      .filter(({ fate }) => fate !== 'abortion')
      .map(({ fate, tag, sex, weightKg, fosterDamId }) => ({
        tag,
        sex: sex || undefined,
        weightKg: measures.weight.parse(weightKg),
        stillborn: fate === 'stillborn',
        fosterDamId: fate === 'grafted' ? fosterDamId : undefined,
      })),
  };
}
