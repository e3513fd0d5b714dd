import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on serious or critical axe findings. It retries, as a fading sheet has a false contrast. */
export async function expectAccessible(page: Page) {
  const findings = async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  };
  await expect.poll(findings, { timeout: 15_000 }).toEqual([]);
}
