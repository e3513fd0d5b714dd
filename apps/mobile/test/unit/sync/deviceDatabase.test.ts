import fs from 'node:fs';
import type { User } from '@chagok/contract';
import Database from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { DeviceDatabase, NewerDatabaseError } from '@/lib/store/DeviceDatabase';
import type { SqlDriver } from '@/lib/store/entryTable';
import { MIGRATIONS } from '@/lib/store/migrations';
import { uploadIdsOf } from '@/lib/store/queuedWrite';
import { Device } from './support/Device';
import { Disk } from './support/Disk';
import { newExpense, PHOTO, scheduleOn, withHouseholds } from './support/household';
import { settle } from './support/Wire';

const newHousehold = withHouseholds();

async function phoneWith(release: string, userId: string) {
  const household = await newHousehold();
  const file = fs.readFileSync(new URL(`releases/${release}.db`, import.meta.url));
  const phone = new Device(household.wire, undefined, new Disk(new Database(file)));
  phone.session = { token: household.phone.session.token, user: { id: userId } as User };
  const planId = (await phone.restart()).data.plans[0].plan.id;
  return { ...household, phone, planId, schedule: scheduleOn(phone, planId) };
}

// Each release adds a database to releases/. Never make an old one again: phones still have it.
describe('the database that 0.1.0 left on a phone', () => {
  const oldPhone = () => phoneWith('0.1.0', '8caa499a-1980-45ef-97ae-68e1f94ef4ed');

  test('opens whole', async () => {
    const { phone } = await oldPhone();
    const named = (name: string) => phone.data.plans.find(({ plan }) => plan.name === name)!;
    const synced = named('Our flat');
    expect(synced).toMatchObject({
      plan: { status: 'saved', budgetKrw: 10_000_000 },
      processes: [{ estimateKrw: 6_000_000 }, { start: '2027-05-10' }, { pinnedStart: null }],
      expenses: [{ memo: '간식' }, { memo: 'Refused' }],
      defects: [{ location: 'Hall' }],
      shares: [{ revoked: false }],
    });
    expect(scheduleOn(phone, synced.plan.id).shown('flooring').start).toBe('2027-06-01');
    expect(synced.draft.undo).toHaveLength(1);
    expect(named('부모님 댁').processes).toMatchObject([{ contactName: '김 반장' }]);
    expect(phone.data.offDays).toMatchObject([{ label: '엘리베이터 점검' }]);
    expect(phone.rejected).toMatchObject([{ rejection: { code: 'invalid', field: 'date' } }]);
    expect([...phone.state.notices.values()]).toEqual(['savedElsewhere']);
  });

  test('holds a queue that the backend still takes', async () => {
    const { phone, tablet, server } = await oldPhone();
    for (const id of uploadIdsOf(phone.state.queue)) phone.photoFiles.set(id, PHOTO);
    await phone.sync();
    await tablet.sync();
    const uploaded = tablet.data.plans[1];
    expect(uploaded).toMatchObject({
      plan: { name: '부모님 댁', status: 'saved' },
      processes: [{ code: 'tiling', estimateKrw: 1_200_000 }],
      expenses: [{ amountKrw: 500_000 }],
    });
    expect((await server.call('GET', uploaded.defects[0].photoPaths[0])).status).toBe(200);
  });
});

describe('the database that 0.1.0 left in mid-renovation', () => {
  const oldPhone = () => phoneWith('0.1.0-under-way', 'bd536b57-c27c-4514-993e-42b4311ffe79');

  test('keeps every real date, whether it was stored, queued or drafted', async () => {
    const { schedule } = await oldPhone();
    expect(['demolition', 'electrical', 'tiling'].map(schedule.shown)).toMatchObject([
      { status: 'done', actualStart: '2027-04-26', actualEnd: '2027-04-27' },
      { status: 'done', actualStart: '2027-04-29', actualEnd: '2027-05-04' },
      { status: 'todo', actualStart: null, actualEnd: null },
    ]);
  });

  test('makes every paid figure a payment', async () => {
    const { phone, planId, schedule } = await oldPhone();
    const paidTo = (code: string) =>
      phone
        .plan(planId)
        .payments.filter(({ processId }) => processId === schedule.shown(code).id)
        .map(({ amountKrw }) => amountKrw);
    expect(['demolition', 'electrical', 'flooring', 'lighting', 'kitchen'].map(paidTo)).toEqual([
      [6_000_000],
      [500_000],
      [],
      [70_000],
      [900_000],
    ]);
  });

  test('keeps its draft, and can walk its undo steps', async () => {
    const { schedule } = await oldPhone();
    expect(schedule.shown('kitchen')).toMatchObject({ contactName: '싱크 공장', awayDates: [] });
    await schedule.step('redo');
    expect(schedule.shown('flooring').start).toBe('2027-06-01');
    await schedule.step('undo');
    await schedule.step('undo');
    expect(schedule.shown('cleaning')).toMatchObject({ status: 'todo', awayDates: [] });
  });
});

