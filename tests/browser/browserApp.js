import fs from 'node:fs';
import { expect } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../../components/useTapGuard';
import { installSteppedTime } from './steppedTime';

const START = Date.UTC(2027, 0, 6, 12);

const toCss = (hex) =>
  hex ? `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})` : 'rgba(0, 0, 0, 0)';

/** Runs in the page. A toast goes by itself, so its lines are kept for a test that looks too late. */
function keepToasts() {
  globalThis.toastLines = new Set();
  new MutationObserver(() => {
    for (const line of document.querySelectorAll('[data-testid=toast] > *'))
      globalThis.toastLines.add(line.textContent.replaceAll('\u00a0', ' '));
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/** A space in a pattern stands for a no-break space too, as it does in a string. */
const spaced = (text) => (text.source ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text);

/** Drives the web build. The app's time moves only in `wait`, unless it runs in `realTime`. */
export function createBrowserApp({ page, urls, look = 'day', realTime = false }) {
  const shown = (locator) => locator.filter({ visible: true });
  const byRole = (role, name) => shown(page.getByRole(role, { name, exact: true })).last();
  const byText = (text) =>
    shown(page.getByRole('main').or(page.getByRole('dialog')).getByText(spaced(text), { exact: true }));
  const byId = (id) => shown(page.getByTestId(id));
  const started = () => page.getByRole('heading', { level: 1 }).first().waitFor();
  const settle = () => page.evaluate(() => globalThis.oximeterTime?.settle());
  let prepared = null;

  async function prepare() {
    if (realTime) return;
    await page.clock.install({ time: START });
    await page.addInitScript(installSteppedTime, START);
    await page.addInitScript(keepToasts);
  }

  /** Waits until a touch cannot be the second tap of a double tap. That costs none of the app's own time. */
  async function pause() {
    await settle();
    await (realTime ? page.waitForTimeout(DOUBLE_TAP_MS) : page.clock.fastForward(DOUBLE_TAP_MS));
  }

  async function tap(control) {
    await control.waitFor();
    await pause();
    await page.evaluate(() => globalThis.toastLines?.clear());
    await control.click();
    await settle();
  }

  async function notifies(text) {
    const isIt = (line) => (text instanceof RegExp ? text.test(line) : line === text);
    const wasToast = async () => (await page.evaluate(() => [...(globalThis.toastLines ?? [])])).some(isIt);
    const isTold = async () => (await byText(text).count()) > 0 || wasToast();
    await expect.poll(isTold, `a notice of ${text}`).toBe(true);
  }

  return {
    page,
    look,
    pause,
    tap,

    /** For double taps. While `steps(after)` runs, the time between taps is only what it passes to `after`. */
    async quickly(steps) {
      const after = (ms) =>
        page.evaluate((step) => {
          globalThis.flowingNow ??= performance.now;
          const now = performance.now() + step;
          performance.now = () => now;
        }, ms);
      await pause();
      await after(0);
      await steps((ms) => settle().then(() => Promise.all([after(ms), page.clock.fastForward(ms)])));
      await settle();
      await page.evaluate(() => void (performance.now = globalThis.flowingNow));
    },

    /** The two builds have two origins, so each has its own database. */
    async launch({ region = false } = {}) {
      await (prepared ??= prepare());
      await page.goto(region ? urls.region : urls.usual);
      await started();
    },

    async relaunch() {
      // Nobody closes an app within milliseconds of a tap.
      await settle();
      await page.reload();
      await started();
    },

    now: () => page.evaluate(() => globalThis.oximeterTime?.wall() ?? Date.now()),
    demo: (action, value) =>
      page.evaluate(([name, argument]) => globalThis.oximeterDemo[name](argument), [action, value]),

    async wait(ms) {
      if (realTime) return page.waitForTimeout(ms);
      await page.evaluate((step) => globalThis.oximeterTime.advance(step), ms);
      await page.clock.fastForward(ms);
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
    notifies,
    offers: (name) => expect(byRole('button', name)).toBeVisible(),
    offersSwitch: (name, checked) => expect(byRole('switch', name)).toBeChecked({ checked }),
    // A level line has no height, so it is what holds it that must be visible.
    has: (id, count) =>
      expect(shown(page.getByTestId(id).locator('xpath=..')).locator(`> [data-testid="${id}"]`)).toHaveCount(count),
    shows: (id, pattern) => expect(byId(id).last()).toHaveText(spaced(pattern)),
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
