export type PositionResult =
  | { status: 'found'; lat: number; lng: number; accuracyMetres?: number }
  | { status: 'denied' }
  /** Location is switched off, or no fix came in time. */
  | { status: 'unavailable' };

export interface Location {
  /** Asks for permission the first time. */
  current(): Promise<PositionResult>;
}
