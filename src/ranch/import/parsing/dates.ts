import type { Birth } from '@/src/ranch/herd/checks';
import { addDays, type Day } from '@/src/records/days';

export type DateOrder = 'dmy' | 'mdy';

/** The day that a text denotes in each order. Undefined where the text is invalid in that order. */
export type DateCandidates = Record<DateOrder, Day | undefined>;

/** Marks an estimated birth date. */
export const ESTIMATE_PREFIX = /^(~|about|approx\.?|around|est\.?|ca?\.)\s*/i;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const TIME_SUFFIX = /(\s+at\s+|[ t,]+)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b( of\b)?/;
const MAX_DATE_LENGTH = 60;
/** Two-digit years from this value up are in the 1900s. */
const CENTURY_PIVOT = 70;

const SERIAL_EPOCH = '1899-12-30';
/** 1954 to 2064. The narrow range keeps a year from being taken for a serial date. */
const SERIAL_RANGE = { min: 20_000, max: 60_000 };

/** Converts a spreadsheet's serial date. Returns undefined outside `SERIAL_RANGE`. */
export function convertSerialToDay(serial: number): Day | undefined {
  const isInRange = serial >= SERIAL_RANGE.min && serial < SERIAL_RANGE.max;
  return isInRange ? addDays(SERIAL_EPOCH, Math.floor(serial)) : undefined;
}

function parseMonth(token: string): string {
  if (!/^[a-z]{3}/.test(token)) return token;
  return String(MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1);
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) < CENTURY_PIVOT ? `20${year}` : `19${year}`;
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | undefined {
  const yearAndMonth = `${expandYear(year)}-${parseMonth(month).padStart(2, '0')}`;
  const day = `${yearAndMonth}-${dayOfMonth.padStart(2, '0')}`;
  if (!/^(19|20)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(day)) return undefined;
  // Rejects a day that the month lacks, such as 31 February.
  return addDays(`${yearAndMonth}-01`, Number(dayOfMonth) - 1) === day ? day : undefined;
}

function tokenizeDate(text: string): string[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  const date = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1');
  return /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/[a-z]+|\d+/g) ?? [];
}

const createUnambiguous = (day: Day | undefined): DateCandidates => ({ dmy: day, mdy: day });

export function parseDate(text: string): DateCandidates {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return createUnambiguous(convertSerialToDay(parseInt(text, 10)));
  const [first = '', second = '', third = '', extra] = tokenizeDate(text);
  if (extra) return createUnambiguous(undefined);
  if (/^\d{4}$/.test(first)) return createUnambiguous(buildDay(first, second, third));
  if (/^[a-z]/.test(first)) return createUnambiguous(buildDay(third, first, second));
  if (/^[a-z]/.test(second)) return createUnambiguous(buildDay(third, second, first));
  return { dmy: buildDay(third, second, first), mdy: buildDay(third, first, second) };
}

/** Parses a birth date that gives only a month ("Mar 2021") or a year ("2021", "Spring 2021"). */
export function parsePartialBirthDate(text: string): Birth | undefined {
  const tokens = tokenizeDate(text.replace(/\.0$/, ''));
  const year = tokens.find((token) => /^(19|20)\d\d$/.test(token));
  if (!year) return undefined;
  const remainder = tokens.filter((token) => token !== year).join(' ');
  // The first of the month, so that no record in that month precedes the birth.
  const firstOfMonth = buildDay(year, remainder, '1');
  if (firstOfMonth) return { birthDate: firstOfMonth, birthAccuracy: 'estimated' };
  return /\d/.test(remainder) ? undefined : { birthDate: `${year}-01-01`, birthAccuracy: 'year' };
}
