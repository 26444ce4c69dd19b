import { useState, type ReactNode } from 'react';

import { ActionButton, Notice, ResultsBox } from '@/components';
import { formatRecordCounts } from '@/src/ranch/import/counts';
import type { RowCategory } from '@/src/ranch/import/preview';

import { useNavigator } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { RowFindings } from './RowFindings';
import { RowSheet } from './RowList';
import { TaskStatus } from './TaskStatus';
import type { ImportFlow, ImportSession } from './useImportFlow';

export function ImportResultPage({ flow, session }: { flow: ImportFlow; session: ImportSession }): ReactNode {
  const navigator = useNavigator();
  const [openCategory, setOpenCategory] = useState<RowCategory>();
  const { file, preview, ranch } = session;
  if (!preview.plan) return null;
  const { batchId, counts } = preview.plan;
  const formatCount = ranch.measures.number.figure;
  const nextSheet = file.sources[file.sheetIndex + 1];
  const isBusy = !!flow.runner.runningTask;
  const footer = (
    <>
      <TaskStatus runner={flow.runner} />
      {nextSheet && (
        <ActionButton
          label={`Next: ${nextSheet.name}`}
          disabled={isBusy}
          onPress={() => flow.changeSheet(file, file.sheetIndex + 1)}
        />
      )}
      <ActionButton
        look={nextSheet ? 'outline' : 'solid'}
        label="See the herd"
        disabled={isBusy}
        onPress={() => navigator.popTo('Tabs', { screen: 'Herd' })}
      />
    </>
  );
  return (
    <StackPage title="Imported" footer={footer}>
      <Notice
        icon="check"
        title={`${formatRecordCounts(counts)} imported.`}
        message="Saved on this phone, and sent when there is signal."
      />
      <ResultsBox
        lines={[
          { label: 'New animals', value: formatCount(counts.animals) },
          { label: 'New weights', value: formatCount(counts.weights) },
          { label: 'New groups', value: formatCount(counts.groups) },
          { label: 'Rows already here', value: formatCount(preview.rowsByCategory.existing.length) },
        ]}
      />
      <ActionButton
        look="outline"
        icon="undo"
        label="Undo this import"
        disabled={isBusy}
        onPress={() => flow.undoBatch(batchId)}
      />
      <ActionButton
        look="outline"
        icon="file-table-outline"
        label="Import another file"
        disabled={isBusy}
        onPress={flow.closeFile}
      />
      <RowFindings preview={preview} onShowCategory={setOpenCategory} />
      <RowSheet preview={preview} category={openCategory} onClose={() => setOpenCategory(undefined)} />
    </StackPage>
  );
}
