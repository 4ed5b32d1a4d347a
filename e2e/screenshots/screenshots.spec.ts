import { mkdir, writeFile } from 'node:fs/promises';

import { SCREEN_STATES } from '../states';
import { enterState } from '../states/screen-state';
import {
  applyColorScheme,
  applyPhone,
  applyTextScale,
  captureStableScreenshot,
  PHONES,
} from '../support/display';
import { expect, test } from '../support/fixtures';

const SCREENSHOT_LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const SCREENSHOT_TEXT_SCALE = process.env.SCREENSHOT_TEXT_SCALE ?? '1';

test.use({ locale: SCREENSHOT_LANGUAGE, contextOptions: { reducedMotion: 'reduce' } });

/** Text that is truncated, or that extends past the screen outside a horizontal list. */
function findClippedText(page) {
  return page
    .locator('[dir="auto"]:not([aria-hidden="true"] *, [role="radiogroup"] *, input):visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return (
            left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1
          );
        })
        .map((element) => element.textContent),
    );
}

for (const state of SCREEN_STATES) {
  for (const [phoneName, phone] of Object.entries(PHONES)) {
    test(`${state.name} fits the ${phoneName} phone`, async ({ app, page }) => {
      await applyPhone(page, phone);
      await applyTextScale(page, Number(SCREENSHOT_TEXT_SCALE));
      await enterState(app, state);

      for (const colorScheme of ['dark', 'light'] as const) {
        const outputDirectory = `screenshots/${SCREENSHOT_LANGUAGE}-${SCREENSHOT_TEXT_SCALE}x/${phoneName}-${colorScheme}`;
        await applyColorScheme(page, colorScheme);
        await mkdir(outputDirectory, { recursive: true });
        await writeFile(
          `${outputDirectory}/${state.name}.png`,
          await captureStableScreenshot(page),
        );
      }

      expect(await findClippedText(page)).toEqual([]);
    });
  }
}
