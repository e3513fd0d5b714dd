import assert from 'node:assert/strict';
import type { StandIn } from '@chagok/backend';
import { Client, signIn } from '@chagok/backend/testing';
import { type Changes, photoPathOf } from '@chagok/contract';
import type { PlanData } from '@/lib/store/accountData';
import { overlay } from '@/lib/store/overlay';
import { isOverPlanLimit } from '@/lib/store/queuedWrite';
import { Device } from '../support/Device';
import { Random } from '../support/Random';
import { type Answer, type Request, settle, Wire } from '../support/Wire';
import { type Action, ACTION_WEIGHTS, actionsOn } from './actions';
import { Ledger, screenOf } from './Ledger';

const STEPS = 70;
const BURST = 6;

const EVENTS = {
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

/** Two or three devices of one account, under random edits and faults. `run` throws at a fault. */
export class Simulation {
  readonly trace: string[] = [];
  private readonly random: Random;
  private readonly wire: Wire;
  private readonly ledger = new Ledger();
  private readonly devices: Device[] = [];
  private readonly offline = new Set<Device>();
  private readonly delayed: (() => unknown)[] = [];
  private readonly name: string;
  private server!: Client;
  private serial = 0;

  constructor(
    private readonly backend: StandIn,
    private readonly seed: number,
    private readonly photo: Uint8Array,
    keepsWriteIds = true,
  ) {
    this.random = new Random(seed);
    this.name = `Seed ${seed}`;
    this.wire = Object.assign(new Wire(backend.api), {
      keepsWriteIds,
      afterWrite: () => this.readServer(),
    });
  }

  async run() {
    this.backend.clock.set(new Date('2027-01-06T00:00:00Z'));
    this.server = new Client(this.backend.api, (await signIn(this.backend.api, this.name)).token);
    await this.readServer();
    while (this.devices.length < 2 + (this.seed % 2))
      this.devices.push(await new Device(this.wire, this.random.id).signIn(this.name));
    // Most runs begin with a plan that all share, as that is where edits collide.
    if (this.seed % 5 > 0) {
      for (const action of ['createPlan', 'pick', 'pick', 'addExpense', 'addDefect'] as const)
        await this.act(this.devices[0], action);
      await this.syncAll();
    }

    for (let step = 0; step < STEPS; step++) {
      await this.step(this.random.oneOf(this.devices)!, this.random.weighted(EVENTS));
      await settle();
      for (const device of this.devices) {
        await this.recover(device);
        this.ledger.checkScreen(device);
      }
    }
    await this.finish();
  }

  private note(device: Device | undefined, text: string) {
    this.trace.push(`${'ABC'[this.devices.indexOf(device!)] ?? '-'} ${text}`);
  }

  private async readServer() {
    this.backend.clock.advance(1);
    this.ledger.serverHolds(await this.server.ok<Changes>('GET', '/changes'));
  }

  private async step(device: Device, event: keyof typeof EVENTS) {
    if (event !== 'act' && event !== 'network') this.note(device, event);
    switch (event) {
      case 'act':
        return this.act(device, this.random.weighted(ACTION_WEIGHTS));
      case 'network':
        return (
          this.wire.waiting.length > 0 &&
          this.carry(this.wire.take(this.random.below(this.wire.waiting.length)))
        );
      case 'burst':
        void device.engine.refresh();
        for (let count = 0; count < BURST; count++)
          await settle().then(() => this.step(device, 'network'));
        return;
      case 'collide':
        return this.collide(
          device,
          this.random.oneOf([
            'renamePlan',
            'editExpense',
            'editDefect',
            'details',
            'save',
          ] as const)!,
        );
      case 'calm':
        void device.engine.refresh();
        return this.wire.drain((request) =>
          this.offline.has(this.senderOf(request)!) ? undefined : this.deliver(request),
        );
      case 'trigger':
        return this.random.below(2) ? device.fireTimers() : void device.engine.refresh();
      case 'late':
        return this.delayed.shift()?.();
      case 'toggleOffline':
        return this.offline.delete(device) || this.offline.add(device);
      case 'restart':
        return this.restart(device);
      case 'armCrash':
        return (device.disk.crashAfter = 1 + this.random.below(6));
      case 'toggleFullDisk':
        return (device.disk.isFull = !device.disk.isFull);
      case 'expire':
        return new Client(this.backend.api, device.session.token).call('DELETE', '/auth/session');
      case 'answerRejection':
        return this.answerRejection(device, this.random.below(2) ? 'retry' : 'discard');
      case 'share': {
        const defectIds = device.data.plans
          .flatMap(({ defects }) => defects.map(({ id }) => id))
          .slice(0, 1);
        return this.server.call('POST', '/shares', { defectIds }).then(() => this.readServer());
      }
    }
  }

  /** Chance alone seldom puts another device's edit between a lost reply and its retry. */
  private async collide(device: Device, action: keyof typeof ACTION_WEIGHTS) {
    const rival = this.devices.find((other) => other !== device)!;
    await this.act(device, action);
    await this.wire.drain((request) => this.deliver(request).then(() => undefined));
    await this.recover(rival);
    await this.act(rival, action);
    void rival.engine.refresh();
    await this.wire.drain((request) => this.deliver(request));
  }

  private senderOf({ config }: Request) {
    return this.devices.find(
      ({ session }) => config.headers.get('authorization') === `Bearer ${session.token}`,
    );
  }

  private async deliver(request: Request) {
    const answer = await this.wire.deliver(request);
    this.note(this.senderOf(request), `  ${request.line} → ${answer.status}`);
    if (answer.status >= 400)
      assert.match(answer.data, /"(deleted|plan_limit|stale_revision|unauthorized|not_found)"/);
    return answer;
  }

  private async carry(request: Request) {
    const sender = this.senderOf(request);
    const fate = this.offline.has(sender!) ? 'dropped' : this.random.weighted(FATES);
    this.note(sender, `${fate}: ${request.line}`);
    const arrives = ['works', 'replyLost', 'replyLate', 'gatewayTimeout'].includes(fate);
    const answer = arrives ? await this.deliver(request) : undefined;
    if (fate === 'replyLate') return this.delayed.push(() => request.answer(answer));
    if (fate === 'arrivesLate') this.delayed.push(() => this.deliver(request));
    const heard: Record<string, Answer | undefined> = {
      works: answer,
      gatewayTimeout: { status: 504 },
      serverError: { status: this.random.oneOf([408, 429, 500, 503, 507])! },
      proxyRefuses: { status: 403 },
    };
    return request.answer(heard[fate]);
  }

  private async restart(device: Device) {
    const { state } = device;
    const wasCutShort = device.disk.hasCrashed;
    await device.restart();
    const asStored = (value: object) => JSON.parse(JSON.stringify(value));
    if (!wasCutShort)
      assert.deepEqual(
        asStored(device.state.queue),
        asStored(state.queue),
        'The queue changed in a restart.',
      );
  }

  /** After a 401, someone else often uses the device before its owner signs in again. */
  private async recover(device: Device) {
    if (device.disk.hasCrashed) await this.restart(device);
    if (device.stall?.cause !== 'signedOut') return;
    this.note(device, 'signs in again');
    if (this.random.below(2)) {
      await device.signIn(`${this.name}'s guest`);
      assert.deepEqual(
        [device.data.plans, device.data.offDays, device.state.queue],
        [[], [], []],
        'A guest sees the owner’s data.',
      );
    }
    await device.signIn(this.name);
  }

  private async act(device: Device, name: keyof typeof ACTION_WEIGHTS, planData?: PlanData) {
    const actions: Partial<Record<typeof name, () => Action | false | '' | undefined>> = actionsOn(
      device,
      this.random,
      ++this.serial,
      planData,
    );
    const action = actions[name]?.();
    if (!action) return;
    this.note(device, `${name} ${JSON.stringify(action.edits ?? '')}`);
    const { state } = device;
    const before = screenOf(device);
    for (const id of action.newPhotos ?? []) device.photoFiles.set(id, this.photo);
    const isStored = await this.isStored(
      device,
      device.engine.commit(() => action.commit),
    );
    if (!isStored) return assert.equal(device.state, state, 'An edit that failed looks saved.');

    assert.deepEqual(device.data, overlay(device.state), 'What was kept from before is stale.');
    if (action.takesAway) this.ledger.tookAway(device, before);
    if (action.droppedPhoto) this.ledger.removed.add(action.droppedPhoto);
    this.ledger.entered(device, action.edits ?? []);
  }

  /** A crash comes only between edits and within syncing, where the user has been told nothing. */
  private async isStored(device: Device, storing: Promise<void>) {
    const { crashAfter } = device.disk;
    device.disk.crashAfter = Infinity;
    const isStored = await storing.then(
      () => true,
      (error) => (device.disk.isFull ? false : Promise.reject(error)),
    );
    device.disk.crashAfter = crashAfter;
    return isStored;
  }

  private async answerRejection(device: Device, answer: 'retry' | 'discard') {
    const queued = this.random.oneOf(device.rejected);
    if (!queued) return;
    this.note(device, `${answer} ${queued.write.type} (${queued.rejection?.code})`);
    assert.notEqual(
      queued.rejection?.code,
      'not_found',
      'A write names something that never existed.',
    );
    if (answer === 'retry')
      return void device.engine.retry(queued.id).catch(() => assert.ok(device.disk.isFull));
    const before = screenOf(device);
    if (!(await this.isStored(device, device.engine.discard(queued.id)))) return;
    this.ledger.tookAway(device, before);
    if (queued.write.type === 'uploadPhoto') this.ledger.removed.add(photoPathOf(queued.write.id));
  }

  private async syncAll(devices = this.devices) {
    for (const device of devices) {
      do {
        await this.recover(device);
        void device.engine.sync();
        await this.wire.drain((request) => this.deliver(request));
      } while (device.stall?.cause === 'signedOut');
    }
  }

  /** The faults end, and the users deal with all that they are shown. Then everyone must agree. */
  private async finish() {
    this.note(undefined, 'the faults end');
    for (const { disk } of this.devices)
      Object.assign(disk, { isFull: false, crashAfter: Infinity });
    for (const delayed of this.delayed) await delayed();
    for (let round = 0; ; round++) {
      assert.ok(round < 60, 'The devices never come to rest.');
      const { server } = this.ledger;
      await this.syncAll();
      if (server === this.ledger.server && !(await this.dealWithWhatIsShown())) break;
    }

    for (const device of this.devices) {
      assert.deepEqual(device.state.queue, []);
      this.ledger.checkAgreement(device);
      this.ledger.checkAgreement(await device.restart());
      device.disk.sqlite.close();
    }
    const paths = [...this.ledger.server.values()].flatMap(
      ({ photoPaths = [] }) => photoPaths as string[],
    );
    for (const path of paths.filter((it) => !this.ledger.removed.has(it))) {
      assert.equal(
        (await this.server.call('GET', path)).status,
        200,
        `${path} was never uploaded.`,
      );
    }
  }

  /** Saves drafts and retries edits, and when nothing else is left, makes room for a third plan. */
  private async dealWithWhatIsShown() {
    let wasBusy = false;
    for (const device of this.devices) {
      this.ledger.checkScreen(device);
      const drafted = () => device.data.plans.find(({ draft }) => draft.change);
      for (
        let turn = 0;
        turn < 4 && (drafted() || !device.rejected.every(isOverPlanLimit));
        turn++
      ) {
        if (drafted()) await this.act(device, 'save', drafted());
        await this.settleRejections(device);
        await this.syncAll([device]);
        wasBusy = true;
      }
    }
    const crowded = this.devices.find(({ rejected }) => rejected.length > 0);
    if (wasBusy || !crowded) return wasBusy;
    await this.act(
      crowded,
      'deletePlan',
      crowded.data.plans.find(({ plan }) => this.ledger.server.has(plan.id)),
    );
    return true;
  }

  /** Only what lost to a delete is discarded, so the ledger excuses nothing here. */
  private async settleRejections(device: Device) {
    for (const { id, rejection } of device.rejected) {
      assert.match(rejection!.code, /^(deleted|refused|plan_limit)$/);
      if (rejection!.code === 'deleted') await device.engine.discard(id);
      if (rejection!.code === 'refused') void device.engine.retry(id);
    }
  }
}
