import { addProfile, getLive, record, stream } from '../acceptance/flows';
import { test } from './fixtures';

test.use({ viewport: { width: 390, height: 844 } });

const named = ({ page }, name, role = 'button') => page.getByRole(role, { name, exact: true }).last();

/** Taps `first`, and 200 ms later `second`, as if that had come under the finger. */
const doubleTap = (app, first, second, role) =>
  app.quickly(async (after) => {
    await named(app, first, role).click();
    await named(app, second, role).waitFor();
    await after(200);
    await named(app, second, role).click();
  });

test('a double tap on the trash does not answer its dialog', async ({ app }) => {
  await getLive(app);
  for (const name of ['Alex', 'Kim']) await addProfile(app, name);
  await doubleTap(app, 'Delete Kim', 'Delete');
  await app.press('Cancel');
  await app.has('profile', 3);
});

test('a double tap on Save does not act on the screen behind', async ({ app }) => {
  await getLive(app);
  await addProfile(app, 'Alex');
  await app.press('Edit Sam');
  await doubleTap(app, 'Save', 'Add profile');
  await app.offers('Sam, active');
});

test('a double tap on the offer’s Save does not press the button that takes its place', async ({ app }) => {
  await getLive(app);
  await app.press('Start Recording');
  await stream(app, 6);
  await app.demo('play', 'emptyScan');
  await doubleTap(app, 'Save', 'Connect');
  await app.doesNotSee('Device Pairing');
});

test('a quick tap on a second tag, which was there all along, is taken', async ({ app }) => {
  await getLive(app);
  await record(app, [5]);
  const tags = ['Morning', 'After exercise'];
  await doubleTap(app, ...tags, 'switch');
  for (const name of tags) await app.offersSwitch(name, true);
});

test('two quick taps on a stepper are two steps', async ({ app }) => {
  await getLive(app);
  await app.press('Thresholds');
  await doubleTap(app, 'Raise SpO2 low limit', 'Raise SpO2 low limit');
  await app.holds('SpO2 low limit', '92');
});
