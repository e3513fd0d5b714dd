import assert from 'node:assert/strict';
import type { StandIn } from '@chagok/backend';
import { Client, signIn } from '@chagok/backend/testing';
import type { Changes } from '@chagok/contract';
import type { PlanData } from '@/lib/store/accountData';
import { overlay } from '@/lib/store/overlay';
import { Device } from '../support/Device';
import { Random } from '../support/Random';
import { type Request, Wire } from '../support/Wire';
import { type Action, type ACTION_WEIGHTS, actionsOn } from './actions';
import { Ledger, screenOf } from './Ledger';

/** One seed's account: two or three devices, the network between them, and the backend. */
export class World {
  readonly trace: string[] = [];
  readonly random: Random;
  readonly wire: Wire;
  readonly ledger = new Ledger();
  readonly devices: Device[] = [];
  readonly offline = new Set<Device>();
  readonly delayed: (() => unknown)[] = [];
  readonly name: string;
  server!: Client;
  private serial = 0;

  constructor(
    readonly backend: StandIn,
    readonly seed: number,
    readonly photo: Uint8Array,
    keepsWriteIds = true,
  ) {
    this.random = new Random(seed);
    this.name = `Seed ${seed}`;
    this.wire = Object.assign(new Wire(backend.api), {
      keepsWriteIds,
      afterWrite: () => this.readServer(),
    });
  }

  async start() {
    this.backend.clock.set(new Date('2027-01-06T00:00:00Z'));
    this.server = new Client(this.backend.api, (await signIn(this.backend.api, this.name)).token);
    await this.readServer();
    while (this.devices.length < 2 + (this.seed % 2))
      this.devices.push(await new Device(this.wire, this.random.id).signIn(this.name));
  }

  note(device: Device | undefined, text: string) {
    this.trace.push(`${'ABC'[this.devices.indexOf(device!)] ?? '-'} ${text}`);
  }

  async readServer() {
    this.backend.clock.advance(1);
    this.ledger.serverHolds(await this.server.ok<Changes>('GET', '/changes'));
  }

  senderOf({ config }: Request) {
    return this.devices.find(
      ({ session }) => config.headers.get('authorization') === `Bearer ${session.token}`,
    );
  }

  async deliver(request: Request) {
    const answer = await this.wire.deliver(request);
    this.note(this.senderOf(request), `  ${request.line} → ${answer.status}`);
    if (answer.status >= 400)
      assert.match(answer.data, /"(deleted|plan_limit|stale_revision|unauthorized|not_found)"/);
    return answer;
  }

  async restart(device: Device) {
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
  async recover(device: Device) {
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

  async act(device: Device, name: keyof typeof ACTION_WEIGHTS, planData?: PlanData) {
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
  async isStored(device: Device, storing: Promise<void>) {
    const { crashAfter } = device.disk;
    device.disk.crashAfter = Infinity;
    const isStored = await storing.then(
      () => true,
      (error) => (device.disk.isFull ? false : Promise.reject(error)),
    );
    device.disk.crashAfter = crashAfter;
    return isStored;
  }

  async syncAll(devices = this.devices) {
    for (const device of devices) {
      do {
        await this.recover(device);
        void device.engine.sync();
        await this.wire.drain((request) => this.deliver(request));
      } while (device.stall?.cause === 'signedOut');
    }
  }
}
