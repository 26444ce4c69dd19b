import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/src/devices';
import type { Disks } from '@/src/offline/shelf';
import type { CallInput, Ending, Pointer } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';
import type { RanchSettings } from '@/src/records/ranch';
import { createSerialQueue } from '@/src/scheduling/serialQueue';
import type { RanchStore } from '@/src/store/types';

import type { Account, Backend } from './backend';
import type { RanchCopies } from './copies';
import { Remembered, seatKey, type Seat } from './remembered';
import { watchEach } from './watches';

/** Why the app signed someone out. */
export type Farewell = 'expired' | 'ranchDeleted' | 'accountDeleted';

/** How far in the user is. */
export type Stage =
  | { name: 'starting' }
  | { name: 'signedOut'; farewell?: Farewell; email?: string }
  | { name: 'findingRanch' }
  | { name: 'noRanch'; ended?: Ending }
  | { name: 'offCrew'; seat: Seat; store: RanchStore }
  | { name: 'inRanch'; store: RanchStore }
  | { name: 'storageFailed' };

/**
 * Who is signed in, and to which ranch. It goes by what the phone remembers, and changes its mind only on
 * the server's clear word: silence and errors never sign anyone out or wipe anything.
 */
export class Session {
  readonly stage = createStore<Stage>(() => ({ name: 'starting' }));
  private readonly remembered: Remembered;
  /** The server's latest answer about the signed-in user, once there is one. */
  private answer: { pointer: Pointer | undefined } | undefined;
  private farewell: Farewell | undefined;
  private opened: { seat: Seat; store: RanchStore } | undefined;
  private readonly enqueue = createSerialQueue();

  private readonly watchPointers = watchEach((userId) =>
    this.backend.watchPointer(userId, (pointer) => this.step(() => this.hearPointer(userId, pointer))),
  );
  private readonly watchNewRanches = watchEach((ranchId) =>
    this.backend.watchSettings(ranchId, (settings) => this.step(() => this.takeSeat(ranchId, settings))),
  );
  private readonly watchDeletions = watchEach((ranchId) =>
    this.backend.watchDeletion(ranchId, () => this.step(() => this.hearDeletion(ranchId))),
  );

  constructor(
    readonly backend: Backend,
    disks: Disks,
    private readonly copies: RanchCopies,
  ) {
    this.remembered = new Remembered(disks);
  }

  get account(): Account | undefined {
    const { account } = this.remembered;
    return account?.expired ? undefined : account;
  }

  start(): Unsubscribe {
    void this.refreshPointer();
    const stopAccount = this.backend.watchAccount((account) => this.step(() => this.hearAccount(account)));
    return () => {
      stopAccount();
      void this.enqueue(() => {
        for (const watch of [this.watchPointers, this.watchNewRanches, this.watchDeletions]) watch([]);
        return this.closeStore();
      });
    };
  }

  /** Discards the cached pointer and restarts its listener. */
  refreshPointer(): Promise<void> {
    return this.step(async () => {
      this.answer = undefined;
      this.watchPointers([]);
    });
  }

  /** Takes in someone whom the backend has just signed in or up. */
  admit(account: Account): Promise<void> {
    return this.step(() => this.setAccount(account));
  }

  /** A listener that was interrupted can miss the new pointer, so it restarts after the call. */
  async enterRanch<Name extends 'createRanch' | 'joinRanch'>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<void> {
    await this.backend.call(name, input);
    await this.refreshPointer();
  }

  /** The copy and whatever is unsent stay, for this user's return. */
  signOut(): Promise<void> {
    return this.step(() => this.dismiss());
  }

  /** Gives up the unsent entries of a ranch that the user is no longer on. */
  forget(seat: Seat): Promise<void> {
    return this.step(() => this.wipe(seat));
  }

  async deleteAccount(): Promise<void> {
    const seats = this.ownSeats();
    await this.backend.call('deleteAccount', {});
    await this.step(async () => {
      for (const seat of seats) await this.remembered.putSeat({ ...seat, ended: 'deleted' });
      await this.dismiss('accountDeleted');
    });
  }

