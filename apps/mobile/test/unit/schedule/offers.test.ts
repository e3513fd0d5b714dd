import { EMPTY_DRAFT, finishSooner, runToEnd, starterSets } from '@chagok/scheduler';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { tapHandler } from '@/lib/feedback/taps';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { offerCommit } from '@/lib/schedule/offerCommit';
import { runInBackground } from '@/lib/schedule/runInBackground';
import { calendar, pin, viewOf } from './support';

describe('taking an offer', () => {
  const foundFor = viewOf(starterSets.wholeHome);
  const [offer] = runToEnd(finishSooner(foundFor));
  const dataOf = ({ plan, stored }) => ({ plan, processes: stored.processes, draft: EMPTY_DRAFT });
  const data = dataOf(foundFor);
  const take = (now, days = calendar, today = foundFor.today) =>
    offerCommit(now, { offer, foundFor }, days, 'revision', today);

  test('opens a draft of one step and sends nothing, even after a sync that changed no date', () => {
    const outcome = take({ ...data, plan: { ...data.plan, revision: 'newer' } });
    expect(outcome).toEqual({
      drafts: { plan: { change: expect.anything(), undo: [expect.anything()], redo: [] } },
    });
  });

  test('is refused after a pin, a fact, a new off day, midnight, or taking it already', () => {
    const [first, ...rest] = data.processes;
    const started = { ...first, status: 'doing', actualStart: first.start };
    const outcomes = [
      take(dataOf(viewOf(starterSets.wholeHome, pin('cleaning', '2027-04-21')))),
      take({ ...data, processes: [started, ...rest] }),
      take(data, calendarOf([{ date: '2027-03-16', label: '' }])),
      take(data, calendar, '2027-01-07'),
      take({ ...data, draft: take(data).drafts.plan }),
    ];
    expect(outcomes).toEqual(Array(5).fill({ refusal: 'staleOffer' }));
  });
});

describe('a search in the background', () => {
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  /** Each step takes a millisecond. */
  function start(steps) {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const progress = { steps: 0, result: null };
    vi.spyOn(performance, 'now').mockImplementation(() => progress.steps);
    function* work() {
      for (; progress.steps < steps; yield) progress.steps += 1;
      return 'found';
    }
    return { progress, stop: runInBackground(work(), (result) => (progress.result = result)) };
  }

  test('waits for the paint, then gives the screen a turn every few milliseconds', () => {
    const { progress } = start(100);
    vi.advanceTimersByTime(150);
    expect(progress.steps).toBe(0);
    vi.advanceTimersToNextTimer();
    expect(progress.steps).toBe(5);
    vi.runAllTimers();
    expect(progress.result).toBe('found');
  });

  test('stands still just after a tap, and ends when it is stopped', () => {
    const { progress, stop } = start(100);
    vi.advanceTimersToNextTimer();
    tapHandler(() => {})();
    vi.advanceTimersByTime(150);
    expect(progress.steps).toBe(5);
    stop();
    expect([vi.getTimerCount(), progress.result]).toEqual([0, null]);
  });
});
