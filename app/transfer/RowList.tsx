import type { ReactNode } from 'react';

import { EarTag, EmptyState, ListLine, RecyclingList, Sheet } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { bornWhen } from '@/src/ranch/herd/checks';
import { classWord, STATUS_WORDS } from '@/src/ranch/herd/words';
import { truncateCell } from '@/src/ranch/import/cellText';
import { getRowLabel, type ImportRow } from '@/src/ranch/import/importRow';
import type { ImportPreview, RowCategory } from '@/src/ranch/import/preview';
import { formatDay } from '@/src/records/days';
import { counted, dotted } from '@/src/records/text';

export const CATEGORY_LABELS: Record<RowCategory, string> = {
  new: 'New rows',
  existing: 'Already here',
  problem: 'Problems',
  warning: 'Worth a look',
};

function formatWeights({ measures, today }: Ranch, { weights }: ImportRow): string | undefined {
  if (weights.length > 1) return counted(weights.length, 'weight');
  const [weight] = weights;
  return weight?.date && `${measures.weight.format(weight.weightKg)} on ${formatDay(weight.date, today)}`;
}

export function RowLine({
  ranch,
  row,
  category,
}: {
  ranch: Ranch;
  row: ImportRow;
  category: RowCategory;
}): ReactNode {
  const lineLabel = `Line ${row.source.line}`;
  if (!row.result || category === 'warning') {
    return (
      <ListLine
        title={dotted(lineLabel, truncateCell(getRowLabel(row)))}
        detail={row.problem ?? row.warnings.join(' ')}
        alert={!!row.problem}
      />
    );
  }
  const { animal } = row.result;
  return (
    <ListLine
      leading={<EarTag tag={animal.tag} />}
      title={dotted(
        animal.name,
        classWord(animal),
        animal.status !== 'active' && STATUS_WORDS[animal.status],
      )}
      detail={dotted(
        lineLabel,
        !animal.tag && animal.externalId,
        row.birthDate && `Born ${bornWhen(row)}`,
        row.dam && `Dam ${truncateCell(row.dam)}`,
        formatWeights(ranch, row),
      )}
    />
  );
}

interface RowSheetProps {
  preview: ImportPreview;
  /** Undefined hides the sheet. */
  category: RowCategory | undefined;
  onClose(): void;
}

export function RowSheet({ preview, category, onClose }: RowSheetProps): ReactNode {
  const ranch = useRanch();
  if (!category) return null;
  return (
    <Sheet tall visible title={CATEGORY_LABELS[category]} onClose={onClose}>
      <RecyclingList
        tabIndex={0}
        data={preview.rowsByCategory[category]}
        renderItem={({ item }) => <RowLine ranch={ranch} row={item} category={category} />}
        ListEmptyComponent={<EmptyState icon="check" title="None in this file" />}
      />
    </Sheet>
  );
}
