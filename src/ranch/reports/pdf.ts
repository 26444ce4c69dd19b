import { formatDay } from '@/src/records/days';
import { formatNumber, sum, type NumberStyle } from '@/src/records/numbers';

import { memoizeByValue, type Ranch } from '../core';
import { mapInSlices } from '../core/slices';
import type { Cell } from './csv';
import { paginate, planSheet, wrapText, type Paper, type SheetPlan } from './pdfLayout';
import { HEIGHT, printStyle } from './pdfStyle';
import { cellText, type Chart, type Figure, type Report } from './report';

const FACTS_ACROSS = 3;

interface TableRow {
  html: string;
  /** Estimated, in points. */
  height: number;
}

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function figureList(kind: 'figures' | 'facts', figures: readonly Figure[]): string {
  const items = figures.map(
    ({ label, value, unit = '' }) =>
      `<div><dt>${escaped(label)}</dt><dd>${escaped(value)} <small>${escaped(unit)}</small></dd></div>`,
  );
  return items.length > 0 ? `<dl class="${kind}">${items.join('')}</dl>` : '';
}

function renderChart({ title, columns }: Chart, style: NumberStyle): string {
  const maxValue = Math.max(...columns.map(({ value }) => value)) || 1;
  const bars = columns.map(
    ({ label, value }) =>
      `<div>${formatNumber(value, style, 0)}<i style="border-top-width:${(HEIGHT.bar * value) / maxValue}pt"></i>${escaped(label)}</div>`,
  );
  return `<figure><figcaption>${escaped(title)}</figcaption><div class="bars">${bars.join('')}</div></figure>`;
}

/** One table row per wrapped line, so that text of any length can break across pages. */
function renderLongText({ columns }: Report, cells: readonly Cell[], sheet: SheetPlan): TableRow[] {
  return columns
    .flatMap(({ title, isLongText }, index) =>
      isLongText && cells[index] ? wrapText(`${title}: ${cells[index]}`, sum(sheet.letters)) : [],
    )
    .map((text) => ({
      html: `<tr><td class="long-text" colspan="${sheet.letters.length}">${escaped(text)}</td></tr>`,
      height: HEIGHT.line + HEIGHT.longTextPadding,
    }));
}

/** One table for each page, because iOS does not repeat a table's heading when it breaks one itself. */
export async function printReport(ranch: Ranch, report: Report): Promise<{ html: string; page: Paper }> {
  const { title, subtitle, figures, facts = [], chart, rows, totals, note = '' } = report;
  const columns = report.columns.filter(({ isLongText }) => !isLongText);
  const { style } = ranch.measures;
  const sheet = planSheet(ranch, { ...report, columns });

  const renderRow = (tag: 'td' | 'th', texts: readonly string[]): TableRow => {
    const cells = texts.map(
      (text, index) => `<${tag}${columns[index]?.decimals ? ' class="n"' : ''}>${escaped(text)}</${tag}>`,
    );
    const lineCount = Math.max(
      ...texts.map((text, index) => wrapText(text, sheet.letters[index] ?? 1).length),
    );
    return { html: `<tr>${cells.join('')}</tr>`, height: lineCount * HEIGHT.line + HEIGHT.rowPadding };
  };
  // Thousands of rows share a few dates and products, so each value is formatted once.
  const formatters = columns.map((column) => memoizeByValue((cell: Cell) => cellText(cell, column, style)));
  const heading = renderRow(
    'th',
    columns.map((column) => column.title),
  );
  const footing =
    totals &&
    renderRow(
      'td',
      formatters.map((format, index) => format(totals[index] ?? '')),
    );
  const body = await mapInSlices(rows, ({ cells }) => [
    renderRow(
      'td',
      formatters.map((format, index) => format(cells[index])),
    ),
    ...renderLongText(report, cells, sheet),
  ]);

  const availableHeight =
    sheet.height - sum([HEIGHT.header, heading.height, footing?.height ?? 0, HEIGHT.footer]);
  const summary =
    figureList('figures', figures) + figureList('facts', facts) + (chart ? renderChart(chart, style) : '');
  const summaryHeight =
    HEIGHT.figures + Math.ceil(facts.length / FACTS_ACROSS) * HEIGHT.fact + (chart ? HEIGHT.chart : 0);
  const pages = paginate(body.flat(), availableHeight - summaryHeight, availableHeight);

  const widths = sheet.widths.map((width) => `<col style="width:${width.toFixed(2)}%">`).join('');
  const sections = pages.map(
    (lines, index) => `<section>
<header><h1>${escaped(title)}</h1><b>${escaped(ranch.settings.name)}</b><p>${escaped(subtitle)}</p></header>
${index === 0 ? summary : ''}
<table><colgroup>${widths}</colgroup><thead>${heading.html}</thead>
<tbody>${lines.map(({ html }) => html).join('')}</tbody><tfoot>${footing?.html ?? ''}</tfoot></table>
<footer><p>${escaped(note)}${totals && pages.length > 1 ? ' The last line covers all pages.' : ''}</p>
<span>Printed ${formatDay(ranch.today)} · Page ${index + 1} of ${pages.length}</span></footer>
</section>`,
  );
  const head = `<meta charset="utf-8"><title>${escaped(title)}</title><style>${printStyle(sheet, FACTS_ACROSS)}</style>`;
  return {
    html: `<!doctype html><html lang="en"><head>${head}</head><body>${sections.join('')}</body></html>`,
    page: sheet.paper,
  };
}
