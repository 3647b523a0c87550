// Draws the app's icons from assets/mark.svg.
const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { chromiumOptions } = require('./chromium');

const GROUND = 'linear-gradient(#FF6B00, #FFB800, #00CFC1)';
const ICONS = [
  { name: 'icon', size: 1024, ground: GROUND, zoom: 1.3 },
  { name: 'favicon', size: 64, ground: GROUND, zoom: 1.5 },
  { name: 'icon-background', size: 432, ground: GROUND, zoom: 0 },
  { name: 'mark', size: 1024, ground: 'transparent', zoom: 0.95 },
  // Android keeps only its outline.
  { name: 'notification-icon', size: 96, ground: 'transparent', zoom: 1.7 },
];

async function draw() {
  const mark = fs.readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, ground, zoom } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;overflow:hidden;height:100vh;background:${ground}"><div style="scale:${zoom}">${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'transparent' });
  }
  await browser.close();
}

draw();
