import { useState, type ReactNode } from 'react';

import { ActionButton, ListLine, OptionSheet, RecyclingList, Text, type Option } from '@/components';
import { truncateCell } from '@/src/ranch/import/cellText';
import { formatRecordCounts } from '@/src/ranch/import/counts';
import { assignColumn, IGNORED, type Column, type ColumnChoice } from '@/src/ranch/import/parsing/columns';
import { FIELD_NAMES, FIELDS } from '@/src/ranch/import/parsing/fields';
import type { ImportPreview } from '@/src/ranch/import/preview';
import { counted, dotted } from '@/src/records/text';

import { StackPage } from '../shared/StackPage';
import { ImportSummary } from './ImportSummary';
import { TaskStatus } from './TaskStatus';
import type { ImportFlow, ImportSession } from './useImportFlow';

const IGNORED_LABEL = 'Left out';

function listColumnOptions({ headerDate }: Column): Option<ColumnChoice>[] {
  const fields = FIELD_NAMES.filter((field) => field !== 'datedWeight' || headerDate);
  return [
    { value: IGNORED, label: IGNORED_LABEL },
    ...fields.map((value) => ({ value, label: FIELDS[value].label })),
  ];
}

function getSubmitLabel({ plan, questions }: ImportPreview): string {
  if (plan)
    return plan.writes.length > 0 ? `Import ${formatRecordCounts(plan.counts)}` : 'Nothing new to import';
  const unansweredCount = questions.filter(({ answer }) => answer === undefined).length;
  return unansweredCount > 0
    ? `Answer ${counted(unansweredCount, 'question')} first`
    : 'Choose the tag column first';
}

export function ImportReviewPage({ flow, session }: { flow: ImportFlow; session: ImportSession }): ReactNode {
  const { file, preview } = session;
  const [editedColumn, setEditedColumn] = useState<Column>();
  const footer = (
    <>
      <TaskStatus runner={flow.runner} />
      <ActionButton
        label={getSubmitLabel(preview)}
        disabled={!!flow.runner.runningTask || !preview.plan?.writes.length}
        onPress={() => flow.saveImport(session)}
      />
    </>
  );
  return (
    <StackPage title="Import" scroll={false} footer={footer}>
      <RecyclingList
        data={preview.columns}
        keyExtractor={({ index }) => String(index)}
        ListHeaderComponent={<ImportSummary flow={flow} session={session} />}
        renderItem={({ item: column }) => (
          <ListLine
            title={column.title}
            detail={dotted(...column.samples.map(truncateCell))}
            trailing={
              column.field ? <Text variant="label">{FIELDS[column.field].label}</Text> : IGNORED_LABEL
            }
            chevron
            onPress={() => setEditedColumn(column)}
          />
        )}
      />
      {editedColumn && (
        <OptionSheet
          visible
          title={`Read ${editedColumn.title} as`}
          options={listColumnOptions(editedColumn)}
          value={editedColumn.field ?? IGNORED}
          onChange={(choice) =>
            flow.changeAnswers(file, assignColumn(flow.answers, preview.columns, editedColumn.index, choice))
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </StackPage>
  );
}
