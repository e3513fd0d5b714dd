import { randomUUID } from 'node:crypto';
import { LIMITS } from '@chagok/contract';
import { button } from './defects/defectActions';
import { expect, test } from './support';

test('a full plan names its limit, and still draws only the rows in view', async ({
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan();
  const expense = await account.seedExpense(plan.id, { memo: 'Grout' });
  const defect = await account.seedDefect(plan.id);
  const copies = (record: object, length: number) =>
    Array.from({ length }, () => ({ ...record, id: randomUUID() }));
  // The first download is padded, as creating 6,000 records one by one would take a minute.
  const changes = await account.request<object>('GET', '/changes');
  const json = {
    ...changes,
    expenses: copies(expense, LIMITS.expensesPerPlan),
    defects: copies(defect, LIMITS.defectsPerPlan),
  };
  await page.route(/\/changes\??$/, (route) => route.fulfill({ json }));

  await device.signIn({ path: `/plan/${plan.id}/budget` });
  await expect(page.getByText('A plan holds at most 5,000 expenses')).toBeVisible();
  await expect(button(page, 'Add expense')).toBeDisabled();
  expect(await page.getByText('Grout').count()).toBeLessThan(100);

  await page.getByRole('tab', { name: 'Defects' }).click();
  await expect(page.getByText('A plan holds at most 1,000 defects')).toBeVisible();
  await expect(button(page, 'Add defect')).toBeDisabled();
  expect(await page.getByText('Bathroom wall').count()).toBeLessThan(100);
});
