import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore } from 'zustand/vanilla';

import { SIZE } from '@/constants/theme';
import type { MapMarker, MapScene } from '@/src/devices';
import type { Point } from '@/src/records/schemas/land';

import { buildPlanPaths } from './planPaths';
import {
  findNearestIndex,
  measureDistance,
  panViewport,
  projectPoint,
  unprojectPixel,
  zoomViewport,
  type Pixel,
  type Viewport,
} from './viewport';

interface Props extends MapScene {
  viewport: Viewport;
  isInteractive: boolean;
  /** Takes an updater, because several gesture events can arrive between two renders. */
  onViewportChange(update: (viewport: Viewport) => Viewport): void;
  onPress(point: Point): void;
}

const PAN_MIN_DISTANCE = 12;
const TAP_MAX_DURATION_MS = 1_500;
const DRAG_HIT_RADIUS = SIZE.touch / 2;

/** Draws a scene as SVG, without tiles. */
export function PlanMap({
  shapes,
  markers,
  viewport,
  isInteractive,
  onViewportChange,
  onPress,
}: Props): ReactNode {
  const { width, height } = viewport;
  const { pixelsPerUnit, paths } = buildPlanPaths(shapes, viewport);

  // Not React state, because a drag's events can all arrive before the next render.
  const [dragStore] = useState(() => createStore<{ marker?: MapMarker }>(() => ({})));

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(PAN_MIN_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onPress(unprojectPixel(viewport, { x, y }));
    });
  // One recognizer both pans and drags, so that the outcome depends only on where the touch began.
  const pan = Gesture.Pan()
    .withTestId('plan-pan')
    .runOnJS(true)
    .enabled(isInteractive)
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => dragStore.setState({ marker: findDraggableMarker(markers, viewport, { x, y }) }))
    .onStart(({ numberOfPointers }) => {
      // A pinch can begin with one finger on a marker.
      if (numberOfPointers > 1) dragStore.setState({ marker: undefined });
    })
    .onChange(({ x, y, numberOfPointers, changeX, changeY }) => {
      const { marker } = dragStore.getState();
      if (marker && numberOfPointers === 1) marker.onDrag?.(unprojectPixel(viewport, { x, y }));
      else onViewportChange((current) => panViewport(current, { x: changeX, y: changeY }));
    })
    .onEnd(({ x, y }) => dragStore.getState().marker?.onDragEnd?.(unprojectPixel(viewport, { x, y })))
    .onFinalize(() => dragStore.setState({ marker: undefined }));
  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .runOnJS(true)
    .enabled(isInteractive)
    .onChange(({ scaleChange, focalX, focalY }) => {
      onViewportChange((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY }));
    });

  return (
    <GestureDetector
      gesture={isInteractive ? Gesture.Race(Gesture.Simultaneous(pan, pinch), tap) : tap}
      touchAction={isInteractive ? 'none' : 'pan-y'}
    >
      <View
        accessible
        role="img"
        aria-label="Plan of the fields"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.passive}>
          <Svg
            width={width}
            height={height}
            viewBox={`0 0 ${width / pixelsPerUnit} ${height / pixelsPerUnit}`}
          >
            {paths.map(({ data, style }, index) => (
              <Path
                key={index}
                d={data}
                fill={style.fillColor}
                stroke={style.strokeColor}
                strokeWidth={style.strokeWidth / pixelsPerUnit}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
            ))}
          </Svg>
        </View>
        {markers.map((marker) => (
          <View key={marker.key} aria-hidden style={[styles.passive, getMarkerFrame(marker, viewport)]}>
            {marker.content}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

function getMarkerFrame({ point, width, height }: MapMarker, viewport: Viewport): ViewStyle {
  const { x, y } = projectPoint(viewport, point);
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function findDraggableMarker(
  markers: readonly MapMarker[],
  viewport: Viewport,
  pixel: Pixel,
): MapMarker | undefined {
  const draggableMarkers = markers.filter((marker) => marker.onDragEnd);
  const distances = draggableMarkers.map(({ point }) =>
    measureDistance(pixel, projectPoint(viewport, point)),
  );
  const index = findNearestIndex(distances, DRAG_HIT_RADIUS);
  return index === undefined ? undefined : draggableMarkers[index];
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
