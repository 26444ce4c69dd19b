import { PALETTES, type Palette } from '@/constants/theme';
import type { MapShapeStyle } from '@/src/devices';

export interface MapTheme {
  resting: MapShapeStyle;
  grazed: MapShapeStyle;
  /** Other fields, while a boundary is being drawn. */
  neighbor: MapShapeStyle;
  boundary: MapShapeStyle;
  invalidBoundary: MapShapeStyle;
  labelColor: string;
  grazedLabelColor: string;
  labelBackground: string;
}

function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function createPlanTheme({ ink, background, comparison, alert }: Palette): MapTheme {
  return {
    resting: { fillColor: background, strokeColor: ink, strokeWidth: 1.5 },
    grazed: { fillColor: applyOpacity(ink, 0.82), strokeColor: ink, strokeWidth: 1.5 },
    neighbor: { fillColor: background, strokeColor: comparison, strokeWidth: 1 },
    boundary: { fillColor: applyOpacity(ink, 0.14), strokeColor: ink, strokeWidth: 3 },
    invalidBoundary: { fillColor: applyOpacity(alert, 0.14), strokeColor: alert, strokeWidth: 3 },
    labelColor: ink,
    grazedLabelColor: background,
    labelBackground: 'transparent',
  };
}

/** Satellite imagery is dark in both color schemes. */
function createSatelliteTheme(): MapTheme {
  const { ink, background } = PALETTES.dark;
  const unfilled = { fillColor: applyOpacity(background, 0.05), strokeColor: ink };
  return {
    ...createPlanTheme(PALETTES.dark),
    resting: { ...unfilled, strokeWidth: 2 },
    grazed: { fillColor: applyOpacity(ink, 0.45), strokeColor: ink, strokeWidth: 2 },
    neighbor: { ...unfilled, strokeWidth: 1 },
    grazedLabelColor: ink,
    labelBackground: applyOpacity(background, 0.7),
  };
}

export const SATELLITE_THEME = createSatelliteTheme();
