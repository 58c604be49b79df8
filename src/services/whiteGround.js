import { File } from 'expo-file-system';
import { decode, encode } from 'fast-png';

const COLOUR_TYPE_AT = 25;
const RGBA = 6;

/** Rewrites a PNG that Android made, which is RGB or RGBA, with white under whatever is transparent. */
export async function layOnWhite(pngUri) {
  const file = new File(pngUri);
  const bytes = await file.bytes();
  if (bytes[COLOUR_TYPE_AT] !== RGBA) return;
  const { width, height, depth, data } = decode(bytes);
  const full = 2 ** depth - 1;
  let isChanged = false;
  for (let alphaAt = 3; alphaAt < data.length; alphaAt += 4) {
    const opacity = data[alphaAt] / full;
    if (opacity === 1) continue;
    for (let at = alphaAt - 3; at < alphaAt; at += 1) data[at] = full - (full - data[at]) * opacity;
    data[alphaAt] = full;
    isChanged = true;
  }
  // Not compressed, since it is read once and deleted.
  if (isChanged) await file.write(encode({ width, height, depth, data }, { zlib: { level: 0 } }));
}
