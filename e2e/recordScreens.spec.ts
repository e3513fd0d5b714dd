import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button } from './defects/defectActions';
import { type Account, expect, screenshot, test } from './support';

const WORDS = {
  en: {
    plan: 'Mapo flat',
    memos: ['Epoxy grout and spacers', 'Snacks for the tilers', 'Waste bags'],
    locations: ['Bathroom wall by the door', 'Under the kitchen sink', 'Living room skirting'],
    offDay: 'Lift inspection',
    close: 'Close',
    defects: 'Defects',
    share: 'Share',
    allOpen: 'All open defects',
    createLink: 'Create link',
    copyLink: 'Copy link',
    deleteAccount: 'Delete my account and data',
  },
  ko: {
    plan: '마포 우리 집',
    memos: ['에폭시 줄눈과 스페이서', '타일팀 간식', '폐기물 마대'],
    locations: ['안방 욕실 문 옆 벽', '주방 싱크대 아래', '거실 걸레받이'],
    offDay: '승강기 점검',
    close: '닫기',
    defects: '하자',
    share: '공유',
    allOpen: '보수 전 하자 모두',
    createLink: '링크 만들기',
    copyLink: '링크 복사',
    deleteAccount: '계정과 데이터 삭제',
  },
};

async function seed(account: Account, { plan: name, memos, locations, offDay }: typeof WORDS.en) {
  const details = { demolition: { estimateKrw: 3_500_000 }, tiling: { estimateKrw: 18_200_000 } };
  const { id } = await account.seedPlan({
    name,
    startDate: '2027-01-04',
    codes: ['demolition', 'tiling', 'wallpaper'],
    details,
  });
  await account.seedExpense(id, { memo: memos[0], amountKrw: 1_284_000 });
  await account.seedExpense(id, { memo: memos[1], category: 'food', amountKrw: 24_500 });
  await account.seedExpense(id, { memo: memos[2], category: 'other', date: '2027-01-04' });
  await account.seedDefect(id, { location: locations[2], type: 'gap', status: 'fixed' });
  await account.seedDefect(id, { location: locations[1], type: 'leak', photos: 2 });
  await account.seedDefect(id, { location: locations[0], photos: 3 });
  await account.request('POST', '/me/off-days', {
    id: randomUUID(),
    date: '2027-01-07',
    label: offDay,
  });
  return id;
}

/** Doubles each text's size, as a phone's largest font setting does, and leaves the boxes alone. */
async function doubleText(page: Page) {
  await page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir]:not([data-doubled])')].filter(
      (text) => !getComputedStyle(text).fontFamily.includes('ionicons'),
    );
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.dataset.doubled = '';
      text.style.fontSize = `calc(${fontSize} * 2)`;
      text.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });
}

/** Controls and texts that reach past the screen's sides. */
function spilled(page: Page) {
  return page.locator('[dir]:visible, [role=button]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map(({ textContent }) => textContent),
  );
}

const SETUPS = [
  { name: 'en', language: 'en', width: 390, height: 844, isLarge: false },
  { name: 'ko-320', language: 'ko', width: 320, height: 640, isLarge: false },
  { name: 'en-320-large', language: 'en', width: 320, height: 640, isLarge: true },
] as const;

for (const { name, language, width, height, isLarge } of SETUPS) {
  test.describe(name, () => {
    test.use({ language, viewport: { width, height }, deviceScaleFactor: 1.5 });

    test('budget, defects and settings fit the screen', async ({ page, device, account }) => {
      const words = WORDS[language];
      const look = async (screen: string) => {
        if (isLarge) await doubleText(page);
        await screenshot(page, `${screen}-${name}`);
        expect(await spilled(page), screen).toEqual([]);
      };
      const planId = await seed(account, words);
      await device.signIn({ path: `/plan/${planId}/budget` });
      await expect(page.getByText(words.memos[0])).toBeVisible();
      await look('budget');
      await button(page, new RegExp(words.memos[0])).click();
      await look('expense');
      await button(page, words.close).click();

      await page.getByRole('tab', { name: words.defects }).click();
      await button(page, new RegExp(words.locations[0])).click();
      await look('defect');
      await button(page, words.close).click();
      await button(page, words.share).click();
      await page.getByRole('checkbox', { name: words.allOpen }).check();
      await look('share');
      await button(page, words.createLink).click();
      await expect(button(page, words.copyLink)).toBeVisible();
      await look('link');
      await button(page, words.close).click();
      await look('defects');

      await page.goto('/settings');
      await expect(page.getByText(words.offDay, { exact: true })).toBeVisible();
      await look('settings');
      await button(page, words.deleteAccount).click();
      await look('delete-account');
    });
  });
}
