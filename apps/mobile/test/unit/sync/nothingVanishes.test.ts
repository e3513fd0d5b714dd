import { randomUUID } from 'node:crypto';
import { costFieldsOf, photoPathOf } from '@chagok/contract';
import { describe, expect, test } from 'vitest';
import type { FormWrite } from '@/lib/store/write';
import type { Device } from './support/Device';
import { newDefect, newExpense, PHOTO, scheduleOn, withHouseholds } from './support/household';

const newHousehold = withHouseholds();

/** The phone's edits wait, the tablet's reach the server first, and then the phone syncs. */
async function crossing() {
  const household = await newHousehold();
  const { wire, phone, tablet, planId } = household;
  const expense = newExpense(planId);
  const defect = newDefect(phone, planId, [PHOTO, PHOTO, PHOTO]);
  await phone.write(expense, ...defect.writes);
  await phone.sync();
  await tablet.sync();
  const cross = async (offline: () => unknown, online: () => unknown) => {
    await offline();
    await wire.dropAll();
    await online();
    for (const device of [tablet, phone, tablet]) await device.sync();
  };
  const [here, there] = [scheduleOn(phone, planId), scheduleOn(tablet, planId)];
  const remove = async (schedule: typeof here) => {
    await schedule.step([{ type: 'remove', id: schedule.shown('wallpaper').id }]);
    await schedule.save();
  };
  const payment = {
    ...costFieldsOf(here.shown('wallpaper')),
    ...{ id: randomUUID(), label: 'Deposit', amountKrw: 1_000_000, date: null, isPaid: true },
  };
  const pay = (device: Device) =>
    device.write({ type: 'createItem', kind: 'payment', planId, body: payment });
  return { ...household, expenseId: expense.body.id, defect, cross, here, there, remove, pay };
}

/** What a defect's form writes, from the defect as it is now on that device. */
function photoEdit(device: Device, planId: string, added: number, removed = 0): FormWrite[] {
  const [seen] = device.plan(planId).defects;
  const ids = Array.from({ length: added }, () => randomUUID());
  for (const id of ids) device.photoFiles.set(id, PHOTO);
  const photoPaths = [...seen.photoPaths.slice(removed), ...ids.map(photoPathOf)];
  return [
    { type: 'updateDefect', planId, id: seen.id, body: { photoPaths }, seen },
    ...ids.map((id) => ({ type: 'uploadPhoto', planId, id }) as const),
  ];
}

describe('photos on one defect', () => {
  test.each(['offline', 'with the form open'])('that both add %s are all kept', async (how) => {
    const { phone, tablet, server, planId, cross } = await crossing();
    const edit = photoEdit(phone, planId, 2);
    await cross(
      () => how === 'offline' && phone.write(...edit),
      () => tablet.write(...photoEdit(tablet, planId, 1)),
    );
    if (how !== 'offline')
      await cross(
        () => phone.write(...edit),
        () => {},
      );
    const { photoPaths } = tablet.plan(planId).defects[0];
    expect(photoPaths).toHaveLength(6);
    for (const path of photoPaths) expect((await server.call('GET', path)).status).toBe(200);
    expect(phone.reviews).toEqual([]);
  });

  test('stay removed when the other device adds one', async () => {
    const { phone, tablet, planId, cross, defect } = await crossing();
    await cross(
      () => phone.write(...photoEdit(phone, planId, 1)),
      () => tablet.write(...photoEdit(tablet, planId, 0, 1)),
    );
    const { photoPaths } = tablet.plan(planId).defects[0];
    expect(photoPaths).toHaveLength(3);
    expect(photoPaths).not.toContain(photoPathOf(defect.photoIds[0]));
  });

  test('that pass the limit together wait, and go once there is room', async () => {
    const { phone, tablet, planId, cross } = await crossing();
    await cross(
      () => phone.write(...photoEdit(phone, planId, 4)),
      () => tablet.write(...photoEdit(tablet, planId, 4)),
    );
    expect(phone.reviews).toMatchObject([{ cause: { code: 'photo_limit' } }]);
    await phone.write(...photoEdit(phone, planId, 0, 1));
    await phone.sync();
    await phone.answer('retry');
    await tablet.sync();
    expect(tablet.plan(planId).defects[0].photoPaths).toHaveLength(10);
  });
});

