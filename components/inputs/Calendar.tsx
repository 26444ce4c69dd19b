import { createContext, useContext, type ReactNode } from 'react';
import type { Day } from '@/src/records/days';

interface Calendar {
  today: Day;
  /** Opens the device's date picker. Resolves to nothing if the user backs out. */
  pickDay: (request: { value: Day; min?: Day; max?: Day }) => Promise<Day | undefined>;
}

const CalendarContext = createContext<Calendar | null>(null);

/** Tells date inputs what day it is, and how to ask the device for another. */
export function CalendarProvider({
  today,
  pickDay,
  children,
}: Calendar & { children: ReactNode }): ReactNode {
  return <CalendarContext value={{ today, pickDay }}>{children}</CalendarContext>;
}

/** Today, and the device's date picker. */
export function useCalendar(): Calendar {
  const calendar = useContext(CalendarContext);
  if (!calendar) throw new Error('Date inputs need a CalendarProvider above them.');
  return calendar;
}
