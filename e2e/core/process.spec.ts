import { expect, test } from './fixtures';

test('Process Detail says why it starts when it does, and why it takes that long', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: ['tiling', 'film'], startDate: '2027-05-10', areaM2: 84.9 });
  await expect(app.row('Tiling')).toContainText('Order by Fri 30 Apr');
  await app.row('Interior film').getByRole('button').click();
  await expect(
    app.text('Tiles cure until Sat 15 May; the next work day is Mon 17 May.'),
  ).toBeVisible();
  await expect(app.text('2 days, scaled to 3 for 84.9 m².')).toBeVisible();
});

test('a pin on an off day or before the start is kept with a note, and can be removed', async ({
  app,
  openPlan,
}) => {
  await openPlan();
  await app.pin('Demolition', '2027-03-01');
  await expect(app.row('Demolition')).toContainText('Mon 1 Mar – Tue 2 Mar');
  await expect(app.row('Demolition')).toContainText(
    'Pinned on a non-work day (Independence Movement Day)',
  );
  await expect(app.row('Demolition')).toContainText('Pinned before the plan’s start');
  await app.inProcess('Demolition', () => app.button('Remove pin').click());
  await expect(app.text('These dates are saved.')).toBeVisible();
});

test('dates beyond the holiday table get a notice, and those past 2099 are refused', async ({
  app,
  openPlan,
}) => {
  await openPlan();
  await app.pin('Flooring', '2032-01-01');
  await expect(app.text('Outside those years only weekends count as off')).toBeVisible();
  await app.inProcess('Flooring', async () => {
    await app.field('Pinned start date').fill('2099-12-31');
    await expect(app.text('The schedule cannot run past 2099-12-31')).toBeVisible();
  });
  await expect(app.text('Mon 8 Mar 2027 – Thu 1 Jan 2032')).toBeVisible();
});

test('a wait can be edited, counted in work days and reset', async ({ app, openPlan, page }) => {
  await openPlan({ codes: ['wallpaper', 'flooring'] });
  await app.inProcess('Wallpaper', async () => {
    await app.button('Wait and order').click();
    await app.field('Days to wait afterwards').fill('5');
    await page.getByRole('radio', { name: 'Work days only' }).click();
    await expect(app.sheet).toContainText('for 5 work days; work may follow from Tue 16 Mar');
    await app.sheetButton('Done').click();
  });
  await expect(app.row('Flooring')).toContainText('Tue 16 Mar ·');
  await app.inProcess('Wallpaper', async () => {
    await app.button('Wait and order').click();
    await app.sheetButton('Use the typical wait (2 days)').click();
    await app.sheetButton('Done').click();
  });
  await expect(app.row('Flooring')).toContainText('Thu 11 Mar ·');
});

test('details are stored at once', async ({ app, openPlan, account, page }) => {
  const plan = await openPlan({ codes: ['tiling'] });
  await app.inProcess('Tiling', async () => {
    await app.field('Estimated cost').fill('1,500,000');
    await app.field('Contact name').fill('Tile crew');
    await app.field('Contact phone').fill('010 0000 0000');
    await app.field('Notes').fill('600×600, matt');
  });
  await expect(page.getByRole('group', { name: 'Budget left ₩36,500,000' })).toBeVisible();
  await expect(app.button('Save')).toBeHidden();
  await expect
    .poll(() => account.processes(plan.id))
    .toMatchObject([
      {
        estimateKrw: 1_500_000,
        contactName: 'Tile crew',
        contactPhone: '010 0000 0000',
        notes: '600×600, matt',
      },
    ]);
});

test('an amount that turns bad leaves the old one stored, and leaving asks first', async ({
  app,
  openPlan,
  account,
}) => {
  const plan = await openPlan(
    { codes: ['tiling'], details: { tiling: { estimateKrw: 2_000_000 } } },
    'estimates',
  );
  const stored = async () => (await account.processes(plan.id))[0].estimateKrw;
  await app.field('Tiling').fill('300만');
  await expect.poll(stored).toBe(3_000_000);
  await app.field('Tiling').fill('300~350만');
  await expect(app.text('That is a range; enter one amount')).toBeVisible();
  await expect.poll(stored).toBe(2_000_000);
  await app.button('Done').click();
  await app.sheetButton('Cancel').click();
  await expect(app.field('Tiling')).toHaveValue('300~350만');
});

test('Estimates totals by stage and says what has no price', async ({ app, openPlan, page }) => {
  await openPlan({ budgetKrw: 10_000_000 }, 'estimates');
  await app.field('Wallpaper').fill('240만');
  await page.keyboard.press('Enter');
  await expect(app.field('Flooring')).toBeFocused();
  await page.keyboard.type('3,600,000');
  await app.field('Demolition').fill('0');
  await expect(app.text('Budget left ₩4,000,000 · 2 processes have no price yet')).toBeVisible();
  await expect(app.text('60% of the budget')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Surfaces', exact: true }).locator('..'),
  ).toContainText('₩6,000,000');
});

test.describe('on Thursday 11 March', () => {
  test.use({ now: '2027-03-11T09:00:00+09:00' });
  const demolished = { demolition: { status: 'done' } };

  test('a late start is one step, and the rest follows as a draft', async ({
    app,
    openPlan,
    account,
  }) => {
    const plan = await openPlan({ details: demolished });
    await expect(app.row('Electrical wiring')).toContainText('Overdue');
    await app.button('Started today').click();
    await expect(app.row('Electrical wiring')).toContainText(
      /In progress.*Thu 11 Mar – Fri 12 Mar ·/,
    );
    await expect(app.text('2 processes move, the finish stays')).toBeVisible();
    await expect
      .poll(async () => (await account.processes(plan.id))[1])
      .toMatchObject({ status: 'doing', start: '2027-03-10', actualStart: '2027-03-11' });
  });

  test('work that went to plan is ticked off with no date moved', async ({ app, openPlan }) => {
    await openPlan();
    await app.button('Done as planned').click();
    await app.button('Started as planned').click();
    await expect(app.rows).toContainText([
      /Done.*Mon 8 Mar – Tue 9 Mar/,
      /In progress.*Wed 10 Mar – Thu 11 Mar/,
    ]);
    await expect(app.text('Overdue')).toBeHidden();
    await expect(app.text('These dates are saved.')).toBeVisible();
  });

  test('overdue work moves to today', async ({ app, openPlan }) => {
    await openPlan({ details: demolished });
    await app.button('Move to today').click();
    await expect(app.row('Electrical wiring')).toContainText('Thu 11 Mar – Fri 12 Mar');
    await expect(app.row('Electrical wiring')).toContainText('Pinned');
    await expect(app.text('Overdue')).toBeHidden();
  });

  test('work that runs over is extended to today, which holds the next crew back', async ({
    app,
    openPlan,
  }) => {
    await openPlan({ details: { demolition: { status: 'doing' } } });
    await app.button('Still working today').click();
    await expect(app.row('Demolition')).toContainText('Mon 8 Mar – Thu 11 Mar · 4 work days');
    await expect(app.row('Electrical wiring')).toContainText('Fri 12 Mar – Mon 15 Mar ·');
  });

  test('marking work done offers today as its real end', async ({ app, openPlan, page }) => {
    await openPlan({ codes: ['tiling', 'bathroom'], startDate: '2027-03-08' });
    await app.inProcess('Tiling', async () => {
      await page.getByRole('radio', { name: 'Done' }).click();
      await app.button('Finished today').click();
      await expect(app.text('It took 4 work days.')).toBeVisible();
    });
    await expect(app.row('Tiling')).toContainText('work may follow from Sun 14 Mar');
  });
});
