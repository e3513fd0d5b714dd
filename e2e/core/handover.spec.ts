import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { inspectScreen } from '../support/inspectScreen';
import { Planner } from '../support/Planner';
import { expect, test } from './fixtures';

const box = (app, name) => app.sheet.getByRole('checkbox', { name });
const todoLine = (app) => app.button(/^What to do next/);

test('the picture and the notice are made offline, from the saved dates', async ({
  app,
  openPlan,
  page,
  device,
  context,
}) => {
  await openPlan({ codes: ['carpentry', 'wallpaper'], startDate: '2027-09-13' });
  await device.goOffline();
  await app.pin('Carpentry', '2027-09-27');
  await app.button('Share schedule').click();
  await inspectScreen(page, 'share-picture');
  const [image] = await Promise.all([
    page.waitForEvent('download'),
    app.sheetButton('Share image').click(),
  ]);
  const png = sharp(await image.path());
  expect(await png.metadata()).toMatchObject({ format: 'png', width: 1588, height: 2246 });
  expect((await png.stats()).channels[0].min).toBeLessThan(50);

  await page.getByRole('tab', { name: 'Notice' }).click();
  await app.sheetButton('Add site details').click();
  await app.field('Address and unit').fill('101동 <b>1203호');
  await inspectScreen(page, 'site-details');
  await app.sheetButton('Save').click();
  await box(app, 'In Korean').click();
  await app.sheetButton('Print on A4').click();

  const printed = await context.newPage();
  await printed.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await expect(printed.locator('svg')).toContainText(
    /101동 <b>1203호.*목공9월\s13일\(월\), 9월\s17일\(금\), 9월\s20일\(월\)/,
  );
  const pdf = (await printed.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/MediaBox \[0 0 59\d[.\d]* 84\d/g)).toHaveLength(1);
});

test('crews stay on the list until they are ticked off, offline and on a second device', async ({
  app,
  openPlan,
  page,
  device,
  newDevice,
  account,
}) => {
  const plan = await openPlan({
    details: { electrical: { contactName: 'Kim', contactPhone: '010-2000-0000' } },
  });
  const told = async () =>
    (await account.request('GET', `/plans/${plan.id}/calls`)).filter(({ toldOn }) => toldOn);
  await app.inProcess('Flooring', async () => {
    await app.button('Wiring · Kim').click();
    await expect(app.button('Call: Kim')).toBeVisible();
  });
  await device.goOffline();
  await app.pin('Electrical wiring', '2027-03-16');
  await app.button('Save').click();
  await expect(app.sheet).toContainText('3 crews left to tell');
  await box(app, 'Told: Electrical wiring, Flooring').dblclick();
  await expect(app.sheet).toContainText('2 crews left to tell');
  await inspectScreen(page, 'crews-ticked');
  await expect(app.text('3 edits waiting')).toBeVisible();
  await page.reload();
  await expect(app.button('2 crews left to tell')).toBeVisible();

  const second = await newDevice();
  const other = new Planner(second.page);
  await device.goOnline();
  await expect.poll(told).toHaveLength(2);
  await second.signIn({ path: `/plan/${plan.id}/schedule` });
  await other.button('2 crews left to tell').click();
  await box(other, 'Told: Carpentry').click();
  await box(other, 'Told: Wallpaper').click();
  await expect(other.sheet).toContainText('Every crew has its dates');
  await expect.poll(told).toHaveLength(4);

  await device.foreground();
  await expect(app.button(/left to tell/)).toBeHidden();
  await app.row('Carpentry').getByRole('button').click();
  await expect(app.text('Last told Wed 6 Jan')).toBeVisible();
});

test('a late order is on the Timeline until it is ticked, and a ticked payment is paid', async ({
  app,
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan({ codes: ['windows'], startDate: '2027-03-22' });
  const path = `/plans/${plan.id}`;
  await account.request('POST', `${path}/payments`, {
    id: randomUUID(),
    processId: plan.processIds.windows,
    label: 'deposit',
    amountKrw: 500_000,
    date: '2027-03-20',
    isPaid: false,
  });
  await device.setNow('2027-03-09T10:00:00+09:00');
  await device.signIn({ path: `/plan/${plan.id}/schedule` });
  await expect(todoLine(app)).toContainText('Late · Order: Windows');
  await todoLine(app).click();
  await device.goOffline();
  await inspectScreen(page, 'todos');

  for (const name of [/^Order/, /^Ask the building/, /^Collect/, /^Pay ₩500,000/]) {
    await box(app, name).click();
    await expect(box(app, name)).toBeChecked();
  }
  await box(app, /^Collect/).click();
  await expect(box(app, /^Collect/)).not.toBeChecked();
  await app.sheetButton('Close').click();
  await expect(todoLine(app)).toContainText('By Fri 12 Mar · Collect');

  await device.goOnline();
  await expect
    .poll(() => account.processes(plan.id))
    .toMatchObject([{ orderedOn: '2027-03-09', paidKrw: 500_000, start: '2027-03-22' }]);
  await expect
    .poll(() => account.request('GET', `${path}/ticks`))
    .toMatchObject([{ key: 'askOffice' }]);
});

test('a plan that starts tomorrow is late for nothing', async ({ app, openPlan }) => {
  await openPlan({ codes: ['demolition', 'windows', 'kitchen'], startDate: '2027-01-07' });
  await expect(todoLine(app)).toContainText('Now · Ask the building');
  await todoLine(app).click();
  await expect(app.sheet).not.toContainText('Late');
  await app.sheetButton('Tick all 6 as done').click();
  await expect(app.sheet.getByRole('checkbox', { checked: true })).toHaveCount(6);
});
