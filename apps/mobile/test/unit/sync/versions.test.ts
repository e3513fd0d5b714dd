import { VERSION_HEADER } from '@chagok/contract';
import { expect, test } from 'vitest';
import type { Device } from './support/Device';
import { newExpense, scheduleOn, withHouseholds } from './support/household';

const newHousehold = withHouseholds();

/** Syncs with a later backend, whose wallpaper has a status, and whose account a kind, unknown here. */
async function syncWithLaterBackend({ engine, wire }: Device) {
  const syncing = engine.sync();
  await wire.drain(async (request) => {
    const answer = await wire.deliver(request);
    if (request.line !== 'GET /changes' || answer.status !== 200) return answer;
    const changes = JSON.parse(answer.data);
    for (const process of changes.processes)
      if (process.code === 'wallpaper') process.status = 'paused';
    changes.rooms = [{ id: 'kitchen' }];
    changes.deleted.push({ kind: 'room', id: 'hall' });
    return { ...answer, data: JSON.stringify(changes) };
  });
  return syncing;
}

test('a record that cannot be read stops nothing, outlasts a save, and shows after an update', async () => {
  const { phone, tablet, planId } = await newHousehold();
  await scheduleOn(tablet, planId).describe('wallpaper', { notes: 'Silk' });
  await tablet.write(newExpense(planId));
  await tablet.sync();

  expect(await syncWithLaterBackend(phone)).toBe(true);
  expect(phone.plan(planId).expenses).toHaveLength(1);
  expect([phone.state.unread.size, phone.reviews]).toEqual([2, []]);

  const schedule = scheduleOn(phone, planId);
  await schedule.pin('flooring', '2027-06-01');
  await schedule.save();
  await syncWithLaterBackend(phone);
  await (await phone.restart()).sync();
  expect(schedule.shown('wallpaper').notes).toBe('Silk');
  expect(schedule.shown('flooring').start).toBe('2027-06-01');
  expect(phone.state.unread.size).toBe(0);
});

test('an app that is too old is told to update, and its queue waits whole', async () => {
  const { wire, phone, tablet, planId } = await newHousehold();
  await phone.write(newExpense(planId), newExpense(planId));
  await wire.drain((request) => {
    request.config.headers.set(VERSION_HEADER, '1');
    return wire.deliver(request);
  });
  expect(phone.stall).toEqual({ cause: 'needsUpdate' });
  expect(phone.state.queue).toMatchObject([{ state: 'waiting' }, { state: 'waiting' }]);

  await (await phone.restart()).sync();
  await tablet.sync();
  expect(tablet.plan(planId).expenses).toHaveLength(2);
});
