const { readdirSync, statSync, utimesSync } = require('node:fs');
const path = require('node:path');

const PACKED_AT = Date.parse('1985-10-26T08:15:00Z');

/**
 * `npm pack` gives every file the same date, and Metro tells a changed file by its date. Left so, a tarball
 * unpacked where an older one has run would be built from the older one's code.
 */
function redatePackedFiles(folder) {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory() && entry.name !== 'node_modules') redatePackedFiles(file);
    if (entry.isFile() && statSync(file).mtimeMs === PACKED_AT) utimesSync(file, new Date(), new Date());
  }
}

module.exports = { redatePackedFiles };
