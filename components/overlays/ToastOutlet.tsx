import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { CORNER, LAYOUT, SIZE, SPACE } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';
import { frame } from '../layout/frame';
import { themedStyles } from '../theme/palette';
import { FeedbackContext } from './feedback';

/** Draws the toast above the footer of the sheet that raised it, or else of the page on top. */
export function ToastOutlet({ sheet }: { sheet?: string }): ReactNode {
  const styles = useStyles();
  const store = useContext(FeedbackContext);
  const toast = useStore(store, (state) =>
    state.sheets.find((open) => open === state.toast?.sheet) === sheet ? state.toast : null,
  );
  const floor = useStore(store, (state) =>
    sheet || !state.toast ? undefined : state.floors.findLast(({ y }) => y !== undefined)?.y,
  );
  if (!toast) return null;
  const { message, action, dismiss } = toast;

  function handleAction(): void {
    // The action can raise a toast of its own, which must stay.
    dismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      enabled={!sheet}
      pointerEvents="box-none"
      style={[frame.column, styles.area, { height: floor ?? '100%' }]}
    >
      <View role="status" style={styles.toast}>
        <View style={styles.message}>
          <Text variant="label" tone="inverse">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={handleAction} style={styles.action}>
            <Text variant="strong" tone="inverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((palette) => ({
  area: { position: 'absolute', top: 0, justifyContent: 'flex-end' },
  // Only the action receives touches, so the toast blocks nothing beneath its message.
  toast: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    marginHorizontal: LAYOUT.gutter,
    marginBottom: SPACE.sm,
    borderRadius: CORNER.tile,
    borderWidth: 1,
    borderColor: palette.background,
    backgroundColor: palette.ink,
  },
  message: { pointerEvents: 'none', flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: LAYOUT.inset },
  action: { justifyContent: 'center', minHeight: SIZE.control, paddingHorizontal: SPACE.lg },
}));
