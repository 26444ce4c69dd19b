import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, PALETTES } from '@/constants/theme';
import type { MapMarker, MapScene } from '@/src/devices';
import type { Bounds } from '@/src/ranch/fields/geometry';
import type { UnitSystem } from '@/src/records/measures';
import type { Point } from '@/src/records/schemas/land';

import { buildFieldScene, type MappedField } from '../map/fieldScene';
import { MapCanvas } from '../map/MapCanvas';
import { SATELLITE_THEME, type MapTheme } from '../map/mapTheme';
import type { Viewport } from '../map/viewport';
import { VERTEX_HIT_RADIUS, type Drawing, type DrawingAction } from './drawing';
import { selectHandles } from './handles';

interface Props {
  drawing: Drawing;
  isInvalid: boolean;
  neighborFields: readonly MappedField[];
  focus: Bounds;
  units: UnitSystem;
  onAction(action: DrawingAction): void;
}

export function BoundaryMap({
  drawing,
  isInvalid,
  neighborFields,
  focus,
  units,
  onAction,
}: Props): ReactNode {
  const { selectedIndex } = drawing;
  const [drag, setDrag] = useState<{ index: number; point: Point }>();
  const points = drawing.points.map((point, index) => (index === drag?.index ? drag.point : point));
  const neighbors = neighborFields.map(({ polygon }) => polygon);

  function buildScene(viewport: Viewport, theme: MapTheme): MapScene {
    const { shapes, markers: labels } = buildFieldScene(neighborFields, viewport, theme);
    const boundary = { key: 'boundary', points, style: isInvalid ? theme.invalidBoundary : theme.boundary };
    const handles = selectHandles(points, viewport, drag?.index ?? selectedIndex).map(
      ({ index, point }): MapMarker => {
        const variant =
          index === selectedIndex ? 'selected' : index === points.length - 1 ? 'last' : 'normal';
        return {
          key: `vertex:${index}:${variant}`,
          point,
          width: 2 * VERTEX_HIT_RADIUS,
          height: 2 * VERTEX_HIT_RADIUS,
          content: <VertexHandle variant={variant} />,
          onDrag: (target) => setDrag({ index, point: target }),
          onDragEnd: (target) => {
            setDrag(undefined);
            onAction({ type: 'drag', index, point: target, viewport, neighbors });
          },
        };
      },
    );
    return {
      shapes: points.length >= 2 ? [...shapes, boundary] : shapes,
      // A native marker intercepts taps, so no point could be placed under a label on the tile map.
      markers: theme === SATELLITE_THEME ? handles : [...labels, ...handles],
    };
  }

  return (
    <MapCanvas
      focus={focus}
      units={units}
      buildScene={buildScene}
      onPress={(point, viewport) => onAction({ type: 'tap', point, viewport, neighbors })}
    />
  );
}

function VertexHandle({ variant }: { variant: 'normal' | 'last' | 'selected' }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={[styles.handle, styles[variant]]} />
    </View>
  );
}

// Black with white is visible on imagery and in both color schemes.
const { ink: BLACK, background: WHITE } = PALETTES.light;

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  handle: { borderRadius: CORNER.pill, borderWidth: 3 },
  normal: { width: 18, height: 18, borderColor: BLACK, backgroundColor: WHITE },
  last: { width: 22, height: 22, borderColor: WHITE, backgroundColor: BLACK },
  selected: { width: 36, height: 36, borderWidth: 6, borderColor: BLACK, backgroundColor: WHITE },
});
