export const LIMITS = {
  /** Animals in one bulk add or one bulk event. */
  bulk: 500,
  weightKg: 2_000,
  rainMm: 500,
  tagLength: 20,
  labelLength: 80,
  notesLength: 4_000,
  /** In minor units. */
  money: 1e13,
  boundaryPoints: 500,
} as const;
