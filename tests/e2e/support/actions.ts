import { addDays, formatDay } from '@/src/records/days';

import { audit, shot, today, type Phone } from '.';

/** Formats the day `dayCount` days from today as the app displays it. */
export function formatDayOffset(dayCount: number): string {
  return formatDay(addDays(today, dayCount), today);
}

export async function tapButtons(phone: Phone, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await phone.button(name).click();
}

/** Opens a tab, then taps each of `buttonNames` in order. */
export async function openTab(
  phone: Phone,
  name: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await phone.page.getByRole('tab', { name }).click();
  await tapButtons(phone, ...buttonNames);
}

export async function answerDialog(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export async function auditScreen(phone: Phone, screenshotName: string): Promise<void> {
  await audit(phone.page);
  await shot(phone, screenshotName);
}

/** Counts the click events that the page receives during `interact`. Keypad presses are typing, not taps. */
export async function countTaps(phone: Phone, interact: () => Promise<void>): Promise<number> {
  const counter = await phone.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener(
      'click',
      ({ target }) => {
        if (!(target as Element).closest('[aria-label="Keypad"]')) state.tapCount++;
      },
      { capture: true },
    );
    return state;
  });
  await interact();
  return counter.evaluate(({ tapCount }) => tapCount);
}
