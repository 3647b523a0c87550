import fs from 'node:fs';
import { expect } from '@playwright/test';
import { DOUBLE_TAP } from '../../components/doubleTap';

const toCss = (hex) =>
  hex ? `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})` : 'rgba(0, 0, 0, 0)';

/** Drives the web build. With `realTime`, waiting takes as long as it says; otherwise the page's clock is moved on. */
export function createBrowserApp({ page, urls, look = 'day', realTime = false }) {
  const shown = (locator) => locator.filter({ visible: true });
  const byRole = (role, name) => shown(page.getByRole(role, { name, exact: true })).last();
  const byText = (text) => shown(page.getByRole('main').or(page.getByRole('dialog')).getByText(text, { exact: true }));
  const byId = (id) => shown(page.getByTestId(id));
  let clockInstalled = realTime;
  let lastTap = null;

  async function started() {
    await page.getByRole('heading', { level: 1 }).first().waitFor();
    await page.evaluate(() =>
      document.addEventListener('click', ({ x, y }) => (globalThis.lastClick = { x, y }), { capture: true }),
    );
  }

  /** A person reads a control before tapping it, so two taps in one place do not make a double tap. */
  async function tap(control) {
    if (Date.now() - lastTap?.at < DOUBLE_TAP.ms) {
      // This scrolls it to where the tap will land, which may be out from under a toast.
      await control.hover();
      const { x, y, width, height } = (await control.boundingBox()) ?? {};
      const isFar = Math.hypot(x + width / 2 - lastTap.x, y + height / 2 - lastTap.y) > 2 * DOUBLE_TAP.points;
      if (!isFar) await page.waitForTimeout(Math.max(0, lastTap.at + DOUBLE_TAP.ms - Date.now()));
    }
    await control.click();
    lastTap = { ...(await page.evaluate(() => globalThis.lastClick)), at: Date.now() };
  }

  return {
    page,
    look,
    tap,

    /** The two builds have two origins, so each has its own database. */
    async launch({ region = false } = {}) {
      if (!clockInstalled) await page.clock.install({ time: Date.UTC(2027, 0, 6, 12) });
      clockInstalled = true;
      await page.goto(region ? urls.region : urls.usual);
      await started();
    },

    async relaunch() {
      // Nobody closes an app within milliseconds of a tap. Adding no sessions waits behind the writes under way.
      if (!realTime)
        for (let turn = 0; turn < 3; turn++)
          await page.evaluate(() => globalThis.oximeterDemo?.addSessions([]).catch(() => {}));
      await page.reload();
      await started();
    },

    now: () => page.evaluate(() => Date.now()),
    demo: (action, value) =>
      page.evaluate(([name, argument]) => globalThis.oximeterDemo[name](argument), [action, value]),

    async wait(ms) {
      if (realTime) return page.waitForTimeout(ms);
      await page.clock.runFor(ms);
    },

    press: (name) => tap(byRole('button', name)),
    choose: (name) => tap(byRole('radio', name)),
    toggle: (name) => tap(byRole('switch', name)),
    tab: (name) => tap(page.getByLabel(`${name} tab`)),

    async type(label, text, { stay = false } = {}) {
      await byRole('textbox', label).fill(text);
      if (!stay) await byRole('textbox', label).blur();
    },

    sees: (text) => expect(byText(text).last()).toBeVisible(),
    doesNotSee: (text) => expect(byText(text)).toHaveCount(0),
    notifies: (text) => expect(byText(text).last()).toBeVisible(),
    offers: (name) => expect(byRole('button', name)).toBeVisible(),
    offersSwitch: (name, checked) => expect(byRole('switch', name)).toBeChecked({ checked }),
    // A level line has no height, so it is what holds it that must be visible.
    has: (id, count) =>
      expect(shown(page.getByTestId(id).locator('xpath=..')).locator(`> [data-testid="${id}"]`)).toHaveCount(count),
    shows: (id, pattern) => expect(byId(id).last()).toHaveText(pattern),
    holds: (label, value) => expect(byRole('textbox', label)).toHaveValue(value),
    paints: (id, property, colour) =>
      expect(byId(id).last()).toHaveCSS(property.replace('Color', '-color'), toCss(colour)),
    pathOf: (id) => page.getByTestId(id).first().getAttribute('d'),

    async share() {
      const [download] = await Promise.all([page.waitForEvent('download'), this.press('Download file')]);
      await this.press('Copy text');
      await this.notifies('Text copied');
      const message = await page.evaluate(() => navigator.clipboard.readText());
      return { message, file: fs.readFileSync(await download.path()), fileName: download.suggestedFilename() };
    },
  };
}
