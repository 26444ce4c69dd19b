import { useState, type ReactNode } from 'react';
import {
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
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
  /** Replaces `title` once the heading at the top of the content has scrolled out of view. */
  scrolledTitle?: string;
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off to leave out the hairline over the footer. */
  footerRule?: boolean;
  /** Turn off when a child, such as a FlashList, does the scrolling. */
  scroll?: boolean;
  /** Turn off on a page with no text input outside its sheets, to skip the cost of tracking the keyboard. */
  hasInputs?: boolean;
  /** A page above the tab bar: a large title, and room for the "+". */
  tab?: boolean;
  children: ReactNode;
}

const SCROLLED_TITLE_OFFSET = 64;

/** The frame of every screen: safe areas, a header, spaced content and a pinned footer. */
export function Page({
  title,
  scrolledTitle,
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
  const [isScrolled, setScrolled] = useState(false);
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

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrolled(nativeEvent.contentOffset.y > SCROLLED_TITLE_OFFSET);
  }

  function renderBody(): ReactNode {
    const bodyProps = { style: [frame.fill, tab && styles.tabBody], onLayout: onBodyLayout };
    if (scroll) {
      return (
        <View {...bodyProps}>
          <ScrollArea
            paddingBottom={tab ? RECORD_CLEARANCE : bottomInset + SPACE.lg}
            keyboardGap={hasInputs ? liftedFooter + SIZE.touch : undefined}
            onScroll={scrolledTitle ? handleScroll : undefined}
          >
            {children}
          </ScrollArea>
        </View>
      );
    }
    const content = (
      <View style={[frame.fill, frame.column, frame.content, { paddingBottom: bottomInset }]}>
        {children}
      </View>
    );
    if (!hasInputs) return <View {...bodyProps}>{content}</View>;
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={liftedFooter - bottomInset}
        {...bodyProps}
      >
        {content}
      </KeyboardAvoidingView>
    );
  }

  function renderFooter(): ReactNode {
    const content = (
      <Footer ruled={footerRule} paddingBottom={footerPadding}>
        {footer}
      </Footer>
    );
    if (!hasInputs) return content;
    return (
      <AboveKeyboard clearance={underFooter} onLayout={handleFooterLayout}>
        {content}
      </AboveKeyboard>
    );
  }

  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header
        title={isScrolled ? scrolledTitle : title}
        isTitleTruncated={isScrolled}
        large={large ?? tab}
        {...header}
      />
      {renderBody()}
      {footer ? renderFooter() : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  tabBody: { marginTop: SPACE.xs },
}));
