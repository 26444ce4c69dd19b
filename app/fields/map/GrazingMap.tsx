import type { ReactNode } from 'react';

import type { Ranch } from '@/src/ranch/core';
import type { Field } from '@/src/ranch/fields/fields';
import { getCombinedBounds } from '@/src/ranch/fields/geometry';
import { getGrazingStatus } from '@/src/ranch/fields/grazing';
import { formatShortStatus } from '@/src/ranch/fields/labels';
import type { Id } from '@/src/records/ids';

import { buildFieldScene, findFieldAt, selectMappedFields, type MappedField } from './fieldScene';
import { MapCanvas } from './MapCanvas';

interface Props {
  ranch: Ranch;
  /** The field to fit. By default, all fields are fitted. */
  focusField?: Field;
  previewHeight?: number;
  /** `fieldId` is undefined for a press outside every field. */
  onPress(fieldId: Id | undefined): void;
}

function addGrazingStatus(ranch: Ranch, field: MappedField): MappedField {
  const status = getGrazingStatus(ranch, field.id);
  const appearance = status.openStays.length > 0 ? 'grazed' : 'resting';
  return { ...field, appearance, detail: formatShortStatus(ranch, status) };
}

/** Shows which fields are grazed and which are resting. Renders nothing if there is no boundary to fit. */
export function GrazingMap({ ranch, focusField, previewHeight, onPress }: Props): ReactNode {
  const allFields = selectMappedFields(ranch.all('fields'));
  const focusFields = focusField ? selectMappedFields([focusField]) : allFields;
  const focus = getCombinedBounds(focusFields.map(({ polygon }) => polygon));
  if (!focus) return null;

  const showsNeighbors = !previewHeight && allFields.some(({ id }) => id === focusField?.id);
  const fields = (showsNeighbors ? allFields : focusFields).map((field) => addGrazingStatus(ranch, field));
  return (
    <MapCanvas
      focus={focus}
      units={ranch.settings.units}
      previewHeight={previewHeight}
      buildScene={(viewport, theme) => buildFieldScene(fields, viewport, theme)}
      onPress={(point) => onPress(findFieldAt(fields, point)?.id)}
    />
  );
}
