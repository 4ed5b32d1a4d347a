import type { Page } from '@playwright/test';

import { PALETTES, TEXT_SIZES } from '@/theme/tokens';

export const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 28 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export async function applyPhone(page: Page, { viewport, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

export async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  const themedRoot = page.locator(
    `[style*="--background: ${PALETTES[colorScheme].background}"].bg-background`,
  );
  await themedRoot.waitFor({ state: 'attached' });
}

/** A browser has no system text size, so this scales each text style as a phone would. */
export async function applyTextScale(page: Page, textScale: number) {
  const rules = Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(textScale, maxScale);
    return `.text-${name}, [style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, rules.join('\n'));
}

/** Resolves once two consecutive captures are identical, which they are after images load. */
export async function captureStableScreenshot(page: Page, maxCaptureCount = 6) {
  let screenshot = await page.screenshot();
  for (let count = 1; count < maxCaptureCount; count++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}
