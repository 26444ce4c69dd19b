import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** False until the enclosing window has input focus. Android shows no keyboard for an input focused earlier. */
export const WindowFocusContext = createContext(true);

/** A dialog gains focus a few frames after `onShow`, and React Native has no event for that. */
const WINDOW_FOCUS_DELAY_MS = 100;

/**
 * Replaces `Modal` on iOS, where it presents a view controller: unmounting two of those at once leaves
 * one blocking all touches, and the camera or share sheet can't open while one is being dismissed.
 */
function OverlayWindow({ children }: Props): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

function ModalWindow({ label, onRequestClose, children }: Props): ReactNode {
  const [hasFocus, setHasFocus] = useState(Platform.OS !== 'android');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setTimeout(() => setHasFocus(true), WINDOW_FOCUS_DELAY_MS)}
      onRequestClose={onRequestClose}
    >
      <WindowFocusContext value={hasFocus}>{children}</WindowFocusContext>
    </Modal>
  );
}

/** The native full-screen layer that a sheet is drawn in. */
export const SheetWindow = Platform.OS === 'ios' ? OverlayWindow : ModalWindow;