describe('a removal made without seeing the other’s entries', () => {
  test('of a process comes back, and can be made after all', async () => {
    const { phone, tablet, cross, here, there, remove, pay } = await crossing();
    await cross(
      () => remove(here),
      () => pay(tablet),
    );
    expect(there.shown('wallpaper').paidKrw).toBe(1_000_000);
    expect(here.shown('wallpaper')).toBeDefined();
    expect(phone.reviewTexts).toEqual([
      [
        'Wallpaper',
        'Payment · Wallpaper · Deposit',
        'What for: Deposit',
        'Amount: ₩1,000,000',
        'Paid: Yes',
      ],
    ]);

    await phone.answer('retry');
    await here.save();
    await phone.sync();
    await tablet.sync();
    expect([there.shown('wallpaper'), phone.reviews]).toEqual([undefined, []]);
  });

  test.each(['expense', 'defect', 'plan'])('of a(n) %s comes back', async (kind) => {
    const { phone, tablet, planId, expenseId, defect, cross } = await crossing();
    const deletion = {
      expense: { type: 'deleteExpense', planId, id: expenseId },
      defect: { type: 'deleteDefect', planId, id: defect.id },
      plan: { type: 'deletePlan', planId },
    }[kind] as FormWrite;
    await cross(
      () => phone.write(deletion),
      () =>
        tablet.write(
          { type: 'updateExpense', planId, id: expenseId, body: { memo: 'Receipt kept' } },
          { type: 'updateDefect', planId, id: defect.id, body: { notes: 'Receipt kept' } },
        ),
    );
    expect(phone.reviews).toMatchObject([
      { cause: 'removalUndone', canRetry: true, removes: kind },
    ]);
    expect(phone.reviewTexts.join()).toContain('Receipt kept');
    await phone.answer('discard');
    expect(phone.plan(planId)).toMatchObject({ expenses: [{}], defects: [{}] });
  });

  test('of a plan comes back over a pin that the other saved', async () => {
    const { phone, planId, cross, there } = await crossing();
    await cross(
      () => phone.write({ type: 'deletePlan', planId }),
      () => there.pin('flooring', '2027-06-01').then(there.save),
    );
    expect(phone.reviewTexts).toEqual([['Flooring', 'Pinned to: Tue 1 Jun 2027']]);
  });

  test('goes through when the other device changed something else', async () => {
    const { phone, cross, here, there, remove } = await crossing();
    await cross(
      () => remove(here),
      () => there.describe('flooring', { notes: 'Oak' }),
    );
    expect([there.shown('wallpaper'), phone.reviews]).toEqual([undefined, []]);
  });
});

describe('on a process that the other device removed', () => {
  test('a pin is told, and can be put back with its process', async () => {
    const { phone, planId, cross, here, there, remove } = await crossing();
    await cross(
      () => here.pin('wallpaper', '2027-05-10').then(here.save),
      () => remove(there),
    );
    expect(phone.reviewTexts).toEqual([['Wallpaper', 'Pinned to: Mon 10 May 2027']]);
    expect(phone.plan(planId).draft.change).toBeNull();
    await phone.answer('retry');
    expect(here.shown('wallpaper').start).toBe('2027-05-10');
  });

  test('a payment is shown, and stored all the same', async () => {
    const { phone, tablet, planId, cross, there, remove, pay } = await crossing();
    await cross(
      () => pay(phone),
      () => remove(there),
    );
    expect(phone.reviewTexts.join()).toContain('Payment · Wallpaper · Deposit');
    expect(tablet.plan(planId).payments).toHaveLength(1);
  });
});

