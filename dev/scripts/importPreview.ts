import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createDraft } from '@/dev/sample/draft';
import { summarizePreview, type PreviewSummary } from '@/dev/transfer/previewSummary';
import { openFile } from '@/src/ranch/import/files/importFile';
import { previewImport } from '@/src/ranch/import/preview';
import { dayOf } from '@/src/records/days';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--unit kg|lb] [--dates dmy|mdy]';

function parseArguments(): { filePath: string; unit?: string; dates?: string } {
  const options = { unit: { type: 'string' }, dates: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [file] = positionals;
  const areOptionsValid =
    [undefined, 'kg', 'lb'].includes(values.unit) && [undefined, 'dmy', 'mdy'].includes(values.dates);
  if (!file || positionals.length > 1 || !areOptionsValid) throw new Error(USAGE);
  // npm runs scripts from the project root, and passes the caller's directory as INIT_CWD.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '.', file), ...values };
}

async function previewFile(): Promise<PreviewSummary> {
  const { filePath, ...answers } = parseArguments();
  const { size } = await stat(filePath);
  const { sheet } = await openFile({ name: path.basename(filePath), size, bytes: () => readFile(filePath) });
  const { ranch } = createDraft({
    today: dayOf(Date.now()),
    units: answers.unit === 'lb' ? 'imperial' : 'metric',
  });
  return summarizePreview(await previewImport(ranch, sheet, answers));
}

previewFile()
  .catch((error: Error) => {
    process.exitCode = 1;
    return { kind: null, rows: [], problems: [{ line: 0, message: error.message }], questions: [] };
  })
  .then((summary) => console.log(JSON.stringify(summary, null, 2)));