test('the database that 0.2.0 left on a phone opens whole', async () => {
  const { phone, planId, schedule } = await phoneWith(
    '0.2.0',
    '1f012f2d-2db9-4a43-bf58-682af3df86d6',
  );
  expect(phone.plan(planId)).toMatchObject({
    plan: { arrangement: 'flexible' },
    quotes: [{ crewName: '타일 팀' }],
    payments: [{ amountKrw: 300_000, isPaid: false }],
    ticks: [{ key: 'notice' }],
    calls: [{ toldDates: ['2027-04-26'] }],
    defects: [{ location: 'Hall' }],
  });
  expect(['demolition', 'wallpaper', 'flooring', 'kitchen'].map(schedule.shown)).toMatchObject([
    { status: 'done', actualEnd: '2027-04-28' },
    { worksSaturdays: true, awayDates: ['2027-04-30'] },
    { pinnedStart: '2027-06-01', notes: '월넛 색으로' },
    { status: 'todo' },
  ]);
  expect(phone.reviewTexts.join()).toContain('오크 색으로');
  await schedule.step('undo');
  expect(schedule.shown('flooring').pinnedStart).toBeNull();
});

describe('migrations', () => {
  const thenRunning = (statement: string) => [
    ...MIGRATIONS,
    (sql: SqlDriver) => sql.execAsync(statement),
  ];

  test('run once each, and one that fails leaves no trace', async () => {
    const disk = new Disk();
    const next = thenRunning('CREATE TABLE later (id)');
    await DeviceDatabase.open(disk.connect());
    await expect(
      DeviceDatabase.open(disk.connect(), thenRunning('CREATE TABLE later (id); nonsense')),
    ).rejects.toThrow();
    await DeviceDatabase.open(disk.connect(), next);
    await DeviceDatabase.open(disk.connect(), next);
    expect(disk.sqlite.pragma('user_version', { simple: true })).toBe(next.length);
  });

  test('of a later release are not undone', async () => {
    const disk = new Disk();
    await DeviceDatabase.open(disk.connect(), thenRunning('CREATE TABLE later (id)'));
    await expect(DeviceDatabase.open(disk.connect())).rejects.toBeInstanceOf(NewerDatabaseError);
  });
});

test.each([1, 2, 3, 4])(
  'a Save killed at statement %i leaves the draft or the queued save, never neither',
  async (statement) => {
    const { phone, tablet, planId } = await newHousehold();
    const schedule = scheduleOn(phone, planId);
    await schedule.pin('flooring', '2027-06-01');
    // The notice makes the Save remove a row too, which takes a transaction.
    await scheduleOn(tablet, planId).save();
    await tablet.sync();
    await phone.sync();

    phone.disk.crashAfter = statement;
    void schedule.save();
    await settle();
    expect(phone.disk.hasCrashed).toBe(true);
    await phone.restart();
    expect(schedule.shown('flooring').start).toBe('2027-06-01');
    expect(phone.state.queue.length).toBe(phone.plan(planId).draft.change ? 0 : 1);
  },
);

test('text is stored as typed', async () => {
  const { phone, planId } = await newHousehold();
  const memo = `'); DROP TABLE entries; -- "따옴표" \\u0041 \\ \n 🧱`;
  await phone.write(newExpense(planId, { memo, amountKrw: 10_000_000_000 }));
  expect((await phone.restart()).plan(planId).expenses).toMatchObject([
    { memo, amountKrw: 10_000_000_000 },
  ]);
});

test('an erased account leaves no bytes, and the others stay', async () => {
  const { phone } = await newHousehold();
  const owner = phone.session.user;
  await (await phone.signIn('A neighbour')).sync();
  const database = await DeviceDatabase.open(phone.disk.connect());
  expect(phone.disk.sqlite.serialize().includes('Our flat')).toBe(true);
  await database.erase(owner.id);
  expect(phone.disk.sqlite.serialize().includes('Our flat')).toBe(false);
  expect((await database.load(phone.session.user)).cursor).not.toBeNull();
});
