import { readFileSync } from 'node:fs';
import { isCutShort } from '../../src/domain/pictureBytes';
import { jpegWith } from '../support/pictureFiles';

const FILES = {
  'a JPEG': readFileSync('src/assets/stand-in/violet.jpg'),
  'a JPEG with a thumbnail and restart markers': jpegWith('From a camera'),
  'a PNG': readFileSync('src/assets/favicon.png'),
  'a WebP': Buffer.from('RIFF\x10\0\0\0WEBPVP8L\x04\0\0\0data', 'latin1'),
};
const LONGEST_SIGNATURE = 12;

describe.each(Object.entries(FILES))('%s', (_name, file) => {
  test('is whole, also with more after its end', () => {
    expect([file, Buffer.concat([file, Buffer.from('ftypmp42')])].map(isCutShort)).toEqual([false, false]);
  });

  test('is cut short wherever it stops', () => {
    const lengths = [...file.keys()].slice(LONGEST_SIGNATURE);
    expect(lengths.filter((length) => !isCutShort(file.subarray(0, length)))).toEqual([]);
  });
});

test.each(['', 'Field notes'])('the file "%s" is left to the decoder', (text) => {
  expect(isCutShort(Buffer.from(text))).toBe(false);
});
