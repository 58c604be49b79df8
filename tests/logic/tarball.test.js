import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { redatePackedFiles } from '../../scripts/lib/packedFiles';

const folder = mkdtempSync(path.join(tmpdir(), 'flowers-tarball-'));
const unpacked = (file) => path.join(folder, 'package', file);

beforeAll(() => {
  const tarball = execSync(`npm pack --silent --offline --pack-destination "${folder}"`);
  execSync(`tar -xzf ${tarball}`, { cwd: folder });
});
afterAll(() => rmSync(folder, { recursive: true }));

test.each(['npm-shrinkwrap.json', 'public/index.html', 'public/manifest.json'])(
  'the tarball holds %s',
  (file) => {
    expect(existsSync(unpacked(file))).toBe(true);
  },
);

test("unpacked files get a date of their own, so that Metro does not take them for an older tarball's", () => {
  const years = () =>
    ['App.js', 'src/domain/ladder.js'].map((file) => statSync(unpacked(file)).mtime.getFullYear());
  expect(years()).toEqual([1985, 1985]);
  redatePackedFiles(unpacked('.'));
  expect(years()).not.toContain(1985);
});
