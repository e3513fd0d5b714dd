import { describe, expect, test } from 'vitest';
import { floorOrder, sameDayEdits } from '../src';
import { calendar, edit, get, order, risksOf, scheduleOf } from './support';

const TODAY = '2027-03-01';

describe.each(['inOrder', 'flexible'])('"Same day as" in a plan arranged %s', (arrangement) => {
  const codes = ['demolition', 'plumbing', 'electrical', 'carpentry', 'film', 'kitchen'];
  const pairs = codes.slice(1).map((code, index) => [codes[index], code]);

  test.each([...pairs, ...pairs.map((pair) => pair.toReversed())])(
    'puts %s beside %s, with no warning',
    (id, otherId) => {
      const before = scheduleOf(codes, { arrangement });
      const [process, other] = [get(before, id), get(before, otherId)];
      const after = edit(before, ...sameDayEdits(before, process, other, calendar, TODAY));
      expect(get(after, id).start).toBe(get(after, otherId).start);
      expect(risksOf(after)).toEqual([]);
    },
  );
});

test.each(['flooring', 'sheet_vinyl'])(
  '%s goes before the wallpaper, and back, unwarned',
  (floor) => {
    const usual = scheduleOf(['carpentry', 'wallpaper', floor, 'kitchen', 'cleaning']);
    const floorFirst = edit(usual, ...floorOrder(usual).edits);
    expect(order(floorFirst)).toEqual(['carpentry', floor, 'wallpaper', 'kitchen', 'cleaning']);
    expect(floorOrder(floorFirst).isFloorFirst).toBe(true);
    expect(risksOf(floorFirst)).toEqual([]);

    const back = edit(floorFirst, ...floorOrder(floorFirst).edits);
    expect(order(back)).toEqual(order(usual));
    expect(risksOf(back)).toEqual([]);
  },
);
