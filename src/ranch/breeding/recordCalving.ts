import { daysBetween, formatDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Problems } from '@/src/records/problems';
import type { Sex, Species } from '@/src/records/schemas/herd';
import { counted, fold } from '@/src/records/text';

import {
  checkWrite,
  create,
  propose,
  refuse,
  update,
  type Outcome,
  type Question,
  type Ranch,
  type Write,
} from '../core';
import { groupOn, isFemale, type Animal } from '../herd/animal';
import { checkEventDate } from '../herd/checks';
import { eventWrites } from '../herd/entries';
import { createAnimalDrafter, type AnimalDrafter } from '../herd/newAnimals';
import { weightProblem } from '../herd/weights';
import { callName, classWord } from '../herd/words';
import { calvingsOf, isAbortion, SAME_CALVING_DAYS } from './calvings';
import { GESTATION_DAYS } from './gestation';
import { fosterProblem } from './graft';
import { BIRTHING_WORDS } from './words';

/** More than any litter. */
export const MOST_YOUNG = 24;

const HEAVIEST_NEWBORN_KG: Record<Species, number> = {
  cattle: 75,
  horse: 100,
  sheep: 10,
  goat: 8,
  pig: 3.5,
  other: 100,
};

export interface Newborn {
  tag?: string;
  sex?: Sex;
  weightKg?: number;
  stillborn?: boolean;
  fosterDamId?: Id;
}

export interface CalvingInput {
  damId: Id | undefined;
  date: Day;
  /** None for an abortion. Their problems are named `calves[0].tag` and so on. */
  calves: readonly Newborn[];
  ease?: number;
  sireId?: Id;
  breed?: string;
  groupId?: Id;
  notes?: string;
}

/** The dam's breed, or "Hereford × Angus" when two different ones meet. */
export function calfBreed(dam: Animal, sire: Animal | undefined): string | undefined {
  const [hers, his] = [dam.record.breed, sire?.record.breed];
  const isCross = hers && his && !fold(hers).includes(fold(his)) && !`${hers}${his}`.includes('×');
  return isCross ? `${his} × ${hers}` : hers;
}

function draftNewborn(
  ranch: Ranch,
  draftAnimal: AnimalDrafter,
  dam: Animal,
  { date, ease, notes, sireId, breed, groupId }: CalvingInput,
  { tag, sex, weightKg, stillborn, fosterDamId }: Newborn,
): { writes: Write[]; problems: Record<string, string | false | undefined> } {
  if (stillborn) {
    const loss = { type: 'calfLoss', result: 'stillborn', date, calfSex: sex, ease, notes, sireId } as const;
    return { writes: eventWrites(ranch, [dam], loss), problems: {} };
  }
  const { species } = dam;
  const foster = ranch.animal(fosterDamId);
  const { id, writes, problems } = draftAnimal(
    {
      tag,
      sex,
      species,
      breed,
      origin: 'born',
      birthDate: date,
      damId: dam.id,
      sireId,
      groupId: (foster && groupOn(foster, date)) ?? groupId,
    },
    { birth: { ease, notes } },
  );
  if (weightKg !== undefined) {
    writes.push(
      create('weights', ranch.newId(), { animalId: id, date, weightKg, method: 'scale', occasion: 'birth' }),
    );
  }
  if (fosterDamId)
    writes.push(create('events', ranch.newId(), { animalId: id, type: 'graft', date, fosterDamId }));
  return {
    writes,
    problems: {
      ...(writes[0] && checkWrite(ranch, writes[0])),
      ...problems,
      ...(!tag?.trim() && { tag: 'Give it a tag.' }),
      sex: !sex && 'Choose one.',
      weightKg: weightKg !== undefined && weightProblem(ranch, weightKg),
      fosterDamId: fosterDamId !== undefined && fosterProblem(foster, { species, motherId: dam.id }, date),
    },
  };
}

