import { World } from '@/dev/soak/world';
import { create } from '@/src/ranch/core';
import type { Fields } from '@/src/records/kinds';

export const DATE = '2027-01-10';
export const MINUTE = 60_000;
export const YEAR = 365 * 24 * 60 * MINUTE;

export const cow = (id: string, fields: Partial<Fields<'animals'>> = {}) =>
  create('animals', id, { tag: id, species: 'cattle', origin: 'purchased', ...fields });

export const dose = (id: string, fields: Partial<Fields<'events'>> = {}) =>
  create('events', id, { animalId: 'cow', type: 'treatment', date: DATE, withdrawalDays: 21, ...fields });

export const doses = (length: number, fields: Partial<Fields<'events'>> = {}) =>
  Array.from({ length }, (_, number) => dose(`dose${number}`, fields));

/** An owner and a hand, both synced, on a ranch with one cow. */
export async function crew(sizes?: ConstructorParameters<typeof World>[1]) {
  const world = new World(1, sizes);
  const { timeline, server } = world;
  const owner = await world.addPhone('owner');
  await owner.save('Cow', cow('cow'));
  const hand = await world.addPhone('hand', 'ios');
  return {
    world,
    server,
    owner,
    hand,
    pass: (milliseconds = MINUTE, until?: () => boolean) => timeline.pass(milliseconds, until),
    wait: <Value>(promise: Promise<Value>) => timeline.wait(promise),
  };
}
