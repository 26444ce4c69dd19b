import { counted } from '@/src/records/text';

export interface RecordCounts {
  animals: number;
  weights: number;
  groups: number;
}

/** Returns "60 animals and 660 weights", or an empty string when both counts are zero. */
export function formatRecordCounts({ animals, weights }: Omit<RecordCounts, 'groups'>): string {
  return [animals && counted(animals, 'animal'), weights && counted(weights, 'weight')]
    .filter(Boolean)
    .join(' and ');
}
