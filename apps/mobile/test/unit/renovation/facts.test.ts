import { randomUUID } from 'node:crypto';
import { earliestSafeStart, needsReview } from '@chagok/scheduler';
import { describe, expect, test } from 'vitest';
import { withSites } from './site';

const newSite = withSites();
const STARTED = { type: 'startedToday' };
const FINISHED = { type: 'finishedToday' };
const AS_PLANNED = { type: 'asPlanned', status: 'done' };
const WET = ['plumbing', 'waterproofing', 'tiling'];

const shown = ({ view }, code) => view.schedule.processes.find((it) => it.code === code);
const row = (buttons, code) => {
  const { status, start, end } = shown(buttons, code);
  return `${status} ${start.slice(5)} ${end.slice(5)}`;
};
const rows = (buttons) => buttons.view.schedule.processes.map(({ code }) => row(buttons, code));
const risks = ({ view }) =>
  view.risks.map((it) => `${it.process.code} ${it.kind}${it.settled ? ' accepted' : ''}`);
const asksForReview = ({ view }) => needsReview(view.schedule, view.calendar, view.today);
const pick = (code) => ({ type: 'pick', id: randomUUID(), code });

/** The saved six, with these done as planned by that day. */
async function siteOn(today, done, options) {
  const site = await newSite(options);
  site.clock.today = today;
  for (const code of done) await site.phone.report(site.ids[code], AS_PLANNED);
  return site;
}

