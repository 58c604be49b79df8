import { lookup } from 'node:dns/promises';
import { installPackages } from './lib/install.js';
import { runTool } from './lib/run.js';

// Without a network Expo's start-up checks fail, though the app needs none.
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? undefined : '1' };

installPackages();
const isOnline = !process.env.EXPO_OFFLINE && (await lookup('api.expo.dev').catch(() => false));
runTool('expo', ['start', '--go', ...process.argv.slice(2)], { env: isOnline ? {} : OFFLINE_ENV });