/** A second calving within one gestation is a twin found late, an entry made twice, or the wrong cow. */
function tooSoon(ranch: Ranch, dam: Animal, date: Day): Question | undefined {
  const shortest = (GESTATION_DAYS[dam.species] ?? 0) * 0.9 || SAME_CALVING_DAYS;
  const near = calvingsOf(ranch, dam).findLast(
    (calving) =>
      calving.date && !isAbortion(calving) && Math.abs(daysBetween(calving.date, date)) <= shortest,
  );
  if (!near?.date) return undefined;
  const born = near.calves.map(callName).join(' and ') || 'a stillbirth';
  const days = Math.abs(daysBetween(near.date, date));
  const isTwin = days <= SAME_CALVING_DAYS;
  const fact = `${callName(dam)} already has ${born} on ${formatDay(near.date, ranch.today)}`;
  return isTwin
    ? { title: 'Add to the same birth?', message: `${fact}.`, confirm: 'Add' }
    : {
        title: 'Is this the right dam?',
        message: `${fact}, only ${counted(days, 'day')} from this one.`,
        confirm: 'Save anyway',
      };
}

const NEWBORN_FIELDS = ['tag', 'sex', 'weightKg', 'fosterDamId'];

/** Creates each calf with its birth and weight, and each loss. Any of them ends her pregnancy. */
export function recordCalving(ranch: Ranch, input: CalvingInput): Outcome {
  const { date, calves, notes } = input;
  const dam = ranch.animal(input.damId);
  if (!dam) return refuse({ damId: 'Choose the dam.' });
  if (!isFemale(dam))
    return refuse({
      damId: `A dam must be female, and ${callName(dam)} is recorded as ${classWord(dam).toLowerCase()}.`,
    });
  const dated = checkEventDate(ranch, [dam], date);
  const [abortion] = eventWrites(ranch, [dam], { type: 'calfLoss', result: 'abortion', date, notes });
  // Checked by itself, or a bad date would be reported once for each record that carries it.
  const dateProblem = dated.problems.date ?? (abortion && checkWrite(ranch, abortion).date);
  if (dateProblem) return refuse({ date: dateProblem });
  if (calves.length === 0)
    return propose(ranch, { label: `Abortion, ${callName(dam)}`, writes: [abortion], ...dated });

  const draftAnimal = createAnimalDrafter(ranch);
  const drafts = calves.map((calf) => draftNewborn(ranch, draftAnimal, dam, input, calf));
  const problems: Problems = {};
  drafts.forEach((draft, index) => {
    for (const [name, message] of Object.entries(draft.problems)) {
      if (message) problems[NEWBORN_FIELDS.includes(name) ? `calves[${index}].${name}` : name] = message;
    }
  });
  if (Object.keys(problems).length > 0) return refuse(problems);

  const heavy = calves.find(
    ({ stillborn, weightKg = 0 }) => !stillborn && weightKg > HEAVIEST_NEWBORN_KG[dam.species],
  );
  return propose(ranch, {
    label: `${BIRTHING_WORDS[dam.species]}, ${callName(dam)}`,
    writes: drafts.flatMap(({ writes }) => writes),
    questions: [
      ...dated.questions,
      tooSoon(ranch, dam, date),
      heavy && {
        title: `Is ${ranch.measures.weight.format(heavy.weightKg)} right?`,
        message: 'That is very heavy for a newborn.',
        confirm: 'Save anyway',
      },
    ],
  });
}

export type BirthCorrection = { id: Id } & Partial<
  Pick<Fields<'events'>, 'date' | 'result' | 'calfSex' | 'ease' | 'notes'>
>;

/** Corrects a loss, or the ease and notes of a live birth, whose date and sex are the calf's own. */
export function correctBirth(ranch: Ranch, { id, ease, notes, ...loss }: BirthCorrection): Outcome {
  const event = ranch.get('events', id);
  const animal = ranch.animal(event?.animalId);
  if (!event || !animal) return refuse({ form: 'This entry has been deleted.' });
  const isLoss = event.type === 'calfLoss';
  const unborn = loss.result === 'abortion' && { ease: undefined, calfSex: undefined };
  return propose(ranch, {
    label: `${isLoss ? 'Loss' : 'Birth'} corrected, ${callName(animal)}`,
    writes: [update('events', event, { ease, notes, ...(isLoss && { ...loss, ...unborn }) })],
    ...(isLoss && checkEventDate(ranch, [animal], loss.date ?? event.date)),
  });
}
