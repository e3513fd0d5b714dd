import { randomUUID } from 'node:crypto';
import { createStandIn, type StandIn } from '@chagok/backend';
import { Client } from '@chagok/backend/testing';
import { type ExpenseCreate, photoPathOf, type ProcessPatch } from '@chagok/contract';
import { draftedSchedule, type DraftStep } from '@chagok/scheduler';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import {
  detailsCommit,
  saveCommit,
  stepCommit,
  storedSchedule,
} from '@/lib/schedule/scheduleCommits';
import type { Commit, Write } from '@/lib/store/write';
import { Device } from './Device';
import { Wire } from './Wire';

export const PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'grey' },
})
  .jpeg()
  .toBuffer();

export function newPlan(name = 'Our flat') {
  const body = {
    id: randomUUID(),
    name,
    startDate: '2027-04-26',
    budgetKrw: 10_000_000,
    areaM2: 84,
    moveInDate: null,
  };
  return { type: 'createPlan', body } satisfies Write;
}

export function newExpense(planId: string, fields: Partial<ExpenseCreate> = {}) {
  const body = {
    id: randomUUID(),
    category: 'food',
    amountKrw: 8000,
    date: '2027-04-26',
    memo: 'Snacks',
    ...fields,
  } as const;
  return { type: 'createExpense', planId, body } satisfies Write;
}

/** Puts the files on the device, and gives the writes that a saved defect form makes. */
export function newDefect(device: Device, planId: string, files: Uint8Array[]) {
  const id = randomUUID();
  const photoIds = files.map(() => randomUUID());
  photoIds.forEach((photoId, index) => device.photoFiles.set(photoId, files[index]));
  const body = {
    id,
    type: 'crack',
    location: 'Hall',
    notes: '',
    status: 'open',
    photoPaths: photoIds.map(photoPathOf),
  } as const;
  const uploads = photoIds.map((photoId): Write => ({ type: 'uploadPhoto', planId, id: photoId }));
  return {
    id,
    photoIds,
    writes: [{ type: 'createDefect', planId, body }, ...uploads] satisfies Write[],
  };
}

/** The Schedule screen's commands, on one plan of one device. */
export function scheduleOn(device: Device, planId: string) {
  const calendar = () => calendarOf(device.data.offDays);
  const step = (edits: DraftStep) =>
    device.commit(() => stepCommit(device.plan(planId), edits, calendar(), randomUUID()) as Commit);
  const shown = (code: string) => {
    const plan = device.plan(planId);
    return draftedSchedule(storedSchedule(plan, calendar()), plan.draft, calendar()).processes.find(
      (it) => it.code === code,
    )!;
  };
  return {
    step,
    shown,
    pick: (code: string) => step([{ type: 'pick', id: randomUUID(), code }]),
    pin: (code: string, date: string) => step([{ type: 'pin', id: shown(code).id, date }]),
    save: () =>
      device.commit(() => saveCommit(device.plan(planId), calendar(), randomUUID()) as Commit),
    describe: (code: string, details: ProcessPatch) =>
      device.commit(() => detailsCommit(device.plan(planId), shown(code).id, details)),
  };
}

/** Call once in a test file. Each household is a new account with two devices and one saved plan. */
export function withHouseholds() {
  let backend: StandIn;
  beforeAll(async () => void (backend = await createStandIn()));
  afterAll(() => backend.api.close());

  return async () => {
    const name = randomUUID();
    const wire = new Wire(backend.api);
    const phone = await new Device(wire).signIn(name);
    const tablet = await new Device(wire).signIn(name);
    const plan = newPlan();
    const planId = plan.body.id;
    await phone.write(plan);
    const schedule = scheduleOn(phone, planId);
    for (const code of ['demolition', 'wallpaper', 'flooring']) await schedule.pick(code);
    await schedule.describe('demolition', { estimateKrw: 6_000_000 });
    await schedule.save();
    await phone.sync();
    await tablet.sync();
    wire.log.length = 0;
    return {
      name,
      wire,
      phone,
      tablet,
      planId,
      server: new Client(backend.api, tablet.session.token),
    };
  };
}
