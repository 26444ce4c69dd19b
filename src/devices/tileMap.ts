import type { ComponentType, ReactElement } from 'react';

import type { Point } from '@/src/records/schemas/land';

/** The visible area. The deltas are its full height and width, in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapShapeStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** A polygon, or a line if `points` has two elements. Later shapes are drawn on top. */
export interface MapShape {
  key: string;
  points: readonly Point[];
  style: MapShapeStyle;
}

/** A view of `width` × `height`, centered on `point`. */
export interface MapMarker {
  /** Must change with the marker's appearance, because Android caches a marker as a bitmap. */
  key: string;
  point: Point;
  width: number;
  height: number;
  content: ReactElement;
  /** Makes the marker draggable. */
  onDragEnd?(point: Point): void;
  /** Called during a drag on the SVG plan only. A native map moves its marker itself. */
  onDrag?(point: Point): void;
}

export interface MapScene {
  shapes: readonly MapShape[];
  markers: readonly MapMarker[];
}

export interface TileMapProps extends MapScene {
  region: MapRegion;
  /** Enables pan and zoom. Presses are reported either way. */
  isInteractive: boolean;
  onRegionChange(region: MapRegion): void;
  /** A press on a marker reports the marker's `point`. */
  onPress(point: Point): void;
}

/** Draws a scene over satellite imagery, filling its parent. */
export type TileMap = ComponentType<TileMapProps>;
