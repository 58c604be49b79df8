import { chromium } from '@playwright/test';
import { launchOptions } from './lib/browser.js';
import { FLOWERS, flowerSvg, iconSvg, render } from './lib/drawings.js';

const VIOLET = '#991cca';
const APP_ICON = { share: 0.36, background: VIOLET };
const ICONS = {
  'src/assets/icon.png': [1024, APP_ICON],
  'src/assets/icon-foreground.png': [1024, { share: 0.25 }],
  'src/assets/icon-notification.png': [96, { share: 0.46 }],
  'src/assets/favicon.png': [64, { share: 0.4, background: VIOLET, corner: 22 }],
  'public/icon-192.png': [192, APP_ICON],
  'public/icon-512.png': [512, APP_ICON],
};

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [path, [width, icon]] of Object.entries(ICONS)) {
  await render(page, iconSvg(icon), { width, path });
}
for (const name of ['violet', 'poppy', 'daisy']) {
  const path = `src/assets/stand-in/${name}.jpg`;
  await render(page, flowerSvg(FLOWERS[name]), { width: 800, height: 600, type: 'jpeg', quality: 80, path });
}
await browser.close();
