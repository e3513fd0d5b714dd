import assert from 'node:assert/strict';
import { Client } from '@chagok/backend/testing';
import { photoPathOf } from '@chagok/contract';
import type { Device } from '../support/Device';
import { type Answer, type Request, settle } from '../support/Wire';
import { ACTION_WEIGHTS } from './actions';
import { screenOf } from './Ledger';
import type { World } from './World';

const BURST = 6;

/** What can happen at a step, and to a request, by weight. */
export const EVENTS = {
  act: 44,
  network: 12,
  burst: 14,
  collide: 3,
  calm: 3,
  trigger: 5,
  late: 5,
  toggleOffline: 2,
  restart: 2,
  armCrash: 2,
  toggleFullDisk: 1,
  expire: 1,
  answerRejection: 3,
  share: 1,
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

export async function step(world: World, device: Device, event: keyof typeof EVENTS) {
  if (event !== 'act' && event !== 'network') world.note(device, event);
  switch (event) {
    case 'act':
      return world.act(device, world.random.weighted(ACTION_WEIGHTS));
    case 'network':
      return (
        world.wire.waiting.length > 0 &&
        carry(world, world.wire.take(world.random.below(world.wire.waiting.length)))
      );
    case 'burst':
      void device.engine.refresh();
      for (let count = 0; count < BURST; count++)
        await settle().then(() => step(world, device, 'network'));
      return;
    case 'collide':
      return collide(
        world,
        device,
        world.random.oneOf([
          'renamePlan',
          'editExpense',
          'editDefect',
          'details',
          'save',
        ] as const)!,
      );
    case 'calm':
      void device.engine.refresh();
      return world.wire.drain((request) =>
        world.offline.has(world.senderOf(request)!) ? undefined : world.deliver(request),
      );
    case 'trigger':
      return world.random.below(2) ? device.fireTimers() : void device.engine.refresh();
    case 'late':
      return world.delayed.shift()?.();
    case 'toggleOffline':
      return world.offline.delete(device) || world.offline.add(device);
    case 'restart':
      return world.restart(device);
    case 'armCrash':
      return (device.disk.crashAfter = 1 + world.random.below(6));
    case 'toggleFullDisk':
      return (device.disk.isFull = !device.disk.isFull);
    case 'expire':
      return new Client(world.backend.api, device.session.token).call('DELETE', '/auth/session');
    case 'answerRejection':
      return answerRejection(world, device, world.random.below(2) ? 'retry' : 'discard');
    case 'share': {
      const defectIds = device.data.plans
        .flatMap(({ defects }) => defects.map(({ id }) => id))
        .slice(0, 1);
      return world.server.call('POST', '/shares', { defectIds }).then(() => world.readServer());
    }
  }
}

/** Chance alone seldom puts another device's edit between a lost reply and its retry. */
async function collide(world: World, device: Device, action: keyof typeof ACTION_WEIGHTS) {
  const rival = world.devices.find((other) => other !== device)!;
  await world.act(device, action);
  await world.wire.drain((request) => world.deliver(request).then(() => undefined));
  await world.recover(rival);
  await world.act(rival, action);
  void rival.engine.refresh();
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

async function answerRejection(world: World, device: Device, answer: 'retry' | 'discard') {
  const queued = world.random.oneOf(device.rejected);
  if (!queued) return;
  world.note(device, `${answer} ${queued.write.type} (${queued.rejection?.code})`);
  assert.notEqual(
    queued.rejection?.code,
    'not_found',
    'A write names something that never existed.',
  );
  if (answer === 'retry')
    return void device.engine.retry(queued.id).catch(() => assert.ok(device.disk.isFull));
  const before = screenOf(device);
  if (!(await world.isStored(device, device.engine.discard(queued.id)))) return;
  world.ledger.tookAway(device, before);
  if (queued.write.type === 'uploadPhoto') world.ledger.removed.add(photoPathOf(queued.write.id));
}
