import { roundTo } from '@/src/records/numbers';
import type { Point } from '@/src/records/schemas/land';

export const POSITION_FORMAT_ERROR = 'Enter latitude, then longitude, as in 45.80, -108.50.';

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)°?\s*`;
const POSITION_PATTERN = new RegExp(String.raw`^\(?${DEGREES}([NS])?[\s,;]+${DEGREES}([EW])?\)?$`);
/** In "45,8" and "45,8,108", a comma could be the separator or a decimal mark. */
const AMBIGUOUS_COMMAS = /^[-+]?\d+,\d+$|,\d+,\d/;
/** About 1 m. */
const DECIMALS = 5;

function parseDegrees(text: string, hemisphere: string | undefined): number {
  const degrees = roundTo(Number(text.replace(',', '.')), DECIMALS);
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

/** Parses decimal degrees, signed or with hemisphere letters. Returns undefined for any other text. */
export function parsePosition(text: string): Point | undefined {
  const normalized = text.trim().toUpperCase().replaceAll('−', '-');
  const [, latText, latHemisphere, lngText, lngHemisphere] = POSITION_PATTERN.exec(normalized) ?? [];
  if (!latText || !lngText || AMBIGUOUS_COMMAS.test(normalized)) return undefined;
  const lat = parseDegrees(latText, latHemisphere);
  const lng = parseDegrees(lngText, lngHemisphere);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function formatPosition(position: Point | undefined): string {
  return position ? `${roundTo(position.lat, DECIMALS)}, ${roundTo(position.lng, DECIMALS)}` : '';
}
