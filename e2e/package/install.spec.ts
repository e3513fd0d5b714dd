import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import manifest from '../../package.json';
import { expect, test as base } from '../support';
import { Backend } from '../support/Backend';
import { Planner } from '../support/Planner';
import { installPackage, SOURCES } from './installPackage';

const test = base.extend<{ source: keyof typeof SOURCES; command: string }>({
  source: ['tarball', { option: true }],

  command: async ({ source }, use) => {
    const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'chagok-install-'));
    try {
      await use(await installPackage(await SOURCES[source](dir), path.join(dir, 'project')));
    } finally {
      fs.rmSync(dir, { recursive: true });
    }
  },

  backend: async ({ command }, use) => {
    const backend = await Backend.launch({ command: [command], cwd: os.tmpdir() });
    await use(backend);
    await backend.dispose();
  },
});

for (const source of ['tarball', 'git URL'] as const) {
  test.describe(`installed from a ${source}`, () => {
    test.use({ source });

    test('the command plans a renovation, and keeps it over a restart', async ({
      command,
      backend,
      account,
      device,
      newDevice,
      page,
      problems,
    }) => {
      expect(execFileSync(command, ['--version'], { encoding: 'utf8' }).trim()).toBe(
        manifest.version,
      );

      const planner = new Planner(page);
      await device.signInWithPopup();
      await planner.createPlan({ start: '2027-03-08' });
      await planner.arrange('Flooring', 'Demolition', 'Wallpaper');
      await planner.pin('Wallpaper', '2027-03-15');
      await planner.button('Save').click();
      await expect.poll(async () => (await account.plans())[0]?.status).toBe('saved');

      // A photo goes through sharp, the package's other native module.
      const [plan] = await account.plans();
      await account.seedDefect(plan.id);

      problems.allowNetworkErrors();
      expect(await backend.stop('SIGTERM')).toBe(0);
      await backend.start();

      const other = await newDevice();
      await other.signIn({ path: `/plan/${plan.id}/schedule` });
      await expect(new Planner(other.page).row('Flooring')).toContainText('Thu 18 Mar');
    });
  });
}
