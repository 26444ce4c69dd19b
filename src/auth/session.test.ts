import { describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore, SpareFiles } from '@/src/devices';
import type { Pointer } from '@/src/records/accounts';
import type { RanchStore } from '@/src/store/types';

import { RequestFailed, type Backend } from './backend';
import type { Seat } from './remembered';
import { Session } from './session';

const HAND = { userId: 'hand', email: 'hand@example.com' };
const OTHER = { userId: 'other', email: 'other@example.com' };
const ON_CREW: Pointer = { ranchId: 'creek', role: 'hand' };

const quiet = () => new Promise((resolve) => setImmediate(resolve));
const copyName = ({ userId, ranchId }: Seat) => `${userId}@${ranchId}`;

/** A phone whose server says only what a test has it say. */
class TestPhone {
  session!: Session;
  readonly values = new Map<string, string>();
  readonly files = new Map<string, string>();
  /** Each stored copy, with its count of unsent saves. */
  readonly stored = new Map<string, number>();
  readonly open = new Set<string>();
  readonly listeners = new Map<string, (word?: unknown) => void>();
  readonly call = vi.fn(async () => {});
  readonly sync = createStore(() => ({ connection: 'online' }));
  broken: 'open' | 'wipe' | 'write' | undefined;

  get stage() {
    return this.session.stage.getState();
  }

  async restart() {
    this.listeners.clear();
    this.open.clear();
    const listen = (topic: string, listener: () => void) => {
      this.listeners.set(topic, listener);
      return () => this.listeners.delete(topic);
    };
    const watch = (topic: string) => (id: string, listener: () => void) => listen(`${topic} ${id}`, listener);
    const backend = {
      call: this.call,
      signOut: () => new Promise(() => {}),
      watchAccount: (listener: () => void) => listen('account', listener),
      watchPointer: watch('pointer'),
      watchSettings: watch('settings'),
      watchDeletion: watch('deletion'),
    } as unknown as Backend;
    const storage: KeyValueStore = {
      getItem: async (key) => this.values.get(key) ?? null,
      setItem: async (key, value) => void this.unless('write').values.set(key, value),
      multiRemove: async (keys) => keys.forEach((key) => this.values.delete(key)),
      getAllKeys: async () => [...this.values.keys()],
    };
    const spares: SpareFiles = {
      write: async (name, text) => void this.unless('write').files.set(name, text),
      read: async (name) => this.files.get(name) ?? Promise.reject(new Error(`File not found: ${name}`)),
      list: async () => [...this.files.keys()],
      remove: async (name) => void this.files.delete(name),
    };
    const disks = { storage, spares };
    this.session = new Session(backend, disks, {
      open: async (seat) => this.unless('open').openCopy(copyName(seat)),
      wipe: async (seat) => {
        expect(this.open).not.toContain(copyName(seat));
        this.unless('wipe').stored.delete(copyName(seat));
      },
    });
    this.session.start();
    await quiet();
    return this;
  }

  async hear(topic: string, word?: unknown) {
    this.listeners.get(topic)!(word);
    await quiet();
  }

  async signIn(account = HAND, pointer = ON_CREW) {
    await this.session.admit(account);
    await this.hear(`pointer ${account.userId}`, pointer);
    const settings = `settings ${pointer.ranchId}`;
    if (this.listeners.has(settings)) await this.hear(settings, { name: 'Dry Creek' });
  }

  private unless(fault: TestPhone['broken']) {
    if (this.broken === fault) throw new Error('The disk failed.');
    return this;
  }

  private openCopy(name: string) {
    this.open.add(name);
    this.stored.set(name, this.stored.get(name) ?? 0);
    return {
      sync: this.sync,
      unsent: () => Array(this.stored.get(name)).fill({}),
      close: async () => void this.open.delete(name),
    } as unknown as RanchStore;
  }
}

async function phoneInRanch(unsent = 0) {
  const phone = await new TestPhone().restart();
  await phone.signIn();
  phone.stored.set('hand@creek', unsent);
  return phone;
}

test('a new user waits for the server before being offered a ranch to create', async () => {
  const phone = await new TestPhone().restart();
  expect(phone.stage.name).toBe('signedOut');
  await phone.session.admit(HAND);
  expect(phone.stage.name).toBe('findingRanch');
  await phone.hear('pointer hand', undefined);
  expect(phone.stage.name).toBe('noRanch');
});

test('joining a ranch discards the cached pointer and waits for the new one', async () => {
  const phone = await new TestPhone().restart();
  await phone.session.admit(HAND);
  await phone.hear('pointer hand', undefined);
  await phone.session.enterRanch('joinRanch', { code: 'ACDEFH', displayName: 'Hand' });
  expect(phone.stage.name).toBe('findingRanch');
});

test('a restart opens the ranch with no word from Auth or the server, and their word reopens nothing', async () => {
  const phone = await (await phoneInRanch()).restart();
  const opened = phone.stage;
  expect(opened.name).toBe('inRanch');
  await phone.hear('account', HAND);
  await phone.hear('pointer hand', ON_CREW);
  expect(phone.stage).toEqual(opened);
});

