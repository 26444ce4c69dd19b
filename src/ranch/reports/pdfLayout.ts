import { sum } from '@/src/records/numbers';

import type { Ranch } from '../core';
import { longestCells, type Report } from './report';

/** All lengths here are in points. */
export interface Paper {
  width: number;
  height: number;
}

export interface SheetPlan {
  paper: Paper;
  /** Inside the margins. */
  height: number;
  fontSize: number;
  /** In percent of the table. */
  widths: number[];
  /** How many letters fit on a line of each column. */
  letters: number[];
}

export const MARGIN = 36;
export const CELL_PADDING = 4;

const PAPERS = { imperial: { width: 612, height: 792 }, metric: { width: 595, height: 842 } };
const FONT_SIZE = 9;
/** A little over a digit's width, in ems, so that a page is never fuller than it was reckoned. */
const LETTER_WIDTH = 0.6;
/** Leaves room for a phone that prints larger than it is asked to. */
const PAGE_FILL = 0.95;
const WRAP_BEYOND = 22;

/** Upright while the columns fit, then on its side, then in smaller type. */
export function planSheet(ranch: Ranch, report: Report): SheetPlan {
  const longest = longestCells(report, ranch.measures.style).map(({ length }) => length);
  const needs = report.columns.map(({ title }, index) =>
    Math.max(Math.min(longest[index] ?? 0, WRAP_BEYOND), ...title.split(' ').map((word) => word.length + 1)),
  );
  const roomOn = ({ width }: Paper): number => width - 2 * MARGIN - 2 * CELL_PADDING * needs.length;
  const fittingSize = (paper: Paper): number => roomOn(paper) / sum(needs) / LETTER_WIDTH;

  const upright = PAPERS[ranch.settings.units];
  const paper =
    fittingSize(upright) >= FONT_SIZE - 1 ? upright : { width: upright.height, height: upright.width };
  const fontSize = Math.min(FONT_SIZE, fittingSize(paper));
  const letter = fontSize * LETTER_WIDTH;
  // Spare room goes to the columns that would wrap, and evenly when none would.
  const wants = needs.map((need, index) => Math.max((longest[index] ?? 0) - need, 1));
  const spare = Math.max(roomOn(paper) / letter - sum(needs), 0);
  const letters = needs.map((need, index) => need + (spare * (wants[index] ?? 0)) / sum(wants));
  return {
    paper,
    height: (paper.height - 2 * MARGIN) * PAGE_FILL,
    fontSize,
    widths: letters.map((count) => (100 * (count * letter + 2 * CELL_PADDING)) / (paper.width - 2 * MARGIN)),
    letters: letters.map((count) => Math.floor(count)),
  };
}

/** Wraps at whitespace, and splits any word longer than `maxLength`. Returns at least one line. */
export function wrapText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const linePattern = new RegExp(`\\S.{0,${maxLength - 1}}(?= |$)|\\S{${maxLength}}`, 'gu');
  return text.replace(/\s+/g, ' ').match(linePattern) ?? [''];
}

/** There is always a first page, which has less room than the others. */
export function paginate<Line extends { height: number }>(
  lines: readonly Line[],
  firstRoom: number,
  room: number,
): Line[][] {
  let page: Line[] = [];
  let left = firstRoom;
  const pages = [page];
  for (const line of lines) {
    if (line.height > left) {
      pages.push((page = []));
      left = room;
    }
    page.push(line);
    left -= line.height;
  }
  return pages;
}
