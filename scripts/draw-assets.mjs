import { chromium } from '@playwright/test';
import { launchOptions } from './lib/browser.js';
import { FLOWERS, flowerSvg, iconSvg, render } from './lib/drawings.js';

const VIOLET = '#991cca';
const ICONS = {
  'icon.png': [1024, { share: 0.36, background: VIOLET }],
  'icon-foreground.png': [1024, { share: 0.25 }],
  'icon-notification.png': [96, { share: 0.46 }],
  'favicon.png': [64, { share: 0.4, background: VIOLET, corner: 22 }],
};

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [name, [width, icon]] of Object.entries(ICONS)) {
  await render(page, iconSvg(icon), { width, path: `src/assets/${name}` });
}
for (const name of ['violet', 'poppy', 'daisy']) {
  const path = `src/assets/stand-in/${name}.jpg`;
  await render(page, flowerSvg(FLOWERS[name]), { width: 800, height: 600, type: 'jpeg', quality: 80, path });
}
await browser.close();
