import { describe, expect, test } from 'vitest';
import {
  newDefect,
  newExpense,
  newPlan,
  PHOTO,
  scheduleOn,
  withHouseholds,
} from './support/household';

const newHousehold = withHouseholds();

/** Both screens of the shared plan, with the tablet's pin of the wallpaper saved on the server. */
async function afterTabletSaved() {
  const household = await newHousehold();
  const onTablet = scheduleOn(household.tablet, household.planId);
  await onTablet.pin('wallpaper', '2027-05-10');
  await onTablet.save();
  await household.tablet.sync();
  return { ...household, onTablet, onPhone: scheduleOn(household.phone, household.planId) };
}

describe('edits', () => {
  test('to different fields both survive', async () => {
    const { phone, tablet, planId } = await newHousehold();
    await scheduleOn(phone, planId).describe('flooring', { estimateKrw: 900_000 });
    await scheduleOn(tablet, planId).describe('flooring', { contactName: 'Kim' });
    await tablet.sync();
    await phone.sync();
    expect(scheduleOn(phone, planId).shown('flooring')).toMatchObject({
      estimateKrw: 900_000,
      contactName: 'Kim',
    });
  });

  test('to one amount name their expense by its memo, as the list does', async () => {
    const { phone, tablet, planId } = await newHousehold();
    const expense = newExpense(planId);
    await phone.write(expense);
    await phone.sync();
    await tablet.sync();
    const edit = { type: 'updateExpense', planId, id: expense.body.id };
    await tablet.write({ ...edit, body: { amountKrw: 9000 } });
    await phone.write({ ...edit, body: { amountKrw: 7000 } });
    await tablet.sync();
    await phone.sync();
    expect(phone.reviewTexts).toEqual([
      ['Expense · Food · Snacks · Mon 26 Apr 2027', 'Amount: ₩9,000'],
    ]);
  });

  test('that are still queued are not overwritten by a refresh', async () => {
    const { wire, phone, tablet, planId } = await newHousehold();
    await tablet.write({
      type: 'updatePlan',
      planId,
      body: { name: 'From the tablet', budgetKrw: 5 },
    });
    await tablet.sync();
    await phone.write({ type: 'updatePlan', planId, body: { name: 'From the phone' } });
    await wire.drain((request) =>
      request.line.startsWith('GET') ? wire.deliver(request) : { status: 500 },
    );
    expect(phone.plan(planId).plan).toMatchObject({ name: 'From the phone', budgetKrw: 5 });
  });

  test('lose to a delete, and are shown with their data', async () => {
    const { phone, tablet, planId } = await newHousehold();
    await tablet.write({ type: 'deletePlan', planId });
    await tablet.sync();
    await scheduleOn(phone, planId).describe('flooring', { notes: 'Oak, not ash' });
    await phone.sync();
    expect(phone.data.plans).toEqual([]);
    expect(phone.reviews).toMatchObject([
      {
        cause: 'deleted',
        planName: 'Our flat',
        excerpts: [{ naming: { code: 'flooring' }, values: { notes: 'Oak, not ash' } }],
        canRetry: false,
      },
    ]);
  });

  test('leave the identity of what they do not touch', async () => {
    const { phone, planId } = await newHousehold();
    await phone.write(newExpense(planId));
    const before = phone.plan(planId);
    await scheduleOn(phone, planId).describe('flooring', { notes: 'Oak' });
    const after = phone.plan(planId);
    expect(after.expenses).toBe(before.expenses);
    expect(after.plan).toBe(before.plan);
    expect(after.processes.map((process, index) => process === before.processes[index])).toEqual([
      true,
      true,
      false,
    ]);

    await phone.sync();
    expect(phone.plan(planId).processes).toBe(after.processes);
  });
});

