export interface Haptics {
  tick(): void;
  warn(): void;
}
