import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** axe's findings on the page as it is now, a line for each element: the serious ones, or `all`. */
export async function accessibilityFaults(page, { without = [], all = false } = {}) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(await readFile(AXE, 'utf8'));
  const rules = Object.fromEntries(without.map((id) => [id, { enabled: false }]));
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { rules, resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => all || impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
