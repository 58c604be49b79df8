const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

/**
 * Makes the web export in `folder` start without a network. The page is given its registration here, not in
 * public/index.html, because the dev server and the benchmark's build have no worker to register.
 */
async function addServiceWorker(folder) {
  // Not at the top: on a first run the packages are installed after this file is loaded.
  const { generateSW } = require('workbox-build');
  const page = path.join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${REGISTRATION}</head>`));

  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where Expo puts the fonts.
    globIgnores: ['metadata.json'],
    // The query names the open screen, and every screen is the same page.
    ignoreURLParametersMatching: [/.*/],
    // A new build takes over at once, not when the last tab of the old one closes.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns when it leaves a file out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

module.exports = { addServiceWorker };
