import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { CORNER, LAYOUT, SIZE, TYPE } from '@/constants/theme';
import { Text } from '../display/Text';
import { frame } from '../layout/frame';
import { FeedbackContext } from './feedback';

/** A save is confirmed in its first frame, without the 200 ms fade. */
const NO_ANIMATION = { animation: { scale: 0 } };

/** Draws the toast above the footer of the sheet that raised it, or else of the page on top. */
export function ToastOutlet({ sheet }: { sheet?: string }): ReactNode {
  const store = useContext(FeedbackContext);
  const toast = useStore(store, (state) =>
    state.sheets.find((open) => open === state.toast?.sheet) === sheet ? state.toast : null,
  );
  const floor = useStore(store, (state) =>
    sheet || !state.toast ? undefined : state.floors.findLast(({ y }) => y !== undefined)?.y,
  );
  if (!toast) return null;
  const { message, action, dismiss } = toast;
  return (
    <KeyboardStickyView
      enabled={!sheet}
      pointerEvents="box-none"
      style={[frame.column, styles.area, { height: floor ?? '100%' }]}
    >
      <Snackbar
        visible
        theme={NO_ANIMATION}
        duration={Infinity}
        // The action may have raised a toast of its own, which must stay.
        onDismiss={() => store.getState().toast === toast && dismiss()}
        action={
          action && {
            label: action.label,
            onPress: () => action.onPress(),
            labelStyle: styles.actionLabel,
            contentStyle: styles.action,
          }
        }
        role="status"
        wrapperStyle={styles.wrapper}
        contentStyle={styles.message}
        style={styles.toast}
      >
        <Text variant="label" tone="inverse">
          {message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0 },
  wrapper: { paddingBottom: 0 },
  toast: {
    alignItems: 'center',
    minHeight: SIZE.control,
    marginHorizontal: LAYOUT.gutter,
    borderRadius: CORNER.tile,
  },
  message: { pointerEvents: 'none' },
  action: { minHeight: SIZE.control },
  actionLabel: TYPE.strong,
});
