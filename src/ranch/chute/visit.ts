import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Sex } from '@/src/records/schemas/herd';
import { counted, dotted } from '@/src/records/text';

import { mayEdit, propose, refuse, remove, update, type Outcome, type Question, type Ranch } from '../core';
import { buildEvent } from '../health/buildEvent';
import { doseFor } from '../health/doses';
import { getCastrationQuestion } from '../health/eventChecks';
import { logEvent } from '../health/logEvent';
import { deriveAnimal, type Animal } from '../herd/animal';
import { checkEventDate } from '../herd/checks';
import { addNote } from '../herd/entries';
import { moveAnimals } from '../herd/groups';
import { createAnimalDrafter } from '../herd/newAnimals';
import { retagAnimal } from '../herd/retag';
import { changeStatus, markToCull } from '../herd/status';
import { usualSpecies } from '../herd/usual';
import { saveWeight } from '../herd/weights';
import { callName } from '../herd/words';
import { isPregChecked, jobsFor, type Extra, type Job } from './jobs';
import { expectedAt, visitsOf, workedAt } from './roster';
import { WORKING_GONE, workingOf, type Working } from './workings';

/** Who is in the chute. */
export interface Visitor {
  animalId: Id;
  /** Not on record yet. It is added under `animalId` by the same save. */
  isNew?: boolean;
  /** A new animal's tag and ID, or a known one's next. */
  tag?: string;
  externalId?: string;
  sex?: Sex;
}

export interface VisitInput extends Visitor {
  workingId: Id;
  weightKg?: number;
  result?: 'open' | 'bred';
  daysBred?: number;
  /** Keys of the jobs that this animal doesn't get. */
  skipped?: readonly string[];
  extras?: readonly Extra[];
  notes?: string;
  /** The group that it is sorted to. */
  groupId?: Id;
  toCull?: boolean;
}

/** A stranger is taken to be of the same kind as those it came in with. */
function strangerFields(
  ranch: Ranch,
  working: Working,
  { tag, externalId, sex }: Visitor,
): Fields<'animals'> {
  const { species = usualSpecies(ranch), origin = 'purchased' } = expectedAt(ranch, working)[0]?.record ?? {};
  return {
    tag: tag || undefined,
    externalId: externalId || undefined,
    sex,
    species,
    origin,
    groupId: working.groupId,
  };
}

/** The animal on record, or a stranger as it will be once saved. */
export function animalInChute(ranch: Ranch, working: Working, visitor: Visitor): Animal | undefined {
  const id = visitor.animalId;
  if (!visitor.isNew) return ranch.animal(id);
  const stamp = { id, createdBy: ranch.userId, createdAt: 0, updatedAt: 0, deleted: false };
  const record = { ...strangerFields(ranch, working, visitor), ...stamp };
  return deriveAnimal({ record, ids: [id], identityEvents: [], calves: [] });
}

interface Scene {
  ranch: Ranch;
  working: Working;
  animal: Animal;
  input: VisitInput;
  /** Those that are done now. */
  jobs: readonly Job[];
}

type Part = Outcome | false;

function identityParts({ ranch, working, animal, input }: Scene): Part[] {
  const { animalId, isNew, tag, externalId, groupId, toCull } = input;
  const shared = { date: ranch.today, workingId: working.id };
  const entry = { ...shared, animalIds: [animalId] };
  const isRetagged = (!!tag && tag !== animal.tag) || (!!externalId && externalId !== animal.externalId);
  return [
    !!isNew &&
      propose(ranch, {
        label: 'Added',
        ...createAnimalDrafter(ranch)(strangerFields(ranch, working, input), { id: animalId }),
      }),
    animal.status === 'missing' &&
      changeStatus(ranch, { ...entry, status: 'active', newTags: { [animal.id]: tag ?? '' } }),
    !isNew && isRetagged && retagAnimal(ranch, { ...shared, animalId, tag, externalId }),
    !!groupId && groupId !== animal.groupId && moveAnimals(ranch, { ...entry, groupId }),
    !!toCull && !animal.toCull && markToCull(ranch, { ...entry, toCull }),
  ];
}

/** A weight keyed on a second pass the same day corrects the first. */
function weightPart({ ranch, working, animal, input: { weightKg }, jobs }: Scene): Part {
  if (weightKg === undefined) return false;
  const earlier = ranch
    .weights(animal)
    .findLast(
      (weight) => weight.workingId === working.id && weight.date === ranch.today && mayEdit(ranch, weight),
    );
  return saveWeight(ranch, {
    id: earlier?.id,
    animalId: animal.id,
    date: ranch.today,
    weightKg,
    method: working.weigh ? 'scale' : 'estimate',
    occasion: working.weigh && jobs.some(({ key }) => key === 'weaning') ? 'weaning' : earlier?.occasion,
    workingId: working.id,
  });
}

