import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  acceptRisks,
  addDays,
  byRank,
  earliestSafeStart,
  editSchedule,
  explainStart,
  findRisks,
  fixAll,
  isFixableByPin,
  moveInOutlook,
  needsReview,
  tasksByDate,
  toDate,
  toDay,
  withPrerequisites,
  workCalendar,
  catalogueEntry,
} from '../src';
import { anyPlanUnderWay } from './anyPlan';
import {
  anyDate,
  anySchedule,
  anyUnpinnedSchedule,
  calendar,
  edit,
  get,
  pin,
  risksIn,
  seeded,
} from './support';

const holds = (...args) => fc.assert(fc.property(...args), seeded);
const isFree = ({ pinnedStart, status }) => !pinnedStart && status === 'todo';

test('adding work days agrees with counting them one by one', () => {
  holds(
    anyDate,
    fc.nat(60),
    fc.array(anyDate, { maxLength: 40, size: 'max' }),
    (from, count, offDays) => {
      const isOff = (date) => [0, 6].includes(new Date(date).getUTCDay()) || offDays.includes(date);
      let expected = from;
      for (let left = count; left > 0; left -= isOff(expected) ? 0 : 1)
        expected = addDays(expected, 1);
      expect(toDate(workCalendar(offDays).addWorkDays(toDay(from), count))).toBe(expected);
    },
  );
});

test('no pins means no warnings', () => {
  holds(anyUnpinnedSchedule, (schedule) => {
    expect(risksIn(schedule)).toEqual([]);
  });
});

test('nothing unpinned starts inside the wait of an earlier prerequisite', () => {
  holds(anySchedule, ({ processes }) => {
    const inputs = withPrerequisites(processes);
    const violations = inputs.flatMap((process, index) =>
      inputs
        .slice(0, index)
        .filter((other) => other.waitDays > 0 && process.mustFollow.includes(other.id))
        .filter(
          (other) => !process.pinnedStart && !process.keptDates && process.start < other.waitUntil,
        ),
    );
    expect(violations).toEqual([]);
  });
});

test('a pin holds, and never moves an earlier process', () => {
  holds(anySchedule, fc.nat(), anyDate, (schedule, choice, date) => {
    fc.pre(schedule.processes.length > 0);
    const index = choice % schedule.processes.length;
    fc.pre(schedule.processes[index].status === 'todo');
    const { processes } = edit(schedule, pin(schedule.processes[index].id, date));
    expect(processes[index].start).toBe(date);
    expect(processes.slice(0, index)).toEqual(schedule.processes.slice(0, index));
  });
});

test('no unpinned process starts or ends on an off day', () => {
  holds(anySchedule, ({ processes }) => {
    const dates = processes.filter(isFree).flatMap(({ start, end }) => [start, end]);
    expect(dates.filter((date) => !calendar.isWorkDay(toDay(date)))).toEqual([]);
  });
});

test('marking work as started or done moves nothing', () => {
  holds(anySchedule, (schedule) => {
    expect(needsReview(schedule, calendar)).toBe(false);
  });
});

test('the explanation leads to the very date that it explains', () => {
  holds(anySchedule, (schedule) => {
    for (const process of schedule.processes.filter(isFree)) {
      const { from } = explainStart(schedule, process, calendar);
      expect(toDate(calendar.firstWorkDay(toDay(from)))).toBe(process.start);
    }
  });
});

test('every work day shows a task, and every task is shown in order', () => {
  holds(anyUnpinnedSchedule, ({ processes }) => {
    for (const process of processes) {
      const days = [...tasksByDate(process, calendar).values()];
      expect(days.filter((tasks) => tasks.length > 0)).toHaveLength(process.workDays);
      expect([...new Set(days.flat())]).toEqual(catalogueEntry(process.code).tasks);
    }
  });
});

test('the earliest safe day is safe, and the work day before it is not', () => {
  holds(anyUnpinnedSchedule, fc.nat(), (schedule, choice) => {
    // The boiler shares any day, so it may have no unsafe one.
    fc.pre(schedule.processes.length > 1 && !get(schedule, 'boiler'));
    const { id } = schedule.processes[1 + (choice % (schedule.processes.length - 1))];
    const risksOn = (date) => risksIn(edit(schedule, pin(id, date))).length;
    const early = edit(schedule, pin(id, '2027-01-06'));
    const safe = earliestSafeStart(early, get(early, id), calendar, '2027-01-06');
    expect(risksOn(safe)).toBe(0);
    expect(risksOn(toDate(calendar.lastWorkDay(toDay(safe) - 1)))).toBeGreaterThan(0);
  });
});

test('"Fix all" moves only unstarted work, only later, and leaves nothing it could clear', () => {
  let fixedCount = 0;
  holds(anySchedule, anyDate, (schedule, today) => {
    const { pins: fixes, edits } = fixAll(schedule, calendar, today);
    const fixed = edit(schedule, ...edits);
    fixedCount += fixes.length;

    expect(risksIn(fixed).filter(isFixableByPin)).toEqual([]);
    for (const before of schedule.processes) {
      const after = get(fixed, before.id);
      const listed = fixes.some(({ process }) => process.id === before.id);
      expect(after.pinnedStart !== before.pinnedStart).toBe(listed);
      if (after.start === before.start) continue;
      expect([before.status, after.start > before.start, after.start >= today]).toEqual([
        'todo',
        true,
        true,
      ]);
    }
  });
  expect(fixedCount).toBeGreaterThan(100);
});

test('"Fix all" gives the pins of fixing each warning in turn from the top', () => {
  holds(anyPlanUnderWay, ({ stored, today }) => {
    const schedule = { ...stored, arrangement: 'inOrder', processes: byRank(stored.processes) };
    const byHand = [];
    let fixed = schedule;
    for (const { id } of schedule.processes) {
      const risks = findRisks(fixed, calendar, today).filter(isFixableByPin);
      if (!risks.some(({ process }) => process.id === id)) continue;
      byHand.push(pin(id, earliestSafeStart(fixed, get(fixed, id), calendar, today)));
      fixed = editSchedule(fixed, byHand.slice(-1), calendar, today);
    }
    expect(fixAll(schedule, calendar, today).edits).toEqual(byHand);
    expect(editSchedule(schedule, byHand, calendar, today)).toEqual(fixed);
  });
});

test('"Fix all" skips accepted warnings', () => {
  holds(anySchedule, anyDate, (schedule, today) => {
    const accepted = acceptRisks(schedule, calendar, today);
    expect(fixAll(accepted, calendar, today).pins).toEqual([]);
  });
});

test('the latest start makes the move-in date, and a day later does not', () => {
  holds(anyUnpinnedSchedule, anyDate, (schedule, moveIn) => {
    const spareFrom = (startDate) =>
      moveInOutlook(edit(schedule, { type: 'plan', startDate }), moveIn, calendar).spareDays;
    const { latestStart } = moveInOutlook(schedule, moveIn, calendar);
    expect(spareFrom(latestStart)).toBeGreaterThanOrEqual(0);
    expect(spareFrom(addDays(latestStart, 1))).toBeLessThan(0);
  });
});
