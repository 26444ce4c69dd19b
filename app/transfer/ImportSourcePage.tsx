import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, FeatureButton, ListLine, Section, Sheet, TextBox, TextLink } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { formatRemainingRecords } from '@/src/ranch/import/undo';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { StackPage } from '../shared/StackPage';
import { TaskStatus } from './TaskStatus';
import type { ImportFlow } from './useImportFlow';

function RecentImports({ flow }: { flow: ImportFlow }): ReactNode {
  const ranch = useRanch();
  const entries = flow.history
    .map((entry) => ({ ...entry, summary: formatRemainingRecords(ranch, entry.batchId) }))
    .filter(({ summary }) => summary);
  if (entries.length === 0) return null;
  return (
    <Section title="Recent imports">
      {entries.map(({ batchId, fileName, date, summary }) => (
        <ListLine
          key={batchId}
          title={summary}
          detail={dotted(formatNearDay(date, ranch.today), fileName)}
          action={<TextLink label="Undo" onPress={() => flow.undoBatch(batchId)} />}
        />
      ))}
    </Section>
  );
}

export function ImportSourcePage({ flow }: { flow: ImportFlow }): ReactNode {
  const { runner, pastedText } = flow;
  const [isPasting, setPasting] = useState(false);

  function handlePreviewPress(): void {
    setPasting(false);
    void flow.openPastedText();
  }

  return (
    <StackPage
      title="Import"
      footer={(runner.runningTask || runner.errorMessage) && <TaskStatus runner={runner} />}
    >
      <FeatureButton
        icon="file-table-outline"
        label="Choose a file"
        detail="Excel (.xlsx), CSV or a scale’s file"
        onPress={flow.pickFile}
      />
      <ActionButton
        look="outline"
        icon="content-paste"
        label="Paste cells"
        onPress={() => setPasting(true)}
      />
      <RecentImports flow={flow} />
      <Section title="What you can bring in">
        <ListLine
          icon="cow"
          title="Animals"
          detail="A row each, under headings such as Tag, Sex, Born and Dam. A tag, name or EID is enough."
        />
        <ListLine icon="scale" title="Weights" detail="A tag or EID, a date and a weight on each row." />
        <ListLine
          icon="eye-check-outline"
          title="You check it first"
          detail="Nothing is saved until you say so, and you can undo the whole import. It needs no signal."
        />
      </Section>
      <Sheet
        visible={isPasting}
        title="Paste cells"
        onClose={() => setPasting(false)}
        footer={<ActionButton label="Preview" disabled={!pastedText.trim()} onPress={handlePreviewPress} />}
      >
        <TextBox
          label="Cells"
          hint="Copy the rows from your spreadsheet, with their headings."
          multiline
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          value={pastedText}
          onChange={flow.setPastedText}
          style={styles.cells}
        />
      </Sheet>
    </StackPage>
  );
}

const styles = StyleSheet.create({ cells: { height: 160 } });
