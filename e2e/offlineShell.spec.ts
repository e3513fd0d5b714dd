import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from './support';

test('screens that were never visited open with the backend gone', async ({
  page,
  device,
  account,
  backend,
  problems,
}) => {
  const plan = await account.seedPlan({ codes: ['wallpaper'] });
  await device.signIn();
  await expect(page.getByText(plan.name)).toBeVisible();
  await device.waitUntilKept();
  problems.allowNetworkErrors();
  await backend.stop();

  const texts = {
    [`/plan/${plan.id}/schedule`]: 'Timeline',
    [`/plan/${plan.id}/pick`]: 'Starter sets',
    [`/plan/${plan.id}/process/${plan.processIds.wallpaper}`]: 'Pinned start date',
    [`/plan/${plan.id}/defects`]: 'No defects recorded',
    '/plan/new': 'Total budget',
    '/settings': 'Delete my account and data',
  };
  for (const [address, text] of Object.entries(texts)) {
    await page.goto(address);
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test('a new release shows at the next opening, and is then the one that is kept', async ({
  page,
  device,
  backend,
  problems,
}, testInfo) => {
  await page.goto('/');
  await device.waitUntilKept();

  const release = testInfo.outputPath('release');
  fs.cpSync(process.env.WEB_DIR!, release, {
    recursive: true,
    dereference: true,
    filter: (file) => !file.endsWith('.gz'),
  });
  const edit = (file: string, pattern: RegExp, text: string) =>
    fs.writeFileSync(
      path.join(release, file),
      fs.readFileSync(path.join(release, file), 'utf8').replace(pattern, text),
    );
  edit('index.html', /<body>/, '<body data-release="next">');
  edit('sw.js', /id: "\w+"/, 'id: "next"');
  problems.allowNetworkErrors();
  await backend.stop();
  await backend.start({ WEB_DIR: release });

  const nextRelease = page.locator('body[data-release=next]');
  await expect(async () => {
    await page.reload();
    await expect(nextRelease).toBeAttached({ timeout: 1000 });
  }).toPass();

  await expect
    .poll(() =>
      page.evaluate(async () => {
        const { installing, waiting } = await navigator.serviceWorker.ready;
        return (await caches.has('next')) && !installing && !waiting;
      }),
    )
    .toBe(true);
  await backend.stop();
  await page.reload();
  await expect(nextRelease).toBeAttached();
  await expect(device.signInButton).toBeVisible();
});

test("the backend's own pages are never answered with the app", async ({
  page,
  device,
  backend,
  problems,
}) => {
  await page.goto('/');
  await device.waitUntilKept();
  problems.allowNetworkErrors();
  await backend.stop();
  await expect(page.goto('/s/0123456789abcdefghijkl')).rejects.toThrow('ERR_CONNECTION_REFUSED');
});
