import { formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { LIMITS } from '@/src/records/limits';
import { clamp } from '@/src/records/numbers';
import { counted } from '@/src/records/text';

import { create, propose, refuse, remove, update, type Outcome, type Ranch } from '../core';
import { animalsOf, selectionProblem } from '../herd/checks';
import { draftReturn, type NewTags } from '../herd/retag';
import { holdStop } from '../health/withdrawal';
import { settle } from './price';
import { checkTradedAnimals, headQuestion, termsProblems } from './tradeChecks';
import { arrivalWrites, estimateWrites, returningFrom, soldWrites } from './tradeWrites';
import { tradeTitle, type TradeInput } from './trades';
import { TRADE_WORDS } from './words';

/** Records or edits a sale or a purchase, and brings its animals' statuses and weights into line with it. */
export function saveTrade(ranch: Ranch, input: TradeInput): Outcome {
  const { id: editedId, recordsWeights, setsArrival, newTags, ...given } = input;
  const animals = animalsOf(ranch, input.animalIds);
  const tooMany = animals.length > 0 && selectionProblem(animals);
  if (tooMany) return refuse({ animalIds: tooMany });

  const existing = ranch.get('transactions', editedId);
  const id = existing?.id ?? ranch.newId();
  const terms = { ...input, id, head: input.head ?? (animals.length || undefined) };
  const { problems, questions } = checkTradedAnimals(ranch, animals, terms);
  const stop = input.kind === 'sale' && !problems.date ? holdStop(ranch, animals, input.date) : undefined;
  const retags = draftReturn(ranch, returningFrom(ranch, id, animals), newTags);
  const fields = {
    ...given,
    // A figure that is missing or out of range is refused below, under the field that it is typed in.
    head: terms.head ?? 1,
    price: input.price ?? 0,
    amount: clamp(settle(terms)?.net ?? 0, 0, LIMITS.money),
    animalIds: animals.map((animal) => animal.id),
    holdReason: stop && input.holdReason,
    heldIds: stop?.held.map(({ animal }) => animal.id),
  };
  return propose(ranch, {
    label: tradeTitle(ranch, fields),
    writes: [
      existing ? update('transactions', existing, fields) : create('transactions', id, fields),
      ...(input.kind === 'sale' ? soldWrites(ranch, animals, terms) : []),
      ...(input.kind === 'purchase' && setsArrival ? arrivalWrites(ranch, animals, input.date) : []),
      ...estimateWrites(ranch, recordsWeights ? animals : [], terms),
      ...retags.writes,
    ],
    problems: {
      ...retags.problems,
      ...problems,
      ...termsProblems(ranch, terms),
      holdReason: stop && !input.holdReason?.trim() && `${stop.message} To sell anyway, give a reason.`,
    },
    questions: [headQuestion(fields.head, animals, existing), ...questions],
  });
}

/** Takes back a sale or a purchase, with the statuses and weights that it wrote. */
export function voidTrade(ranch: Ranch, { id, newTags }: { id: Id; newTags?: NewTags }): Outcome {
  const trade = ranch.get('transactions', id);
  if (!trade) return refuse({ form: 'This was already voided on another phone.' });
  const { kind, date, amount } = trade;
  const returning = returningFrom(ranch, id, []);
  const retags = draftReturn(ranch, returning, newTags);
  const struck = `${ranch.measures.money.format(amount)} on ${formatDay(date, ranch.today)} comes off the books.`;
  const back =
    returning.length > 0
      ? ` ${counted(returning.length, 'animal goes', 'animals go')} back in the herd.`
      : '';
  const purchaseNote =
    kind === 'purchase' && trade.animalIds.length > 0 ? ' Its animals stay on record.' : '';
  return propose(ranch, {
    label: `${TRADE_WORDS[kind].one} voided`,
    writes: [
      remove('transactions', trade),
      ...ranch.where('events', 'transactionId', id).map((event) => remove('events', event)),
      ...ranch.where('weights', 'transactionId', id).map((weight) => remove('weights', weight)),
      ...retags.writes,
    ],
    problems: retags.problems,
    questions: [
      { title: `Void this ${kind}?`, message: struck + back + purchaseNote, confirm: 'Void', danger: true },
    ],
  });
}
