// Draws the icons from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './chromium.js';

const VIOLET = 'linear-gradient(160deg, #7a33ff, #5f09fe 45%, #3a0699)';
const ICONS = [
  { name: 'assets/icon.png', size: 1024, share: 0.66, background: VIOLET },
  // Android may crop all but a circle of 61% of the width.
  { name: 'assets/adaptive-icon.png', size: 1024, share: 0.48 },
  { name: 'assets/splash-icon.png', size: 1024, share: 0.8 },
  { name: 'assets/notification-icon.png', size: 96, share: 1 },
  { name: 'dev/public/favicon.ico', size: 48, share: 0.75, background: VIOLET },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(chromiumOptions());
for (const { name, size, share, background = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const ground = `margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}`;
  await page.setContent(`<style>body { ${ground} } svg { width: ${share * 100}vw }</style>${mark}`);
  await page.screenshot({ path: name, type: 'png', omitBackground: background === 'none' });
}
await browser.close();
