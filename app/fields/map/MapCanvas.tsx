import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { themedStyles, useColumnWidth, usePalette } from '@/components';
import { CORNER } from '@/constants/theme';
import type { MapScene } from '@/src/devices';
import { isSketchPoint, type Bounds } from '@/src/ranch/fields/geometry';
import type { UnitSystem } from '@/src/records/measures';
import type { Point } from '@/src/records/schemas/land';

import { MapButtons, ScaleBar } from './MapOverlays';
import { createPlanTheme, SATELLITE_THEME, type MapTheme } from './mapTheme';
import { PlanMap } from './PlanMap';
import { buildPositionMarker } from './positionMarker';
import { useBaseMap } from './useBaseMap';
import { usePosition } from './usePosition';
import {
  applyRegion,
  convertToRegion,
  fitBounds,
  getBoundsAround,
  getMetersPerPixel,
  zoomViewport,
  type Size,
  type Viewport,
} from './viewport';

interface Props {
  /** The area to fit. A change of value discards the user's pan and zoom. */
  focus: Bounds;
  units: UnitSystem;
  /** Makes a preview of this height, without pan or zoom, that can be placed in a scroll view. */
  previewHeight?: number;
  buildScene(viewport: Viewport, theme: MapTheme): MapScene;
  onPress(point: Point, viewport: Viewport): void;
}

export const POSITION_VIEW_RADIUS_METERS = 600;
const ZOOM_STEP = 2;

/** Owns the viewport, and draws one scene on either the tile map or the SVG plan. */
export function MapCanvas(props: Props): ReactNode {
  const styles = useStyles();
  // A preview fills the page's column, so it can be drawn without waiting for a layout pass.
  const columnWidth = useColumnWidth();
  const [size, setSize] = useState<Size | undefined>(
    props.previewHeight ? { width: columnWidth, height: props.previewHeight } : undefined,
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen is laid out at zero size.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return (
    <View
      testID="map"
      style={[styles.canvas, props.previewHeight ? { height: props.previewHeight } : styles.fill]}
      onLayout={handleLayout}
    >
      {size && <MapContent {...props} size={size} />}
    </View>
  );
}

type ViewportUpdate = (viewport: Viewport) => Viewport;

function useViewport(focus: Bounds, size: Size): [Viewport, (update: ViewportUpdate) => void] {
  const focusKey = JSON.stringify(focus);
  const [override, setOverride] = useState<{ focusKey: string; viewport: Viewport }>();
  const resolveViewport = (state: typeof override): Viewport =>
    state?.focusKey === focusKey ? { ...state.viewport, ...size } : fitBounds(focus, size);
  return [
    resolveViewport(override),
    (update) => setOverride((state) => ({ focusKey, viewport: update(resolveViewport(state)) })),
  ];
}

function MapContent({
  focus,
  units,
  previewHeight,
  buildScene,
  onPress,
  size,
}: Props & { size: Size }): ReactNode {
  const planTheme = createPlanTheme(usePalette());
  const baseMap = useBaseMap();
  const { isLocating, requestPosition } = usePosition();
  const [position, setPosition] = useState<Point>();
  const [viewport, updateViewport] = useViewport(focus, size);

  const isInteractive = previewHeight === undefined;
  const isSketch = isSketchPoint({ lat: focus.north, lng: focus.west });
  const TileMap = isSketch ? undefined : baseMap.TileMap;
  const toggleTiles = isSketch ? undefined : baseMap.toggleTiles;
  const { shapes, markers } = buildScene(viewport, TileMap ? SATELLITE_THEME : planTheme);
  const mapProps = {
    shapes,
    markers: position ? [buildPositionMarker(position), ...markers] : markers,
    isInteractive,
    onPress: (point: Point) => onPress(point, viewport),
  };

  async function showPosition(): Promise<void> {
    const result = await requestPosition();
    if (!result) return;
    setPosition({ lat: result.lat, lng: result.lng });
    updateViewport(() => fitBounds(getBoundsAround(result, POSITION_VIEW_RADIUS_METERS), size));
  }

  const zoomBy = (factor: number): void => updateViewport((current) => zoomViewport(current, factor));

  return (
    <>
      {TileMap ? (
        <TileMap
          {...mapProps}
          region={convertToRegion(viewport)}
          onRegionChange={(region) => updateViewport((current) => applyRegion(current, region))}
        />
      ) : (
        <PlanMap {...mapProps} viewport={viewport} onViewportChange={updateViewport} />
      )}
      <ScaleBar metersPerPixel={getMetersPerPixel(viewport)} units={units} isOverTiles={!!TileMap} />
      {isInteractive && (
        <>
          <MapButtons
            side="left"
            actions={[
              {
                icon: 'fit-to-screen-outline',
                label: 'Reset the view',
                onPress: () => updateViewport(() => fitBounds(focus, size)),
              },
              {
                icon: 'crosshairs-gps',
                label: 'Show where I am',
                disabled: isLocating,
                onPress: showPosition,
              },
              toggleTiles && {
                icon: TileMap ? 'map-outline' : 'satellite-variant',
                label: TileMap ? 'Plain view' : 'Satellite view',
                onPress: toggleTiles,
              },
            ]}
          />
          <MapButtons
            side="right"
            actions={[
              { icon: 'minus', label: 'Zoom out', onPress: () => zoomBy(1 / ZOOM_STEP) },
              { icon: 'plus', label: 'Zoom in', onPress: () => zoomBy(ZOOM_STEP) },
            ]}
          />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  canvas: { overflow: 'hidden', borderRadius: CORNER.tile, backgroundColor: palette.tile },
  fill: { flex: 1 },
}));
