import type { ComponentProps, ReactNode } from 'react';

import { EarTag, ListLine, Marker, Strong } from '@/components';
import { pregnancyOf } from '@/src/ranch/breeding/pregnancy';
import { PREGNANCY_WORDS } from '@/src/ranch/breeding/words';
import type { Ranch } from '@/src/ranch/core';
import { holdBadge, holdOn } from '@/src/ranch/health/withdrawal';
import type { Animal } from '@/src/ranch/herd/animal';
import { nursingDam } from '@/src/ranch/herd/family';
import { groupName } from '@/src/ranch/herd/groups';
import { formerTagMatch, isIdMatch, matchOf } from '@/src/ranch/herd/search';
import { lastWeight } from '@/src/ranch/herd/weights';
import { ageOrYear, callName, classWord, SPECIES_WORDS, STATUS_WORDS } from '@/src/ranch/herd/words';
import { formatDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

interface Props extends Partial<ComponentProps<typeof ListLine>> {
  ranch: Ranch;
  animal: Animal;
  /** What was searched for: an exact match fills the tag, and a match that can't be seen is explained. */
  query?: string;
}

/** An animal in any list. A `detail` or `trailing` that is given replaces the usual one. */
export function AnimalLine({ ranch, animal, query = '', detail, trailing, ...line }: Props): ReactNode {
  return (
    <ListLine
      leading={<EarTag tag={animal.tag} filled={matchOf(animal, query) === 'exact'} />}
      title={animal.name ?? classWord(animal)}
      detail={detail ?? whyFound(ranch, animal, query) ?? summary(ranch, animal)}
      trailing={trailing ?? standing(ranch, animal)}
      {...line}
    />
  );
}

function whyFound(ranch: Ranch, animal: Animal, query: string): ReactNode {
  if (isIdMatch(animal, query)) return `ID ${animal.externalId}`;
  const retag = formerTagMatch(animal, query);
  if (!retag) return undefined;
  return (
    <>
      Was {animal.tagShifts.includes(retag) ? 'tag' : 'ID'} <Strong>{retag.from}</Strong> until{' '}
      {formatDay(retag.date, ranch.today)}
    </>
  );
}

function summary(ranch: Ranch, animal: Animal): string {
  const { tag, name, externalId, record } = animal;
  const lead = name ? classWord(animal) : !tag && externalId;
  return dotted(lead, record.breed, ageOrYear(animal, ranch.today), situation(ranch, animal));
}

/** The one thing most worth knowing besides what it is. */
function situation(ranch: Ranch, animal: Animal): string | undefined {
  if (animal.status !== 'active') return undefined;
  if (animal.toCull) return 'To cull';
  const dam = nursingDam(ranch, animal);
  if (dam) return `${SPECIES_WORDS[animal.species].young} of ${callName(dam)}`;
  const state = ranch.loaded && pregnancyOf(ranch, animal)?.state;
  return state && state !== 'exposed' ? PREGNANCY_WORDS[state] : groupName(ranch, animal.groupId);
}

function standing(ranch: Ranch, animal: Animal): ReactNode {
  const { status } = animal;
  const hold = ranch.loaded && (status === 'active' || status === 'culled') && holdOn(ranch, animal);
  if (hold)
    return <Marker alert label={dotted(status === 'culled' && STATUS_WORDS.culled, holdBadge(hold))} />;
  if (status !== 'active') return <Marker label={STATUS_WORDS[status]} />;
  const weight = ranch.loaded && lastWeight(ranch, animal);
  return weight && ranch.measures.weight.format(weight.weightKg);
}
