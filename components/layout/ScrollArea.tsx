import { createContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { MaxFontScaleContext } from '../display/fontScale';
import { frame } from './frame';

interface ProblemFinder {
  /** Notes where an error message stands, until the returned function is called. */
  track: (message: RefObject<View | null>) => () => void;
  revealFirst: () => void;
}

/** Lets the fields in a scrolling area bring the topmost of their errors into view. */
export const ProblemFinderContext = createContext<ProblemFinder | null>(null);

/** Shows the field, and a little of what comes before it, above its message. */
const ROOM_ABOVE_PROBLEM = 140;

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  paddingBottom: number;
  /** How far above the keyboard to keep the caret. Omit it if the parent avoids the keyboard, or there is no input. */
  keyboardGap?: number;
  children: ReactNode;
}

/** The scrolling body of a page or sheet. */
export function ScrollArea({ paddingBottom, keyboardGap, onScroll, children }: Props): ReactNode {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [messages] = useState(() => new Set<RefObject<View | null>>());
  const finder: ProblemFinder = {
    track: (message) => {
      messages.add(message);
      return () => void messages.delete(message);
    },
    revealFirst: async () => {
      const tops = await Promise.all(
        [...messages].map((message) => topWithin(content.current, message.current)),
      );
      const first = Math.min(...tops);
      if (first < Infinity) scroller.current?.scrollTo({ y: Math.max(0, first - ROOM_ABOVE_PROBLEM) });
    },
  };
  const scrollProps = {
    ref: scroller,
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: frame.grow,
    scrollEventThrottle: 16,
    onScroll,
  } as const;
  const body = (
    <View
      ref={content}
      collapsable={false}
      style={[frame.grow, frame.column, frame.content, { paddingBottom }]}
    >
      {/* A sheet that opens from a pinned area does not inherit its font scale limit. */}
      <MaxFontScaleContext value={undefined}>
        <ProblemFinderContext value={finder}>{children}</ProblemFinderContext>
      </MaxFontScaleContext>
    </View>
  );
  if (keyboardGap === undefined) return <ScrollView {...scrollProps}>{body}</ScrollView>;
  return (
    <KeyboardAwareScrollView {...scrollProps} bottomOffset={keyboardGap}>
      {body}
    </KeyboardAwareScrollView>
  );
}

function topWithin(parent: View | null, child: View | null): Promise<number> {
  return new Promise((resolve) => {
    if (parent && child)
      child.measureLayout(
        parent,
        (_left, top) => resolve(top),
        () => resolve(Infinity),
      );
    else resolve(Infinity);
  });
}
