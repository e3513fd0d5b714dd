import { expect, test } from './fixtures';

test('the form names each mistake, reads amounts as people type them, and loses nothing', async ({
  app,
  account,
  device,
}) => {
  await device.signIn();
  await app.createPlan({
    name: 'x'.repeat(41),
    start: '2027-01-05',
    budget: '1억 2천',
    area: '84A',
  });
  await expect(app.page.getByRole('alert')).toContainText([
    'Use at most 40 characters',
    'Choose today or a later date',
    'The last number needs its unit',
    'That is not an area',
  ]);
  await expect(app.field('Total budget')).toHaveValue('1억 2천');

  await app.button('Back').click();
  await app.sheetButton('Cancel').click();

  await app.fillPlan({ name: ' 우리 집 <b> ', budget: '1억 2천만', area: '32평' });
  await expect(app.text('= ₩120,000,000')).toBeVisible();
  await expect(app.text('= 105.8 m²')).toBeVisible();
  await app.button('Use 84 m²').click();
  await app.button('Save').click();
  await expect(app.button('Arrange')).toBeDisabled();
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ name: '우리 집 <b>', budgetKrw: 120_000_000, areaM2: 84, status: 'draft' }]);
});

test('the browser’s Back asks before dropping a typed plan', async ({ app, device }) => {
  await device.signIn();
  await app.button('Create').click();
  await app.field('Name').fill('Typed');
  await device.pressBrowserBack();
  await app.sheetButton('Cancel').click();
  await expect(app.field('Name')).toHaveValue('Typed');
  await app.button('Back').click();
  await app.sheetButton('Discard').click();
  await expect(app.text('No plans yet')).toBeVisible();
});

test('a false date typed into the form is refused, not rolled over', async ({
  app,
  device,
  page,
  account,
}) => {
  await device.signIn();
  await app.button('Create').click();
  await app.fillPlan();
  await app.field('Start date').focus();
  await page.keyboard.type('02292027');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  await expect(app.field('Name')).toBeVisible();
  expect(await account.plans()).toEqual([]);
});

test.describe('half an hour after midnight in Seoul', () => {
  test.use({ now: '2027-03-02T00:30:00+09:00' });

  test('today is 2 March, and 1 March is past', async ({ app, account, device }) => {
    await device.signIn();
    await app.createPlan({ start: '2027-03-01' });
    await expect(app.text('Choose today or a later date')).toBeVisible();
    await app.field('Start date').fill('2027-03-02');
    await app.button('Save').click();
    await expect.poll(() => account.plans()).toMatchObject([{ startDate: '2027-03-02' }]);
  });
});

test('a card shows the dates, the progress and what remains', async ({ app, account, device }) => {
  const plan = await account.seedPlan({
    codes: ['demolition', 'wallpaper', 'flooring'],
    details: { demolition: { status: 'done', estimateKrw: 3_000_000, paidKrw: 1_000_000 } },
  });
  await account.seedExpense(plan.id);
  await device.signIn();
  await expect(app.button(/^Our flat/)).toContainText(/Mon 26 Apr – Tue 4 May.*33%.*₩34,950,000/);
});

test('a swipe offers Delete, which says what goes with the plan and makes room', async ({
  app,
  account,
  device,
  page,
}) => {
  const plan = await account.seedPlan({ codes: ['wallpaper', 'flooring'] });
  await account.seedExpense(plan.id);
  await account.seedPlan({ name: 'Second' });
  await device.signIn();

  const { x, y, width } = await app.button(/^Our flat/).boundingBox();
  await page.mouse.move(x + width - 80, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + 60, { steps: 8 });
  await page.mouse.up();
  await app.button('Delete').click();
  await expect(app.sheet).toContainText('It holds 2 processes, 1 expense.');
  await app.sheetButton('Delete').click();
  await expect(app.button('Create')).toBeEnabled();
  await expect.poll(() => account.plans()).toMatchObject([{ name: 'Second' }]);
});

test('a plan is deleted from its own menu', async ({ app, openPlan }) => {
  await openPlan();
  await app.menu('Delete plan');
  await app.sheetButton('Delete').click();
  await expect(app.text('No plans yet')).toBeVisible();
});

test('a plan deleted elsewhere says so under an open process', async ({
  app,
  openPlan,
  account,
  device,
}) => {
  const plan = await openPlan();
  await app.row('Flooring').getByRole('button').click();
  await expect(app.field('Notes')).toBeVisible();
  await account.request('DELETE', `/plans/${plan.id}`);
  await device.foreground();
  await app.button('Show my plans').click();
  await expect(app.text('No plans yet')).toBeVisible();
});

test('a second plan arriving mid-form keeps what was typed and offers to make room', async ({
  app,
  account,
  device,
}) => {
  await account.seedPlan({ name: 'First' });
  await device.signIn();
  await app.button('Create').click();
  await app.fillPlan({ name: 'Typed' });
  await account.seedPlan({ name: 'From the tablet' });
  await device.foreground();
  await expect(app.button('Save')).toBeDisabled();
  await app.button('Delete “First”').click();
  await app.sheetButton('Delete').click();
  await app.button('Save').click();
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ name: 'From the tablet' }, { name: 'Typed' }]);
});

test('editing a saved plan stores its name at once, and drafts its new start and area', async ({
  app,
  account,
  openPlan,
}) => {
  await openPlan();
  await app.menu('Edit plan');
  await app.fillPlan({ name: 'Renamed', start: '2027-03-15', area: '84.9' });
  await app.field('Move-in date (optional)').fill('2027-04-01');
  await app.button('Save').click();
  await app.arrange();
  await expect(app.text('5 processes move, the finish is 10 days later')).toBeVisible();
  await expect(app.text('Move-in Thu 1 Apr: the work runs 2 days over')).toBeVisible();
  await expect(app.text('The latest start that makes it is Fri 12 Mar.')).toBeVisible();
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ name: 'Renamed', startDate: '2027-03-08', areaM2: 84 }]);
});

test('the picker has starter sets, scales to the area and previews the finish', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: [], areaM2: 114 }, 'pick');
  await expect(app.text('Confirm them with each crew')).toBeVisible();
  await expect(app.checkbox('Wallpaper')).toContainText(
    '3 work days for 114 m² · then wait 2 days',
  );
  await app.button('Wallpaper and floor').click();
  await expect(app.text('5 processes · finishes Thu 18 Mar')).toBeVisible();
  await expect(app.checkbox('Demolition')).toContainText('1 work day');
  await expect(app.checkbox('Building notice and consent')).toBeHidden();
  await app.arrange();
  await expect(app.rows).toHaveCount(5);
});