describe.each(['inOrder', 'flexible'])('%s', (arrangement) => {
  test('“Done as planned” records the dates of a draft that was left open for days', async () => {
    const { phone, clock, ids } = await siteOn('2027-03-10', [], { arrangement });
    await phone.report(ids.demolition, STARTED);
    clock.today = '2027-03-11';
    await phone.report(ids.demolition, FINISHED);
    clock.today = '2027-03-16';
    expect(row(phone, 'electrical')).toBe('todo 03-12 03-15');
    await phone.report(ids.electrical, AS_PLANNED);
    await phone.save();
    expect(rows(phone).slice(0, 2)).toEqual(['done 03-10 03-11', 'done 03-12 03-15']);
  });

  test('a cure counts from the day that was on screen', async () => {
    const { phone, clock, ids } = await siteOn('2027-03-08', [], { arrangement, codes: WET });
    await phone.report(ids.plumbing, STARTED);
    await phone.step([{ type: 'workDays', id: ids.plumbing, workDays: 3 }]);
    clock.today = '2027-03-10';
    await phone.report(ids.plumbing, FINISHED);
    clock.today = '2027-03-12';
    await phone.report(ids.waterproofing, AS_PLANNED);
    await phone.discard();
    expect(shown(phone, 'waterproofing')).toMatchObject({
      end: '2027-03-11',
      waitUntil: '2027-03-14',
    });
    expect(risks(phone)).toEqual(['tiling short_wait']);
    const { schedule, calendar } = phone.view;
    expect(earliestSafeStart(schedule, shown(phone, 'tiling'), calendar, clock.today)).toBe(
      '2027-03-15',
    );
  });

  test('Discard and Undo leave a fact alone, and the plan then asks for review', async () => {
    const { phone, ids } = await siteOn('2027-03-18', ['demolition', 'electrical', 'carpentry'], {
      arrangement,
    });
    await phone.step([{ type: 'workDays', id: ids.flooring, workDays: 2 }]);
    await phone.report(ids.tiling, STARTED);
    await phone.step('undo');
    expect([row(phone, 'tiling'), shown(phone, 'wallpaper').start > '2027-03-22']).toEqual([
      'doing 03-18 03-22',
      true,
    ]);
    await phone.discard();
    expect([row(phone, 'tiling'), asksForReview(phone)]).toEqual(['doing 03-18 03-22', true]);
    await phone.review();
    expect([risks(phone), asksForReview(phone)]).toEqual([[], false]);
  });

  test('a fact’s own way back restores all three, and what it moved', async () => {
    const { phone, clock, ids } = await siteOn('2027-03-08', [], { arrangement });
    await phone.report(ids.demolition, STARTED);
    clock.today = '2027-03-12';
    const before = phone.view.schedule;
    await phone.report(ids.demolition, FINISHED);
    expect(phone.view.draft.change).not.toBeNull();
    await phone.takeBack();
    expect([phone.view.schedule, phone.view.draft.change]).toEqual([before, null]);
  });

  test('saying a thing twice is one step', async () => {
    const { phone, ids } = await siteOn('2027-03-09', [], { arrangement });
    await phone.report(ids.demolition, STARTED);
    await phone.report(ids.demolition, STARTED);
    expect([row(phone, 'demolition'), phone.device.state.queue.length]).toEqual([
      'doing 03-09 03-10',
      1,
    ]);
    await phone.takeBack();
    await phone.takeBack();
    expect(row(phone, 'demolition')).toBe('todo 03-08 03-09');
  });

  test('a real date is never after today, nor a finish before its start', async () => {
    const { phone, ids } = await siteOn('2027-03-10', ['demolition'], { arrangement });
    const refusals = [
      await phone.report(ids.demolition, { type: 'finishedOn', date: '2027-03-01' }),
      await phone.report(ids.demolition, { type: 'startedOn', date: '2027-03-10' }),
      await phone.report(ids.demolition, { type: 'finishedOn', date: '2027-03-11' }),
      await phone.step([{ type: 'pin', id: ids.demolition, date: '2027-03-15' }]),
    ];
    expect(refusals).toEqual([
      'finishBeforeStart',
      'startAfterFinish',
      'afterToday',
      'alreadyStarted',
    ]);
    await phone.report(ids.flooring, AS_PLANNED);
    expect([row(phone, 'demolition'), row(phone, 'flooring')]).toEqual([
      'done 03-08 03-09',
      'done 03-10 03-10',
    ]);
    expect(risks(phone).filter((it) => it.startsWith('flooring'))).toEqual([]);
  });

  test('nothing is picked, added or moved into the past', async () => {
    const { phone, ids } = await siteOn('2027-03-30', ['demolition', 'electrical', 'carpentry'], {
      arrangement,
    });
    const overdue = rows(phone);
    await phone.step([{ type: 'remove', id: ids.tiling }]);
    expect(rows(phone)).toEqual(overdue.toSpliced(3, 1));
    await phone.step('undo');
    const own = {
      type: 'add',
      id: randomUUID(),
      code: 'own',
      name: 'Blinds',
      workDays: 1,
      afterId: ids.demolition,
    };
    await phone.step([pick('waterproofing'), own, { type: 'move', id: ids.flooring, by: -1 }]);
    const fresh = rows(phone).filter((it) => !overdue.includes(it));
    expect(fresh.length).toBeGreaterThanOrEqual(2);
    expect(fresh.filter((it) => it < 'todo 03-30')).toEqual([]);
  });

  test('a real cure warns in whatever order the rows stand', async () => {
    const { phone, ids } = await siteOn('2027-03-10', ['plumbing', 'waterproofing'], {
      arrangement,
      codes: WET,
    });
    await phone.step([{ type: 'pin', id: ids.tiling, date: '2027-03-10' }]);
    await phone.step([{ type: 'move', id: ids.tiling, by: -1 }]);
    const isInCure = shown(phone, 'tiling').start < '2027-03-12';
    expect(risks(phone)).toEqual(isInCure ? ['tiling short_wait'] : []);
    await phone.step([{ type: 'pin', id: ids.tiling, date: null }]);
    expect([shown(phone, 'tiling').start, risks(phone)]).toEqual(['2027-03-12', []]);
  });

  test('done work stays when a device that never heard of it saves', async () => {
    const { phone, tablet, ids } = await siteOn('2027-03-12', ['electrical'], { arrangement });
    await phone.sync();
    await tablet.step([{ type: 'pin', id: ids.demolition, date: '2027-03-22' }]);
    await tablet.save();
    await tablet.sync();
    await phone.sync();
    expect([row(phone, 'electrical'), row(tablet, 'electrical')]).toEqual([
      'done 03-10 03-11',
      'done 03-10 03-11',
    ]);
  });

  test('Discard takes back the move-in date with the start', async () => {
    const { phone } = await newSite({ arrangement });
    await phone.step([{ type: 'plan', startDate: '2027-02-23', moveInDate: '2027-03-05' }]);
    await phone.discard();
    expect(phone.view.schedule).toMatchObject({ startDate: '2027-03-08', moveInDate: null });
  });

  test('a process that is only drafted takes no fact, as Discard would lose it', async () => {
    const { phone } = await siteOn('2027-03-08', [], { arrangement });
    const lighting = pick('lighting');
    await phone.step([lighting]);
    expect(await phone.report(lighting.id, STARTED)).toBe('onlyDrafted');
  });
});

test('an accepted order stays accepted when dates shift', async () => {
  const { phone, ids } = await newSite();
  await phone.step([{ type: 'move', id: ids.flooring, by: -1 }]);
  await phone.save();
  await phone.step([{ type: 'workDays', id: ids.demolition, workDays: 5 }]);
  expect(risks(phone)).toEqual(['flooring reversed_order accepted']);
});

test('dates that another device moved under a draft do not slide overnight', async () => {
  const { phone, tablet, clock, ids } = await siteOn('2027-03-16', []);
  await tablet.step([{ type: 'workDays', id: ids.flooring, workDays: 2 }]);
  await phone.report(ids.demolition, AS_PLANNED);
  await phone.report(ids.demolition, { type: 'finishedOn', date: '2027-03-11' });
  await phone.sync();
  await tablet.sync();
  clock.today = '2027-03-18';
  expect(row(tablet, 'electrical')).toBe('todo 03-16 03-17');
});
