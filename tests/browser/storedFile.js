// The browser's own copy of the app's database, from outside the app.
import { expect } from '@playwright/test';
import { replaceDatabase } from '../../tools/bench/inPage';

/** Leaves the app, since its files can be reached only while it does not hold them, and runs `task` in the page. */
export async function outsideTheApp({ page }, task, argument) {
  const start = page.url();
  await page.goto(new URL('/metadata.json', start).href);
  let result;
  await expect(async () => (result = await page.evaluate(task, argument))).toPass();
  return result;
}

/** Puts `bytes` in place of the database. The next launch opens its oldest profile. */
export async function putDatabase(app, bytes) {
  await app.page.route('**/stored.db', (route) => route.fulfill({ body: bytes }));
  await app.page.evaluate(() => globalThis.localStorage.setItem('activeProfileId', 'unknown'));
  await outsideTheApp(app, replaceDatabase, '/stored.db');
}
