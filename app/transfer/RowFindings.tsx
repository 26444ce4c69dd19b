import type { ReactNode } from 'react';

import { ActionButton, Section } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanch } from '@/src/hooks/useRanch';
import { writeProblemRowsCsv, type ImportPreview, type RowCategory } from '@/src/ranch/import/preview';
import { CSV_TYPE } from '@/src/ranch/reports/csv';
import { counted } from '@/src/records/text';

import { useRequest } from '../shared/useRequest';
import { RowLine } from './RowList';
import { translateShareError } from './shareError';

const INLINE_ROW_COUNT = 3;

interface Props {
  preview: ImportPreview;
  onShowCategory(category: RowCategory): void;
}

function CategorySection({
  preview,
  category,
  title,
  onShowCategory,
}: Props & { category: RowCategory; title: string }): ReactNode {
  const ranch = useRanch();
  const rows = preview.rowsByCategory[category];
  if (rows.length === 0) return null;
  const action = { label: 'See all', onPress: () => onShowCategory(category) };
  return (
    <Section
      title={`${counted(rows.length, 'row')} ${title}`}
      action={rows.length > INLINE_ROW_COUNT ? action : undefined}
    >
      {rows.slice(0, INLINE_ROW_COUNT).map((row) => (
        <RowLine key={row.source.line} ranch={ranch} row={row} category={category} />
      ))}
    </Section>
  );
}

/** The first problems and warnings, with links to the rest. */
export function RowFindings(props: Props): ReactNode {
  const ranch = useRanch();
  const { share } = useDevices();
  const { busy, run } = useRequest();

  async function shareProblemRows(): Promise<void> {
    const content = await writeProblemRowsCsv(ranch, props.preview);
    await share
      .file({ name: `Problem rows, ${ranch.today}.csv`, mimeType: CSV_TYPE, content })
      .catch(translateShareError);
  }

  return (
    <>
      <CategorySection {...props} category="problem" title="left out" />
      {props.preview.rowsByCategory.problem.length > 0 && (
        <ActionButton
          look="outline"
          icon="share-variant-outline"
          label="Share the problem rows"
          busy={busy}
          onPress={() => run(shareProblemRows)}
        />
      )}
      <CategorySection {...props} category="warning" title="worth a look" />
    </>
  );
}
