import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Dialog } from 'react-native-paper';
import { create } from 'zustand';
import type { DayPicker, DayRequest } from './dayPicker';

export interface CalendarProps extends DayRequest {
  onChange(day: string): void;
}

interface Question {
  request: DayRequest;
  answer(day: string | undefined): void;
}

/** A day picker for a platform that has a calendar control but no dialog around it. */
export function dayDialog(
  Calendar: ComponentType<CalendarProps>,
  Overlay: ComponentType<{ children: ReactNode }>,
): DayPicker {
  const useQuestion = create<{ open?: Question }>(() => ({}));

  return {
    pickDay: (request) =>
      new Promise((resolve) => {
        // A double tap asks twice; the first question stands.
        if (useQuestion.getState().open) return resolve(undefined);
        const answer = (day: string | undefined): void => {
          useQuestion.setState({ open: undefined });
          resolve(day);
        };
        Keyboard.dismiss();
        useQuestion.setState({ open: { request, answer } });
      }),
    DayPickerHost: function DayPickerHost() {
      const { open } = useQuestion();
      if (!open) return null;
      return (
        <Overlay>
          <CalendarDialog {...open} Calendar={Calendar} />
        </Overlay>
      );
    },
  };
}

function CalendarDialog({
  request,
  answer,
  Calendar,
}: Question & { Calendar: ComponentType<CalendarProps> }): ReactElement {
  const [day, setDay] = useState(request.value);
  const allowed = day !== '' && day >= (request.min ?? day) && day <= (request.max ?? day);

  return (
    <Dialog visible onDismiss={() => answer(undefined)} style={styles.dialog}>
      <Dialog.Title>Choose a date</Dialog.Title>
      <Calendar {...request} value={day} onChange={setDay} />
      <Dialog.Actions style={styles.actions}>
        <Button contentStyle={styles.button} onPress={() => answer(undefined)}>
          Cancel
        </Button>
        <Button mode="contained" contentStyle={styles.button} disabled={!allowed} onPress={() => answer(day)}>
          Use this date
        </Button>
      </Dialog.Actions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar needs 320 points, more than the dialog's usual margins leave on a small phone.
  dialog: { alignSelf: 'center', width: '100%', maxWidth: 358, marginHorizontal: 0, borderRadius: 14 },
  actions: { paddingTop: 16, flexWrap: 'wrap' },
  button: { minHeight: 56, paddingHorizontal: 12 },
});
