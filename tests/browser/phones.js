import { test } from './fixtures';

export const SMALL = { width: 320, height: 568 };
export const MEDIUM = { width: 360, height: 640 };
export const TALL = { width: 390, height: 844 };

export const NOTCH = { top: 47, bottom: 34 };

/** Makes the browser of the tests around it look like a phone. */
export function setPhone({ viewport, colorScheme = 'light', notch = false, textPercent = 100 }) {
  test.use({ viewport, colorScheme });
  test.beforeEach(async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * textPercent) / 100 } });
    if (notch) await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH });
  });
}
