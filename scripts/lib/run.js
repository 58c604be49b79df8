const { spawnSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

// The TypeScript set-up crashes `expo start` on Node 20, and this project has no TypeScript.
const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

/** Runs a command to its end, and ends this script too if it fails. */
function run(command, args, { env, cwd = ROOT } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the program `name` of an installed package. */
function runTool(name, args, options) {
  const folder = path.join(ROOT, 'node_modules', name);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
  run(process.execPath, [path.join(folder, bin[name] ?? bin), ...args], options);
}

function exportApp(platforms, outputDir, options = {}) {
  const args = [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    outputDir,
  ];
  // Hermes has no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  runTool('expo', args, { ...options, env: { EXPO_OFFLINE: '1', ...options.env } });
}

module.exports = { ROOT, run, runTool, exportApp };
