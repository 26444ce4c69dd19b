import { useContext, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '@/constants/theme';
import { Footer, useHomeBarRoom } from '../layout/Footer';
import { frame } from '../layout/frame';
import { Header } from '../layout/Header';
import { ScrollArea } from '../layout/ScrollArea';
import { themedStyles } from '../theme/palette';
import { FeedbackContext, useSheetLayer } from './feedback';
import { QuestionOutlet } from './QuestionOutlet';
import { SheetWindow } from './SheetWindow';
import { ToastOutlet } from './ToastOutlet';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to a child list. Otherwise it fits its content, and scrolls. */
  tall?: boolean;
  children: ReactNode;
}

const RISE = {
  animationName: { from: { transform: [{ translateY: 48 }] } },
  animationDuration: 120,
  animationTimingFunction: 'ease-out' as const,
};

/** A panel that rises over the page. Its content is mounted only while it is open. */
export function Sheet({ visible, ...panel }: Props): ReactNode {
  return visible ? <OpenSheet {...panel} /> : null;
}

function OpenSheet({ title, onClose, footer, tall, children }: Omit<Props, 'visible'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const homeBarRoom = useHomeBarRoom();
  const store = useContext(FeedbackContext);
  const sheet = useSheetLayer();
  const bottomInset = footer ? 0 : homeBarRoom;

  // A native modal takes Android's back button, even from a dialog drawn over it.
  function goBack(): void {
    const { question } = store.getState();
    if (question) question.answer(false);
    else onClose();
  }

  return (
    <SheetWindow label={title} onRequestClose={goBack}>
      <Portal.Host>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-homeBarRoom}
          pointerEvents="box-none"
          style={[styles.stage, { paddingTop: insets.top + SPACE.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={goBack}
            style={[frame.column, styles.panel, tall && frame.fill, RISE]}
          >
            <Header title={title} onClose={onClose} />
            <View style={tall ? frame.fill : styles.fitted}>
              {tall ? (
                <View style={[frame.fill, frame.content, { paddingBottom: bottomInset }]}>{children}</View>
              ) : (
                <ScrollArea paddingBottom={bottomInset + SPACE.md}>{children}</ScrollArea>
              )}
              <ToastOutlet sheet={sheet} />
            </View>
            {footer ? <Footer paddingBottom={homeBarRoom}>{footer}</Footer> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        <QuestionOutlet sheet={sheet} />
      </Portal.Host>
    </SheetWindow>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    paddingTop: SPACE.sm,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.background,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  fitted: { flexShrink: 1 },
}));