describe('schedules', () => {
  test('another device’s save is adopted with a notice, beneath the open draft', async () => {
    const { phone, onPhone, planId } = await afterTabletSaved();
    await onPhone.pin('flooring', '2027-06-01');
    await phone.sync();
    expect(phone.state.notices.get(planId)).toBe('savedElsewhere');
    expect([onPhone.shown('wallpaper').start, onPhone.shown('flooring').start]).toEqual([
      '2027-05-10',
      '2027-06-01',
    ]);
  });

  test('stale saves come back as a draft, with the details of what only they added', async () => {
    const { phone, tablet, onPhone, onTablet, planId } = await afterTabletSaved();
    await onPhone.pick('cleaning');
    await onPhone.save();
    await onPhone.describe('cleaning', { contactName: 'Park' });
    await onPhone.describe('demolition', { notes: 'Skip booked' });
    await onPhone.pin('flooring', '2027-06-01');
    await onPhone.save();
    await phone.sync();

    expect(phone.state.queue).toEqual([]);
    expect(phone.state.notices.get(planId)).toBe('offeredAsDraft');
    expect(phone.plan(planId).processes).toMatchObject([
      { notes: 'Skip booked' },
      { start: '2027-05-10' },
      { pinnedStart: null },
    ]);

    await onPhone.save();
    await phone.sync();
    await tablet.sync();
    expect(phone.state.notices.size).toBe(0);
    expect(onTablet.shown('wallpaper').start).toBe('2027-05-10');
    expect(onTablet.shown('flooring').start).toBe('2027-06-01');
    expect(onTablet.shown('cleaning').contactName).toBe('Park');
  });

  test('a save whose reply was lost is not mistaken for another device’s', async () => {
    const { wire, phone, planId } = await newHousehold();
    const schedule = scheduleOn(phone, planId);
    await schedule.pin('flooring', '2027-06-01');
    await schedule.save();
    await wire.drain(async (request) => {
      const answer = await wire.deliver(request);
      return request.line.startsWith('PUT') ? { status: 504 } : answer;
    });
    await schedule.pin('flooring', '2027-06-02');
    await schedule.save();
    await phone.sync();

    expect(phone.state.notices.size).toBe(0);
    expect(phone.plan(planId).draft.change).toBeNull();
    expect(schedule.shown('flooring').start).toBe('2027-06-02');
  });

  test('a run of offline ticks in a never-saved plan is sent as one save', async () => {
    const { wire, phone, tablet } = await newHousehold();
    const plan = newPlan();
    await phone.write(plan);
    await wire.dropAll();
    for (const code of ['demolition', 'tiling', 'kitchen'])
      await scheduleOn(phone, plan.body.id).pick(code);
    await phone.sync();
    await tablet.sync();
    expect(wire.log.filter((line) => line.startsWith('PUT'))).toHaveLength(1);
    expect(tablet.plan(plan.body.id).processes).toHaveLength(3);
  });
});

describe('a third plan made offline', () => {
  async function withThirdPlan() {
    const household = await newHousehold();
    const { phone, tablet } = household;
    await tablet.write(newPlan('Second'));
    await tablet.sync();
    const third = newPlan('Third');
    const thirdId = third.body.id;
    await phone.write(third, newExpense(thirdId), ...newDefect(phone, thirdId, [PHOTO]).writes);
    await scheduleOn(phone, thirdId).pick('tiling');
    await phone.sync();
    return { ...household, thirdId };
  }

  test('stays editable, and uploads whole once any device deletes a plan', async () => {
    const { phone, tablet, server, planId, thirdId } = await withThirdPlan();
    expect(phone.rejected).toMatchObject([{ rejection: { code: 'plan_limit' } }]);
    await scheduleOn(phone, thirdId).describe('tiling', { estimateKrw: 70 });
    await phone.sync();
    expect(phone.data.plans).toHaveLength(3);

    await tablet.write({ type: 'deletePlan', planId });
    await tablet.sync();
    await phone.sync();
    await tablet.sync();
    expect(phone.state.queue).toEqual([]);
    const { processes, expenses, defects } = tablet.plan(thirdId);
    expect([processes, expenses]).toMatchObject([[{ estimateKrw: 70 }], [{ amountKrw: 8000 }]]);
    expect((await server.call('GET', defects[0].photoPaths[0])).status).toBe(200);
  });

  test('leaves nothing behind when it is the one deleted', async () => {
    const { phone, thirdId } = await withThirdPlan();
    await phone.write({ type: 'deletePlan', planId: thirdId });
    expect(phone.state.queue).toEqual([]);
    expect(phone.state.drafts.has(thirdId)).toBe(false);
    expect(phone.photoFiles.size).toBe(0);
  });
});

test.each(['drafted', 'saved'])(
  'a flexible push that was %s does not pull back work that another device moved further',
  async (how) => {
    const { phone, tablet, planId } = await newHousehold();
    const [mine, theirs] = [scheduleOn(phone, planId), scheduleOn(tablet, planId)];
    await mine.step([{ type: 'plan', arrangement: 'flexible' }]);
    await mine.save();
    for (const device of [phone, tablet]) await device.sync();
    await theirs.pin('wallpaper', '2027-05-17');
    await theirs.save();
    await tablet.sync();

    await mine.step([{ type: 'workDays', id: mine.shown('wallpaper').id, workDays: 4 }]);
    if (how === 'saved') await mine.save();
    await phone.sync();
    expect(mine.shown('wallpaper')).toMatchObject({ start: '2027-05-17', workDays: 4 });
    expect(mine.shown('flooring').start).toBe(theirs.shown('flooring').start);
  },
);
