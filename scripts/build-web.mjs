import { installPackages } from './lib/install.mjs';
import { exportApp } from './lib/run.mjs';

installPackages();
exportApp(['web'], 'dist');
