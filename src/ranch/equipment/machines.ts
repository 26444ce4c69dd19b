import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { counted, sortedByName } from '@/src/records/text';

import {
  create,
  findNameConflict,
  mayEdit,
  memoOn,
  propose,
  refuse,
  remove,
  upsert,
  type Outcome,
  type Question,
  type Ranch,
} from '../core';
import { releaseDependents } from '../core/dependents';
import { METER_UNIT_LABELS } from './labels';
import type { Machine } from './types';

export const MACHINE_DELETED_MESSAGE = 'This machine was deleted on another phone.';

export interface MachineInput extends Omit<Fields<'equipment'>, 'meter'> {
  id?: Id;
  /** Stored as a reading dated today, so that back-dated maintenance cannot supersede it. */
  meterReading?: number;
}

const sortMachines = memoOn((machines: readonly Machine[]) => sortedByName(machines));

/** Sorted by name, including retired machines. */
export function getMachines(ranch: Ranch): readonly Machine[] {
  return sortMachines(ranch.all('equipment'));
}

function checkUnitChange(ranch: Ranch, { id, meterUnit }: MachineInput): Question | undefined {
  const existing = ranch.get('equipment', id);
  if (!existing || existing.meterUnit === meterUnit) return undefined;
  if (ranch.dependents('equipment', existing.id).length === 0) return undefined;
  return {
    title: `Change the meter to ${METER_UNIT_LABELS[meterUnit].name.toLowerCase()}?`,
    message: 'Its readings and schedules keep their numbers. Nothing is converted.',
    confirm: 'Change',
  };
}

/** Adds, edits, retires or restores a machine. Its record is the plan's first write. */
export function saveMachine(ranch: Ranch, input: MachineInput): Outcome {
  const { id, meterReading, ...content } = input;
  const existing = ranch.get('equipment', id);
  const fields = { ...content, retired: content.retired || undefined };
  const write = upsert(ranch, 'equipment', id, fields);
  const conflict = findNameConflict(ranch.all('equipment'), input.name, existing);
  return propose(ranch, {
    label: `${input.name.trim()} ${existing ? 'updated' : 'added'}`,
    writes: [
      write,
      meterReading !== undefined &&
        create('meterReadings', ranch.newId(), { equipmentId: write.id, date: ranch.today, meterReading }),
    ],
    problems: {
      name:
        conflict &&
        `There is already a ${conflict.retired ? 'retired ' : ''}machine called ${conflict.name}.`,
    },
    questions: [checkUnitChange(ranch, input)],
  });
}

function describeDeletion(ranch: Ranch, id: Id): string {
  const counts = {
    service: ranch.where('maintenance', 'equipmentId', id).length,
    'meter reading': ranch.where('meterReadings', 'equipmentId', id).length,
    schedule: ranch.where('schedules', 'equipmentId', id).length,
  };
  const deleted = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : []));
  const sentences = [
    deleted.length > 0 && `This also deletes ${deleted.join(', ')}.`,
    ranch.where('expenses', 'equipmentId', id).length > 0 && 'Its expenses stay on the books.',
    'For a machine that was sold or scrapped, mark it retired instead.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Deletes a machine with its records. If the user may not edit all of those, the owner decides. */
export function deleteMachine(ranch: Ranch, { id }: { id: Id }): Outcome {
  const machine = ranch.get('equipment', id);
  if (!machine) return refuse({ form: MACHINE_DELETED_MESSAGE });
  const canDeleteAll = ranch.dependents('equipment', id).every(({ record }) => mayEdit(ranch, record));
  const dependentWrites = canDeleteAll ? releaseDependents(ranch, [{ kind: 'equipment', id }]) : [];
  const message = canDeleteAll
    ? describeDeletion(ranch, id)
    : 'Other people’s entries depend on it, so it stays in view until the owner decides.';
  return propose(ranch, {
    label: `${machine.name} ${canDeleteAll ? 'deleted' : 'left for the owner to delete'}`,
    writes: [...dependentWrites, remove('equipment', machine)],
    questions: [{ title: `Delete ${machine.name}?`, message, confirm: 'Delete', danger: true }],
  });
}
