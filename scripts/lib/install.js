const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { ROOT, run } = require('./run');

const STAMP = path.join(ROOT, 'node_modules', '.installed');
const LOCK = path.join(ROOT, 'package-lock.json');

function fingerprint() {
  const files = [path.join(ROOT, 'package.json'), LOCK].filter(existsSync);
  return files.reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256')).digest('hex');
}

/** Installs the packages, unless those installed already match package.json and its lock. */
function installPackages() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint()) return;
  // `npm pack` leaves the lock out.
  const command = existsSync(LOCK) ? 'ci' : 'install';
  run(process.execPath, [process.env.npm_execpath, command, '--include=dev', '--no-audit', '--no-fund']);
  writeFileSync(STAMP, fingerprint());
}

module.exports = { installPackages };
