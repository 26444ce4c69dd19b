import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureStrip, FigureTile, ListLine, Notice, OptionBox, SectionHeading, TextLink } from '@/components';
import { LAYOUT } from '@/constants/theme';
import type { RowCategory } from '@/src/ranch/import/preview';
import type { ImportQuestion } from '@/src/ranch/import/questions';
import { counted } from '@/src/records/text';

import { QuestionField } from './QuestionField';
import { RowFindings } from './RowFindings';
import { CATEGORY_LABELS, RowSheet } from './RowList';
import type { ImportFlow, ImportSession } from './useImportFlow';

const COUNTED_CATEGORIES = ['new', 'existing', 'problem'] as const;

/** The review page's content above the column list. */
export function ImportSummary({ flow, session }: { flow: ImportFlow; session: ImportSession }): ReactNode {
  const { file, preview, ranch } = session;
  const [openCategory, setOpenCategory] = useState<RowCategory>();
  const requiredQuestions = preview.questions.filter(({ defaultAnswer }) => !defaultAnswer);
  const optionalQuestions = preview.questions.filter(({ defaultAnswer }) => defaultAnswer);

  const renderQuestion = (question: ImportQuestion): ReactNode => (
    <QuestionField
      key={question.id}
      question={question}
      answer={flow.answers[question.id]}
      onAnswer={(answer) => flow.changeAnswers(file, { ...flow.answers, [question.id]: answer })}
    />
  );

  return (
    <View style={styles.summary}>
      <ListLine
        icon="file-table-outline"
        title={file.name}
        detail={`${counted(preview.rows.length, 'row')} of ${preview.kind}`}
        action={<TextLink label="Change" onPress={flow.closeFile} />}
      />
      {file.sources.length > 1 && (
        <OptionBox
          label="Sheet"
          options={file.sources.map(({ name }, index) => ({ value: String(index), label: name }))}
          value={String(file.sheetIndex)}
          onChange={(index) => flow.changeSheet(file, Number(index))}
        />
      )}
      {!preview.hasIdentityColumn && (
        <Notice
          alert
          title="Which column names the animal?"
          message="Tap it below, and choose Tag, Name or EID."
        />
      )}
      {requiredQuestions.map(renderQuestion)}
      {preview.plan && (
        <>
          <FigureStrip>
            {COUNTED_CATEGORIES.map((category) => (
              <FigureTile
                key={category}
                label={CATEGORY_LABELS[category]}
                value={ranch.measures.number.figure(preview.rowsByCategory[category].length)}
                alert={category === 'problem' && preview.rowsByCategory.problem.length > 0}
                onPress={() => setOpenCategory(category)}
              />
            ))}
          </FigureStrip>
          <RowFindings preview={preview} onShowCategory={setOpenCategory} />
        </>
      )}
      {optionalQuestions.length > 0 && <SectionHeading title="How it is read" />}
      {optionalQuestions.map(renderQuestion)}
      <SectionHeading title="Columns" />
      <RowSheet preview={preview} category={openCategory} onClose={() => setOpenCategory(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: LAYOUT.gap, overflow: 'hidden' } });
