export const SIZES = {
  /** Records in one stored value. */
  valueRecords: 1_000,
  /** The journal is read whole before the herd list, so it folds into shards at either of these. */
  journalEntries: 60,
  journalRecords: 3_000,
  /** Small unsent saves are joined into one value when there are this many. */
  looseSaves: 40,
  /** The SDK caches a batch, and later its acknowledgement, in one task each. */
  batchRecords: 50,
  batchesInFlight: 5,
};

export type Sizes = typeof SIZES;
