import type { Page } from '@playwright/test';
import { button } from './defects/defectActions';
import { expect, expectAccessible, test } from './support';

const PLAN = {
  budgetKrw: 10_000_000,
  codes: ['demolition', 'tiling', 'wallpaper'],
  details: { demolition: { estimateKrw: 2_000_000 }, tiling: { estimateKrw: 4_000_000 } },
};

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('acceptance 7: a 500,000 expense leaves 3,500,000 of the budget', async ({
  app,
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan(PLAN);
  await device.signIn({ path: `/plan/${plan.id}/budget` });
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await expect(page.getByText('1 process has no price yet')).toBeVisible();
  await expectAccessible(page);

  await app.addExpense('500,000', 'Tools', 'Tile cutter');

  await expect(figure(page, 'Remaining ₩3,500,000')).toBeVisible();
  await expect(figure(page, 'Total budget ₩10,000,000')).toBeVisible();
  await expect(figure(page, 'Estimates ₩6,000,000')).toBeVisible();
  await expect(figure(page, 'Expenses ₩500,000')).toBeVisible();
  await expect
    .poll(() => account.expenses(plan.id))
    .toMatchObject([
      { amountKrw: 500_000, category: 'tools', date: '2027-01-06', memo: 'Tile cutter' },
    ]);

  await button(page, /Process estimates/).click();
  await expect(page).toHaveURL(/estimates$/);
});

test('overspending is red, and deleting the expense gives the money back', async ({
  app,
  page,
  account,
  openPlan,
}) => {
  const plan = await openPlan(PLAN, 'budget');
  await app.addExpense('450만');
  await expect(figure(page, 'Remaining -₩500,000').getByText('-₩500,000')).toHaveCSS(
    'color',
    'rgb(185, 28, 28)',
  );
  await expect(page.getByText('Over budget by ₩500,000')).toBeVisible();
  await expectAccessible(page);

  await button(page, /₩4,500,000/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('₩4,500,000 goes back to the remaining budget.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(figure(page, 'Remaining ₩4,000,000')).toBeVisible();
  await expect.poll(() => account.expenses(plan.id)).toEqual([]);
});

test('a list longer than the screen shows each expense once, newest first', async ({
  app,
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan(PLAN);
  const days = [19, 18, 17, 16, 15, 14, 13, 12, 11, 10];
  for (const day of days) {
    await account.seedExpense(plan.id, { date: `2026-12-${day}`, memo: `Receipt ${day}` });
  }
  await device.signIn({ path: `/plan/${plan.id}/budget` });
  const expectListed = (numbers: number[]) =>
    expect(page.getByText(/^Receipt/)).toHaveText(numbers.map((day) => `Receipt ${day}`));

  await app.addExpense('1,000', 'Tools', 'Receipt 20');
  await expectListed([20, ...days]);

  for (const memo of [/Receipt 20/, /Receipt 10/]) {
    await button(page, memo).click();
    await button(page, 'Delete').click();
    await expect(page.getByText(/goes back to the remaining budget/)).toBeVisible();
    await button(page, 'Delete').click();
    await expect(app.sheet).toHaveCount(0);
  }
  await expectListed(days.slice(0, -1));
});

test('an offline edit keeps what another device changed in other fields', async ({
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan(PLAN);
  const expense = await account.seedExpense(plan.id, { memo: 'Grout' });
  await device.signIn({ path: `/plan/${plan.id}/budget` });
  await button(page, /Grout/).click();
  await device.goOffline();
  await field(page, 'Amount').fill('1,500,000');
  await button(page, 'Save').click();
  await expect(figure(page, 'Remaining ₩2,500,000')).toBeVisible();

  await account.request('PATCH', `/plans/${plan.id}/expenses/${expense.id}`, {
    memo: 'Epoxy grout',
  });
  await device.goOnline();
  await device.foreground();
  await expect(button(page, /Epoxy grout.*₩1,500,000/)).toBeVisible();
  await expect
    .poll(() => account.expenses(plan.id))
    .toMatchObject([{ amountKrw: 1_500_000, memo: 'Epoxy grout' }]);
});

test('the expense form names bad input, and asks before dropping typed text', async ({
  page,
  account,
  openPlan,
}) => {
  const plan = await openPlan(PLAN, 'budget');
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('-3000');
  await field(page, 'Memo').fill('x'.repeat(2001));
  await button(page, 'Save').click();
  await expect(page.getByText('An amount cannot be negative')).toBeVisible();
  await expect(page.getByText('Use at most 2000 characters')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Amount')).toHaveValue('-3000');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No expenses yet')).toBeVisible();
  expect(await account.expenses(plan.id)).toEqual([]);
});

test('the browser’s Back asks before dropping a typed expense', async ({
  page,
  device,
  account,
}) => {
  await account.seedPlan(PLAN);
  await device.signIn();
  await button(page, /^Our flat/).click();
  await page.getByRole('tab', { name: 'Budget' }).click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('12,000');
  await device.pressBrowserBack();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(figure(page, 'Remaining ₩3,988,000')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Our flat/)).toBeVisible();
});
