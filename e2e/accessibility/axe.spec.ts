import { AxeBuilder } from '@axe-core/playwright';

import { SCREEN_STATES } from '../states';
import { enterState } from '../states/screen-state';
import { applyColorScheme } from '../support/display';
import { expect, test } from '../support/fixtures';

// Contrast is measured at the end of each fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findSeriousViolations(page, colorScheme) {
  await applyColorScheme(page, colorScheme);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious violation in either theme`, async ({ app, page }) => {
    await enterState(app, state);

    expect(await findSeriousViolations(page, 'light')).toEqual([]);
    expect(await findSeriousViolations(page, 'dark')).toEqual([]);
  });
}
