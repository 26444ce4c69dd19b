import { useDevices } from '@/src/hooks/useDevices';
import type { Ranch } from '@/src/ranch/core';
import { CSV_TYPE } from '@/src/ranch/reports/csv';
import { printReport } from '@/src/ranch/reports/pdf';
import { reportCsv, type Report } from '@/src/ranch/reports/report';

import { useRequest } from '../shared/useRequest';

/** Short enough for any file system, in any script. */
const NAME_LENGTH = 58;

export function useReportSharing(
  ranch: Ranch,
  format: 'csv' | 'pdf',
): { busy: boolean; share(report: Report): Promise<void> } {
  const sheet = useDevices().share;
  const { busy, run } = useRequest();

  async function send(report: Report): Promise<void> {
    const words = [...`${report.title}, ${ranch.settings.name}`].slice(0, NAME_LENGTH).join('');
    const name = `${words}, ${ranch.today}.${format}`;
    if (format === 'pdf') await sheet.pdf({ name, ...(await printReport(ranch, report)) });
    else await sheet.file({ name, mimeType: CSV_TYPE, content: await reportCsv(ranch, report) });
  }

  function explain(cause: unknown): never {
    throw new Error('The file could not be shared. Check that the phone has room, and try again.', { cause });
  }

  return { busy, share: (report) => run(() => send(report).catch(explain)) };
}