function pregCheckPart({ ranch, working, animal, input: { result, daysBred } }: Scene): Part {
  if (!result || !isPregChecked(ranch, working, animal)) return false;
  const found = { result, daysBred: result === 'bred' ? daysBred : undefined, date: ranch.today };
  const logged = logEvent(ranch, {
    ...found,
    type: 'pregCheck',
    animalIds: [animal.id],
    workingId: working.id,
  });
  const earlier = ranch
    .events(animal)
    .findLast(
      (event) => event.type === 'pregCheck' && event.workingId === working.id && mayEdit(ranch, event),
    );
  return logged.ok && earlier ? { ...logged, writes: [update('events', earlier, found)] } : logged;
}

function jobsPart({ ranch, working, animal, input: { weightKg }, jobs }: Scene): Part {
  const unknown = jobs.find(
    ({ details }) => doseFor(ranch, animal, details, ranch.today, weightKg).needsWeight,
  );
  return propose(ranch, {
    label: 'Given',
    writes: jobs.map(({ details }) =>
      buildEvent(ranch, animal, { ...details, workingId: working.id }, weightKg),
    ),
    problems: { weightKg: unknown && `${unknown.name} goes by weight. Key a weight or a guess, or skip it.` },
    questions: jobs.map(({ details }) => getCastrationQuestion(ranch, [animal], details)),
  });
}

function omissions({ ranch, working, animal, input }: Scene): (Question | false)[] {
  const name = callName(animal);
  const isFirstPass = workedAt(ranch, working, animal) === undefined;
  const lacks = [
    working.weigh && input.weightKg === undefined && 'weight',
    isPregChecked(ranch, working, animal) && !input.result && 'preg result',
  ].filter(Boolean);
  const confirm = 'Save anyway';
  return [
    isFirstPass &&
      lacks.length > 0 && { title: `No ${lacks.join(' or ')}.`, message: `Save ${name} without?`, confirm },
    !!input.externalId &&
      !!animal.externalId &&
      input.externalId !== animal.externalId && {
        title: 'Replace its ID?',
        message: `${name} has ${animal.externalId} on record.`,
        confirm,
      },
  ];
}

/** Everything done to one animal, as one save. It has no writes when a second pass brings nothing new. */
export function saveVisit(onRecord: Ranch, input: VisitInput): Outcome {
  const working = workingOf(onRecord, input.workingId);
  if (!working) return refuse({ form: WORKING_GONE });
  const animal = animalInChute(onRecord, working, input);
  if (!animal) return refuse({ form: 'This animal has been deleted.' });
  // The herd's actions find animals by id, so they are shown a ranch that has the stranger already.
  const ranch: Ranch = { ...onRecord, animal: (id) => (id === animal.id ? animal : onRecord.animal(id)) };
  const jobs = jobsFor(ranch, working, animal, input.extras).filter(
    ({ key, done }) => !done && !input.skipped?.includes(key),
  );
  const scene = { ranch, working, animal, input, jobs };
  const parts = [...identityParts(scene), jobsPart(scene), weightPart(scene), pregCheckPart(scene)].filter(
    (part) => !!part,
  );

  const leavesNoTrace = parts.every(
    (part) => !part.ok || part.writes.every(({ kind }) => kind === 'animals'),
  );
  const seen =
    leavesNoTrace && workedAt(ranch, working, animal) === undefined && `Seen at the chute: ${working.name}`;
  const notes = input.notes?.trim() || seen;
  if (notes)
    parts.push(addNote(ranch, { animalIds: [animal.id], date: ranch.today, notes, workingId: working.id }));

  const refusals = parts.filter((part) => !part.ok);
  if (refusals.length > 0) return refuse(Object.assign({}, ...refusals.map(({ problems }) => problems)));
  const plans = parts.filter((part) => part.ok);
  // One that was missing is found by this very save.
  const [left] = checkEventDate(ranch, [animal], ranch.today).questions;
  const asked = plans.flatMap(({ questions }) => questions).filter(({ title }) => title !== left?.title);
  const { weightKg, result } = input;
  return {
    ok: true,
    label: dotted(
      input.tag || callName(animal),
      !!weightKg && ranch.measures.weight.format(weightKg),
      result,
    ),
    writes: plans.flatMap(({ writes }) => writes),
    questions: [animal.status !== 'missing' && left, ...asked, ...omissions(scene)].filter(
      (question) => !!question,
    ),
  };
}

/** For an animal that was picked by mistake, long after Undo. It counts as not seen again. */
export function takeBackVisit(
  ranch: Ranch,
  { workingId, animalId }: { workingId: Id; animalId: Id },
): Outcome {
  const working = workingOf(ranch, workingId);
  const visit = working && visitsOf(ranch, working).get(animalId);
  if (!visit) return refuse({ form: 'This working has no records of that animal.' });
  const name = callName(visit.animal);
  const writes = [
    ...visit.events.map((event) => remove('events', event)),
    ...visit.weights.map((weight) => remove('weights', weight)),
  ];
  return propose(ranch, {
    label: `${name} taken out of ${working.name}`,
    writes,
    questions: [
      {
        title: `Take ${name} out of this working?`,
        message: `That deletes its ${counted(writes.length, 'record')} from it, and any hold that they set.`,
        confirm: 'Take out',
        danger: true,
      },
    ],
  });
}
