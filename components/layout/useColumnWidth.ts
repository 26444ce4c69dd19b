import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '@/constants/theme';

/** The expected width of a page's content, for drawing before the first layout event reports it. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, LAYOUT.column) - 2 * LAYOUT.gutter;
}
