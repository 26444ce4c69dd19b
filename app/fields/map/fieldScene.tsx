import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { SPACE, TYPE, TYPEFACE } from '@/constants/theme';
import type { MapMarker, MapScene } from '@/src/devices';
import { memoOn } from '@/src/ranch/core';
import type { Field } from '@/src/ranch/fields/fields';
import {
  containsPoint,
  getBounds,
  getInteriorSpan,
  isSketch,
  type Polygon,
} from '@/src/ranch/fields/geometry';
import type { Id } from '@/src/records/ids';
import type { Point } from '@/src/records/schemas/land';

import type { MapTheme } from './mapTheme';
import { isInViewport, projectLatitude, type Viewport } from './viewport';

export interface MappedField {
  id: Id;
  name: string;
  polygon: Polygon;
  appearance: 'grazed' | 'resting' | 'neighbor';
  /** The second line of the label. */
  detail?: string;
}

/** Mean glyph widths of Poppins, as fractions of the font size. */
const NAME_GLYPH_WIDTH = 0.66;
const DETAIL_GLYPH_WIDTH = 0.57;
const MIN_LABEL_SIZE = 32;
const MAX_LABEL_WIDTH = 160;
/** Fits a two-line name and the detail. */
const LABEL_HEIGHT = 60;
/** Rounding the width keeps a marker's key stable across most frames of a pinch. */
const LABEL_WIDTH_STEP = 4;

/**
 * Returns the fields that can share a map, largest first so that an enclosed field is drawn on top.
 * Sketches are included only if no field has a location.
 */
export const selectMappedFields = memoOn((fields: readonly Field[]): readonly MappedField[] => {
  const drawnFields = [...fields]
    .sort((a, b) => b.areaHa - a.areaHa)
    .flatMap(({ id, name, polygon }) =>
      polygon ? { id, name, polygon, appearance: 'neighbor' as const } : [],
    );
  const locatedFields = drawnFields.filter(({ polygon }) => !isSketch(polygon));
  return locatedFields.length > 0 ? locatedFields : drawnFields;
});

/** Returns the topmost field that contains `point`. */
export function findFieldAt(fields: readonly MappedField[], point: Point): MappedField | undefined {
  return fields.findLast(({ polygon }) => containsPoint(polygon, point));
}

/** Returns undefined if the field is off screen, or too small at this zoom level for its name. */
function buildLabel(field: MappedField, viewport: Viewport, theme: MapTheme): MapMarker | undefined {
  const { id, name, polygon, appearance, detail = '' } = field;
  const bounds = getBounds(polygon);
  const fieldHeight =
    (projectLatitude(bounds.north) - projectLatitude(bounds.south)) / viewport.degreesPerPixel;
  if (fieldHeight < MIN_LABEL_SIZE || !isInViewport(viewport, bounds)) return undefined;

  const { center, widthDegrees } = getInteriorSpan(polygon);
  const fieldWidth = widthDegrees / viewport.degreesPerPixel;
  const width = Math.min(MAX_LABEL_WIDTH, Math.floor(fieldWidth / LABEL_WIDTH_STEP) * LABEL_WIDTH_STEP);
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const minWidth = Math.min(MAX_LABEL_WIDTH, longestWordLength * NAME_GLYPH_WIDTH * TYPE.axis.fontSize);
  if (width < Math.max(MIN_LABEL_SIZE, minWidth)) return undefined;

  const hasRoomForDetail =
    fieldHeight >= LABEL_HEIGHT && width >= detail.length * DETAIL_GLYPH_WIDTH * TYPE.axis.fontSize;
  const visibleDetail = hasRoomForDetail ? detail : '';
  return {
    key: [id, name, visibleDetail, width].join(':'),
    point: center,
    width,
    height: LABEL_HEIGHT,
    content: (
      <FieldLabel
        name={name}
        detail={visibleDetail}
        isLarge={width >= 0.75 * MAX_LABEL_WIDTH}
        color={appearance === 'grazed' ? theme.grazedLabelColor : theme.labelColor}
        backgroundColor={theme.labelBackground}
      />
    ),
  };
}

export function buildFieldScene(
  fields: readonly MappedField[],
  viewport: Viewport,
  theme: MapTheme,
): MapScene {
  return {
    shapes: fields.map(({ id, polygon, appearance }) => ({
      key: id,
      points: polygon,
      style: theme[appearance],
    })),
    markers: fields.flatMap((field) => buildLabel(field, viewport, theme) ?? []),
  };
}

interface FieldLabelProps {
  name: string;
  detail: string;
  isLarge: boolean;
  color: string;
  backgroundColor: string;
}

/** Ignores the system font scale, to fit its field. The list repeats the same text at full scale. */
function FieldLabel({ name, detail, isLarge, color, backgroundColor }: FieldLabelProps): ReactNode {
  const textProps = { align: 'center', allowFontScaling: false } as const;
  return (
    <View style={styles.frame}>
      <View style={[styles.label, { backgroundColor }]}>
        <Text
          variant={isLarge ? 'label' : 'axis'}
          numberOfLines={2}
          {...textProps}
          style={[styles.name, { color }]}
        >
          {name}
        </Text>
        {detail ? (
          <Text variant="axis" numberOfLines={1} {...textProps} style={{ color }}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: '100%', paddingHorizontal: 2, borderRadius: SPACE.xs },
  name: { fontFamily: TYPEFACE.semibold },
});