describe('the copy and its queue are kept', () => {
  test('through an expired sign-in', async () => {
    const phone = await phoneInRanch(200);
    await phone.hear('account', undefined);
    expect(phone.open.size).toBe(0);
    await phone.restart();
    expect(phone.stage).toEqual({ name: 'signedOut', farewell: 'expired', email: HAND.email });
    await phone.session.admit(HAND);
    expect([...phone.open]).toEqual(['hand@creek']);
    expect(phone.stored.get('hand@creek')).toBe(200);
  });

  test('through a sign-out, which Auth’s late first answer doesn’t undo', async () => {
    const phone = await phoneInRanch(3);
    await phone.session.signOut();
    await phone.hear('account', HAND);
    expect(phone.stage).toEqual({ name: 'signedOut' });
    expect((await phone.restart()).stage).toEqual({ name: 'signedOut' });
    expect(phone.stored.get('hand@creek')).toBe(3);
  });

  test('from a second user, whose own removal touches none of it', async () => {
    const phone = await phoneInRanch(3);
    await phone.session.signOut();
    await phone.signIn(OTHER);
    expect([...phone.open]).toEqual(['other@creek']);
    await phone.hear('pointer other', { ...ON_CREW, ended: 'removed' });
    expect([...phone.stored]).toEqual([['hand@creek', 3]]);
    expect(phone.stage).toEqual({ name: 'noRanch', ended: 'removed' });
  });

  test('when the server denies access, which only restarts the pointer listener', async () => {
    const phone = await phoneInRanch(3);
    const firstWatch = phone.listeners.get('pointer hand');
    phone.sync.setState({ connection: 'refused' });
    await quiet();
    expect(phone.listeners.get('pointer hand')).not.toBeOneOf([firstWatch, undefined]);
    expect([...phone.open]).toEqual(['hand@creek']);
  });

  test('when the copy won’t open', async () => {
    const phone = await phoneInRanch(3);
    phone.broken = 'open';
    await phone.restart();
    await phone.hear('pointer hand', { ...ON_CREW, ended: 'removed' });
    expect(phone.stage.name).toBe('storageFailed');
    phone.broken = undefined;
    await phone.session.refreshPointer();
    expect(phone.stage.name).toBe('offCrew');
  });
});

describe('a removed hand with unsent entries', () => {
  test.each([
    ['a removal', { ...ON_CREW, ended: 'removed' }],
    ['a pointer to another ranch', { ...ON_CREW, ranchId: 'mesa' }],
    ['no pointer', undefined],
  ])('keeps them after %s, until they give them up', async (_word, pointer) => {
    const phone = await phoneInRanch(2);
    await phone.hear('pointer hand', pointer);
    const { stage } = await phone.restart();
    if (stage.name !== 'offCrew') return expect.unreachable(stage.name);
    await phone.session.forget(stage.seat);
    expect(phone.stored.size).toBe(0);
  });

  test('carries on where they were after joining again', async () => {
    const phone = await phoneInRanch(2);
    await phone.hear('pointer hand', { ...ON_CREW, ended: 'removed' });
    await phone.hear('pointer hand', ON_CREW);
    expect(phone.stage.name).toBe('inRanch');
    expect(phone.stored.get('hand@creek')).toBe(2);
  });
});

describe('a deleted ranch', () => {
  test.each([
    ['deletion creek', undefined],
    ['pointer hand', { ...ON_CREW, ended: 'deleted' }],
  ])('signs the user out and leaves nothing, on hearing of it by %s', async (topic, word) => {
    const phone = await phoneInRanch(5);
    await phone.hear(topic, word);
    expect(phone.stage).toEqual({ name: 'signedOut', farewell: 'ranchDeleted' });
    expect([phone.stored.size, phone.values.size, phone.files.size]).toEqual([0, 0, 0]);
    expect([...phone.listeners.keys()]).toEqual(['account']);
  });

  test('is wiped for a user who is signed out, while another carries on', async () => {
    const phone = await phoneInRanch();
    await phone.session.signOut();
    await phone.signIn(OTHER, { ranchId: 'mesa', role: 'owner' });
    await phone.hear('deletion creek');
    expect([...phone.stored.keys()]).toEqual(['other@mesa']);
    expect(phone.stage.name).toBe('inRanch');
  });

  test('has an interrupted wipe finished at the next start, with no signal', async () => {
    const phone = await phoneInRanch();
    phone.broken = 'wipe';
    await phone.hear('deletion creek');
    expect(phone.stored.size).toBe(1);
    phone.broken = undefined;
    await phone.restart();
    expect(phone.stored.size).toBe(0);
  });
});

test('an account is wiped from the phone only once the server has deleted it', async () => {
  const phone = await phoneInRanch(1);
  phone.call.mockRejectedValueOnce(new RequestFailed({ form: 'No signal.' }));
  await expect(phone.session.deleteAccount()).rejects.toThrow('No signal.');
  expect(phone.stage.name).toBe('inRanch');
  await phone.session.deleteAccount();
  expect(phone.stage).toEqual({ name: 'signedOut', farewell: 'accountDeleted' });
  expect([phone.stored.size, phone.values.size, phone.files.size]).toEqual([0, 0, 0]);
});

test('unreadable or unwritable session values cost a sign-in and no records', async () => {
  const phone = await phoneInRanch(4);
  for (const key of phone.values.keys()) phone.values.set(key, '{"userId":');
  phone.broken = 'write';
  expect((await phone.restart()).stage.name).toBe('signedOut');
  await phone.signIn();
  expect(phone.stage.name).toBe('inRanch');
  expect(phone.stored.get('hand@creek')).toBe(4);
});

describe('after the key-value database is deleted', () => {
  async function restartWithEmptyDatabase() {
    const phone = await phoneInRanch(2);
    phone.values.clear();
    return phone.restart();
  }

  test('a removed hand is still offered an export of unsent saves', async () => {
    const phone = await restartWithEmptyDatabase();
    await phone.signIn(HAND, { ...ON_CREW, ended: 'removed' });
    expect(phone.stage.name).toBe('offCrew');
  });

  test('a deleted ranch is still wiped', async () => {
    const phone = await restartWithEmptyDatabase();
    await phone.hear('deletion creek');
    expect([phone.stored.size, phone.files.size]).toEqual([0, 0]);
  });
});
