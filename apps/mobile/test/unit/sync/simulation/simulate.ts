import assert from 'node:assert/strict';
import { Client } from '@chagok/backend/testing';
import type { Changes } from '@chagok/contract';
import { isOverPlanLimit } from '@/lib/store/queuedWrite';
import type { Device } from '../support/Device';
import { settle } from '../support/Wire';
import { EVENTS, step } from './faults';
import type { World } from './World';

const STEPS = 45;
const OPENING = ['createPlan', 'pick', 'pick', 'save', 'addExpense', 'addDefect'] as const;

/** Runs random edits and faults, and throws at the first broken promise. */
export async function simulate(world: World) {
  await world.start();
  // Most runs begin with a plan that all share, as that is where edits collide.
  if (world.seed % 7 > 0) {
    for (const action of OPENING) {
      if (action !== 'save' || world.seed % 3 > 0) await world.act(world.devices[0], action);
    }
    await world.syncAll();
  }

  for (let count = 0; count < STEPS; count++) {
    await step(world, world.random.oneOf(world.devices)!, world.random.weighted(EVENTS));
    await settle();
    for (const device of world.devices) await world.recover(device);
  }

  world.note(undefined, 'the faults end');
  for (const { disk } of world.devices)
    Object.assign(disk, { isFull: false, crashAfter: Infinity });
  for (const delayed of world.delayed) await delayed();
  await (world.seed % 25 === 0 ? deleteAccount(world) : finish(world));
  for (const { disk } of world.devices) disk.sqlite.close();
}

/** The users deal with all that they are shown. Then the server must hold all that is owed. */
async function finish(world: World) {
  const { devices, ledger } = world;
  const cursors = () => devices.map(({ state }) => state.cursor).join();
  for (let round = 0, before = ''; ; round++) {
    assert.ok(round < 40, 'The devices never come to rest.');
    await world.syncAll();
    if (!(await dealWithWhatIsShown(world)) && before === cursors()) break;
    before = cursors();
  }

  const client = new Client(world.backend.api, devices[0].session.token);
  const server = await client.ok<Changes>('GET', '/changes');
  for (const path of ledger.checkServer(server)) {
    assert.equal((await client.call('GET', path)).status, 200, `Never uploaded: ${path}`);
  }
  for (const device of devices) ledger.checkAgreement(device, server);
  ledger.checkAgreement(await devices[1].restart(), server);
}

async function dealWith(world: World, device: Device) {
  const drafted = device.data.plans.find(({ draft }) => draft.change);
  const review = device.reviews.find(
    ({ cause }) => typeof cause === 'string' || cause.code !== 'plan_limit',
  );
  if (device.openForm) await world.saveForm(device);
  else if (review) await world.answer(device, review, world.random.below(4) > 0);
  else if (drafted) await world.act(device, 'save', drafted);
  else return false;
  return true;
}

/** When nothing else is left, makes room for a third plan. */
async function dealWithWhatIsShown(world: World) {
  let wasBusy = false;
  for (const device of world.devices) {
    for (let turn = 0; turn < 10 && (await dealWith(world, device)); turn++) wasBusy = true;
  }
  const crowded = world.devices.find(({ state }) => state.queue.some(isOverPlanLimit));
  if (wasBusy || !crowded) return wasBusy;
  const { plans } = crowded.data;
  await world.act(
    crowded,
    'deletePlan',
    plans.find(({ plan }) => crowded.state.confirmed.plan.has(plan.id)),
  );
  return true;
}

/** Every device must hear of it, and none may bring anything into the same person's next account. */
async function deleteAccount(world: World) {
  await world.syncAll();
  const [first] = world.devices;
  await new Client(world.backend.api, first.session.token).ok('DELETE', '/me');
  for (const device of world.devices) {
    void device.engine.refresh();
    await world.wire.drain((request) => world.deliver(request));
    assert.match(world.trace.at(-1)!, /account_deleted$/);
    await device.signIn(world.name);
    await world.syncAll([device]);
    assert.deepEqual([device.data.plans, device.reviews], [[], []]);
    const rows = device.disk.sqlite.prepare('SELECT json FROM entries').all();
    assert.doesNotMatch(JSON.stringify(rows), /text \d/, 'A deleted account is still on a device.');
  }
}
