import { starterSets } from '@chagok/scheduler';
import { expect, test } from './core/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { Planner } from './support/Planner';

const WHOLE_HOME = { codes: starterSets.wholeHome };

test.use({ now: '2027-02-22T09:00:00+09:00' });

test('Finish sooner opens as a draft in one undo step, and is saved offline', async ({
  app,
  page,
  device,
  account,
  openPlan,
}) => {
  const plan = await openPlan(WHOLE_HOME);
  await app.button('Finish up to 20 days sooner').click();
  const choices = app.sheet.getByRole('radio');
  await expect(choices).toHaveText([
    /Fill the waits10 days soonerReady on Tue 13 Apr/,
    /Let trades share days16 days soonerReady on Wed 7 Apr/,
    /Quiet work on Saturdays20 days soonerReady on Sat 3 Apr/,
  ]);
  await expect(app.sheet).toContainText('The plan becomes flexible');
  await inspectScreen(page, 'finish-sooner');

  await device.goOffline();
  await choices.nth(1).click();
  await app.sheetButton('Try these dates').dblclick();
  await expect(app.text(/the finish is 16 days earlier/)).toBeVisible();
  await expect(app.button('Finish up to 4 days sooner')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('Finish up to 20 days sooner')).toBeVisible();
  await expect(app.button('Undo')).toBeDisabled();
  await app.button('Redo').click();
  await app.button('Save').click();

  await device.goOnline();
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ arrangement: 'flexible', sharesDays: true }]);
  const processes = await account.processes(plan.id);
  expect(processes.find(({ code }) => code === 'final_check').start).toBe('2027-04-06');
});

test('an overrun leads with the gentlest choice that makes move-in, and follows another device', async ({
  app,
  page,
  device,
  newDevice,
  openPlan,
}) => {
  const plan = await openPlan({ ...WHOLE_HOME, moveInDate: '2027-04-08' });
  await app.button('Finish up to 20 days sooner').click();
  await expect(app.sheet.getByRole('radio', { checked: true })).toHaveText(
    /Let trades share days.*In time for move-in/,
  );
  await expect(app.sheet.getByRole('radio').nth(1)).toHaveText(
    /Fill the waits.*5 days after move-in/,
  );

  const other = await newDevice();
  await other.signIn({ path: `/plan/${plan.id}/schedule` });
  const partner = new Planner(other.page);
  await partner.pin('Final inspection', '2027-04-26');
  await partner.button('Save').click();

  await expect(async () => {
    await device.foreground();
    await expect(app.sheet).toContainText('Final inspection is pinned to Mon 26 Apr.', {
      timeout: 3000,
    });
  }).toPass();
  await expect(app.sheet).toContainText('Otherwise it could be ready on Sat 3 Apr.');
  await expect(app.sheetButton('Try these dates')).toBeHidden();
  await inspectScreen(page, 'in-the-way');
});

test('a longer job can cost one call instead of eleven, also from the warnings', async ({
  app,
  page,
  openPlan,
}) => {
  await openPlan({ ...WHOLE_HOME, pins: { bathroom: '2027-04-01' }, moveInDate: '2027-04-26' });
  await app.inProcess('Tiling', async () => {
    await app.button('Work days: one more').click();
    await app.button('Work days: one more').click();
  });
  await expect(app.button('Call 1 other crew instead of 11')).toBeVisible();
  await inspectScreen(page, 'slip');
  await app.button('Save').click();
  await app.sheetButton('Call 1 other crew instead of 11').click();
  const repairs = page.getByRole('dialog', { name: 'After the slip' });
  await expect(repairs.getByRole('radio')).toHaveText([
    /Call 1 other crew; the finish staysIn time for move-in/,
    /Call 11 other crews; 5 days later2 days after move-in/,
  ]);
  await expect(repairs).toContainText('Either way, confirm the new days for Tiling.');
  await expect(repairs.getByRole('listitem')).toHaveText([
    /Bathroom fixturesThu 1 Apr → .*Pin changes/,
  ]);
  await inspectScreen(page, 'fewest-calls');

  await repairs.getByRole('button', { name: 'Try these dates' }).click();
  await expect(app.sheet).toContainText('No new warnings.');
  await app.sheetButton('Save').click();
  await expect(app.text('These dates are saved.')).toBeVisible();
});

test.describe('two days after tiling should have ended', () => {
  test.use({ now: '2027-03-31T18:00:00+09:00' });

  test('finishing it late offers the fewest calls, and undoing those keeps the fact', async ({
    app,
    openPlan,
  }) => {
    const done = WHOLE_HOME.codes.slice(0, WHOLE_HOME.codes.indexOf('tiling'));
    const details = Object.fromEntries(done.map((code) => [code, { status: 'done' }]));
    await openPlan({ ...WHOLE_HOME, details: { ...details, tiling: { status: 'doing' } } });
    await app.button(/Finished today/).click();
    await app.button('Call 1 crew instead of 11').click();
    await app.sheetButton('Try these dates').click();
    await expect(app.text('1 process moves, the finish stays')).toBeVisible();
    await app.button('Undo').click();
    await expect(app.text('11 processes move, the finish is 5 days later')).toBeVisible();
  });
});
