import { installBrowser } from './lib/browser.js';
import { installPackages } from './lib/install.js';
import { exportApp, runTool } from './lib/run.js';

installPackages();
installBrowser();
runTool('eslint', ['.', '--max-warnings', '0']);
runTool('prettier', ['--check', '**/*.{js,mjs}']);
runTool('jest', []);
exportApp(['android', 'ios'], '.build/phone');
exportApp(['web'], '.build/web', { env: { EXPO_PUBLIC_SPECIES_REFERENCE: '' } });
exportApp(['web'], '.build/web-stand-in', { env: { EXPO_PUBLIC_SPECIES_REFERENCE: 'stand-in' } });
runTool('playwright', ['test']);
