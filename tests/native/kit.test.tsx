import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import {
  CalendarProvider,
  ColumnChart,
  CrashBoundary,
  FeedbackHost,
  Keypad,
  Sheet,
  Text,
  ThemeRoot,
  TrendChart,
  useFeedback,
} from '@/components';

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

test('a question stands over an open sheet, and the back button answers it before closing the sheet', async () => {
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
});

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

test('the keypad counts overlapping touches, and each only once', () => {
  const onKey = jest.fn();
  render(<Keypad onKey={onKey} onDelete={jest.fn()} />, { wrapper: Root });
  fireEvent(button('5'), 'touchStart');
  fireEvent(button('6'), 'touchStart');
  fireEvent.press(button('5'));
  fireEvent.press(button('2'));
  expect(onKey.mock.calls.flat()).toEqual(['5', '6', '2']);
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
