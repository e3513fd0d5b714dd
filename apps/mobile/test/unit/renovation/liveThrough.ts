import { addDays, catalogue, needs } from '@chagok/scheduler';
import siteRules from '@chagok/scheduler/src/data/site-rules.json';
import { expect } from 'vitest';
import { Random } from '../sync/support/Random';

const CODES = [
  'demolition',
  'plumbing',
  'waterproofing',
  'electrical',
  'carpentry',
  'tiling',
  'bathroom',
  'wallpaper',
  'flooring',
  'kitchen',
];
const LATER_PICKS = ['screed', 'painting', 'film', 'lighting', 'grout'];
const MOST_DAYS = 150;

const processesOf = (buttons) => buttons.view.schedule.processes;
const screenOf = (buttons) =>
  processesOf(buttons).map(({ id, status, start, end }) => ({ id, status, start, end }));
const earlierOf = (first, second) => (first < second ? first : second);

/** Read from the data, not from the code under test. */
function mustStayOut(process, curing, arrangement) {
  if (process.code === 'own') return false;
  if (arrangement === 'inOrder') return needs(process.code, curing.code);
  const { waitKeepsOut } = siteRules.trades[curing.code];
  return (
    siteRules.trades[process.code].needs.includes(curing.code) ||
    waitKeepsOut === 'everyone' ||
    waitKeepsOut.includes(process.code)
  );
}

