import { randomUUID } from 'node:crypto';
import type { Account } from '../support';

export const SAMPLES = {
  en: {
    name: 'Our flat',
    memos: ['Epoxy grout and spacers', 'Snacks for the tilers', 'Waste bags'],
    locations: ['Bathroom wall by the door', 'Under the kitchen sink', 'Living room skirting'],
    offDay: 'Lift inspection',
  },
  ko: {
    name: '우리 집',
    memos: ['에폭시 줄눈과 스페이서', '타일팀 간식', '폐기물 마대'],
    locations: ['안방 욕실 문 옆 벽', '주방 싱크대 아래', '거실 걸레받이'],
    offDay: '승강기 점검',
  },
};

/** A plan with a few expenses and defects, and an off day inside it. Gives the plan's id. */
export async function seedRecords(
  account: Account,
  { name, memos, locations, offDay } = SAMPLES.en,
) {
  const { id } = await account.seedPlan({
    name,
    startDate: '2027-01-04',
    codes: ['demolition', 'tiling', 'wallpaper'],
    details: { demolition: { estimateKrw: 3_500_000 }, tiling: { estimateKrw: 18_200_000 } },
  });
  await account.seedExpense(id, { memo: memos[0], amountKrw: 1_284_000 });
  await account.seedExpense(id, { memo: memos[1], category: 'food', amountKrw: 24_500 });
  await account.seedExpense(id, { memo: memos[2], category: 'other', date: '2027-01-04' });
  const photoPaths = await Promise.all([0, 1, 2, 3, 4, 5].map((tint) => account.uploadPhoto(tint)));
  await account.seedDefect(id, {
    location: locations[2],
    type: 'gap',
    status: 'fixed',
    photoPaths: photoPaths.slice(5),
  });
  await account.seedDefect(id, {
    location: locations[1],
    type: 'leak',
    photoPaths: photoPaths.slice(3, 5),
  });
  await account.seedDefect(id, { location: locations[0], photoPaths: photoPaths.slice(0, 3) });
  await account.request('POST', '/me/off-days', {
    id: randomUUID(),
    date: '2027-01-07',
    label: offDay,
  });
  return id;
}