  /** Changes come from the user, Auth and the server at any moment, and are taken one at a time. */
  private step(change: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      try {
        await this.remembered.readOnce();
        await change();
        this.stage.setState(await this.settle(), true);
      } catch {
        this.stage.setState({ name: 'storageFailed' }, true);
      }
    });
  }

  private ownSeats(): Seat[] {
    return this.remembered.seats.filter((seat) => seat.userId === this.account?.userId);
  }

  private setAccount(account: Account | undefined, farewell?: Farewell): Promise<void> {
    this.answer = undefined;
    this.farewell = farewell;
    return this.remembered.setAccount(account);
  }

  private async dismiss(farewell?: Farewell): Promise<void> {
    await this.setAccount(undefined, farewell);
    await this.closeStore();
    // Not awaited: Auth first finishes starting up, which takes a minute on one bar.
    this.backend.signOut().catch(() => {});
  }

  private async hearAccount(confirmed: Account | undefined): Promise<void> {
    const { account } = this;
    if (!account || account.userId === confirmed?.userId) return;
    this.answer = undefined;
    await this.remembered.setAccount({ ...account, expired: true });
  }

  private async hearPointer(userId: Id, pointer: Pointer | undefined): Promise<void> {
    if (userId !== this.account?.userId) return;
    this.answer = { pointer };
    for (const seat of this.ownSeats()) {
      const ended = seat.ranchId === pointer?.ranchId ? pointer.ended : 'removed';
      if (ended === 'deleted') await this.hearDeletion(seat.ranchId);
      else if (ended !== seat.ended) await this.remembered.putSeat({ ...seat, ended });
    }
  }

  private async takeSeat(ranchId: Id, settings: RanchSettings): Promise<void> {
    const pointer = this.answer?.pointer;
    if (!this.account || pointer?.ranchId !== ranchId || pointer.ended) return;
    await this.remembered.putSeat({ ...pointer, userId: this.account.userId, settings });
  }

  private async hearDeletion(ranchId: Id): Promise<void> {
    for (const seat of this.remembered.seats) {
      if (seat.ranchId !== ranchId) continue;
      await this.remembered.putSeat({ ...seat, ended: 'deleted' });
      if (seat.userId === this.remembered.account?.userId) await this.dismiss('ranchDeleted');
    }
  }

  /** Brings the open store, the stored copies and the watches into line with what is now known. */
  private async settle(): Promise<Stage> {
    for (const seat of this.remembered.seats) if (seat.ended === 'deleted') await this.wipe(seat);

    const current = this.ownSeats().find((seat) => !seat.ended);
    const pointer = this.answer?.pointer;
    this.watchPointers([this.account?.userId]);
    this.watchNewRanches(current || pointer?.ended ? [] : [pointer?.ranchId]);
    this.watchDeletions(this.remembered.seats.map((seat) => seat.ranchId));

    for (const seat of this.ownSeats().filter(({ ended }) => ended)) {
      const store = await this.openStore(seat);
      if (store.unsent().length > 0) return { name: 'offCrew', seat, store };
      await this.wipe(seat);
    }
    if (current) return { name: 'inRanch', store: await this.openStore(current) };

    await this.closeStore();
    const { account } = this.remembered;
    if (!account) return { name: 'signedOut', farewell: this.farewell };
    if (account.expired) return { name: 'signedOut', farewell: 'expired', email: account.email };
    return this.answer && (!pointer || pointer.ended)
      ? { name: 'noRanch', ended: pointer?.ended }
      : { name: 'findingRanch' };
  }

  private async openStore(seat: Seat): Promise<RanchStore> {
    if (this.opened?.seat === seat) return this.opened.store;
    await this.closeStore();
    const store = await this.copies.open(seat);
    this.opened = { seat, store };
    store.sync.subscribe((status, previousStatus) => {
      // A denied listener can block the pointer snapshot that reports a removal or a deletion.
      const hasLostAccess = status.connection === 'refused' && previousStatus.connection !== 'refused';
      if (hasLostAccess) void this.refreshPointer();
    });
    return store;
  }

  private async closeStore(): Promise<void> {
    const { opened } = this;
    this.opened = undefined;
    await opened?.store.close();
  }

  private async wipe(seat: Seat): Promise<void> {
    if (this.opened && seatKey(this.opened.seat) === seatKey(seat)) await this.closeStore();
    await this.copies.wipe(seat);
    await this.remembered.dropSeat(seat);
  }
}
