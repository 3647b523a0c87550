// Usage: node tools/node/run.js tools/printNight.js FILE
// Draws the first page of a generated night's report, on A4, as a PNG for the README.
import { randomUUID } from 'node:crypto';
import { chromium } from '@playwright/test';
import { trackOf } from '../rules/samples/track';
import { PREVIEW_WIDTH } from '../rules/sharing/reportStyle';
import { generateNight } from '../services/sensor/standInNight';
import { createPhone } from '../tests/support/phone';
import { createRandom } from '../tests/support/random';
import { draftFor, subjectFor } from '../tests/support/sharing';
import { chromiumOptions } from './chromium';
import { withScratchFolder } from './node/scratch';

const WIDTH = 900;

async function reportOfNight(folder) {
  const phone = await createPhone({ folder }).setUp();
  const { profileId, sensor } = phone;
  const times = { startedAt: Date.UTC(2027, 0, 5, 22, 48), utcOffset: 0 };
  const facts = { id: randomUUID(), profileId, deviceId: sensor.id, type: 'spot', ...times };
  const track = trackOf(generateNight({ seconds: 27_900, restless: 0.7, random: createRandom(3).next }));
  await phone.database.sessions.add([{ facts, track }]);
  return draftFor(await subjectFor(phone, facts.id), { format: 'pdf' }, { demo: true }).html;
}

export async function main([path]) {
  if (!path) throw Object.assign(new Error('Name the PNG file to write.'), { forUser: true });
  const html = await withScratchFolder(reportOfNight);
  const browser = await chromium.launch(chromiumOptions());
  const viewport = { width: PREVIEW_WIDTH, height: 100 };
  const page = await browser.newPage({ viewport, deviceScaleFactor: WIDTH / PREVIEW_WIDTH });
  await page.setContent(html.replace('</style>', 'footer ~ * { display: none }</style>'));
  await page.screenshot({ path, fullPage: true });
  await browser.close();
}
