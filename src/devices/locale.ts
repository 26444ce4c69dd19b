/** The separators that the phone's keypad types and its owner reads. */
export interface NumberStyle {
  decimal: string;
  group: string;
}

/** What a new ranch's settings start from. */
export interface Region {
  /** ISO 4217. */
  currency: string;
  metric: boolean;
}
