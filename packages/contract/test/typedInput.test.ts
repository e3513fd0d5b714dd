import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dateSchema, LIMITS, parseArea, parseDays, parseKrw, textSchema } from '../src';
import cases from './cases/typed-input.json';

const CAUSES = {
  negative: 'negative',
  'not a whole won': 'not_whole',
  '3.5 or 3,500?': 'ambiguous_point',
  '1억 2천만 or 1억 2,000원?': 'ambiguous_unit',
  'not an amount': 'not_amount',
  'a range': 'range',
  'above the limit': 'too_large',
  empty: 'empty',
  'below 1': 'too_small',
  'above 1,000': 'too_large',
  'not an area': 'not_area',
};
const expected = ({ value, error }) => (error ? { error: CAUSES[error] } : { value });
const seeded = { seed: 2027, numRuns: 500 };

describe('parseKrw', () => {
  test.each(cases.krw)('reads "$text"', (row) => {
    expect(parseKrw(row.text)).toEqual(expected(row));
  });

  test.each([
    ['1,500,000', 1_500_000],
    ['만원', 10_000],
    ['천만원', 10_000_000],
    ['백오십만원', 1_500_000],
    ['금 삼백오십만원정', 3_500_000],
    ['3천 500만', 35_000_000],
    ['1억2000만', 120_000_000],
    ['8천원', 8000],
    ['12만 5,000원', 125_000],
    ['350,0000', 3_500_000],
    ['\\3,500,000', 3_500_000],
    ['￦3,500,000', 3_500_000],
    ['\u202a3\u00a0500\u00a0000\u202c', 3_500_000],
  ])('reads "%s"', (text, value) => {
    expect(parseKrw(text)).toEqual({ value });
  });

  test.each([
    ['3,50', 'not_amount'],
    ['350 20', 'not_amount'],
    ['3 5만', 'not_amount'],
    ['3만 2억', 'not_amount'],
    ['3만 50000', 'not_amount'],
    ['3천 5000만', 'not_amount'],
    ['원', 'not_amount'],
    ['3만 5', 'ambiguous_unit'],
    ['300만원-350만원', 'range'],
    ['-₩5,000', 'negative'],
    ['1.23456만', 'not_whole'],
    ['101억', 'too_large'],
  ])('refuses "%s"', (text, error) => {
    expect(parseKrw(text)).toEqual({ error });
  });

  test('reads back any amount written with commas', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: LIMITS.maxKrw }), (value) => {
        expect(parseKrw(`${value.toLocaleString('en-US')}원`)).toEqual({ value });
      }),
      seeded,
    );
  });

  test('never gives a value that the API would refuse', () => {
    const unit = fc.constantFrom(...'0123456789,. 억만천백십원-~');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const { value = 0 } = parseKrw(text);
        expect(Number.isInteger(value) && value >= 0 && value <= LIMITS.maxKrw).toBe(true);
      }),
      seeded,
    );
  });
});

describe('parseArea', () => {
  test.each(cases.area)('reads "$text"', (row) => {
    expect(parseArea(row.text)).toEqual(expected(row));
  });

  test.each([
    ['84.85', 84.9],
    ['84.9m²', 84.9],
    ['84.', 84],
    ['32평형', 105.8],
  ])('reads "%s"', (text, value) => {
    expect(parseArea(text)).toEqual({ value });
  });
});

test('parseDays keeps to its range', () => {
  expect(parseDays(' ３일 ', 1, 60)).toEqual({ value: 3 });
  for (const text of ['0', '61', '1.5', '', '-1']) {
    expect(parseDays(text, 1, 60)).toEqual({ error: 'not_days' });
  }
});

test('a false date does not roll over', () => {
  expect(dateSchema.safeParse('2027-02-29').success).toBe(false);
  expect(dateSchema.safeParse('2028-02-29').success).toBe(true);
  expect(dateSchema.safeParse('2100-01-01').success).toBe(false);
});

test('text is composed and trimmed, and emoji survive', () => {
  expect(textSchema(4).parse(' 도배🏠 '.normalize('NFD'))).toBe('도배🏠');
  expect(textSchema(4).safeParse('a\0').success).toBe(false);
});
