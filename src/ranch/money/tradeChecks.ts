import { formatDay } from '@/src/records/days';
import { LIMITS } from '@/src/records/limits';

import { remove, type Question, type Ranch } from '../core';
import { leftOn, type Animal } from '../herd/animal';
import { animalsOf, checkEventDate, type Checks } from '../herd/checks';
import { afterWrites } from '../herd/entries';
import { checkStatusChange, wasOrWere } from '../herd/status';
import { averageWeightKg, isByWeight, settle, type Terms } from './price';
import { tradesOf, type Trade, type TradeInput } from './trades';

export function termsProblems({ measures }: Ranch, terms: Terms): Record<string, string | false> {
  const { head, totalWeightKg, price, priceBasis } = terms;
  const { gross = 0, net = 0 } = settle(terms) ?? {};
  const average = averageWeightKg(terms) ?? 0;
  return {
    head: head === undefined && 'Enter the head count, or choose the animals.',
    totalWeightKg:
      (totalWeightKg === undefined && isByWeight(priceBasis) && 'A price by weight needs the weight.') ||
      (average > LIMITS.weightKg &&
        `That makes ${measures.weight.format(average)} a head. Check the digits.`),
    price:
      (price === undefined && 'Enter the price.') ||
      (net > LIMITS.money && 'That is too large. Check the digits.'),
    deductions: gross >= 0 && net < 0 && `That is more than the gross of ${measures.money.format(gross)}.`,
  };
}

export function headQuestion(head: number, { length }: readonly Animal[], before?: Trade): Question | false {
  const wasAsked = before?.head === head && before.animalIds.length === length;
  const linked = length === 1 ? '1 animal is' : `${length || 'no'} animals are`;
  return (
    head !== length &&
    !wasAsked && {
      title: `Is ${head} head right?`,
      message: `The count is ${head} head, but ${linked} chosen. Only chosen animals get this on their record.`,
      confirm: `Save ${head} head`,
    }
  );
}

function refusing(field: string, animals: readonly Animal[], because: string): Checks | undefined {
  if (animals.length === 0) return undefined;
  return { problems: { [field]: `${wasOrWere(animals)} ${because}` }, questions: [] };
}

/** An edit is checked only for what it changes, so that a clash that sync revealed can be mended bit by bit. */
export function checkTradedAnimals(ranch: Ranch, animals: readonly Animal[], input: TradeInput): Checks {
  const { id = '', kind, date } = input;
  const existing = ranch.get('transactions', id);
  const linked = new Set(animalsOf(ranch, existing?.animalIds ?? []));
  const added = animals.filter((animal) => !linked.has(animal));
  const dated = existing?.date === date ? added : animals;
  const isTraded = (animal: Animal): boolean => tradesOf(ranch, animal, kind).length > 0;

  if (kind === 'purchase') {
    const born = added.filter(({ record }) => record.origin === 'born');
    const gone = dated.filter((animal) => (leftOn(animal) ?? date) < date);
    return (
      refusing('animalIds', born, 'born on the ranch. Change the origin to purchased first.') ??
      refusing('animalIds', added.filter(isTraded), 'already priced in another purchase.') ??
      refusing('date', gone, `gone from the herd by ${formatDay(date)}. Pick an earlier day.`) ??
      checkEventDate(ranch, dated, date)
    );
  }
  const sold = added.filter((animal) => animal.status === 'sold' || isTraded(animal));
  const unsell = ranch.where('events', 'transactionId', id).map((event) => remove('events', event));
  const unsold = dated.map((animal) => (linked.has(animal) ? afterWrites(ranch, animal, unsell) : animal));
  return (
    refusing('animalIds', sold, 'already sold. An animal can’t be sold twice.') ??
    checkStatusChange(ranch, unsold, 'sold', date)
  );
}
