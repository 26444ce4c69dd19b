import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips, DayPicker, Text } from '@/components';
import { SPACE } from '@/constants/theme';
import type { ImportQuestion } from '@/src/ranch/import/questions';

interface Props {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

export function QuestionField({
  question: { message, choices, defaultAnswer },
  answer,
  onAnswer,
}: Props): ReactNode {
  const value = answer ?? defaultAnswer ?? '';
  return (
    <View style={styles.field}>
      <Text variant={defaultAnswer ? 'label' : 'item'}>{message}</Text>
      {choices ? (
        <ChoiceChips hideLabel label={message} options={choices} value={value} onChange={onAnswer} />
      ) : (
        <DayPicker label={message} value={value} onChange={onAnswer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm, paddingBottom: SPACE.xs } });
