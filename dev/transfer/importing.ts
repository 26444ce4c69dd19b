import { strToU8 } from 'fflate';

import type { Draft } from '@/dev/sample/draft';
import { propose, type Ranch } from '@/src/ranch/core';
import { concatenateBytes } from '@/src/ranch/core/chunks';
import { exportRanch } from '@/src/ranch/export/exportRanch';
import { openFile, type ImportFile } from '@/src/ranch/import/files/importFile';
import { previewImport, type ImportPreview } from '@/src/ranch/import/preview';
import type { Answers } from '@/src/ranch/import/questions';

export type FileContent = string | Uint8Array;

export function openContent(content: FileContent): Promise<ImportFile> {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return openFile({ name: 'herd', size: bytes.length, bytes: async () => bytes });
}

export async function previewContent(
  draft: Draft,
  content: FileContent,
  answers: Answers = {},
): Promise<ImportPreview> {
  return previewImport(draft.ranch, (await openContent(content)).sheet, answers);
}

export function savePreview(draft: Draft, { plan, questions }: ImportPreview): void {
  if (!plan) throw new Error(`The preview has no plan. Questions: ${JSON.stringify(questions)}`);
  // `propose` validates every write again, as the security rules will.
  draft.save(propose(draft.ranch, { label: 'Import', writes: plan.writes }));
}

export async function importContent(
  draft: Draft,
  content: FileContent,
  answers: Answers = {},
): Promise<ImportPreview> {
  const preview = await previewContent(draft, content, answers);
  savePreview(draft, preview);
  return preview;
}

export async function exportToBytes(
  ranch: Ranch,
  photoFiles: Record<string, Uint8Array> = {},
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await exportRanch(ranch, {
    readPhoto: async (name) => photoFiles[name],
    appendChunk: (chunk) => chunks.push(chunk),
  });
  return concatenateBytes(chunks);
}
