import { lookup } from 'node:dns/promises';
import { installPackages } from './lib/install.js';
import { runTool } from './lib/run.js';

installPackages();

// Without a network Expo's start-up checks fail, though the app needs none.
const offline = await lookup('api.expo.dev').then(
  () => ({}),
  () => ({ EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? undefined : '1' }),
);
runTool('expo', ['start', '--go', ...process.argv.slice(2)], { env: offline });
