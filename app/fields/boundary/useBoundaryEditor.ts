import { useEffect, useReducer, useState } from 'react';

import { useFeedback } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import {
  calculateDistanceMeters,
  getBounds,
  getCombinedBounds,
  isSketch,
  SKETCH_ORIGIN,
  type Bounds,
  type Polygon,
} from '@/src/ranch/fields/geometry';
import type { UnitSystem } from '@/src/records/measures';

import { POSITION_VIEW_RADIUS_METERS } from '../map/MapCanvas';
import { DISTANCE_UNITS } from '../map/scale';
import { useBaseMap } from '../map/useBaseMap';
import { usePosition, type Position } from '../map/usePosition';
import { getBoundsAround } from '../map/viewport';
import { reduceDrawing, type Drawing, type DrawingAction } from './drawing';

interface BoundaryEditor {
  drawing: Drawing;
  focus: Bounds;
  /** True while the map is waiting for the position that it will open at. */
  isAwaitingFocus: boolean;
  isLocating: boolean;
  applyAction(action: DrawingAction): void;
  placePointAtPosition(): Promise<void>;
}

const SKETCH_BOUNDS = getBoundsAround(SKETCH_ORIGIN, POSITION_VIEW_RADIUS_METERS);
const NORTH_AMERICA_BOUNDS: Bounds = { south: 25, north: 55, west: -125, east: -70 };
const MAX_UNCONFIRMED_ERROR_METERS = 25;
/** A closer position is GPS jitter, which could add a self-intersection too small to see. */
const MIN_POINT_SPACING_METERS = 3;
const MARGIN_FRACTION = 0.2;
/** About 50 m. */
const MIN_MARGIN_DEGREES = 0.0005;

function addMargin({ south, north, west, east }: Bounds): Bounds {
  const margin = Math.max(MIN_MARGIN_DEGREES, MARGIN_FRACTION * Math.max(north - south, east - west));
  return { south: south - margin, north: north + margin, west: west - margin, east: east + margin };
}

/** Holds the drawing, and focuses the map on `initialPoints`, else `neighbors`, else the device's position. */
export function useBoundaryEditor(
  initialPoints: Polygon,
  neighbors: readonly Polygon[],
  units: UnitSystem,
): BoundaryEditor {
  const { location, haptics } = useDevices();
  const { ask, toast } = useFeedback();
  const { TileMap } = useBaseMap();
  const { isLocating, requestPosition } = usePosition();
  const [drawing, dispatch] = useReducer(reduceDrawing, { points: initialPoints, undoStack: [] });
  const [fixedFocus, setFixedFocus] = useState(() => {
    const polygons =
      initialPoints.length > 0 ? [initialPoints] : neighbors.filter((polygon) => !isSketch(polygon));
    const bounds = getCombinedBounds(polygons);
    return bounds && addMargin(bounds);
  });
  const [isAwaitingFocus, setAwaitingFocus] = useState(!fixedFocus);

  useEffect(() => {
    if (!isAwaitingFocus) return;
    void location.current().then((result) => {
      setAwaitingFocus(false);
      if (result.status !== 'found') return;
      setFixedFocus((current) => current ?? getBoundsAround(result, POSITION_VIEW_RADIUS_METERS));
    });
  }, [isAwaitingFocus, location]);

  const sketchBounds = getCombinedBounds(neighbors);
  const planFocus = sketchBounds ? addMargin(sketchBounds) : SKETCH_BOUNDS;
  const focus = fixedFocus ?? (TileMap ? NORTH_AMERICA_BOUNDS : planFocus);

  function applyAction(action: DrawingAction): void {
    // Once drawing starts, neither a late position nor a change of connection may move the map.
    setFixedFocus(focus);
    dispatch(action);
  }

  async function confirmAccuracy({ accuracyMetres = 0 }: Position): Promise<boolean> {
    if (accuracyMetres <= MAX_UNCONFIRMED_ERROR_METERS) return true;
    const [{ unit, meters }] = DISTANCE_UNITS[units];
    return ask({
      title: `This could be ${Math.round(accuracyMetres / meters)} ${unit} off`,
      message: 'The phone isn’t sure where you are. Wait a moment under open sky, and try again.',
      confirm: 'Use it anyway',
    });
  }

  async function placePointAtPosition(): Promise<void> {
    const position = await requestPosition();
    if (!position || !(await confirmAccuracy(position))) return;
    const point = { lat: position.lat, lng: position.lng };
    if (drawing.points.some((vertex) => calculateDistanceMeters(vertex, point) < MIN_POINT_SPACING_METERS)) {
      toast({ message: 'There is already a point here.' });
      return;
    }
    dispatch({ type: 'place', point });
    setFixedFocus(addMargin(getBounds([...drawing.points, point])));
    haptics.tick();
  }

  return {
    drawing,
    focus,
    isAwaitingFocus: isAwaitingFocus && !fixedFocus,
    isLocating,
    applyAction,
    placePointAtPosition,
  };
}
