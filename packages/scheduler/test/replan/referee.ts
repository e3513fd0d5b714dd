// The rules of replanning, a day at a time, with nothing taken from the search or its calendar.
import { publicHolidays } from '../../src';

const DAY = 86_400_000;
const dayOf = (date) => Date.parse(date) / DAY;
const dateOf = (day) => new Date(day * DAY).toISOString().slice(0, 10);

export const offDaysOf = ({ customOffDays = [] }) => [
  ...publicHolidays.map(({ date }) => date),
  ...customOffDays,
];

export function refereeFor(input) {
  const off = new Set(offDaysOf(input).map(dayOf));
  const isOpen = (day, lastWeekday) => {
    const weekday = new Date(day * DAY).getUTCDay();
    return weekday >= 1 && weekday <= lastWeekday && !off.has(day);
  };
  const crewWorks = (process, day) =>
    isOpen(day, process.worksSaturdays ? 6 : 5) && !process.unavailable.includes(dateOf(day));
  function after(from, count, counts) {
    let day = from;
    for (let left = count; left > 0; left -= counts(day) ? 1 : 0) day += 1;
    return day;
  }

  function startedOn(process, date) {
    const start = dayOf(date);
    const end = after(start, process.workDays - 1, (day) => crewWorks(process, day));
    const dry = after(end, process.waitDays, (day) => process.waitIsCalendar || isOpen(day, 5));
    return { process, start, end, dry, isMoved: date !== process.start };
  }

  function mayStartOn(process, date) {
    if (process.fixed) return date === process.start;
    const floors = [
      input.startDate,
      process.notBefore,
      input.goal === 'fewestMoves' && process.start,
    ];
    return floors.every((floor) => !floor || date >= floor) && crewWorks(process, dayOf(date));
  }

  /** The rule that `it` breaks towards `other`, if any. */
  function brokenRule(it, other) {
    const [mine, theirs] = [it.process, other.process];
    if (mine === theirs || (mine.fixed && theirs.fixed)) return null;
    const handover = Math.max(other.end + (theirs.short ? 0 : 1), other.dry);
    if (mine.mustFollow.includes(theirs.id) && it.start < handover) return 'must follow';
    if (mine.staysAfter.includes(theirs.id) && it.start < other.start) return 'stays after';
    const meet = it.start <= other.end && other.start <= it.end;
    if (meet && !mine.sharesDayWith.includes(theirs.id)) return 'shares no day with';
    const isInWait = it.end > other.end && it.start < other.dry;
    return isInWait && theirs.waitKeepsOut.includes(mine.id) ? 'is kept out by' : null;
  }

  const figuresOf = (placed) => ({
    readyDay: dateOf(Math.max(...placed.flatMap(({ end, dry }) => [end + 1, dry]))),
    moves: placed.filter(({ isMoved }) => isMoved).length,
  });

  /** What is wrong with an answer, and how good it is. */
  function judge(answer) {
    const faults = [];
    const placed = input.processes.map((process, index) => {
      const { id, start, end = null, waitUntil } = answer[index];
      const it = startedOn(process, start);
      if (id !== process.id || !mayStartOn(process, start)) faults.push(`${id} starts ${start}`);
      if (end && (end !== dateOf(it.end) || waitUntil !== dateOf(it.dry)))
        faults.push(`${id} ends ${end}`);
      return it;
    });
    for (const it of placed) {
      for (const other of placed) {
        const rule = brokenRule(it, other);
        if (rule) faults.push(`${it.process.id} ${rule} ${other.process.id}`);
      }
    }
    return { faults, ...figuresOf(placed) };
  }

  /** The best figures of all answers that start within so many days, by trying each; null if none. */
  function bestWithin(days) {
    const dates = Array.from({ length: days }, (_, index) =>
      dateOf(dayOf(input.startDate) + index),
    );
    const choices = input.processes.map((process) =>
      (process.fixed ? [process.start] : dates)
        .filter((date) => mayStartOn(process, date))
        .map((date) => startedOn(process, date)),
    );
    const [perDay, perMove] = input.goal === 'soonest' ? [100, 1] : [1, 100_000];
    let best = null;
    let bestCost = Infinity;
    function extend(placed, ready, moves) {
      const cost = ready * perDay + moves * perMove;
      if (cost >= bestCost) return;
      if (placed.length === choices.length) [best, bestCost] = [figuresOf(placed), cost];
      for (const it of choices[placed.length] ?? []) {
        if (placed.some((other) => brokenRule(it, other) || brokenRule(other, it))) continue;
        extend([...placed, it], Math.max(ready, it.end + 1, it.dry), moves + (it.isMoved ? 1 : 0));
      }
    }
    extend([], 0, 0);
    return best;
  }

  return { judge, bestWithin };
}
