import { Client } from '@chagok/backend/testing';
import type { Device } from '../support/Device';
import { copyAccount, forgetAccount } from '../support/serverCopy';
import { type Answer, type Request, settle } from '../support/Wire';
import { ACTION_WEIGHTS, type ActionName } from './actions';
import type { World } from './World';

const BURST = 5;

/** What can happen at a step, and to a request, by weight. */
export const EVENTS = {
  act: 40,
  openForm: 6,
  network: 8,
  burst: 9,
  cross: 8,
  collide: 2,
  calm: 4,
  trigger: 3,
  late: 4,
  toggleOffline: 2,
  restart: 2,
  armCrash: 2,
  toggleFullDisk: 1,
  expire: 1,
  answer: 5,
  share: 1,
  backUp: 3,
  restore: 3,
};
const FATES = {
  works: 20,
  dropped: 1,
  replyLost: 4,
  replyLate: 2,
  arrivesLate: 2,
  gatewayTimeout: 2,
  serverError: 1,
  proxyRefuses: 1,
};

/** What two people do to one record, neither seeing the other. */
const CROSSINGS: readonly (readonly ActionName[])[] = [
  ['details', 'details'],
  ['fact', 'fact'],
  ['editExpense', 'editExpense'],
  ['changePhotos', 'changePhotos'],
  ['editExpense', 'deleteExpense'],
  ['changePhotos', 'deleteDefect'],
  ['editItem', 'deleteItem'],
  ['details', 'unpick', 'save'],
  ['addItem', 'unpick', 'save'],
  ['fact', 'unpick', 'save'],
  ['pin', 'unpick', 'save'],
  ['addDefect', 'deletePlan'],
];

export async function step(world: World, device: Device, event: keyof typeof EVENTS) {
  const { random, wire, backend } = world;
  const rival = world.devices.find((other) => other !== device)!;
  const client = new Client(backend.api, device.session.token);
  if (event !== 'act' && event !== 'network') world.note(device, event);
  switch (event) {
    case 'act':
    case 'openForm':
      return world.act(device, random.weighted(ACTION_WEIGHTS), undefined, event === 'openForm');
    case 'network':
      return wire.waiting.length > 0 && carry(world, wire.take(random.below(wire.waiting.length)));
    case 'burst':
      void device.engine.refresh();
      for (let count = 0; count < BURST; count++)
        await settle().then(() => step(world, device, 'network'));
      return;
    case 'cross': {
      const [first, ...answers] = random.oneOf(CROSSINGS)!;
      await world.act(device, first, undefined, random.below(3) === 0);
      for (const action of answers) await world.act(rival, action);
      return;
    }
    case 'collide':
      return collide(
        world,
        device,
        rival,
        random.oneOf(['editPlan', 'editExpense', 'details', 'save'] as const)!,
      );
    case 'calm':
      void device.engine.refresh();
      return wire.drain((request) =>
        world.offline.has(world.senderOf(request)!) ? undefined : world.deliver(request),
      );
    case 'trigger':
      return random.below(2) ? device.fireTimers() : void device.engine.refresh();
    case 'late':
      return world.delayed.shift()?.();
    case 'toggleOffline':
      return world.offline.delete(device) || world.offline.add(device);
    case 'restart':
      return world.restart(device);
    case 'armCrash':
      return (device.disk.crashAfter = 1 + random.below(6));
    case 'toggleFullDisk':
      return (device.disk.isFull = !device.disk.isFull);
    case 'expire':
      return client.call('DELETE', '/auth/session');
    case 'answer': {
      const review = !device.openForm && random.oneOf(device.reviews);
      return review && world.answer(device, review, random.below(2) > 0);
    }
    case 'share': {
      const defects = device.data.plans.flatMap((it) => it.defects);
      return client.call('POST', '/shares', { defectIds: defects.slice(0, 1).map(({ id }) => id) });
    }
    case 'backUp':
      return backUp(world, device);
    case 'restore':
      return restore(world);
  }
}

/** Some backups are older than the account. */
async function backUp(world: World, { session }: Device) {
  if (world.ledger.hasRolledBack || world.rollBack) return;
  const { api } = world.backend;
  const { id } = session.user;
  world.rollBack =
    world.random.below(5) > 0 ? await copyAccount(api, id) : () => forgetAccount(api, id);
}

async function restore(world: World) {
  if (!world.rollBack) return;
  world.note(undefined, 'the server goes back');
  world.backend.clock.advance(1000);
  await world.rollBack();
  world.rollBack = undefined;
  world.ledger.hasRolledBack = true;
}

/** Chance alone seldom puts another device's edit between a lost reply and its retry. */
async function collide(world: World, device: Device, rival: Device, action: ActionName) {
  await world.act(device, action);
  await world.wire.drain((request) => world.deliver(request).then(() => undefined));
  await world.recover(rival);
  void rival.engine.refresh();
  await world.wire.drain((request) => world.deliver(request));
  await world.recover(rival);
  await world.act(rival, action);
  await world.wire.drain((request) => world.deliver(request));
}

async function carry(world: World, request: Request) {
  const sender = world.senderOf(request);
  const fate = world.offline.has(sender!) ? 'dropped' : world.random.weighted(FATES);
  world.note(sender, `${fate}: ${request.line}`);
  const arrives = ['works', 'replyLost', 'replyLate', 'gatewayTimeout'].includes(fate);
  const answer = arrives ? await world.deliver(request) : undefined;
  if (fate === 'replyLate') return world.delayed.push(() => request.answer(answer));
  if (fate === 'arrivesLate') world.delayed.push(() => world.deliver(request));
  const heard: Record<string, Answer | undefined> = {
    works: answer,
    gatewayTimeout: { status: 504 },
    serverError: { status: world.random.oneOf([408, 429, 500, 503, 507])! },
    proxyRefuses: { status: 403 },
  };
  return request.answer(heard[fate]);
}
