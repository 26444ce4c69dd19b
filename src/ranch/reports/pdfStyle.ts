import { CELL_PADDING, MARGIN, type SheetPlan } from './pdfLayout';

/** In points: the room that each part of a page is given. */
export const HEIGHT = {
  header: 48,
  figures: 60,
  fact: 40,
  chart: 112,
  bar: 56,
  line: 11,
  rowPadding: 6,
  longTextPadding: 2,
  footer: 48,
};

// Bars are borders, because printing leaves backgrounds out.
export function printStyle({ paper, fontSize }: SheetPlan, factsAcross: number): string {
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: ${MARGIN}pt; }
* { box-sizing: border-box; margin: 0; }
body { font: 9pt/${HEIGHT.line}pt Helvetica, Arial, sans-serif; color: #0a0a0a; overflow-wrap: anywhere; }
section + section { page-break-before: always; }
header { min-height: ${HEIGHT.header}pt; display: flex; flex-wrap: wrap; align-content: flex-start; align-items: baseline; }
h1 { flex: 1; font-size: 17pt; line-height: 22pt; }
header b { max-width: 50%; font-size: 11pt; }
header p { width: 100%; }
header p, dt, small, figcaption, footer { color: #525252; }
dd { font-weight: bold; }
.figures { display: flex; gap: 8pt; height: ${HEIGHT.figures}pt; padding-bottom: 12pt; }
.figures div { flex: 1; padding: 7pt 10pt; border: 0.75pt solid #d4d4d4; border-radius: 8pt; }
.figures dd { font-size: 16pt; line-height: 22pt; }
.figures small { font-size: 9pt; }
.facts { display: grid; grid-template-columns: repeat(${factsAcross}, 1fr); gap: 6pt 12pt; padding-bottom: 12pt; }
figure { height: ${HEIGHT.chart}pt; }
.bars { display: flex; gap: 6pt; align-items: flex-end; padding-top: 6pt; text-align: center; }
.bars div { flex: 1; max-width: 60pt; }
.bars i { display: block; margin: 2pt 0; border-top: solid #0a0a0a; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${fontSize.toFixed(2)}pt; }
th, td { padding: 2.5pt ${CELL_PADDING}pt; text-align: left; vertical-align: top; }
th { vertical-align: bottom; border-bottom: 0.75pt solid #0a0a0a; }
td { border-top: 0.75pt solid #e5e5e5; }
td.long-text { padding-top: 0; padding-bottom: ${HEIGHT.longTextPadding}pt; border: 0; color: #525252; }
tr { page-break-inside: avoid; }
tfoot td { font-weight: bold; border-color: #0a0a0a; }
.n { text-align: right; }
footer { display: flex; gap: 24pt; padding-top: 8pt; font-size: 7.5pt; line-height: 9pt; }
footer p { flex: 1; }`;
}
