import { catalogueEntry, type IsoDate, type Localized, visitNumber } from '@chagok/scheduler';
import type { ScheduledProcess } from '@chagok/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';
import { localDateOf } from '../dates/localDate';
import { i18n, type Language } from './i18n';

dayjs.extend(utc);

/** Everything needed to put a value into words in one language. */
export interface Format {
  language: Language;
  t: TFunction;
  /** `Thu 11 Mar`, with its year unless that is this one. */
  date(date: IsoDate): string;
  dateWithYear(date: IsoDate): string;
  /** `Thu 11 Mar – Fri 12 Mar`, or one date if they are the same. */
  range(start: IsoDate, end: IsoDate): string;
  /** A plan's range, with years unless it all falls in this one. */
  span(start: IsoDate, end: IsoDate, today?: IsoDate): string;
  /** A date in a dayjs pattern, which comes from the message catalogues. */
  pattern(date: IsoDate, pattern: string): string;
  /** An ISO instant on the device's clock. */
  instant(instant: string): string;
  /** `3,500,000`, as it goes into a field. */
  digits(amount: number): string;
  /** `₩3,500,000` or `3,500,000원` */
  krw(amount: number): string;
  /** In Korean also in 만 and 억, so that a missing zero shows. */
  krwSpelled(amount: number): string;
  text(localized: Localized): string;
  processName(process: Pick<ScheduledProcess, 'code' | 'name' | 'secondVisit'>): string;
  /** For a calendar's cell. A second visit has its trade's name. */
  shortName(process: Pick<ScheduledProcess, 'code' | 'name'>): string;
}

function digits(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

// Hermes has no compact notation.
function myriads(amount: number): string {
  const groups = [
    [Math.floor(amount / 1e8), '억'],
    [Math.floor(amount / 1e4) % 1e4, '만'],
    [amount % 1e4, ''],
  ] as const;
  return groups
    .filter(([count]) => count > 0)
    .map(([count, unit]) => digits(count) + unit)
    .join(' ');
}

const REMEMBERED_TEXTS = 5000;

/** A lookup in i18next costs more than drawing its text, and each edit repeats most lookups. */
function remembering(t: TFunction): TFunction {
  const texts = new Map<string, unknown>();
  return ((...request: Parameters<TFunction>) => {
    const key = JSON.stringify(request);
    if (texts.size > REMEMBERED_TEXTS) texts.clear();
    if (!texts.has(key)) texts.set(key, t(...request));
    return texts.get(key);
  }) as TFunction;
}

function createFormat(language: Language, thisYear: number): Format {
  const t = remembering(i18n.getFixedT(language));
  // A schedule shows a hundred dates, and each edit shows most of them again.
  const formatted = new Map<string, string>();
  const pattern = (date: IsoDate, template: string): string => {
    const key = date + template;
    const text = formatted.get(key) ?? dayjs.utc(date).locale(language).format(template);
    formatted.set(key, text);
    return text;
  };
  const datePattern = t('common.pattern.date');
  const rangeMark = t('common.rangeMark');
  const dateWithYear = (day: IsoDate): string => pattern(day, t('common.pattern.dateWithYear'));
  const date = (day: IsoDate): string =>
    day.startsWith(`${thisYear}`) ? pattern(day, datePattern) : dateWithYear(day);
  const range = (start: IsoDate, end: IsoDate, write = date): string =>
    start === end ? write(start) : `${write(start)} ${rangeMark} ${write(end)}`;
  const krw = (amount: number): string =>
    (amount < 0 ? '-' : '') + t('common.krw', { amount: digits(Math.abs(amount)) });

  return {
    language,
    t,
    date,
    pattern,
    digits,
    krw,
    dateWithYear,
    range: (start, end) => range(start, end),
    span(start, end, today) {
      const isThisYear = [start, end].every((day) => day.slice(0, 4) === today?.slice(0, 4));
      return range(start, end, isThisYear ? date : dateWithYear);
    },
    instant: (instant) =>
      t('common.instant', {
        date: date(localDateOf(new Date(instant))),
        time: dayjs(instant).format('HH:mm'),
      }),
    krwSpelled: (amount) =>
      amount < 1e4
        ? krw(amount)
        : t('common.krwSpelled', { krw: krw(amount), myriads: myriads(amount) }),
    text: (localized) => localized[language],
    shortName: ({ code, name }) => catalogueEntry(code)?.shortName[language] ?? (name || code),
    processName({ code, name, secondVisit }) {
      const trade = catalogueEntry(code)?.name[language] ?? (name || code);
      return secondVisit
        ? t('common.secondVisit', { name: trade, number: visitNumber({ name }) })
        : trade;
    },
  };
}

const formats: Record<string, Format> = {};

export function formatFor(language: string, thisYear = new Date().getFullYear()): Format {
  return (formats[language + thisYear] ??= createFormat(language === 'ko' ? 'ko' : 'en', thisYear));
}
