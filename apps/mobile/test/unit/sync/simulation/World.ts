import assert from 'node:assert/strict';
import type { StandIn } from '@chagok/backend';
import { overlay } from '@/lib/store/overlay';
import type { PlanData } from '@/lib/store/accountData';
import { planIdOf } from '@/lib/store/queuedWrite';
import type { Commit, FormWrite } from '@/lib/store/write';
import type { Review } from '@/lib/sync/rules/reviews';
import { Device } from '../support/Device';
import { Random } from '../support/Random';
import { type Request, Wire } from '../support/Wire';
import { type ActionName, actionsOn } from './actions';
import { Ledger, tracesIn, watchScreen } from './Ledger';

const EXPECTED =
  /"(deleted|not_found|plan_limit|photo_limit|stale_revision|unseen_changes|history_lost|unauthorized|account_deleted)"/;

/** What saving this form gives up, of what the form showed. */
function givenUpBy({ seen = {}, ...write }: FormWrite) {
  const saved = 'body' in write ? tracesIn({ ...seen, ...write.body }) : new Set();
  return [...tracesIn(seen)].filter((trace) => !saved.has(trace));
}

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
  /** Puts the server back to its last backup. */
  rollBack?: () => Promise<void>;
  private readonly lastEntered = new Map<string, unknown>();
  private serial = 0;

  constructor(
    readonly backend: StandIn,
    readonly seed: number,
    readonly photo: Uint8Array,
    droppedHeader?: string,
  ) {
    this.random = new Random(seed);
    this.name = `Seed ${seed}`;
    this.wire = Object.assign(new Wire(backend.api), { droppedHeader });
  }

  async start() {
    this.backend.clock.set(new Date('2027-01-06T00:00:00Z'));
    while (this.devices.length < (this.seed % 4 === 0 ? 3 : 2))
      this.devices.push(await new Device(this.wire, this.random.id).signIn(this.name));
  }

  note(device: Device | undefined, text: string) {
    this.trace.push(`${'ABC'[this.devices.indexOf(device!)] ?? '-'} ${text}`);
  }

  senderOf({ config }: Request) {
    const sent = config.headers.get('authorization');
    return this.devices.find(({ session }) => sent === `Bearer ${session.token}`);
  }

  async deliver(request: Request) {
    this.backend.clock.advance(1);
    const answer = await this.wire.deliver(request);
    const code =
      answer.status >= 400 && (EXPECTED.exec(answer.data)?.[1] ?? assert.fail(answer.data));
    this.note(this.senderOf(request), `  ${request.line} → ${code || answer.status}`);
    // Undo may rightly bring a process back with its earlier details.
    if (answer.status === 200 && /^PATCH(?!.*processes)/.test(request.line))
      this.ledger.serverPatched(request.line, answer.data);
    return answer;
  }

  async restart(device: Device) {
    const { state } = device;
    const wasCutShort = device.disk.hasCrashed;
    await device.restart();
    const stored = ({ queue, kept }: typeof state) =>
      JSON.parse(JSON.stringify([queue, Object.fromEntries(kept)]));
    if (!wasCutShort)
      assert.deepEqual(stored(device.state), stored(state), 'A restart changed it.');
  }

  /** After a 401, someone else often uses the device before its owner signs in again. */
  async recover(device: Device) {
    if (device.disk.hasCrashed) await this.restart(device);
    // A plan's forms close with it.
    const planId = device.openForm && planIdOf(device.openForm[0]);
    if (planId && !device.plan(planId)) {
      const [typed] = device.openForm!;
      if ('body' in typed) this.ledger.letGo(givenUpBy(typed));
      device.openForm = undefined;
    }
    if (device.stall?.cause !== 'signedOut') return;
    this.note(device, 'signs in again');
    const { openForm } = device;
    if (this.random.below(3) === 0) {
      await device.signIn(`${this.name}'s guest`);
      const { data, state, reviews } = device;
      assert.deepEqual([data.plans, state.queue, reviews], [[], [], []], 'A guest sees too much.');
    }
    device.disk.isFull = false;
    await device.signIn(this.name);
    device.openForm = openForm;
  }

  async act(device: Device, name: ActionName, planData?: PlanData, staysOpen = false) {
    if (device.openForm) return this.saveForm(device);
    const action = actionsOn(device, this.random, ++this.serial, planData)[name]?.();
    if (!action) return;
    const { writes = [] } = action.commit;
    this.note(
      device,
      `${name}${action.isForm && staysOpen ? ' (stays open)' : ''} ${JSON.stringify(action.entered ?? '')}`,
    );
    for (const write of writes) {
      if (write.type === 'uploadPhoto') device.photoFiles.set(write.id, this.photo);
    }
    if (action.isForm) {
      device.openForm = writes;
      this.ledger.entered(action.entered);
      if (!staysOpen) await this.saveForm(device);
      return;
    }
    const goneFromScreen = watchScreen(device);
    if (!(await this.commit(device, action.commit))) return;
    this.ledger.letGo(goneFromScreen());
    if (writes[0]?.type === 'updateProcess') {
      // Of what one user enters in one field, the final value is owed.
      const place = `${this.devices.indexOf(device)} ${writes[0].id} ${Object.keys(writes[0].body)}`;
      this.ledger.letGo(tracesIn(this.lastEntered.get(place)));
      this.lastEntered.set(place, action.entered);
    }
    this.ledger.entered(action.entered);
  }

  async saveForm(device: Device) {
    const writes = device.openForm!;
    this.note(device, `saves its form: ${writes[0].type}`);
    if (!(await this.commit(device, { writes }))) return;
    device.openForm = undefined;
    this.ledger.letGo(givenUpBy(writes[0]));
  }

  /** Only what the review shows can be let go with it. */
  async answer(device: Device, review: Review, wantsIt: boolean) {
    const isRetry = wantsIt && review.canRetry;
    const isRemoval = review.cause === 'removalUndone';
    this.note(
      device,
      `${isRetry ? 'retries' : 'discards'} ${JSON.stringify(review.cause)} ${[...tracesIn(review.excerpts)]}`,
    );
    const goneFromScreen = watchScreen(device);
    const answering = () => device.engine[isRetry ? 'retry' : 'discard'](review.id);
    if (!(await this.isStored(device, answering))) return;
    const shown = review.excerpts.map(({ values }) => values);
    if (!isRetry) {
      if (!isRemoval) this.ledger.letGo(tracesIn(shown));
      return;
    }
    this.ledger.restored(shown);
    this.ledger.letGo(tracesIn(review.standing));
    if (isRemoval) this.ledger.letGo(goneFromScreen());
  }

  private async commit(device: Device, commit: Commit) {
    const { state } = device;
    const isStored = await this.isStored(device, () => device.engine.commit(() => commit));
    if (!isStored) assert.equal(device.state, state, 'An edit that failed looks saved.');
    else if (this.serial % 4 === 0)
      assert.deepEqual(device.data, overlay(device.state), 'What was kept from before is stale.');
    return isStored;
  }

  /** A crash comes only between edits and within syncing, where the user has been told nothing. */
  private async isStored(device: Device, store: () => Promise<void>) {
    const { crashAfter } = device.disk;
    device.disk.crashAfter = Infinity;
    const isStored = await store().then(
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
      await this.recover(device);
    }
  }
}
