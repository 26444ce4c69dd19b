import { forEachInSlices, scaleProgress, type ProgressCallback } from '@/src/ranch/core/slices';
import { isFemale, leftOn, type Animal } from '@/src/ranch/herd/animal';
import { readEid } from '@/src/ranch/herd/identity';
import { callName, STATUS_WORDS } from '@/src/ranch/herd/words';
import { yearOf } from '@/src/records/days';
import { fold } from '@/src/records/text';

import type { ImportRow } from '../importRow';
import { createChoices, type QuestionCollector } from '../questions';
import type { AnimalLookup } from './animalLookup';

type MatchPredicate = (row: ImportRow, animal: Animal) => boolean;

export const hasConflictingEid: MatchPredicate = ({ externalId }, animal) =>
  !!externalId &&
  !!animal.externalId &&
  externalId !== animal.externalId &&
  !animal.externalIdShifts.some(({ from }) => from === externalId) &&
  !!readEid(externalId) &&
  !!readEid(animal.externalId);

const hasSameStatus: MatchPredicate = ({ status = 'active' }, animal) => status === animal.status;

const hasConflict: MatchPredicate = (row, animal) => {
  const { birthDate, sex, possibleSpecies } = row;
  const savedBirthDate = animal.record.birthDate;
  const entryDate = row.arrivalDate ?? birthDate;
  const exitDate = leftOn(animal);
  return (
    hasConflictingEid(row, animal) ||
    (!!birthDate && !!savedBirthDate && yearOf(birthDate) !== yearOf(savedBirthDate)) ||
    (!!entryDate && !!exitDate && entryDate > exitDate) ||
    (!!sex && !!animal.sex && isFemale(row) !== isFemale(animal)) ||
    (possibleSpecies.length > 0 && !possibleSpecies.includes(animal.species))
  );
};

const isExactMatch: MatchPredicate = (row, animal) =>
  hasSameStatus(row, animal) &&
  row.leftOn === leftOn(animal) &&
  (['tag', 'name', 'externalId', 'birthDate'] as const).every((field) => row[field] === animal.record[field]);

const hasSecondMatchingField: MatchPredicate = ({ externalId, birthDate, name }, { keys, record }) =>
  (!!externalId && fold(externalId) === keys.externalId) ||
  (!!birthDate && birthDate === record.birthDate) ||
  (!!name && fold(name) === keys.name);

function findCandidates(lookup: AnimalLookup, row: ImportRow): Animal[] {
  const { tag, name, externalId } = row;
  // Only an EID is unique. Another ID, or a name, matches only where there are no tags to compare.
  const isEid = !!externalId && !!readEid(externalId);
  const isTagMissing = (animal: Animal): boolean => !tag || !animal.tag;
  const idMatches = lookup.findByExternalId(externalId).filter((animal) => isEid || isTagMissing(animal));
  const isNameAmbiguous = !!tag && lookup.findByName(name).length > 1;
  const nameMatches = isNameAmbiguous ? [] : lookup.findByName(name).filter(isTagMissing);
  return [...idMatches, ...lookup.findByTag(tag), ...nameMatches].filter(
    (animal) => !hasConflict(row, animal),
  );
}

function isConfirmedByUser(
  questions: QuestionCollector,
  { status = 'active' }: ImportRow,
  animal: Animal,
): boolean {
  const answer = questions.getAnswer(status === 'active' ? 'inactiveOnRecord' : 'inactiveInFile', () => ({
    message: `${callName(animal)} is ${STATUS_WORDS[animal.status].toLowerCase()} in your records, but ${STATUS_WORDS[status].toLowerCase()} in the file. What are rows like that?`,
    choices: createChoices({ same: 'The same animals', different: 'Others with the same tag' }),
  }));
  return answer !== 'different';
}

/**
 * Maps the rows of a herd sheet to the saved animals that they describe. Tags are reused, so an animal
 * matches at most one row, and stronger evidence is applied first.
 */
export async function matchHerdRows(
  lookup: AnimalLookup,
  rows: readonly ImportRow[],
  questions: QuestionCollector,
  onProgress: ProgressCallback,
): Promise<Map<ImportRow, Animal>> {
  const matches = new Map<ImportRow, Animal>();
  const matchedAnimals = new Set<Animal>();
  function matchFirst(row: ImportRow, candidates: readonly Animal[], predicate: MatchPredicate): void {
    const animal = candidates.find(
      (candidate) => !matchedAnimals.has(candidate) && predicate(row, candidate),
    );
    if (!animal) return;
    matches.set(row, animal);
    matchedAnimals.add(animal);
  }

  const pending: { row: ImportRow; candidates: Animal[] }[] = [];
  await forEachInSlices(rows, scaleProgress(onProgress, 0, 0.7), (row) => {
    const keyMatch = lookup.ranch.animal(row.key);
    if (keyMatch) return matchFirst(row, [keyMatch], () => true);
    const candidates = findCandidates(lookup, row);
    if (candidates.length > 0) pending.push({ row, candidates });
  });

  const predicates: MatchPredicate[] = [
    (row, animal) => row.sex === animal.record.sex && isExactMatch(row, animal),
    isExactMatch,
    hasSecondMatchingField,
    hasSameStatus,
    (row, animal) => isConfirmedByUser(questions, row, animal),
  ];
  for (const predicate of predicates) {
    await forEachInSlices(pending, scaleProgress(onProgress, 1, 1), ({ row, candidates }) => {
      if (!matches.has(row)) matchFirst(row, candidates, predicate);
    });
  }
  return matches;
}