describe('one field changed on both', () => {
  test('shows the replaced text, which can be restored', async () => {
    const { phone, tablet, cross, here, there } = await crossing();
    await cross(
      () => here.describe('flooring', { notes: 'Oak' }),
      () => there.describe('flooring', { notes: 'Ash', contactName: 'Kim' }),
    );
    expect(there.shown('flooring')).toMatchObject({ notes: 'Oak', contactName: 'Kim' });
    expect(phone.reviewTexts).toEqual([['Flooring', 'Notes: Ash']]);
    await phone.restart();
    await phone.answer('retry');
    await tablet.sync();
    expect([there.shown('flooring').notes, phone.reviews]).toEqual(['Ash', []]);
  });

  test('counts the three facts as one', async () => {
    const { phone, tablet, planId, cross, here } = await crossing();
    const { id } = here.shown('demolition');
    const done = { status: 'done', actualStart: '2027-01-04', actualEnd: '2027-01-05' } as const;
    const begun = { status: 'doing', actualStart: '2027-01-04', actualEnd: null } as const;
    await cross(
      () => phone.write({ type: 'updateProcess', planId, id, body: begun }),
      () => tablet.write({ type: 'updateProcess', planId, id, body: done }),
    );
    expect(phone.reviews).toMatchObject([{ excerpts: [{ values: done }], standing: begun }]);
  });

  test('is noticed by a form that was open meanwhile', async () => {
    const { phone, tablet, planId, expenseId: id, cross } = await crossing();
    const [seen] = phone.plan(planId).expenses;
    await cross(
      () => {},
      () => tablet.write({ type: 'updateExpense', planId, id, body: { memo: 'Lunch' } }),
    );
    await phone.write({ type: 'updateExpense', planId, id, body: { memo: 'Tea' }, seen });
    expect(phone.reviews).toMatchObject([{ excerpts: [{ values: { memo: 'Lunch' } }] }]);
  });
});

describe('a plan deleted elsewhere', () => {
  test('shows the final values of what was typed, and offers no retry', async () => {
    const { phone, tablet, planId, cross, here } = await crossing();
    const type = async () => {
      for (const notes of ['Call Mr', 'Call Mr Kim']) await here.describe('flooring', { notes });
      for (const estimateKrw of [35, 3_500_000]) await here.describe('flooring', { estimateKrw });
    };
    await cross(type, () => tablet.write({ type: 'deletePlan', planId }));
    expect(phone.reviews).toMatchObject([{ planName: 'Our flat', canRetry: false }]);
    expect(phone.reviewTexts).toEqual([['Flooring', 'Notes: Call Mr Kim', 'Estimate: ₩3,500,000']]);
    await phone.answer('discard');
    expect([phone.reviews, phone.state.queue]).toEqual([[], []]);
  });

  test('shows a draft, an open form and unsent photos before they go', async () => {
    const { phone, tablet, planId, cross, here } = await crossing();
    const defect = newDefect(phone, planId, [PHOTO]);
    phone.openForm = [newExpense(planId, { memo: 'Half typed' })];
    await cross(
      () => here.pin('flooring', '2027-06-01').then(() => phone.write(...defect.writes)),
      () => tablet.write({ type: 'deletePlan', planId }),
    );
    await phone.restart();
    expect(phone.reviewTexts).toEqual([
      expect.arrayContaining(['Memo: Half typed', 'Pinned to: Tue 1 Jun 2027', 'Location: Hall']),
    ]);
    expect(JSON.stringify(phone.reviews)).toContain(photoPathOf(defect.photoIds[0]));
    expect([...phone.photoFiles.keys()]).toEqual(defect.photoIds);
    await phone.answer('discard');
    expect(phone.photoFiles.size).toBe(0);
  });

  test('names a quote, a tick and a call', async () => {
    const { phone, tablet, planId, cross, here } = await crossing();
    const { processId, job } = costFieldsOf(here.shown('flooring'));
    const bodies = {
      quote: { processId, job, crewName: 'Oak & Co', phone: '', amountKrw: 900_000, note: '' },
      tick: { key: `measure:${processId}`, doneOn: '2027-01-05' },
      call: {
        processId,
        ...job,
        contactName: '',
        contactPhone: '',
        toldDates: ['2027-05-10'],
        toldOn: null,
      },
    };
    const writes = Object.entries(bodies).map(
      ([kind, body]) =>
        ({ type: 'createItem', kind, planId, body: { id: randomUUID(), ...body } }) as FormWrite,
    );
    await cross(
      () => phone.write(...writes),
      () => tablet.write({ type: 'deletePlan', planId }),
    );
    expect(phone.reviewTexts).toEqual([
      [
        ...['Quote · Flooring · Oak & Co', 'Crew: Oak & Co', 'Amount: ₩900,000'],
        ...['To-do · Have it measured: Flooring', 'Done on: Tue 5 Jan 2027'],
        ...['Call to a crew · Flooring', 'Days that the crew was told: Mon 10 May'],
      ],
    ]);
  });
});
