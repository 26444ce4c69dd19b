import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useStore } from 'zustand';
import { CORNER, SPACE } from '@/constants/theme';
import { ActionButton } from '../controls/ActionButton';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { FeedbackContext } from './feedback';

/** Draws the open question, if this sheet, or else the root, is what the user sees. */
export function QuestionOutlet({ sheet }: { sheet?: string }): ReactNode {
  const styles = useStyles();
  const question = useStore(useContext(FeedbackContext), (state) =>
    state.sheets.at(-1) === sheet ? state.question : null,
  );
  useEffect(() => {
    // Paper's dialog does not move for the keyboard.
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;
  const { title, message, confirm, cancel = 'Cancel', danger, answer } = question;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={() => answer(false)}
        style={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-modal
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          <View style={styles.answers}>
            <ActionButton label={confirm} look={danger ? 'danger' : 'solid'} onPress={() => answer(true)} />
            <ActionButton label={cancel} look={danger ? 'solid' : 'outline'} onPress={() => answer(false)} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '88%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: CORNER.sheet,
    borderWidth: 1,
    borderColor: palette.border,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
  answers: { gap: SPACE.sm, paddingTop: SPACE.md },
}));
