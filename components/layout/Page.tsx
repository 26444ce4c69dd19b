import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';
import { RECORD_CLEARANCE } from '../controls/RecordButton';
import { useToastFloor } from '../overlays/feedback';
import { themedStyles } from '../theme/palette';
import { AboveKeyboard } from './AboveKeyboard';
import { Footer, SINGLE_ROW_FOOTER_HEIGHT, useHomeBarRoom } from './Footer';
import { frame } from './frame';
import { Header, type HeaderProps } from './Header';
import { ScrollArea } from './ScrollArea';

interface Props extends HeaderProps {
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off to leave out the hairline over the footer. */
  footerRule?: boolean;
  /** Turn off when a child, such as a FlashList, does the scrolling. */
  scroll?: boolean;
  /** Turn off on a scrolling page with no text input, to skip the cost of tracking the keyboard. */
  hasInputs?: boolean;
  /** A page above the tab bar: a large title, and room for the "+". */
  tab?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, a header, spaced content and a pinned footer. */
export function Page({
  footer,
  footerRule,
  scroll = true,
  hasInputs = true,
  tab = false,
  large,
  children,
  ...header
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const homeBarRoom = useHomeBarRoom();
  const screen = useSafeAreaFrame();
  // Most footers measure exactly this, which spares their page a second render.
  const [footerHeight, setFooterHeight] = useState(SINGLE_ROW_FOOTER_HEIGHT);
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const footerPadding = tab ? 0 : homeBarRoom;
  const bottomInset = tab || footer ? 0 : insets.bottom;
  const onBodyLayout = useToastFloor(tab ? RECORD_CLEARANCE - SPACE.sm : bottomInset);
  const liftedFooter = footer ? footerHeight : 0;
  // The keyboard covers the tab bar or the home bar first, so the footer rises by that much less.
  const underFooter = tab ? tabBarHeight : footerPadding;

  function handleFooterLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setFooterHeight(Math.max(0, Math.round(layout.height - footerPadding)));
    if (tab) setTabBarHeight(screen.height - layout.y - layout.height);
  }

  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header large={large ?? tab} {...header} />
      {scroll ? (
        <View style={[frame.fill, tab && styles.tabBody]} onLayout={onBodyLayout}>
          <ScrollArea
            paddingBottom={tab ? RECORD_CLEARANCE : bottomInset + SPACE.lg}
            keyboardGap={hasInputs ? liftedFooter + SIZE.touch : undefined}
          >
            {children}
          </ScrollArea>
        </View>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={liftedFooter - bottomInset}
          style={[frame.fill, tab && styles.tabBody]}
          onLayout={onBodyLayout}
        >
          <View style={[frame.fill, frame.column, frame.content, { paddingBottom: bottomInset }]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <AboveKeyboard clearance={underFooter} onLayout={handleFooterLayout}>
          <Footer ruled={footerRule} paddingBottom={footerPadding}>
            {footer}
          </Footer>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  tabBody: { marginTop: SPACE.xs },
}));
