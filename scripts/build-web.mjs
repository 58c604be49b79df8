import path from 'node:path';
import { installPackages } from './lib/install.js';
import { exportApp, ROOT } from './lib/run.js';
import { addServiceWorker } from './lib/serviceWorker.js';

installPackages();
exportApp(['web'], 'dist');
await addServiceWorker(path.join(ROOT, 'dist'));
