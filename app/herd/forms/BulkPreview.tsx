import { useState, type ReactNode } from 'react';

import { EarTag, ListLine, Notice, RecyclingList, Sheet } from '@/components';
import type { BulkRow } from '@/src/ranch/herd/bulkAdd';

const MOST_NAMED = 4;
const nameOf = (row: BulkRow | undefined): string | undefined => row?.tag ?? row?.externalId;

function named(rows: readonly BulkRow[]): string {
  if (rows.length <= MOST_NAMED) return rows.map(nameOf).join(', ');
  return `${nameOf(rows[0])}, ${nameOf(rows[1])} … ${nameOf(rows.at(-1))}`;
}

/** What a bulk add will do, in two lines that open onto every row. */
export function BulkPreview({ rows, problem }: { rows: readonly BulkRow[]; problem?: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const ready = rows.filter((row) => !row.problem);
  const skipped = rows.filter((row) => row.problem);
  const onPress = (): void => setOpen(true);
  if (problem) return <Notice alert message={problem} />;
  return (
    <>
      {ready.length > 0 && (
        <Notice
          icon="check"
          title={`${ready.length} to add:`}
          message={named(ready)}
          action={{ label: 'Preview', onPress }}
        />
      )}
      {skipped.length > 0 && (
        <Notice
          alert
          title={`${skipped.length} to skip:`}
          message={`${named(skipped)}. ${skipped[0]?.problem}`}
          action={{ label: 'See why', onPress }}
        />
      )}
      <Sheet tall visible={isOpen} title="Preview" onClose={() => setOpen(false)}>
        <RecyclingList
          tabIndex={0}
          data={[...skipped, ...ready]}
          renderItem={({ item }) => (
            <ListLine
              leading={<EarTag tag={item.tag} />}
              title={item.problem ? 'Skipped' : 'New'}
              detail={item.problem ?? item.externalId}
              alert={!!item.problem}
            />
          )}
        />
      </Sheet>
    </>
  );
}
