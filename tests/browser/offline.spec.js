import { appendFileSync, cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { serve } from '../../scripts/lib/serve';
import { addServiceWorker } from '../../scripts/lib/serviceWorker';
import { expect, expectLoaded, test as base } from './support/app';

/** Gives a build another script, under another name, as a change to the code would. */
function markBuild(folder, name) {
  const page = path.join(folder, 'index.html');
  const html = readFileSync(page, 'utf8');
  const [, script] = /<script src="(.+?)"/.exec(html);
  appendFileSync(folder + script, `\nwindow.buildName = '${name}';`);
  renameSync(folder + script, path.join(folder, `${name}.js`));
  writeFileSync(page, html.replace(script, `/${name}.js`));
}

const test = base.extend({
  /** A static file server for copies of the web build, each with its service worker. */
  async site({ page }, provide, testInfo) {
    let server;
    await provide({
      async publish(name) {
        const folder = testInfo.outputPath(name);
        cpSync('.build/web', folder, { recursive: true });
        markBuild(folder, name);
        await addServiceWorker(folder);
        server?.close();
        server = await serve(folder, server && Number(new URL(server.url).port));
      },
      async visit() {
        await page.goto(server.url);
        await page.waitForFunction(() => navigator.serviceWorker.controller);
      },
      close: () => server.close(),
    });
    server.close();
  },
});

test.beforeEach(async ({ site, page, context }) => {
  await site.publish('first');
  await site.visit();
  // Otherwise the browser's own cache could stand in for a file that the worker lacks.
  const devtools = await context.newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
});

test('with the network cut, a reload brings the app and its fonts, and a plant can be added', async ({
  app,
  page,
  site,
}) => {
  site.close();
  await page.reload();
  await app.addPlant('Daisy');
  await expect(page).toHaveURL(/\?deck$/);
  await page.reload();
  await app.row('Daisy').click();
  await expectLoaded(app.picture());
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(new Set(fonts)).toEqual(new Set(['loaded']));
});

test('a new build is fetched at one start, runs from the next, and removes the old one', async ({
  app,
  page,
  site,
}) => {
  const isCached = (file) =>
    page.evaluate(async (url) => Boolean(await caches.match(url, { ignoreSearch: true })), file);
  expect(await isCached('/first.js')).toBe(true);
  await site.publish('second');
  await page.reload();
  await expect.poll(() => isCached('/first.js'), { timeout: 30_000 }).toBe(false);
  site.close();
  await page.reload();
  await expect(app.button('Settings')).toBeVisible();
  expect(await page.evaluate(() => window.buildName)).toBe('second');
});

test('the manifest has what a home screen needs', async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: await page.title(), start_url: '/', display: 'standalone' });
  expect(new Set(icons.map(({ sizes }) => sizes))).toEqual(new Set(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const realSize = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(realSize).toBe(sizes);
  }
});
