import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { MapMarker, MapScene } from '@/src/devices';
import type { Point } from '@/src/records/schemas/land';

import { buildPlanPaths } from './planPaths';
import {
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
/** Less than `PAN_MIN_DISTANCE`, so that a marker's drag activates before the map's pan. */
const DRAG_MIN_DISTANCE = 8;
const TAP_MAX_DURATION_MS = 1_500;
const NO_OFFSET: Pixel = { x: 0, y: 0 };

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

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(PAN_MIN_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onPress(unprojectPixel(viewport, { x, y }));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      onViewportChange((current) => panViewport(current, { x: changeX, y: changeY }));
    });
  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .runOnJS(true)
    .enabled(isInteractive)
    .onChange(({ scaleChange, focalX, focalY }) => {
      onViewportChange((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY }));
    });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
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
        {markers.map((marker) =>
          marker.onDragEnd ? (
            <DraggableMarker key={marker.key} marker={marker} viewport={viewport} />
          ) : (
            <View
              key={marker.key}
              aria-hidden
              style={[styles.passive, getMarkerFrame(marker, projectPoint(viewport, marker.point))]}
            >
              {marker.content}
            </View>
          ),
        )}
      </View>
    </GestureDetector>
  );
}

function getMarkerFrame({ width, height }: MapMarker, center: Pixel): ViewStyle {
  return { position: 'absolute', left: center.x - width / 2, top: center.y - height / 2, width, height };
}

function DraggableMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactNode {
  const [offset, setOffset] = useState(NO_OFFSET);
  const { x, y } = projectPoint(viewport, marker.point);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_MIN_DISTANCE)
    .maxPointers(1)
    .onUpdate(({ translationX, translationY }) => setOffset({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      if (!isSuccessful) return;
      marker.onDragEnd?.(unprojectPixel(viewport, { x: x + translationX, y: y + translationY }));
    })
    .onFinalize(() => setOffset(NO_OFFSET));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={getMarkerFrame(marker, { x: x + offset.x, y: y + offset.y })}>
        {marker.content}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
