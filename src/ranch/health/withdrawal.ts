import { addDays, daysBetween, formatDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Fields } from '@/src/records/kinds';

import { groupBy, memoOn, memoOnInputs, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { nameList } from '../herd/words';
import { isDayCount } from './doses';

/** Why an animal may not go for meat: a period that is running, one that is not known, or both. */
export interface Hold {
  /** The first day that the recorded periods allow. */
  clearOn?: Day;
  /** Doses whose withdrawal days were left blank. */
  unrecorded: readonly Saved<'events'>[];
}

export interface HeldAnimal {
  animal: Animal;
  hold: Hold;
}

type Version = Partial<Fields<'events'>>;
type Period = { date: Day; withdrawalDays: number };

/** The period starts the day after the dose. Undefined when it is blank or 0 days. */
export function clearDay({ date, withdrawalDays }: Version): Day | undefined {
  return date && isDayCount(withdrawalDays) ? addDays(date, withdrawalDays + 1) : undefined;
}

export function lacksWithdrawal({ type, product, withdrawalDays }: Version): boolean {
  return withdrawalDays === undefined && (type === 'vaccination' || type === 'treatment' || !!product);
}

function isUnrecorded(event: Saved<'events'>): boolean {
  const { rival } = event;
  // Days that the owner filled in answer for the author's version too, unless it names another product.
  return lacksWithdrawal(event) || (!!rival && rival.product !== event.product && lacksWithdrawal(rival));
}

function outlasts(version: Version | undefined, longest: Period | undefined, by: Day): version is Period {
  if (!version?.withdrawalDays || !version.date || version.date > by) return false;
  if (!longest || (version.date >= longest.date && version.withdrawalDays >= longest.withdrawalDays))
    return true;
  return daysBetween(longest.date, version.date) + version.withdrawalDays >= longest.withdrawalDays;
}

/** From the doses given by that day. While an event has a rival version, the longer period counts. */
function holdFrom(events: readonly Saved<'events'>[], by: Day): Hold {
  const unrecorded: Saved<'events'>[] = [];
  let longest: Period | undefined;
  for (const event of events) {
    if (event.date <= by && isUnrecorded(event)) unrecorded.push(event);
    if (outlasts(event.rival, longest, by)) longest = event.rival;
    if (outlasts(event, longest, by)) longest = event;
  }
  return { clearOn: longest && clearDay(longest), unrecorded };
}

function stillHolding(hold: Hold, day: Day): Hold | undefined {
  if (hold.clearOn && hold.clearOn > day) return hold;
  return hold.unrecorded.length > 0 ? { unrecorded: hold.unrecorded } : undefined;
}

const END_OF_TIME = '9999-12-31';
const holdFromAll = memoOn((events: readonly Saved<'events'>[]) => holdFrom(events, END_OF_TIME));

/** The first day that one dose allows a sale: its own day at 0 days, and undefined when not recorded. */
export function clearOf(dose: Saved<'events'>): Day | undefined {
  const { clearOn = dose.date, unrecorded } = holdFrom([dose], END_OF_TIME);
  return unrecorded.length > 0 ? undefined : clearOn;
}

/** Undefined means clear, but only once the ranch is loaded. */
export function holdOn(ranch: Ranch, animal: Animal, day: Day = ranch.today): Hold | undefined {
  const events = ranch.events(animal);
  const ofAll = stillHolding(holdFromAll(events), day);
  // A phone in another time zone can date a dose tomorrow, and it holds today.
  return ofAll && day < ranch.today ? stillHolding(holdFrom(events, day), day) : ofAll;
}

/** Its last hold, though that may have ended. */
export function findHold(animal: Animal, events: readonly Saved<'events'>[]): HeldAnimal | undefined {
  const hold = holdFromAll(events);
  return hold.clearOn || hold.unrecorded.length > 0 ? { animal, hold } : undefined;
}

/** The active animals that are on hold today, in no set order. */
export const herdOnHold = memoOnInputs(
  (ranch: Ranch) => [ranch.survey(findHold), ranch.today],
  (ranch): readonly HeldAnimal[] => {
    const held: HeldAnimal[] = [];
    for (const last of ranch.survey(findHold)) {
      const hold = stillHolding(last.hold, ranch.today);
      if (hold) held.push({ animal: last.animal, hold });
    }
    return held;
  },
);

/** For a list's line. The question mark is for a period that nobody recorded. */
export function holdBadge(hold: Hold): string {
  return hold.clearOn ? 'Hold' : 'Hold?';
}

/** Never names a day to sell while any period is unknown. */
export function holdWords({ clearOn, unrecorded }: Hold, today: Day): { title: string; detail: string } {
  const [blank] = unrecorded;
  const clear = clearOn && formatDay(clearOn, today);
  if (!blank) return { title: 'In withdrawal.', detail: `Clear to sell ${clear}.` };
  const what = `${blank.product ?? `A ${blank.type}`} on ${formatDay(blank.date, today)}`;
  const others = unrecorded.length > 1 ? `, and ${unrecorded.length - 1} more` : '';
  return {
    title: 'Withdrawal not recorded.',
    detail: `${what}${others}.${clear ? ` Another dose clears ${clear}.` : ''}`,
  };
}

export interface HoldStop {
  held: HeldAnimal[];
  /** Names the animals and why each is held. */
  message: string;
}

/** What stands in the way of selling or culling these animals on that day. */
export function holdStop(ranch: Ranch, animals: readonly Animal[], day: Day): HoldStop | undefined {
  const held = animals.flatMap((animal) => {
    const hold = holdOn(ranch, animal, day);
    return hold ? { animal, hold } : [];
  });
  if (held.length === 0) return undefined;
  const alike = groupBy(held, ({ hold }) => (hold.unrecorded.length > 0 ? undefined : hold.clearOn));
  const sentences = Array.from(alike, ([clearOn, some]) => {
    const names = nameList(some.map(({ animal }) => animal));
    if (!clearOn) return `Withdrawal not recorded for ${names}.`;
    const verb = some.length === 1 ? 'is' : 'are';
    return `${names} ${verb} in withdrawal, clear to sell ${formatDay(clearOn, ranch.today)}.`;
  });
  return { held, message: sentences.join(' ') };
}
