export type Unsubscribe = () => void;

/** Only a hint: a phone reports "connected" on one dead bar. */
export interface Network {
  /** Calls back when the phone gains, loses or changes its connection. */
  subscribe(listener: (connected: boolean) => void): Unsubscribe;
}

export interface Foreground {
  /** Calls back each time the user returns to the app. */
  subscribe(listener: () => void): Unsubscribe;
}
