import { ORIGIN_LABELS, SPECIES_WORDS, STATUS_WORDS } from '@/src/ranch/herd/words';
import { SEXES, SPECIES, type Sex, type Species } from '@/src/records/schemas/herd';
import { fold } from '@/src/records/text';

import { createChoices, type Choice } from '../questions';

/** The value of a recognized word that sets nothing, such as "Calf" in a sex column. */
export const UNSPECIFIED = 'unspecified';

/** The accepted spellings of an enumerated field's values. */
export interface Vocabulary<Value extends string> {
  valuesByWord: Map<string, Value | typeof UNSPECIFIED>;
  choices: Choice<Value | typeof UNSPECIFIED>[];
}

/** Removes case, accents, spaces and punctuation. */
export function normalizeWord(text: string): string {
  return fold(text.normalize('NFKC')).replace(/[\s.,;:!'’_–—-]/g, '');
}

const PLACEHOLDER =
  /^([-–—?.]+|#?n\/a|na|null|none|unk|unknown|not known|no tag|#(ref|value|div\/0)!|#name\?)$/i;

/** Whether `text` is a conventional marker for a missing value. */
export function isPlaceholder(text: string): boolean {
  // Case-sensitive for NaN, because Nan is a name.
  return PLACEHOLDER.test(text) || text === 'NaN' || text === 'nan';
}

/** `aliases` are comma-separated. `unspecifiedLabel` adds a choice that leaves the field unset. */
function createVocabulary<Value extends string>(
  labels: Record<Value, string>,
  aliases: Partial<Record<NoInfer<Value> | typeof UNSPECIFIED, string>>,
  unspecifiedLabel?: string,
): Vocabulary<Value> {
  const choices: Vocabulary<Value>['choices'] = createChoices(labels);
  if (unspecifiedLabel) choices.push({ value: UNSPECIFIED, label: unspecifiedLabel });
  const entries = choices.flatMap(({ value, label }) =>
    [value, label, ...(aliases[value]?.split(',') ?? [])].map(
      (word) => [normalizeWord(word), value] as const,
    ),
  );
  return { valuesByWord: new Map(entries), choices };
}

const joinSpeciesWords = (name: Sex | 'young' | 'one'): string =>
  SPECIES.map((species) => SPECIES_WORDS[species][name]).join();

export const SEX_VOCABULARY = createVocabulary<Sex>(
  { female: 'Cow or female', heifer: 'Heifer', male: 'Bull or male', steer: 'Steer' },
  {
    female: `${joinSpeciesWords('female')}, f, c, cows, bred cow, nanny, hembra, femea, vaca`,
    heifer: `${joinSpeciesWords('heifer')}, h, hfr, heifers, heifer calf, bred heifer, replacement heifer`,
    male: `${joinSpeciesWords('male')}, m, b, bulls, bull calf, herd bull, ram lamb, billy, buckling, colt, macho, toro`,
    steer: `${joinSpeciesWords('steer')}, s, str, steers, steer calf, bullock, ox, castrated, wether lamb`,
    unspecified: `${joinSpeciesWords('young')}, ${joinSpeciesWords('one')}, calves, cattle, yearling, weaner, stocker, feeder, u`,
  },
  'Not known',
);

export const SPECIES_VOCABULARY = createVocabulary<Species>(
  Object.fromEntries(SPECIES.map((species) => [species, SPECIES_WORDS[species].species])) as Record<
    Species,
    string
  >,
  {
    cattle: 'cow, cows, bovine, beef, dairy',
    sheep: 'ovine',
    goat: 'goats, caprine',
    horse: 'horses, equine',
    pig: 'pigs, hog, hogs, swine, porcine',
  },
);

export const STATUS_VOCABULARY = createVocabulary(STATUS_WORDS, {
  active: 'a, current, alive, live, in herd, on farm, on ranch, on hand, present',
  sold: 's, marketed',
  dead: 'd, died, deceased, death',
  missing: 'lost, stolen, strayed',
  reference: 'ref, ancestor, pedigree, ai sire',
});

export const ORIGIN_VOCABULARY = createVocabulary(ORIGIN_LABELS, {
  born: 'raised, home raised, ranch raised, homebred, ranch born, born on farm, born on ranch, birth',
  purchased: 'bought, bought in, purchase, opening stock',
});

export const METHOD_VOCABULARY = createVocabulary(
  { scale: 'Scale', estimate: 'Estimate' },
  { scale: 'actual, weighed', estimate: 'estimated, est, tape, guess' },
);

export const OCCASION_VOCABULARY = createVocabulary(
  { birth: 'Birth', weaning: 'Weaning' },
  { weaning: 'wean, weaned', unspecified: 'other, yearling, mature, sale, purchase, routine' },
  'Neither',
);

export const BOOLEAN_VOCABULARY = createVocabulary(
  { yes: 'Yes', no: 'No' },
  { yes: 'y, x, true, 1', no: 'n, false, 0' },
);

const SPECIES_BY_WORD = new Map<string, Species[]>();
for (const species of SPECIES.filter((name) => name !== 'other')) {
  for (const name of [...SEXES, 'young', 'species'] as const) {
    const word = normalizeWord(SPECIES_WORDS[species][name]);
    SPECIES_BY_WORD.set(word, [...(SPECIES_BY_WORD.get(word) ?? []), species]);
  }
}

/** Returns the species that a class word implies: sheep and goat for "Wether", none for "F". */
export function inferSpecies(word: string): readonly Species[] {
  return SPECIES_BY_WORD.get(normalizeWord(word)) ?? [];
}
