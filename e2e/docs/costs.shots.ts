import { randomUUID } from 'node:crypto';
import { expect, test } from '../core/fixtures';
import { docShot } from './docShot';

const CODES = ['demolition', 'electrical', 'carpentry', 'tiling', 'wallpaper', 'flooring'];
const TILER = { contactName: 'Tile crew B', contactPhone: '010-0000-0002' };

test('the costs guide', async ({ app, page, device, account }) => {
  const plan = await account.seedPlan({
    codes: CODES,
    startDate: '2027-03-08',
    moveInDate: '2027-03-29',
    budgetKrw: 20_000_000,
    details: {
      demolition: { estimateKrw: 1_800_000, contactName: 'Strip-out crew' },
      carpentry: { estimateKrw: 3_200_000 },
      tiling: { estimateKrw: 3_850_000, ...TILER },
      wallpaper: { estimateKrw: 2_400_000, contactName: 'Interior shop' },
      flooring: { estimateKrw: 3_600_000, contactName: 'Interior shop' },
    },
  });
  const add = (kind: string, code: string, fields: object) =>
    account.request('POST', `/plans/${plan.id}/${kind}`, {
      id: randomUUID(),
      processId: plan.processIds[code],
      ...fields,
    });
  for (const [crewName, phone, amountKrw, note] of [
    ['Tile crew A', '010-0000-0001', 4_300_000, 'Tiles included'],
    [TILER.contactName, TILER.contactPhone, 3_850_000, 'With VAT'],
  ]) {
    await add('quotes', 'tiling', { crewName, phone, amountKrw, note });
  }
  for (const [code, label, amountKrw, date, isPaid] of [
    ['tiling', 'Deposit', 500_000, '2027-01-05', true],
    ['tiling', 'Balance', 3_350_000, '2027-03-19', false],
    ['flooring', 'Deposit', 360_000, '2027-01-04', true],
  ] as const) {
    await add('payments', code, { label, amountKrw, date, isPaid });
  }

  await device.signIn({ path: `/plan/${plan.id}/estimates` });
  await app.field('Electrical wiring').fill('35만x4+20만 부가세 별도');
  await app.field('Electrical wiring').blur();
  await expect(app.text('83% of the budget')).toBeVisible();
  await docShot(page, 'amounts');
  await app.button('Tiling: quotes and payments').click();
  await docShot(page, 'quotes');
  await app.sheetButton('Close').click();
  await app.button(/^Payments to crews/).click();
  await docShot(page, 'owed');
  await app.sheetButton('Close').click();

  await app.button('Done').click();
  await app.menu(/^Copy as plan B/);
  await expect(page.getByRole('heading', { name: 'Our flat B' })).toBeVisible();
  await app.menu('Pick processes');
  await app.checkbox('Carpentry').click();
  await app.sheetButton('Remove').click();
  await app.arrange('Interior film');
  await app.menu('Compare plans');
  await expect(app.text('This is the copy')).toBeHidden();
  await docShot(page, 'compare');
});
