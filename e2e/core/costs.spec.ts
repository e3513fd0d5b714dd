import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from './fixtures';

test('an amount shows its working, takes VAT in a tap, and asks about a missing 만', async ({
  app,
  openPlan,
  account,
  page,
}) => {
  const plan = await openPlan({ codes: ['tiling'] }, 'estimates');
  const stored = async () => (await account.processes(plan.id))[0].estimateKrw;
  await app.field('Tiling').fill('35만x6');
  await page.getByRole('checkbox', { name: '+VAT' }).click();
  await expect(app.text('350,000 × 6 + VAT 210,000 = ₩2,310,000')).toBeVisible();
  await expect.poll(stored).toBe(2_310_000);

  await app.field('Tiling').fill('3천5백');
  await expect(app.text('Choose which amount you meant')).toBeVisible();
  expect(await stored()).toBe(2_310_000);
  await app.button('₩35,000,000').click();
  await expect.poll(stored).toBe(35_000_000);

  await app.field('Tiling').fill('35,000,00');
  await expect.poll(stored).toBe(3_500_000);

  await app.field('Tiling').fill('350만-300만');
  await expect(app.text('That may be a range')).toBeVisible();
  await app.button('Done').click();
  await expect(app.sheet).toContainText('Everything else is saved');
});

test('a chosen quote prices the process, and paying more offers to raise it', async ({
  app,
  openPlan,
  account,
  page,
}) => {
  const plan = await openPlan({ codes: ['tiling'] });
  const stored = async () => (await account.processes(plan.id))[0];
  await app.row('Tiling').getByRole('button').click();
  await app.button(/^Quotes and payments/).click();
  for (const [crew, amount] of [
    ['Hanbit Tile', '180만+250만'],
    ['Daesung Tile', '350만 부가세 별도'],
  ]) {
    await app.button('Add quote').click();
    await app.field('Amount').fill(amount);
    await app.field('Crew').fill(crew);
    await app.sheetButton('Save').click();
  }
  await page.getByRole('radio', { name: /Lowest/ }).click();
  await expect.poll(stored).toMatchObject({ estimateKrw: 3_850_000, contactName: 'Daesung Tile' });
  await expectAccessible(page);

  await app.button('Add payment').click();
  await app.field('Amount').fill('400만');
  await app.sheetButton('Save').click();
  await expect(app.text('Paid ₩150,000 more than the estimate')).toBeVisible();
  await app.button('Raise the estimate to ₩4,000,000').click();
  await expect.poll(stored).toMatchObject({ estimateKrw: 4_000_000, paidKrw: 4_000_000 });
});

test('money paid for removed work stays in view, and returns with its trade', async ({
  app,
  openPlan,
  account,
  page,
}) => {
  const details = { flooring: { estimateKrw: 3_000_000, paidKrw: 500_000 } };
  const plan = await openPlan({ details, status: 'draft' }, 'pick');
  await app.checkbox('Flooring').click();
  await expect(app.sheet).toContainText('1 payment, ₩500,000 paid');
  await app.sheetButton('Remove').click();
  await app.arrange();
  await page.getByRole('tab', { name: 'Budget' }).click();
  await expect(app.text('₩500,000 that you paid is in no estimate')).toBeVisible();
  await app.button(/^Payments to crews/).click();
  await expect(app.sheet).toContainText(/No longer in the plan\s*Flooring\s*₩500,000 paid/);
  await app.sheetButton('Close').click();

  await app.menu('Pick processes');
  await app.arrange('Flooring');
  await expect.poll(async () => (await account.processes(plan.id))[4]?.paidKrw).toBe(500_000);
});

test('Discard names the records of an own process that it removes, and Budget keeps them', async ({
  app,
  openPlan,
  page,
}) => {
  await openPlan();
  await app.button('Add your own process or a visit').click();
  await app.field('Process name').fill('Blinds');
  await app.sheetButton('Add').click();
  await app.inProcess('Blinds', async () => {
    await app.button(/^Quotes and payments/).click();
    await app.button('Add payment').click();
    await app.field('Amount').fill('35만 - 5만');
    await expect(app.text('350,000 − 50,000 = ₩300,000')).toBeVisible();
    await app.sheetButton('Save').click();
    await app.sheetButton('Close').click();
  });
  await app.button('Discard').click();
  await expect(app.sheet).toContainText(
    'The records of Blinds (1 payment, ₩300,000 paid) stay in Budget. Added anew, it starts without',
  );
  await app.sheetButton('Discard').click();
  await page.getByRole('tab', { name: 'Budget' }).click();
  await expect(app.text('₩300,000 that you paid is in no estimate')).toBeVisible();
});

