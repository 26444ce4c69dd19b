import { formatDay } from '@/src/records/days';
import { capitalized, dotted } from '@/src/records/text';

import { adjustedWeaningWeight } from '../breeding/growth';
import { pregnancyOf } from '../breeding/pregnancy';
import { describePregnancy } from '../breeding/words';
import { memberName, type Ranch } from '../core';
import { clearOf, holdOn, holdWords } from '../health/withdrawal';
import type { Animal } from '../herd/animal';
import { bornWhen } from '../herd/checks';
import { dailyGain } from '../herd/gain';
import { groupName } from '../herd/groups';
import { dateAccuracy, describeEntry, timelineOf, type Entry } from '../herd/timeline';
import { classWord, fullName, STATUS_WORDS } from '../herd/words';
import { measured, type Figure, type Report } from './report';

function factsOf(ranch: Ranch, animal: Animal): Figure[] {
  const { record } = animal;
  const [dam, sire, fosterDam] = [record.damId, record.sireId, animal.fosterDamId].map((id) =>
    ranch.animal(id),
  );
  const hold = holdOn(ranch, animal);
  const pregnancy = pregnancyOf(ranch, animal);
  const adjustedKg = adjustedWeaningWeight(ranch, animal)?.weightKg;
  const facts = {
    ID: animal.externalId,
    Born: bornWhen(record)?.replace(/^on /, ''),
    Origin:
      record.origin === 'born'
        ? 'Born on the ranch'
        : dotted('Purchased', animal.enteredOn && formatDay(animal.enteredOn)),
    Dam: dam && fullName(dam),
    Sire: sire && fullName(sire),
    'Foster dam': fosterDam && fullName(fosterDam),
    Group: groupName(ranch, animal.groupId),
    'Former tags': animal.tagShifts.flatMap(({ from }) => from ?? []).join(', '),
    Breeding: pregnancy && describePregnancy(pregnancy, ranch.today),
    '205-day weight': adjustedKg && ranch.measures.weight.format(adjustedKg),
    Withdrawal: hold ? Object.values(holdWords(hold, ranch.today)).join(' ') : 'No hold on record',
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : []));
}

function entryCells(ranch: Ranch, animal: Animal, entry: Entry): string[] {
  const { title, detail } = describeEntry(ranch, entry);
  const event = entry.source === 'event' ? entry.record : undefined;
  const clearOn = event && clearOf(event);
  const clear = !!clearOn && clearOn > entry.date && `Clear on ${formatDay(clearOn)}`;
  const birthAccuracy = dateAccuracy(animal, entry);
  return [
    birthAccuracy ? capitalized(bornWhen({ birthDate: entry.date, birthAccuracy }) ?? '') : entry.date,
    title,
    dotted(detail, event?.lot && `Lot ${event.lot}`, clear),
    event?.givenBy ?? memberName(ranch, entry.record.createdBy),
    event?.notes ?? '',
  ];
}

/** Everything on record about one animal, for a buyer or a vet. It holds no cost, price or buyer. */
export function buildAnimalRecord(ranch: Ranch, animal: Animal): Report {
  const { weight, gain } = ranch.measures;
  const { breed, color, notes } = animal.record;
  const weights = ranch.weights(animal);
  const history = timelineOf(ranch, animal)
    .filter(({ source }) => source !== 'expense' && source !== 'photo')
    .map((entry) => entryCells(ranch, animal, entry))
    .reverse();
  if (notes) history.push(['', 'General', '', '', notes]);
  return {
    title: `Record of ${fullName(animal)}`,
    subtitle: dotted(classWord(animal), breed, color, `As of ${formatDay(ranch.today)}`),
    figures: [
      { label: 'Status', value: STATUS_WORDS[animal.status] },
      measured('Last weight', weight, weights.at(-1)?.weightKg),
      measured('Daily gain', gain, dailyGain(weights)?.kgPerDay),
    ],
    facts: factsOf(ranch, animal),
    columns: [
      { title: 'Date', isDay: true },
      { title: 'Entry' },
      { title: 'Details' },
      { title: 'By' },
      { title: 'Notes', isLongText: true },
    ],
    rows: history.map((cells) => ({ cells })),
  };
}
