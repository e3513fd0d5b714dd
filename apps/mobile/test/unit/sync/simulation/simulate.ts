import assert from 'node:assert/strict';
import { isOverPlanLimit } from '@/lib/store/queuedWrite';
import type { Device } from '../support/Device';
import { settle } from '../support/Wire';
import { EVENTS, step } from './faults';
import type { World } from './World';

const STEPS = 70;

/** Runs random edits and faults, and throws at the first broken promise. */
export async function simulate(world: World) {
  await world.start();
  // Most runs begin with a plan that all share, as that is where edits collide.
  if (world.seed % 5 > 0) {
    for (const action of ['createPlan', 'pick', 'pick', 'addExpense', 'addDefect'] as const)
      await world.act(world.devices[0], action);
    await world.syncAll();
  }

  for (let count = 0; count < STEPS; count++) {
    await step(world, world.random.oneOf(world.devices)!, world.random.weighted(EVENTS));
    await settle();
    for (const device of world.devices) {
      await world.recover(device);
      world.ledger.checkScreen(device);
    }
  }
  await finish(world);
}

/** The faults end, and the users deal with all that they are shown. Then everyone must agree. */
async function finish(world: World) {
  world.note(undefined, 'the faults end');
  for (const { disk } of world.devices)
    Object.assign(disk, { isFull: false, crashAfter: Infinity });
  for (const delayed of world.delayed) await delayed();
  for (let round = 0; ; round++) {
    assert.ok(round < 60, 'The devices never come to rest.');
    const { server } = world.ledger;
    await world.syncAll();
    if (server === world.ledger.server && !(await dealWithWhatIsShown(world))) break;
  }

  for (const device of world.devices) {
    assert.deepEqual(device.state.queue, []);
    world.ledger.checkAgreement(device);
    world.ledger.checkAgreement(await device.restart());
    device.disk.sqlite.close();
  }
  const paths = [...world.ledger.server.values()].flatMap(
    ({ photoPaths = [] }) => photoPaths as string[],
  );
  for (const path of paths.filter((it) => !world.ledger.removed.has(it))) {
    assert.equal((await world.server.call('GET', path)).status, 200, `${path} was never uploaded.`);
  }
}

/** Saves drafts and retries edits, and when nothing else is left, makes room for a third plan. */
async function dealWithWhatIsShown(world: World) {
  let wasBusy = false;
  for (const device of world.devices) {
    world.ledger.checkScreen(device);
    const drafted = () => device.data.plans.find(({ draft }) => draft.change);
    for (let turn = 0; turn < 4 && (drafted() || !device.rejected.every(isOverPlanLimit)); turn++) {
      if (drafted()) await world.act(device, 'save', drafted());
      await settleRejections(world, device);
      await world.syncAll([device]);
      wasBusy = true;
    }
  }
  const crowded = world.devices.find(({ rejected }) => rejected.length > 0);
  if (wasBusy || !crowded) return wasBusy;
  await world.act(
    crowded,
    'deletePlan',
    crowded.data.plans.find(({ plan }) => world.ledger.server.has(plan.id)),
  );
  return true;
}

/** Only what lost to a delete is discarded, so the ledger excuses nothing here. */
async function settleRejections(world: World, device: Device) {
  for (const { id, rejection } of device.rejected) {
    assert.match(rejection!.code, /^(deleted|refused|plan_limit)$/);
    if (rejection!.code === 'deleted') await device.engine.discard(id);
    if (rejection!.code === 'refused') void device.engine.retry(id);
  }
}
