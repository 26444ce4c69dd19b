import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import {
  CalendarProvider,
  ColumnChart,
  CrashBoundary,
  FeedbackHost,
  Keypad,
  Sheet,
  Text,
  TextBox,
  ThemeRoot,
  TrendChart,
  useFeedback,
} from '@/components';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';

jest.useFakeTimers();

function Root({ children }: { children: ReactNode }) {
  return (
    <ThemeRoot scheme="light">
      <FeedbackHost>
        <CalendarProvider today="2026-10-15" pickDay={async () => undefined}>
          {children}
        </CalendarProvider>
      </FeedbackHost>
    </ThemeRoot>
  );
}

const button = (name: string) => screen.getByRole('button', { name });

const testOnAndroid = Platform.OS === 'android' ? test : () => {};
const testOnIos = Platform.OS === 'ios' ? test : () => {};

testOnAndroid(
  'a question stands over an open sheet, and the back button answers it before closing the sheet',
  async () => {
    const onClose = jest.fn();
    const { result } = renderHook(useFeedback, {
      wrapper: ({ children }: { children: ReactNode }) => (
        <Root>
          <Sheet visible title="Group" onClose={onClose}>
            {children}
          </Sheet>
        </Root>
      ),
    });
    const answered = jest.fn();
    await act(
      async () => void result.current.ask({ title: 'Delete Heifers?', confirm: 'Delete' }).then(answered),
    );
    const modal = screen.UNSAFE_getByType(Modal);
    expect(within(modal).getByText('Delete Heifers?')).toBeTruthy();

    await act(async () => fireEvent(modal, 'requestClose'));
    expect(answered).toHaveBeenCalledWith(false);
    expect(onClose).not.toHaveBeenCalled();
    fireEvent(modal, 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  },
);

test('a toast raised by the action of another stays for its own time', () => {
  const { toast } = renderHook(useFeedback, { wrapper: Root }).result.current;
  act(() =>
    toast({ message: 'Saved', action: { label: 'Undo', onPress: () => toast({ message: 'Undone' }) } }),
  );
  fireEvent.press(button('Undo'));
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText('Undone')).toBeTruthy();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Undone')).toBeNull();
});

testOnAndroid('an input in a sheet is not focused until the dialog is shown', () => {
  render(
    <Sheet visible title="Note" onClose={jest.fn()}>
      <TextBox autoFocus label="Text" />
    </Sheet>,
    { wrapper: Root },
  );
  expect(screen.getByLabelText('Text').props.autoFocus).toBe(false);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByLabelText('Text').props.autoFocus).toBe(true);
});

testOnIos('nested sheets present no view controller', () => {
  render(
    <Sheet visible title="Product" onClose={jest.fn()}>
      <Sheet visible title="New product" onClose={jest.fn()}>
        <Text>Dose</Text>
      </Sheet>
    </Sheet>,
    { wrapper: Root },
  );
  expect(screen.getByText('Dose')).toBeTruthy();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

testOnIos('a field error is announced to VoiceOver', () => {
  render(<TextBox label="Tag" error="Enter a tag." />, { wrapper: Root });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter a tag.', {
    queue: true,
  });
});

test.each([
  { keyboardHeight: 0, expected: 0 },
  { keyboardHeight: 300, expected: -270 },
])(
  'an open keyboard of height $keyboardHeight translates a footer by $expected',
  ({ keyboardHeight, expected }) => {
    jest
      .mocked(useReanimatedKeyboardAnimation)
      .mockReturnValueOnce({ height: makeMutable(-keyboardHeight), progress: makeMutable(1) });
    render(<AboveKeyboard testID="footer" clearance={30} />);
    expect(getAnimatedStyle(screen.getByTestId('footer'))).toEqual({ transform: [{ translateY: expected }] });
  },
);

function dispatchTouchDown(label: string) {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((node) => within(node).queryByLabelText(label));
  detector!.props.gesture.handlers.onTouchesDown({ pointerType: PointerType.TOUCH });
}

test('the keypad types each overlapping touch once, when Android sends both to the first key', () => {
  const onKey = jest.fn();
  render(<Keypad onKey={onKey} onDelete={jest.fn()} />, { wrapper: Root });
  for (const digit of ['5', '6']) {
    dispatchTouchDown(digit);
    fireEvent(button('5'), 'touchStart');
  }
  fireEvent.press(button('5'));
  expect(onKey.mock.calls.flat()).toEqual(['5', '6']);
});

test('the keypad types a press that has no touch, as a screen reader sends', () => {
  const onKey = jest.fn();
  render(<Keypad onKey={onKey} onDelete={jest.fn()} />, { wrapper: Root });
  fireEvent.press(button('2'));
  expect(onKey.mock.calls.flat()).toEqual(['2']);
});

test('a screen that throws offers a way back and another try', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onBack = jest.fn();
  const read = jest.fn<() => string>(() => {
    throw new Error('broken');
  });
  const Fragile = () => <Text>{read()}</Text>;
  render(
    <CrashBoundary onBack={onBack}>
      <Fragile />
    </CrashBoundary>,
    { wrapper: Root },
  );
  log.mockRestore();
  fireEvent.press(button('Go back'));
  expect(onBack).toHaveBeenCalledTimes(1);
  read.mockReturnValue('Herd');
  fireEvent.press(button('Try again'));
  expect(screen.getByText('Herd')).toBeTruthy();
});

test('charts are summed up in words, and drawn once they have a width', () => {
  render(
    <>
      <TrendChart
        label="Weight"
        points={[
          { day: '2026-03-01', value: 250 },
          { day: '2026-03-31', value: 280 },
        ]}
      />
      <ColumnChart
        label="Rain"
        columns={[
          { label: 'Oct', value: 1.4 },
          { label: 'Nov', value: null },
        ]}
      />
    </>,
    { wrapper: Root },
  );
  for (const summary of ['Weight, Mar 1 to Mar 31: lowest 250, highest 280', 'Rain: Oct 1.4, Nov unknown']) {
    fireEvent(screen.getByLabelText(summary), 'layout', { nativeEvent: { layout: { width: 358 } } });
  }
  for (const text of ['300', 'Mar 31', '1.4'])
    expect(screen.getByText(text, { includeHiddenElements: true })).toBeTruthy();
});
