import { toDate, toDay } from '@chagok/scheduler';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dateAfter, daysCarried, edgeSpeed } from '@/components/screens/schedule/bars/dragMath';
import {
  dayAt,
  extentOf,
  fittedGeometry,
  planRange,
  scrollingGeometry,
  xOf,
} from '@/components/screens/schedule/bars/geometry';
import { previewPin } from '@/components/screens/schedule/bars/pinPreview';
import { freshInView, rowsOf } from '@/components/screens/schedule/bars/rows';
import { ticksIn } from '@/components/screens/schedule/bars/ticks';
import { viewOf } from './viewOf';

const APRIL_26 = toDay('2027-04-26');

describe('geometry', () => {
  test('hatching ends where the next process may begin', () => {
    const geometry = scrollingGeometry(APRIL_26, 1);
    const [, , tiling, wallpaper] = viewOf().schedule.processes;
    expect(extentOf(geometry, tiling).right).toBe(extentOf(geometry, wallpaper).left);
  });

  test('the range holds saved dates, drafted dates and move-in', () => {
    const draft = viewOf({
      edits: [{ type: 'pin', id: 'demolition', date: '2027-06-07' }],
      moveInDate: '2027-08-01',
    });
    const { first, last } = planRange({ ...draft, stored: viewOf().schedule });
    expect([toDate(first), toDate(last)]).toEqual(['2027-04-26', '2027-08-01']);
  });

  test('any plan fits the width, under a few labels that do not touch', () => {
    const plans = fc.record({
      days: fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 26_000 })),
      width: fc.integer({ min: 320, max: 480 }),
      textScale: fc.constantFrom(1, 1.3, 2),
    });
    fc.assert(
      fc.property(plans, ({ days, width, textScale }) => {
        const range = { first: APRIL_26, last: APRIL_26 + days - 1 };
        const geometry = fittedGeometry(range, width, textScale);
        expect(xOf(geometry, range.last + 1)).toBeLessThanOrEqual(width);
        expect(dayAt(geometry, xOf(geometry, range.last + 0.5))).toBe(range.last);
        expect(geometry.rowHeight).toBeGreaterThanOrEqual(44);

        const { unit, days: ticks } = ticksIn(range, geometry);
        const room = (unit === 'day' ? 19 : 39) * textScale;
        ticks.forEach((day, index) => {
          expect(day >= range.first && day <= range.last).toBe(true);
          if (index > 0)
            expect((day - ticks[index - 1]) * geometry.dayWidth).toBeGreaterThanOrEqual(
              room - 1e-6,
            );
        });
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('a drag', () => {
  test('snaps to the nearest day, and a wobble is no move at any zoom', () => {
    expect([11, 13, -13, 72].map((distance) => daysCarried(distance, 24))).toEqual([0, 1, -1, 3]);
    expect(daysCarried(3, 0.5)).toBe(0);
  });

  test('stops at the first and last dates that can be stored', () => {
    expect([-9000, 3, 90_000].map((days) => dateAfter('2027-11-05', days))).toEqual([
      '2020-01-01',
      '2027-11-08',
      '2099-12-31',
    ]);
  });

  test('scrolls only when carried towards an edge', () => {
    expect(edgeSpeed(200, 100, 390)).toBe(0);
    expect(edgeSpeed(385, 100, 390)).toBeGreaterThan(edgeSpeed(360, 100, 390));
    expect(edgeSpeed(5, 100, 390)).toBeLessThan(0);
    expect([edgeSpeed(20, 20, 390), edgeSpeed(40, 20, 390), edgeSpeed(380, 380, 390)]).toEqual([
      0, 0, 0,
    ]);
  });

  test('moves the followers and leaves earlier work', () => {
    const preview = previewPin(viewOf(), 'wallpaper', '2027-05-17');
    expect(preview?.processes.map(({ start }) => start.slice(5))).toEqual([
      '04-26',
      '04-28',
      '05-04',
      '05-17',
      '05-20',
      '05-24',
    ]);
    expect(preview).toMatchObject({ moved: true, finishShift: 7, warnings: [] });
  });

  test('back on its own day pins nothing', () => {
    const view = viewOf();
    const preview = previewPin(view, 'wallpaper', '2027-05-10');
    expect(preview?.moved).toBe(false);
    expect(preview?.processes).toBe(view.schedule.processes);
  });

  test('warns of what it does to a later pin, but not of risks that it leaves alone', () => {
    const pinned = viewOf({ edits: [{ type: 'pin', id: 'flooring', date: '2027-05-14' }] });
    expect(previewPin(pinned, 'wallpaper', '2027-05-12')?.warnings[0]).toMatchObject({
      kind: 'short_wait',
      process: { id: 'flooring' },
    });

    const risky = viewOf({ edits: [{ type: 'pin', id: 'tiling', date: '2027-04-29' }] });
    expect(risky.risks).not.toEqual([]);
    expect(previewPin(risky, 'kitchen', '2027-06-01')?.warnings).toEqual([]);
  });

  test('has no preview once its process has gone', () => {
    expect(previewPin(viewOf(), 'painting', '2027-05-10')).toBeNull();
  });

  test('shows saved dates behind the moved rows that are on screen', () => {
    const view = viewOf();
    const rows = rowsOf(view.schedule.processes, view.risks, view.stored);
    const { processes, risks } = previewPin(view, 'wallpaper', '2027-05-17')!;
    const drawn = freshInView(rowsOf(processes, risks, view.stored), rows, [0, 5]);
    expect(drawn.map(({ saved }) => saved?.start)).toEqual([
      undefined,
      undefined,
      undefined,
      '2027-05-10',
      '2027-05-14',
      undefined,
    ]);
  });
});
