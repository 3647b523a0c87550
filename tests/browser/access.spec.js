import { subjectsIn } from '../support/subjects';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { MEDIUM, SMALL, TALL, setPhone } from './phones';

// Each tour visits the screens and states of one subject, and calls `inspect` on each.
const TOURS = subjectsIn(__dirname, 'tours');

/** Set SCREENSHOTS to a folder to tour every size and look, and to keep a picture of each stop. */
const SCREENSHOTS = process.env.SCREENSHOTS;

const LARGE_TEXT = { colorScheme: 'dark', viewport: SMALL, textPercent: 200 };
const QUICK = [{ colorScheme: 'light', viewport: TALL, notch: true, alsoAt: SMALL }, LARGE_TEXT];
const EVERY = ['light', 'dark'].flatMap((colorScheme) =>
  [SMALL, MEDIUM, TALL].flatMap((viewport) => [false, true].map((notch) => ({ colorScheme, viewport, notch }))),
);

const titleOf = ({ colorScheme, viewport, notch, textPercent }) =>
  [colorScheme, `${viewport.width}x${viewport.height}`, notch && 'notch', textPercent && `text ${textPercent}`]
    .filter(Boolean)
    .join(' ');

const axeViolations = async () =>
  (await globalThis.axe.run()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );

/**
 * Runs in the page. A view hears of its size through an observer and then a timer, and ours come after the app's. It
 * cannot wait for frames instead, since the tests' clock makes those up.
 */
async function layoutsHeard() {
  await new Promise((done) =>
    new ResizeObserver((_, observer) => {
      observer.disconnect();
      setTimeout(done);
    }).observe(document.body),
  );
  await globalThis.oximeterTime.settle();
}

async function resize(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(layoutsHeard);
}

async function faultsAt(page, { viewport, alsoAt }) {
  const faults = await page.evaluate(layoutFaults);
  if (alsoAt) {
    await resize(page, alsoAt);
    faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${fault} at ${alsoAt.width} wide`));
    await resize(page, viewport);
  }
  return [...faults, ...(await page.evaluate(axeViolations))];
}

for (const phone of SCREENSHOTS ? [...EVERY, LARGE_TEXT] : QUICK) {
  test.describe(titleOf(phone), () => {
    setPhone(phone);
    for (const [subject, tour] of TOURS)
      test(`${subject}: nothing is clipped, targets are 44 points, and axe finds nothing`, async ({ app, page }) => {
        await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
        const faults = [];
        await tour(app, async (screen) => {
          if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${titleOf(phone)}/${screen}.png` });
          faults.push(...(await faultsAt(page, phone)).map((fault) => `${screen}: ${fault}`));
        });
        expect(faults).toEqual([]);
      });
  });
}
