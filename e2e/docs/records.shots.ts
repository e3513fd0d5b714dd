import { button, createLink } from '../defects/defectActions';
import { seedRecords } from '../defects/seedRecords';
import { expect, test } from '../support';
import { docShot } from './docShot';

test('the budget and defects guide', async ({ page, device, account }) => {
  await device.signIn({ path: `/plan/${await seedRecords(account)}/budget` });
  await expect(page.getByText('Waste bags')).toBeVisible();
  await docShot(page, 'budget');

  await page.getByRole('tab', { name: 'Defects' }).click();
  await createLink(page, ['All open defects']);
  await button(page, 'Close').click();
  await expect(page.getByText('Active links')).toBeVisible();
  await docShot(page, 'defects');
  await button(page, /Bathroom wall/).click();
  await docShot(page, 'defect');
});
