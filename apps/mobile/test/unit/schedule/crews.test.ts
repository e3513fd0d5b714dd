import { describe, expect, test } from 'vitest';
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
    '   도배 풀 건조 2일, 3월 13일(토)부터 후속 공정 가능',
    '',
    '소음이 나는 날: 3월 8일(월) ~ 3월 9일(화)',
  ]);
});

const exported = (name, now = '2027-01-06T01:00:00Z') =>
  scheduleCalendar(
    { name, status: 'saved' },
    viewOf(['demolition']).schedule,
    calendar,
    ko,
    new Date(now),
  );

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

describe('carpentry over Chuseok', () => {
  const plan = { name: 'Our flat', status: 'saved', address: '101-1203', workHours: '9 to 5' };
  const from = (date) => viewOf(['carpentry'], pin('carpentry', date)).schedule;
  const eventOf = (schedule) =>
    scheduleCalendar(plan, schedule, calendar, en, new Date())
      .split('\r\n')
      .filter((line) => /^(UID|DTSTART|DTEND|RRULE|EXDATE)/.test(line));

  test('is copied as its three days, with the site', () => {
    expect(scheduleText(plan, from('2027-09-13'), calendar, en).split('\n').slice(2, 6)).toEqual([
      'Address: 101-1203',
      'Working hours: 9 to 5',
      '',
      '1. Carpentry: Mon 13 Sep, Fri 17 Sep, Mon 20 Sep',
    ]);
  });

  test('is exported on those days alone, as the same event when they merge', () => {
    expect(eventOf(from('2027-09-13'))).toEqual([
      'UID:carpentry@chagok',
      'DTSTART;VALUE=DATE:20270913',
      'DTEND;VALUE=DATE:20270914',
      'RRULE:FREQ=DAILY;COUNT=8',
      'EXDATE;VALUE=DATE:20270914,20270915,20270916,20270918,20270919',
    ]);
    expect(eventOf(from('2027-09-20'))).toEqual([
      'UID:carpentry@chagok',
      'DTSTART;VALUE=DATE:20270920',
      'DTEND;VALUE=DATE:20270923',
    ]);
  });
});

test('the text goes by date and visit time, with each crew’s own days', () => {
  const { schedule } = viewOf(['electrical', 'film', 'lighting']);
  const [wiring, film, lights] = schedule.processes;
  const processes = [
    { ...wiring, start: '2027-03-12', end: '2027-03-15', worksSaturdays: true, workDays: 3 },
    {
      ...film,
      start: '2027-03-08',
      end: '2027-03-10',
      awayDates: ['2027-03-09'],
      visitTime: '14:00',
    },
    { ...lights, start: '2027-03-08', end: '2027-03-08', visitTime: '09:30' },
  ];
  const text = scheduleText({ name: 'Flat' }, { ...schedule, processes }, calendar, en);
  expect(text.match(/^\d\. .*/gm)).toEqual([
    '1. Lights and switches: Mon 8 Mar at 09:30',
    '2. Interior film: Mon 8 Mar, Wed 10 Mar at 14:00',
    '3. Electrical wiring: Fri 12 Mar – Sat 13 Mar, Mon 15 Mar',
  ]);
});
