import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { launchOptions } from '../../../scripts/lib/browser';
import { serve } from '../../../scripts/lib/serve';
import { inStoragePage, writeDeck } from '../../../scripts/lib/storagePage';
import { GUARD_MS } from '../../../src/domain/tapGuard';
import { START } from '../../support/records';

export { expect };

export const PICTURE_PATHS = ['violet', 'poppy', 'daisy'].map((name) => `src/assets/stand-in/${name}.jpg`);
export const PICTURES = PICTURE_PATHS.map((path) => readFileSync(path));

/** The web build as a learner drives it. The date stands still until `setTime` or `waitMinutes` moves it. */
function driver(page, url) {
  const context = page.context();
  const inStorage = (task, argument) => inStoragePage(context, url, task, argument);
  const app = {
    page,
    inStorage,
    inNewTab: async () => driver(await context.newPage(), url),

    async open(records = []) {
      if (records.length > 0) await writeDeck(context, url, records, PICTURES);
      await page.goto(url);
      await expect(app.button('Settings')).toBeVisible();
    },

    /** A label matches the start of a button's name. Of two alike, the last is the one in front. */
    button: (label) => page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).last(),
    row: (name) => page.getByRole('button', { name }),
    field: (label) => page.getByRole('textbox', { name: label, exact: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    ring: (rate) => page.getByRole('img', { name: `Achievement rate ${rate}`, exact: true }),
    picture: () => page.getByRole('img', { name: 'Picture of the plant' }),

    letGuardPass: () => page.waitForTimeout(GUARD_MS + 20),

    async tap(...labels) {
      for (const label of labels) {
        await app.button(label).click();
        await app.letGuardPass();
      }
    },

    async pickFile(label, file) {
      const choosing = page.waitForEvent('filechooser');
      await app.tap(label);
      await (await choosing).setFiles(file);
    },

    async addPlant(name, file = PICTURE_PATHS[0]) {
      await app.tap('Add plant', 'Add manually');
      await app.field('Display name').fill(name);
      await app.pickFile('Take photo', file);
      await expect(app.picture()).toBeVisible();
      await app.button('Save').click();
    },

    /** Moves the date without firing a timer, as a change of the device's clock does. */
    setTime: (time) => context.clock.setFixedTime(time),

    async waitMinutes(minutes) {
      await app.setTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
      await context.clock.fastForward(minutes * 60_000);
    },

    records: () => inStorage(async () => (await window.appStorage.read()).deck.records),
    card: async () => (await app.records())[0].card,
    pictureFiles: () => inStorage(() => window.appStorage.pictures.list()),
    // Less the journal's mark, which every write moves on.
    storedText: () => page.evaluate(() => ({ ...localStorage, 'flowers/journal': undefined })),
  };
  return app;
}

export const test = base.extend({
  launchOptions: [launchOptions(), { scope: 'worker' }],
  build: ['web', { option: true }],
  isClockFixed: [true, { option: true }],

  async app({ context, page, build, isClockFixed }, provide) {
    const server = await serve(`.build/${build}`);
    // Nothing leaves this computer: a test that wants the species service adds a route of its own.
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
      (route) => route.abort(),
    );
    if (isClockFixed) await context.clock.setFixedTime(START);
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().message));
    await provide(driver(page, server.url));
    server.close();
    expect(errors).toEqual([]);
  },
});

export const expectLoaded = (image) =>
  expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
