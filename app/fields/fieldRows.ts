import type { Ranch } from '@/src/ranch/core';
import { listFields } from '@/src/ranch/fields/fields';
import { getGrazingStatus, type GrazingStatus } from '@/src/ranch/fields/grazing';
import { formatGrazingStatus } from '@/src/ranch/fields/labels';
import type { Id } from '@/src/records/ids';

export interface FieldRow {
  id: Id;
  name: string;
  areaHa: number;
  status: GrazingStatus;
  statusLabel: string;
}

/** Longest rested first, then fields never grazed. Occupied fields go at the end named by `occupied`. */
export function listFieldRows(ranch: Ranch, occupied: 'first' | 'last'): FieldRow[] {
  const rows = listFields(ranch).map(({ id, name, areaHa }) => {
    const status = getGrazingStatus(ranch, id);
    return { id, name, areaHa, status, statusLabel: formatGrazingStatus(ranch, status) };
  });
  const occupiedRows = rows.filter(({ status }) => status.openStays.length > 0);
  const vacantRows = rows
    .filter(({ status }) => status.openStays.length === 0)
    .sort((a, b) => (b.status.restDays ?? -1) - (a.status.restDays ?? -1));
  return occupied === 'first' ? [...occupiedRows, ...vacantRows] : [...vacantRows, ...occupiedRows];
}
