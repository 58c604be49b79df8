import { installBrowser } from './lib/browser.mjs';
import { installPackages } from './lib/install.mjs';
import { exportApp, runTool } from './lib/run.mjs';

installPackages();
installBrowser();
runTool('eslint', ['.', '--max-warnings', '0']);
runTool('prettier', ['--check', '**/*.{js,mjs}']);
runTool('jest', []);
exportApp(['android', 'ios'], '.build/phone');
exportApp(['web'], '.build/web', { env: { EXPO_PUBLIC_SPECIES_REFERENCE: '' } });
exportApp(['web'], '.build/web-stand-in', { env: { EXPO_PUBLIC_SPECIES_REFERENCE: 'stand-in' } });
runTool('playwright', ['test']);
