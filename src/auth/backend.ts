import type { Unsubscribe } from '@/src/devices';
import type { RanchServer } from '@/src/offline/server';
import type { CallInput, CallName, Pointer } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';
import type { Problems } from '@/src/records/problems';
import type { RanchSettings } from '@/src/records/ranch';
import type { WeatherHistory, WeatherQuery } from '@/src/records/weather';

import type { Credentials } from './credentials';

export interface Account {
  userId: Id;
  email: string;
}

/** A request that failed, in words for the user. */
export class RequestFailed extends Error {
  constructor(readonly problems: Problems) {
    super(Object.values(problems).join(' '));
  }
}

export type WeatherFailure =
  { status: 'unreachable' } | { status: 'notConfigured' } | { status: 'failed'; message: string };

export type WeatherResponse = { status: 'loaded'; history: WeatherHistory } | WeatherFailure;

/** What the app asks of its server. A request rejects with `RequestFailed`; a watch waits out a lost signal. */
export interface Backend {
  signIn(credentials: Credentials): Promise<Account>;
  signUp(credentials: Credentials): Promise<Account>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<void>;
  /** Never rejects: a failure resolves to a `WeatherFailure`. */
  getWeatherHistory(query: WeatherQuery): Promise<WeatherResponse>;
  ranchServer(member: { ranchId: Id; userId: Id }): RanchServer;

  /** On one bar, the first answer can take a minute. */
  watchAccount(listener: (account: Account | undefined) => void): Unsubscribe;
  /** These four pass on only what the server itself has said, never a cache's guess or an error. */
  watchPointer(userId: Id, listener: (pointer: Pointer | undefined) => void): Unsubscribe;
  watchSettings(ranchId: Id, listener: (settings: RanchSettings) => void): Unsubscribe;
  watchJoinCode(ranchId: Id, listener: (joinCode: string) => void): Unsubscribe;
  watchDeletion(ranchId: Id, listener: () => void): Unsubscribe;
}
