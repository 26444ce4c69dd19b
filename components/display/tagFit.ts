import { TAG_SIDE } from '@/constants/tagOutline';

const LARGEST_TYPE = 18;
const SMALLEST_TYPE = 11;
const MARGINS = 10;

/** Poppins SemiBold's widths in ems, rounded up, so that a tag is sized without a layout pass. */
function emWidth(character: string): number {
  if ('1Iijl .,:'.includes(character)) return 0.4;
  if ('023456789-/'.includes(character)) return 0.66;
  return 'MWmw@%#&'.includes(character) || character > '\u024F' ? 1.06 : 0.78;
}

/** How a tag's text fits its badge: the type shrinks first, and then the badge widens. */
export function fitTag(tag: string): { fontSize: number; width: number } {
  let ems = 0;
  for (const character of tag) ems += emWidth(character);
  const fitting = Math.floor((TAG_SIDE - MARGINS) / ems);
  const fontSize = Math.max(SMALLEST_TYPE, Math.min(LARGEST_TYPE, fitting));
  return { fontSize, width: Math.max(TAG_SIDE, Math.ceil(ems * fontSize) + MARGINS) };
}
