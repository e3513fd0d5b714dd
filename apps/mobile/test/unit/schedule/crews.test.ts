import { expect, test } from 'vitest';
import { changeLine, crewChanges } from '@/lib/crews/crewChanges';
import { dialNumber } from '@/lib/crews/dialNumber';
import { scheduleCalendar } from '@/lib/crews/scheduleCalendar';
import { scheduleText } from '@/lib/crews/scheduleText';
import { calendar, en, ko, pin, viewOf } from './support';

test.each([
  ['010-2000-0000', '01020000000'],
  ['010 2000 0000', '01020000000'],
  ['010.2000.0000', '01020000000'],
  ['０１０２０００００００', '01020000000'],
  ['+82 10-2000-0000', '01020000000'],
  ['02)200-0000', '022000000'],
  ['1588-0000', '15880000'],
  ['0507-1300-0000', '050713000000'],
  ['사장님 010-2000-0000 (오전)', '01020000000'],
  ['ask at the office', null],
  ['', null],
])('"%s" dials %s', (typed, dialled) => {
  expect(dialNumber(typed)).toBe(dialled);
});

test('crews that are moved, new or dropped are told, soonest first', () => {
  const before = viewOf(['demolition', 'wallpaper', 'flooring']).schedule;
  const after = viewOf(
    ['demolition', 'wallpaper', 'lighting'],
    pin('wallpaper', '2027-03-11'),
  ).schedule;
  expect(crewChanges(before, after).map((change) => changeLine(change, en))).toEqual([
    'Wed 10 Mar – Thu 11 Mar\n→ Thu 11 Mar – Fri 12 Mar',
    'New: Mon 15 Mar',
    'Cancelled: Mon 15 Mar',
  ]);
});

test('the text for a chat says when dates are not final', () => {
  const { schedule } = viewOf(['demolition', 'wallpaper']);
  expect(
    scheduleText({ name: '우리 집', status: 'draft' }, schedule, calendar, ko).split('\n'),
  ).toEqual([
    '우리 집 (확정 전)',
    '2027년 3월 8일(월) ~ 2027년 3월 11일(목)',
    '',
    '1. 철거: 3월 8일(월) ~ 3월 9일(화)',
    '2. 도배: 3월 10일(수) ~ 3월 11일(목)',
    '   도배 풀 건조 2일, 3월 13일(토)까지',
    '',
    '소음이 나는 날: 3월 8일(월), 3월 9일(화)',
  ]);
});

const exported = (name, now = '2027-01-06T01:00:00Z') =>
  scheduleCalendar({ name, status: 'saved' }, viewOf(['demolition']).schedule, ko, new Date(now));

test('a calendar file has all-day events, folded at 75 octets', () => {
  const lines = exported('가'.repeat(40)).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'UID:demolition@chagok',
      'DTSTART;VALUE=DATE:20270308',
      'DTEND;VALUE=DATE:20270310',
    ]),
  );
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
});

test('a plan’s name stays text in a calendar file', () => {
  const lines = exported('a;b,c\r\nEND:VCALENDAR')
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);
  expect(lines.filter((line) => line === 'END:VCALENDAR')).toHaveLength(1);
  expect(lines).toContain(String.raw`SUMMARY:철거 · a\;b\,c\nEND:VCALENDAR`);
});

test('a later export has a higher sequence, so that calendars take its dates', () => {
  const sequence = (now) => Number(/SEQUENCE:(\d+)/.exec(exported('Flat', now))[1]);
  expect(sequence('2027-01-06T01:00:05Z')).toBeGreaterThan(sequence('2027-01-06T01:00:00Z'));
});
