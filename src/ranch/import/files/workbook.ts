import type { ProgressCallback } from '@/src/ranch/core/slices';

import { ImportFileError, type SheetRow, type SheetSource } from './sheet';
import {
  createSharedStringHandler,
  createWorksheetHandler,
  type CellContext,
  type NumberFormat,
} from './worksheet';
import { decodeEntities, getLocalName, parseXmlEntry } from './xml';
import type { ZipEntries, ZipEntry } from './zip';

export const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';

const RELATIONSHIPS_ENTRY_NAME = 'xl/_rels/workbook.xml.rels';
const DAYS_FROM_1900_TO_1904 = 1_462;
/** The ids of the built-in date and time formats, East Asian ones included (ECMA-376 part 1, 18.8.30). */
const BUILT_IN_DATE_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
/** Quoted text, escaped and padding characters, colors and locales. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[[^[\]]*\]/g;

interface Relationship {
  /** The last segment of the type's URI, such as `worksheet` or `styles`. */
  type: string;
  entry: ZipEntry | undefined;
}

async function readRelationships(entries: ZipEntries): Promise<Map<string | undefined, Relationship>> {
  const relationships = new Map<string | undefined, Relationship>();
  await parseXmlEntry(entries.get(RELATIONSHIPS_ENTRY_NAME), {
    onOpenTag(name, getAttributes) {
      if (name !== 'Relationship') return;
      const { Id: id, Type: typeUri = '', Target: target = '' } = getAttributes();
      relationships.set(id, {
        type: typeUri.slice(typeUri.lastIndexOf('/') + 1),
        entry: entries.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`),
      });
    },
  });
  return relationships;
}

function parseNumberFormat(id: string, code: string | undefined): NumberFormat {
  if (code === undefined) return { isDate: BUILT_IN_DATE_ID.test(id), paddingWidth: 0 };
  return {
    isDate: /[dhmy]/i.test(code.replace(FORMAT_LITERAL, '')),
    paddingWidth: /^0{2,20}$/.test(code) ? code.length : 0,
  };
}

async function readNumberFormats(entry: ZipEntry | undefined): Promise<NumberFormat[]> {
  const codesById = new Map<string, string>();
  const formats: NumberFormat[] = [];
  let section: string | undefined;
  await parseXmlEntry(entry, {
    onOpenTag(name, getAttributes) {
      if (name === 'numFmts' || name === 'cellXfs') section = name;
      if (!section) return;
      const { numFmtId: id = '0', formatCode = '' } = getAttributes();
      if (name === 'numFmt') codesById.set(id, decodeEntities(formatCode));
      if (name === 'xf') formats.push(parseNumberFormat(id, codesById.get(id)));
    },
    onCloseTag(name) {
      if (name === section) section = undefined;
    },
  });
  return formats;
}

/** Lists the worksheets of an .xlsx file. Each is parsed only when it is read. */
export async function readWorkbook(
  entries: ZipEntries,
  onProgress: ProgressCallback,
): Promise<SheetSource[]> {
  const relationships = await readRelationships(entries);
  const findEntry = (type: string): ZipEntry | undefined =>
    [...relationships.values()].find((each) => each.type === type)?.entry ?? entries.get(`xl/${type}.xml`);
  const sharedStrings: string[] = [];
  await parseXmlEntry(findEntry('sharedStrings'), createSharedStringHandler(sharedStrings), onProgress);
  const numberFormats = await readNumberFormats(findEntry('styles'));
  const context: CellContext = { sharedStrings, numberFormats, serialOffset: 0 };

  const sources: SheetSource[] = [];
  await parseXmlEntry(entries.get(WORKBOOK_ENTRY_NAME), {
    onOpenTag(name, getAttributes) {
      const attributes = getAttributes();
      if (name === 'workbookPr' && ['1', 'true'].includes(attributes.date1904 ?? '')) {
        context.serialOffset = DAYS_FROM_1900_TO_1904;
      }
      if (name !== 'sheet') return;
      const [, relationshipId] = Object.entries(attributes).find(([key]) => getLocalName(key) === 'id') ?? [];
      const { type, entry } = relationships.get(relationshipId) ?? {};
      if (!entry) throw new ImportFileError('corrupt');
      if (type !== 'worksheet') return;
      sources.push({
        name: decodeEntities(attributes.name ?? ''),
        async readSheet(onSheetProgress) {
          const rows: SheetRow[] = [];
          await parseXmlEntry(entry, createWorksheetHandler(rows, context), onSheetProgress);
          return { rows };
        },
      });
    },
  });
  return sources;
}
