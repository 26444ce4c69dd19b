import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createMemoryDisks, FIXTURE_IDENTITY, UNREACHABLE_SERVER } from '@/dev/bench/memoryStore';
import type { Clock } from '@/src/scheduling/clock';

import { LocalCopy } from './localCopy';
import { Receiver } from './receiver';
import { MEMBERS, SETTINGS, type Page, type PageListener, type RanchServer } from './server';
import { Shelf } from './shelf';
import { SIZES } from './sizes';

const STOPPED_CLOCK: Clock = { now: () => 0, after: () => () => {} };
const LAST_PAGE: Page = { documents: [], isFull: false };
const FULL_PAGE: Page = { documents: [], last: { time: 1, name: 'dose' }, isFull: true };

async function createCaughtUpReceiver() {
  const listeners = new Map<string, PageListener>();
  const server: RanchServer = {
    ...UNREACHABLE_SERVER,
    time: async () => 0,
    watch(kind, _after, listener) {
      listeners.set(kind, listener);
      return () => {};
    },
  };
  const shelf = new Shelf(createMemoryDisks(new Map()), FIXTURE_IDENTITY);
  const copy = new LocalCopy(shelf, STOPPED_CLOCK, SIZES, vi.fn());
  const reports = { onAnswer: vi.fn(), onOffline: vi.fn(), onError: vi.fn() };
  const receiver = new Receiver(copy, server, ['events'], STOPPED_CLOCK, reports);
  const getListener = (kind: string) => listeners.get(kind)!;
  receiver.start();
  for (const kind of [SETTINGS, MEMBERS, 'events']) {
    getListener(kind).onPage(LAST_PAGE);
    await flushPromises();
  }
  expect(receiver.isCaughtUp).toBe(true);
  return { receiver, getListener };
}

test('isCaughtUp is false if a full page arrives while the previous page is being stored', async () => {
  const { receiver, getListener } = await createCaughtUpReceiver();
  getListener('events').onPage(LAST_PAGE);
  getListener('events').onPage(FULL_PAGE);
  await flushPromises();
  expect(receiver.isCaughtUp).toBe(false);
});

test('isCaughtUp is false while a watch is offline', async () => {
  const { receiver, getListener } = await createCaughtUpReceiver();
  getListener(MEMBERS).onOffline();
  expect(receiver.isCaughtUp).toBe(false);
});

test('isCaughtUp is true again once the offline watch delivers a page', async () => {
  const { receiver, getListener } = await createCaughtUpReceiver();
  getListener(MEMBERS).onOffline();
  getListener(MEMBERS).onPage(LAST_PAGE);
  await flushPromises();
  expect(receiver.isCaughtUp).toBe(true);
});
