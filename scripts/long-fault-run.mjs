import { installPackages } from './lib/install.js';
import { runTool } from './lib/run.js';

installPackages();
runTool('jest', ['tests/logic/faults.test.js', '--verbose'], {
  env: { FAULTS: process.env.FAULTS ?? '20000' },
});
