import { describe, expect, test } from 'vitest';
import { floorOrder, sameDayEdits } from '../src';
import {
  calendar,
  edit,
  datesOf,
  get,
  order,
  own,
  pick,
  pin,
  risksOf,
  scheduleOf,
  withFacts,
} from './support';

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

test('in order, "Same day as" a later row does not drag the rows between past it', () => {
  const before = scheduleOf(['bathroom', 'film', 'wallpaper']);
  const [process, other] = [get(before, 'bathroom'), get(before, 'wallpaper')];
  const after = edit(before, ...sameDayEdits(before, process, other, calendar, TODAY));
  expect(after.processes.map(({ id, start }) => `${id} ${start}`)).toEqual([
    'film 2027-03-08',
    'bathroom 2027-03-11',
    'wallpaper 2027-03-11',
  ]);
  expect(risksOf(after)).toEqual([]);
});

describe('in order', () => {
  const visit = (afterId) => ({ ...own('visit', 1, afterId), shortVisit: true });
  const others = ({ processes }) =>
    processes.filter(({ id }) => id !== 'visit').map(({ id, start }) => [id, start]);

  test.each([null, '2027-03-09', '2027-03-16', '2027-04-20'])(
    'a short visit on %s moves nobody, and warns of nothing',
    (date) => {
      const plan = scheduleOf(['demolition', 'electrical', 'flooring', 'grout']);
      for (const { id } of plan.processes) {
        const after = edit(plan, visit(id), pin('visit', date));
        expect([others(after), risksOf(after)]).toEqual([others(plan), []]);
      }
    },
  );

  test('only what needs the boiler waits for it', () => {
    const plan = edit(
      scheduleOf(['grout', 'cleaning']),
      pick('boiler'),
      pin('boiler', '2027-03-24'),
    );
    expect([get(plan, 'grout').start, get(plan, 'cleaning').start]).toEqual([
      '2027-03-08',
      '2027-03-24',
    ]);
  });

  test('a crew that comes before its pin pulls nothing along, nor into a wait', () => {
    const plan = edit(scheduleOf(['flooring', 'lighting', 'grout']), pin('lighting', '2027-03-10'));
    const early = edit(withFacts(plan, 'lighting', '2027-03-04'), { type: 'plan' });
    expect(datesOf(early, 'grout')).toBe('2027-03-10 2027-03-10');
  });

  test('a pin pulls the next row again once its partner is removed', () => {
    const plan = edit(
      scheduleOf(['plumbing', 'windows', 'electrical', 'film']),
      pin('electrical', '2027-03-02'),
    );
    const pair = { type: 'pair', id: 'electrical', otherId: 'windows', paired: true };
    const after = edit(plan, pair, { type: 'remove', id: 'windows' });
    expect(datesOf(after, 'film')).toBe(datesOf(plan, 'film'));
  });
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
