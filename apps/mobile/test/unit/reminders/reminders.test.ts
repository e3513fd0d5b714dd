import { PROCESS_DEFAULTS } from '@chagok/contract';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { formatFor } from '@/lib/i18n/format';
import { createReminderSetter } from '@/lib/reminders/createReminderSetter';
import { upcomingReminders } from '@/lib/reminders/upcomingReminders';
import { calendar } from '../schedule/support';
import { RecordingNotifier } from './RecordingNotifier';

const process = (code, start, fields = {}) => ({
  ...PROCESS_DEFAULTS,
  id: code,
  code,
  start,
  end: start,
  orderedOn: '2027-01-06',
  ...fields,
});
const PAPERWORK = ['askOffice', 'consent', 'notice', 'permitIfWall'].map((key) => ({ key }));

/** Nothing is left to do in it, unless a test says so. */
const plan = (processes, status = 'saved', fields = {}) => ({
  plan: {
    id: 'plan',
    name: 'Our flat',
    status,
    remindersOn: true,
    createdAt: '2027-01-06T01:00Z',
    ...fields,
  },
  processes,
  ticks: PAPERWORK,
  payments: [],
});

function device(startsAt) {
  const clock = { now: new Date(startsAt) };
  const notifier = new RecordingNotifier(() => clock.now);
  const set = createReminderSetter(notifier, () => clock.now);
  return {
    clock,
    notifier,
    reset: (plans, language = 'en') =>
      set(upcomingReminders(plans, calendar, clock.now, formatFor(language))),
    times: () =>
      [...notifier.pending.values()].map(({ date }) => dayjs(date).format('MM-DD HH:mm')),
  };
}

describe('reminders', () => {
  it('come at 20:00 the day before and 08:00 on the day, in the user’s language', async () => {
    const { reset, times, notifier } = device('2027-02-20T12:00');
    const plans = [plan([process('demolition', '2027-03-01', { end: '2027-03-02' })])];
    await reset(plans);
    expect(times()).toEqual(['02-28 20:00', '03-01 08:00']);
    expect([...notifier.pending.values()].map(({ text }) => text)).toEqual([
      { title: 'Demolition starts tomorrow', body: 'Our flat · Mon 1 Mar – Tue 2 Mar' },
      { title: 'Demolition starts today', body: 'Our flat · Mon 1 Mar – Tue 2 Mar' },
    ]);

    await reset(plans, 'ko');
    expect(notifier.pending.get('demolition:dayBefore').text.title).toBe('내일 철거가 시작돼요');
  });

  it('leave out past times, started work and plans that were never saved', async () => {
    const { reset, times } = device('2027-03-08T21:00');
    await reset([
      plan([
        process('demolition', '2027-03-08'),
        process('tiling', '2027-03-09'),
        process('wallpaper', '2027-03-10', { status: 'doing' }),
        process('flooring', '2027-03-11', { status: 'done' }),
      ]),
      plan([process('painting', '2027-03-12')], 'draft'),
    ]);
    expect(times()).toEqual(['03-09 08:00']);
  });

  it('move with a save, go with their process, and are otherwise left alone', async () => {
    const { reset, times, notifier } = device('2027-03-01T12:00');
    const kept = process('demolition', '2027-03-08');
    await reset([
      plan([kept, process('tiling', '2027-03-10'), process('wallpaper', '2027-03-12')]),
    ]);
    notifier.calls.length = 0;

    await reset([plan([kept, process('tiling', '2027-03-17')])]);
    expect(times()).toEqual(['03-07 20:00', '03-08 08:00', '03-16 20:00', '03-17 08:00']);
    expect(notifier.calls).toEqual([
      'cancel wallpaper:dayBefore',
      'cancel wallpaper:startDay',
      'schedule tiling:dayBefore',
      'schedule tiling:startDay',
    ]);
  });

  it('are never set for a plan that has them off', async () => {
    const { reset, times } = device('2027-03-01T12:00');
    const tiling = process('tiling', '2027-03-22', { orderedOn: null });
    await reset([plan([tiling], 'saved', { remindersOn: false })]);
    expect(times()).toEqual([]);
  });

  it('name what is due on its last day, and once more when it is late', async () => {
    const { reset, times, notifier, clock } = device('2027-03-01T12:00');
    const plans = [plan([process('tiling', '2027-03-22', { orderedOn: null })])];
    await reset(plans);
    expect(times()).toEqual(['03-21 20:00', '03-22 08:00', '03-15 09:00', '03-16 09:00']);
    expect([...notifier.pending.values()].slice(2).map(({ text }) => text)).toEqual([
      { title: 'Our flat: 1 thing to do', body: 'Order: Tiling' },
      { title: 'Our flat: 1 thing to do', body: 'Order: Tiling (late)' },
    ]);

    clock.now = new Date('2027-03-18T12:00');
    await reset(plans);
    expect(times()).toEqual(['03-21 20:00', '03-22 08:00', '03-19 09:00']);
  });

  it('of work that starts come first within the phone’s limit', async () => {
    const { reset, notifier } = device('2027-03-01T12:00');
    const many = Array.from({ length: 30 }, (_, index) =>
      process('tiling', '2027-06-01', { id: `job${index}`, orderedOn: null }),
    );
    await reset([plan(many)]);
    expect([...notifier.pending.keys()].filter((id) => id.startsWith('job'))).toHaveLength(60);
    expect(notifier.pending.size).toBe(60);
  });

  it('end empty when a sign-out overtakes a reset', async () => {
    const { reset, times } = device('2027-03-01T12:00');
    await Promise.all([reset([plan([process('tiling', '2027-03-10')])]), reset([])]);
    expect(times()).toEqual([]);
  });

  it('skip a time that passes while it is being set', async () => {
    const { reset, times, notifier, clock } = device('2027-03-08T19:59:59');
    notifier.whileScheduling = () => (clock.now = new Date('2027-03-08T20:00:05'));
    await reset([plan([process('tiling', '2027-03-09')])]);
    expect(times()).toEqual(['03-09 08:00']);
  });

  it('report any other failure, and are set by the next reset', async () => {
    const { reset, times, notifier } = device('2027-03-01T12:00');
    const plans = [plan([process('tiling', '2027-03-09')])];
    notifier.whileScheduling = () => {
      throw new Error('The system is busy.');
    };
    await expect(reset(plans)).rejects.toThrow('busy');

    notifier.whileScheduling = () => {};
    await reset(plans);
    expect(times()).toEqual(['03-08 20:00', '03-09 08:00']);
  });
});