test('a payment is not called uncounted while its process’s removal is unsaved', async ({
  app,
  openPlan,
  page,
}) => {
  await openPlan({ details: { flooring: { estimateKrw: 3_000_000, paidKrw: 500_000 } } }, 'pick');
  await app.checkbox('Flooring').click();
  await expect(app.sheet).toContainText('Picked again, it gets its records back.');
  await app.sheetButton('Remove').click();
  await app.arrange();
  await page.getByRole('tab', { name: 'Budget' }).click();
  await expect(app.button(/^Payments to crews/)).toContainText('₩500,000 paid');
  await expect(app.text('is in no estimate')).toBeHidden();
});

test('plan B is copied offline, and compared', async ({ app, openPlan, account, device, page }) => {
  await openPlan({ moveInDate: '2027-03-22', details: { flooring: { estimateKrw: 3_000_000 } } });
  await expect(app.rows).toHaveCount(5);
  await device.goOffline();
  await app.menu(/^Copy as plan B/);
  await expect(page.getByRole('heading', { name: 'Our flat B' })).toBeVisible();
  await app.menu('Pick processes');
  await app.arrange('Carpentry');
  await app.button(/^Menu for/).click();
  await page.getByRole('switch', { name: /Reminders for this plan/ }).click();
  await app.sheetButton('Compare plans').click();

  const line = (name) => page.getByRole('group', { name, exact: true });
  await expect(line('Finish')).toContainText(/Mon 22 Mar\s*Wed 17 Mar\s*5 days sooner/);
  await expect(line('Days to spare before move-in')).toContainText(/2 days over\s*3 days/);
  await expect(line('Carpentry')).toContainText('Not in this plan');
  await expect(line('Flooring')).toBeHidden();
  await expectAccessible(page);
  await device.goOnline();
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ remindersOn: true }, { name: 'Our flat B', remindersOn: false }]);
});

test('the picker shows a pin, asks before dropping it, and gives it back', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: ['wallpaper', 'flooring'], pins: { flooring: '2027-03-22' } }, 'pick');
  await expect(app.checkbox('Flooring')).toContainText('Pinned Mon 22 Mar');
  await app.checkbox('Flooring').click();
  await app.sheetButton('Remove').click();
  await app.checkbox('Wallpaper').click();
  await expect(app.button('Arrange')).toBeDisabled();
  await app.arrange('Wallpaper');
  await app.menu('Pick processes');
  await app.arrange('Flooring');
  await expect(app.row('Flooring')).toContainText(/Pinned.*Mon 22 Mar/);
});

test('a later start offers to move its pins, and Discard takes back start and move-in', async ({
  app,
  openPlan,
}) => {
  await openPlan({ pins: { electrical: '2027-03-10' }, moveInDate: '2027-03-31' }, 'edit');
  await app.field('Start date').fill('2027-04-05');
  await expect(app.text('Electrical wiring: Wed 10 Mar → Wed 7 Apr')).toBeVisible();
  await app.field('Move-in date (optional)').fill('2027-04-30');
  await app.button('Save').click();
  await app.arrange();
  await expect(app.row('Electrical wiring')).toContainText(/Pinned.*Wed 7 Apr/);
  await app.button('Discard').click();
  await app.sheetButton('Discard').click();
  await expect(app.text('Move-in Wed 31 Mar')).toBeVisible();
});

test('editing the budget from Budget returns to Budget', async ({ app, openPlan, page }) => {
  await openPlan({}, 'budget');
  await app.menu('Edit plan');
  await app.field('Total budget').fill('3천5백');
  await app.field('Area').fill('50평');
  await expect(app.button('Use 135 m²')).toBeVisible();
  await app.field('Area').fill('84');
  await app.button('Save').click();
  await app.button('₩35,000,000').click();
  await app.button('Save').click();
  await expect(page.getByRole('group', { name: 'Total budget ₩35,000,000' })).toBeVisible();
});
