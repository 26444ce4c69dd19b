import type { EntryForm } from '@/components';
import type { Outcome, Ranch } from '@/src/ranch/core';
import { changesBetween, correctEvent, type Correction } from '@/src/ranch/health/corrections';
import type { ProductDetails } from '@/src/ranch/health/doses';
import { EVENT_KINDS, fieldsOf, type OwnField } from '@/src/ranch/health/eventTypes';
import { logEvent, type EventInput } from '@/src/ranch/health/logEvent';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { EventType } from '@/src/records/schemas/health';

import { labelValues, readLabel, type LabelValues } from '../labelValues';

interface ProductValues extends LabelValues {
  product: string;
  productId: Id;
  lot: string;
  lotExpiry: Day;
}

export interface EventValues extends ProductValues, Record<OwnField['name'], string> {
  type: EventType;
  animalIds: Id[];
  date: Day;
  result: 'open' | 'bred' | '';
  weightKg: string;
  weights: Record<Id, string>;
  /** Null until it is typed over, and meanwhile worked out from the product. So is `dueDate`. */
  cost: string | null;
  dueDate: Day | null;
  notes: string;
  scope: 'one' | 'batch';
  /** What the form was opened with, and has no field for. */
  context: Pick<EventInput, 'followUpIds'> & { correcting?: { id: Id; before: EventInput } };
}

/** What each group of the form's fields is given. */
export interface FieldGroupProps {
  form: EntryForm<EventValues>;
  ranch: Ranch;
}

export function chosenProductValues(ranch: Ranch, details: ProductDetails = {}): ProductValues {
  const { product = '', productId = '', lot = '', lotExpiry = '' } = details;
  return { ...labelValues(ranch, details), product, productId, lot, lotExpiry };
}

export function givesDose({ type, product }: EventValues): boolean {
  return !!EVENT_KINDS[type].doses || product !== '';
}

function readDose(ranch: Ranch, values: EventValues): ProductDetails {
  return {
    ...readLabel(ranch, values),
    product: values.product || undefined,
    productId: values.productId || undefined,
    lot: values.lot,
    lotExpiry: values.lotExpiry || undefined,
    unitPrice: values.cost === null ? ranch.get('products', values.productId)?.unitPrice : undefined,
  };
}

/** Only the fields on screen count, so nothing typed under another kind of event is saved unseen. */
function readOwnFields({ measures }: Ranch, values: EventValues): Partial<EventInput> {
  const read = {
    ...values,
    daysBred: values.result === 'bred' ? measures.number.parse(values.daysBred) : undefined,
    temperatureC: measures.temperature.parse(values.temperatureC),
  };
  const shown = fieldsOf(values.type, givesDose(values));
  return Object.fromEntries(shown.map(({ name }) => [name, read[name] === '' ? undefined : read[name]]));
}

export function readEvent(ranch: Ranch, values: EventValues): EventInput {
  const { weight, money } = ranch.measures;
  const { type, animalIds, date, notes, cost, dueDate } = values;
  const { followUpIds } = values.context;
  const dose = givesDose(values) ? readDose(ranch, values) : {};
  const eachWeight = animalIds.length > 1 ? Object.entries(values.weights) : [];
  const weights = (type === 'weaning' || dose.dosePerKg !== undefined) && {
    weightKg: weight.parse(values.weightKg),
    weightsKg: Object.fromEntries(eachWeight.map(([id, text]) => [id, weight.parse(text)])),
  };
  return {
    ...{ type, animalIds, date, notes, followUpIds },
    ...dose,
    ...weights,
    ...readOwnFields(ranch, values),
    cost: money.parse(cost ?? ''),
    dueDate: dueDate === null ? undefined : dueDate || null,
  };
}

export function readCorrection(ranch: Ranch, values: EventValues): Correction | undefined {
  const { correcting } = values.context;
  if (!correcting) return undefined;
  const changes = changesBetween(correcting.before, readEvent(ranch, values));
  return { id: correcting.id, wholeBatch: values.scope === 'batch', changes };
}

export function saveEvent(ranch: Ranch, values: EventValues): Outcome {
  const correction = readCorrection(ranch, values);
  return correction ? correctEvent(ranch, correction) : logEvent(ranch, readEvent(ranch, values));
}
