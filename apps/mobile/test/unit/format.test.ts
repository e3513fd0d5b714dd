import { datesFrom } from '@chagok/scheduler';
import { expect, test } from 'vitest';
import { unbroken } from '@/components/ui/unbroken';
import { formatFor } from '@/lib/i18n/format';
import { SHOWN_DATE } from '@/lib/i18n/shownDate';

test('a date shows its year unless that is this one', () => {
  expect(formatFor('en').range('2027-12-30', '2028-01-03')).toBe('Thu 30 Dec – Mon 3 Jan 2028');
  expect(formatFor('ko').date('2026-12-30')).toBe('2026년 12월 30일(수)');
  expect(formatFor('ko', 2026).date('2026-12-30')).toBe('12월 30일(수)');
  expect(formatFor('en').instant('2026-06-15T12:00:00Z')).toMatch(/ Jun 2026, \d\d:\d\d$/);
});

test.each(['en', 'ko'])('in %s, no line can break between a date and its weekday', (language) => {
  for (const day of datesFrom('2027-01-01', '2027-12-31')) {
    const date = formatFor(language).date(day);
    expect(`from ${date}, on`.split(SHOWN_DATE)).toEqual(['from ', date, ', on']);
    expect(unbroken(date, 0)).not.toMatch(/ |[^\u2060]\(/);
  }
});
