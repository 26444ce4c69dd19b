import type { KeyValueStore } from '@/src/devices';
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
 */
export class Remembered {
  account: LastAccount | undefined;
  private readonly seatsByKey = new Map<string, Seat>();
  private isRead = false;

  constructor(private readonly storage: KeyValueStore) {}

  get seats(): Seat[] {
    return Array.from(this.seatsByKey.values());
  }

  async readOnce(): Promise<void> {
    if (this.isRead) return;
    const seatKeys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(SEAT_PREFIX));
    for (const [key, text] of await this.storage.multiGet(seatKeys)) {
      const seat = parsed<Seat>(text);
      if (seat) this.seatsByKey.set(key, seat);
    }
    this.account = parsed(await this.storage.getItem(ACCOUNT_KEY));
    this.isRead = true;
  }

  setAccount(account: LastAccount | undefined): Promise<void> {
    this.account = account;
    return this.write(ACCOUNT_KEY, account);
  }

  putSeat(seat: Seat): Promise<void> {
    this.seatsByKey.set(seatKey(seat), seat);
    return this.write(seatKey(seat), seat);
  }

  dropSeat(seat: Seat): Promise<void> {
    this.seatsByKey.delete(seatKey(seat));
    return this.write(seatKey(seat), undefined);
  }

  private write(key: string, value: object | undefined): Promise<void> {
    const written = value
      ? this.storage.setItem(key, JSON.stringify(value))
      : this.storage.multiRemove([key]);
    return written.catch(() => {});
  }
}
