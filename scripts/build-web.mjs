import { installPackages } from './lib/install.js';
import { exportApp } from './lib/run.js';

installPackages();
exportApp(['web'], 'dist');
