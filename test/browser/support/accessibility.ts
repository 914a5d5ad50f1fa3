import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

async function findSevereViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Expects no serious or critical axe violation. It polls, as text has low contrast mid-fade. */
export async function expectAccessible(page) {
  await expect.poll(() => findSevereViolations(page), { timeout: 30_000 }).toEqual([]);
}
