import { randomUUID } from 'node:crypto';
import { createStandIn } from '@chagok/backend';
import { afterAll, beforeAll } from 'vitest';
import { Device } from '../sync/support/Device';
import { Wire } from '../sync/support/Wire';
import { Buttons } from './Buttons';

export const SIX = ['demolition', 'electrical', 'carpentry', 'tiling', 'wallpaper', 'flooring'];

/** Call once in a test file. Each site is a saved plan on two devices, which share a clock. */
export function withSites() {
  let backend;
  beforeAll(async () => void (backend = await createStandIn()));
  afterAll(() => backend.api.close());

  return async ({ codes = SIX, startDate = '2027-03-08', arrangement = 'inOrder' } = {}) => {
    const [name, id] = [randomUUID(), randomUUID()];
    const clock = { today: '2027-02-22' };
    const phone = new Buttons(await new Device(new Wire(backend.api)).signIn(name), id, clock);
    const tablet = new Buttons(await new Device(new Wire(backend.api)).signIn(name), id, clock);
    const body = { id, name: 'Our flat', startDate, budgetKrw: 0, areaM2: 84, moveInDate: null };
    await phone.device.write({ type: 'createPlan', body });
    const ids = Object.fromEntries(codes.map((code) => [code, randomUUID()]));
    await phone.step([
      ...codes.map((code) => ({ type: 'pick', id: ids[code], code })),
      { type: 'plan', arrangement },
    ]);
    await phone.save();
    await phone.sync();
    await tablet.sync();
    return { phone, tablet, clock, ids };
  };
}
