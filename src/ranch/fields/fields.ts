import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { roundTo } from '@/src/records/numbers';
import type { Point } from '@/src/records/schemas/land';
import { counted, sortedByName } from '@/src/records/text';

import {
  findNameConflict,
  mayEdit,
  memoOn,
  propose,
  refuse,
  remove,
  upsert,
  type Outcome,
  type Ranch,
} from '../core';
import { releaseDependents } from '../core/dependents';
import { calculateAreaHa, getInteriorSpan, isSketch, type Polygon } from './geometry';
import { normalizePolygon, POLYGON_ERROR_MESSAGES, validatePolygon } from './polygonValidation';
import { getFieldStays } from './stays';

export type Field = Saved<'fields'>;

/** In an update, an omitted property keeps its value and an explicit `undefined` clears it. */
export interface FieldInput {
  id?: Id;
  name?: string;
  polygon?: Polygon;
  /** Ignored while the field has a polygon. */
  areaHa?: number;
  notes?: string;
}

const AREA_DECIMALS = 7;
const sortFields = memoOn((fields: readonly Field[]) => sortedByName(fields));

/** Sorted by name. */
export function listFields(ranch: Ranch): readonly Field[] {
  return sortFields(ranch.all('fields'));
}

/** Returns a point inside `field`, or undefined if it has only a typed area or a sketch. */
export function getFieldCenter({ polygon }: Field): Point | undefined {
  return polygon && !isSketch(polygon) ? getInteriorSpan(polygon).center : undefined;
}

export function saveField(ranch: Ranch, { id, ...changes }: FieldInput): Outcome {
  const existing = ranch.get('fields', id);
  const merged = { ...existing, ...changes };
  const polygonError = changes.polygon && validatePolygon(changes.polygon);
  if (polygonError) return refuse({ polygon: POLYGON_ERROR_MESSAGES[polygonError] });

  const name = merged.name?.trim() ?? '';
  const polygon = merged.polygon && normalizePolygon(merged.polygon);
  const areaHa = polygon ? roundTo(calculateAreaHa(polygon), AREA_DECIMALS) : merged.areaHa;
  // The schema reports a missing `areaHa`.
  const content = { name, polygon, areaHa, notes: merged.notes } as Fields<'fields'>;
  const conflict = findNameConflict(ranch.all('fields'), name, existing);
  return propose(ranch, {
    label: `${name} ${existing ? 'updated' : 'added'}, ${ranch.measures.area.format(areaHa)}`,
    writes: [upsert(ranch, 'fields', id, content)],
    problems: { name: conflict && `There is already a field called ${conflict.name}.` },
  });
}

/** Deletes the field's activities too. Moves into it become moves out, so other fields' stays are unchanged. */
export function deleteField(ranch: Ranch, { id }: { id: Id }): Outcome {
  const name = ranch.get('fields', id)?.name ?? 'Field';
  const stayCount = getFieldStays(ranch, id).length;
  const activityCount = ranch.where('fieldActivities', 'fieldId', id).length;
  const consequences = [
    stayCount > 0 && `Its grazing history (${counted(stayCount, 'rotation')}) goes with it.`,
    activityCount > 0 &&
      `Its field work (${counted(activityCount, 'entry', 'entries')}) is deleted, and those costs leave the reports.`,
  ].filter(Boolean);
  return propose(ranch, {
    label: `${name} deleted`,
    writes: [...releaseDependents(ranch, [{ kind: 'fields', id }]), remove('fields', { id })],
    problems: {
      form:
        ranch.dependents('fields', id).some(({ record }) => !mayEdit(ranch, record)) &&
        'Others have logged moves or work here, so only the owner can delete this field.',
    },
    questions: [
      consequences.length > 0 && {
        title: `Delete ${name}?`,
        message: consequences.join(' '),
        confirm: 'Delete',
        danger: true,
      },
    ],
  });
}
