const { buildSync } = require('esbuild');

let bundle;

/** Runs `task(argument)` in a blank page of the app's origin, where `window.appStorage` is the app's storage code. */
async function inStoragePage(context, appUrl, task, argument) {
  bundle ??= buildSync({
    entryPoints: ['tests/support/browserStorage.js'],
    bundle: true,
    write: false,
    resolveExtensions: ['.web.js', '.js'],
  }).outputFiles[0].text;
  const page = await context.newPage();
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${appUrl}/blank`);
  await page.addScriptTag({ content: bundle });
  const result = await page.evaluate(task, argument);
  await page.close();
  return result;
}

const writeDeck = (context, appUrl, records, jpegs) =>
  inStoragePage(context, appUrl, (data) => window.appStorage.write(...data), [
    records,
    jpegs.map((jpeg) => jpeg.toString('base64')),
  ]);

module.exports = { inStoragePage, writeDeck };