/** One renovation, a day at a time, until all is done. Gives how often each thing happened. */
export async function liveThrough(newSite, seed, arrangement) {
  const random = new Random(seed);
  const { phone, tablet, clock } = await newSite({ codes: CODES, arrangement });
  const counts = { facts: 0, slips: 0, inCure: 0, takenBack: 0 };
  /** What happened, as the phone recorded it, and as far as the tablet has heard. */
  const truth = new Map();
  let [sent, heard] = [new Map(), new Map()];
  /** Each process with each start that it was given while that day was still to come. */
  const given = new Set();

  function check(buttons, after) {
    const facts = buttons === phone ? truth : heard;
    const { schedule, risks } = buttons.view;
    const context = `seed ${seed}, ${clock.today}, after ${after}`;
    for (const process of schedule.processes) {
      const { id, code, status, start, end, pinnedStart } = process;
      const fact = facts.get(id) ?? { status: 'todo' };
      expect({ status, start, end }, `Facts never move: ${code}, ${context}`).toMatchObject(fact);
      if (status === 'done') continue;
      if (start >= clock.today || start === pinnedStart || status === 'doing')
        given.add(id + start);
      expect(
        given.has(id + start),
        `Nothing is put in the past: ${code} on ${start}, ${context}`,
      ).toBe(true);

      const isInCure = schedule.processes.some((other) => {
        const lastDay = facts.get(other.id)?.end;
        const waitDays = catalogue.find((it) => it.code === other.code)?.waitDays;
        const overlaps = lastDay && waitDays && end > lastDay && start < addDays(lastDay, waitDays);
        return overlaps && start >= other.start && mustStayOut(process, other, arrangement);
      });
      if (!isInCure) continue;
      counts.inCure += 1;
      const isWarned = risks.some((risk) => risk.process.id === id && risk.kind === 'short_wait');
      expect(isWarned, `A real cure warns: ${code}, ${context}`).toBe(true);
    }
  }

  async function report(process, what) {
    const { id, start, end } = process;
    const [screen, known] = [screenOf(phone), truth.get(id)];
    if (await phone.report(id, what)) return;
    const { today } = clock;
    const facts = {
      startedToday: { status: 'doing', start: today },
      finishedToday: { status: 'done', start, end: today },
      asPlanned: { status: 'done', start, end: earlierOf(end, today) },
    };
    truth.set(id, facts[what.type]);
    counts.facts += 1;
    counts.slips += Number(Boolean(phone.view.draft.change));
    check(phone, what.type);
    if (random.below(8) > 0) return;
    await phone.takeBack();
    if (known) truth.set(id, known);
    else truth.delete(id);
    counts.takenBack += 1;
    expect(screenOf(phone).find((it) => it.id === id)?.status).toBe(
      screen.find((it) => it.id === id).status,
    );
    check(phone, 'taking back');
  }

  /** Crews come late, finish early or run over, and some days nobody opens the app. */
  async function recordTheDay() {
    const due = processesOf(phone).filter(
      ({ status, start }) => status !== 'done' && start <= clock.today,
    );
    for (const { id } of due.slice(0, 2)) {
      const process = processesOf(phone).find((it) => it.id === id);
      if (random.below(3) === 0 || process.start > clock.today) continue;
      if (process.end < clock.today && random.below(2))
        await report(process, { type: 'asPlanned', status: 'done' });
      else
        await report(process, {
          type: process.status === 'todo' ? 'startedToday' : 'finishedToday',
        });
    }
  }

  /** An eager crew is booked onto what is still curing, and its row may be moved above it. */
  async function bookIntoCure() {
    const all = processesOf(phone);
    const curing = all.find((it) => it.status === 'done' && clock.today < it.waitUntil);
    const eager =
      curing && all.find((it) => it.status === 'todo' && mustStayOut(it, curing, arrangement));
    if (!eager) return;
    await phone.step([{ type: 'pin', id: eager.id, date: addDays(clock.today, 1) }]);
    check(phone, 'a pin near a cure');
    await phone.step([{ type: 'move', id: eager.id, by: -random.below(3) }]);
    check(phone, 'a move above a cure');
  }

  function actionsOf(buttons) {
    const open = processesOf(buttons).filter(({ status }) => status === 'todo');
    const { id } = random.favourite(open) ?? processesOf(buttons)[0];
    const edit = (fields) => () => buttons.step([{ id, ...fields }]);
    const isOpen = open.length > 1;
    return {
      pin: isOpen && edit({ type: 'pin', date: addDays(clock.today, random.below(6)) }),
      unpin: isOpen && edit({ type: 'pin', date: null }),
      lengthen: isOpen && edit({ type: 'workDays', workDays: 1 + random.below(4) }),
      move: edit({ type: 'move', by: random.oneOf([-1, 1]) }),
      remove: isOpen && buttons === phone && edit({ type: 'remove' }),
      pick: isOpen && edit({ type: 'pick', id: random.id(), code: random.oneOf(LATER_PICKS) }),
      add:
        isOpen &&
        edit({
          type: 'add',
          id: random.id(),
          code: 'own',
          name: 'Blinds',
          workDays: 1,
          afterId: id,
        }),
      undo: () => buttons.step('undo'),
      redo: () => buttons.step('redo'),
      discard: () => buttons.discard(),
      review: () => buttons.review(),
      save: () => buttons.save(),
      async sync() {
        await buttons.sync();
        if (buttons === phone) sent = new Map(truth);
        else heard = sent;
      },
    };
  }
  const weights = {
    pin: 4,
    unpin: 1,
    lengthen: 2,
    move: 2,
    remove: 1,
    pick: 2,
    add: 1,
    undo: 3,
    redo: 1,
    discard: 3,
    review: 1,
    save: 5,
    sync: 5,
  };

  check(phone, 'planning');
  clock.today = '2027-03-07';
  for (
    let day = 0;
    day < MOST_DAYS && processesOf(phone).some((it) => it.status !== 'done');
    day += 1
  ) {
    const evening = [phone, tablet].map(screenOf);
    clock.today = addDays(clock.today, 1);
    expect(
      [phone, tablet].map(screenOf),
      `Nothing moves overnight: seed ${seed}, ${clock.today}`,
    ).toEqual(evening);
    if (random.below(4) === 0) continue;
    await recordTheDay();
    if (random.below(2)) await bookIntoCure();
    for (let left = random.below(4); left > 0; left -= 1) {
      const buttons = random.below(3) > 0 ? phone : tablet;
      const name = random.weighted(weights);
      const action = actionsOf(buttons)[name];
      if (action) await action();
      check(buttons, name);
    }
  }
  return counts;
}
