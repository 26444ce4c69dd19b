import type { Disks } from '@/src/offline/shelf';
import type { Ending, Membership } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';
import type { RanchSettings } from '@/src/records/ranch';

import type { Account } from './backend';

/** One user's place on one ranch. The phone holds a copy of the ranch for each, signed in or not. */
export interface Seat extends Membership {
  userId: Id;
  /** As they were at the first sign-in, for a copy that has received nothing yet. */
  settings: RanchSettings;
  /** Written down before the wipe, so that an interrupted one is finished at the next start. */
  ended?: Ending;
}

export interface LastAccount extends Account {
  expired?: boolean;
}

const ACCOUNT_KEY = 'session/1/account';
const SEAT_PREFIX = 'session/1/seat/';

export function seatKey({ userId, ranchId }: Seat): string {
  return `${SEAT_PREFIX}${userId}/${ranchId}`;
}

function parsed<Value>(text: string | null): Value | undefined {
  try {
    return text ? (JSON.parse(text) as Value) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * What lets the app open with no signal. The server can tell all of it again, so a value that is
 * garbled or can't be written costs one more sign-in and stops nothing.
 *
 * Each seat also has a spare file. If Android deletes the database, the spares of unsent saves remain,
 * and only their seat leads to them for an export or a wipe.
 */
export class Remembered {
  account: LastAccount | undefined;
  private readonly seatsByKey = new Map<string, Seat>();
  private isRead = false;

  constructor(private readonly disks: Disks) {}

  get seats(): Seat[] {
    return Array.from(this.seatsByKey.values());
  }

  async readOnce(): Promise<void> {
    if (this.isRead) return;
    const { storage, spares } = this.disks;
    const keys = (await Promise.all([storage.getAllKeys(), spares.list()])).flat();
    for (const key of new Set(keys.filter((each) => each.startsWith(SEAT_PREFIX)))) {
      const seat =
        parsed<Seat>(await storage.getItem(key)) ?? parsed<Seat>(await spares.read(key).catch(() => null));
      if (seat) this.seatsByKey.set(key, seat);
    }
    this.account = parsed(await storage.getItem(ACCOUNT_KEY));
    this.isRead = true;
  }

  setAccount(account: LastAccount | undefined): Promise<void> {
    this.account = account;
    return this.write(ACCOUNT_KEY, account);
  }

  async putSeat(seat: Seat): Promise<void> {
    const key = seatKey(seat);
    this.seatsByKey.set(key, seat);
    await this.write(key, seat);
    await this.disks.spares.write(key, JSON.stringify(seat)).catch(() => {});
  }

  async dropSeat(seat: Seat): Promise<void> {
    const key = seatKey(seat);
    this.seatsByKey.delete(key);
    await this.disks.spares.remove(key).catch(() => {});
    await this.write(key, undefined);
  }

  private write(key: string, value: object | undefined): Promise<void> {
    const { storage } = this.disks;
    const written = value ? storage.setItem(key, JSON.stringify(value)) : storage.multiRemove([key]);
    return written.catch(() => {});
  }
}
