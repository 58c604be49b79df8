// What a picture file's bytes say about it. Decoders draw as much as there is of a file that was cut
// short, and report no error.

const JPEG = { marker: 0xff, firstRestart: 0xd0, end: 0xd9 };
const PNG = { signatureSize: 8, chunkOverhead: 12 };
const RIFF_HEADER_SIZE = 8;

const hasAt = (bytes, at, text) => [...text].every((char, index) => bytes[at + index] === char.charCodeAt(0));

export const isJpeg = (bytes) => hasAt(bytes, 0, '\xff\xd8');

// Segments are skipped whole, since the thumbnail in one has an end of its own. A camera may put more
// after the end, such as a motion photo's video.
function jpegEnds(bytes, view) {
  for (let at = 2; at >= 0 && at + 1 < bytes.length; at = bytes.indexOf(JPEG.marker, at + 1)) {
    const code = bytes[at + 1];
    if (code === JPEG.end) return true;
    const hasLength = code > 1 && code !== JPEG.marker && (code < JPEG.firstRestart || code > JPEG.end);
    if (hasLength && at + 3 < bytes.length) at += 1 + view.getUint16(at + 2);
  }
  return false;
}

function pngEnds(bytes, view) {
  let at = PNG.signatureSize;
  while (at + PNG.chunkOverhead <= bytes.length) {
    if (hasAt(bytes, at + 4, 'IEND')) return true;
    at += PNG.chunkOverhead + view.getUint32(at);
  }
  return false;
}

/** Whether a JPEG, PNG or WebP stops before its end. Any other file is left to the decoder. */
export function isCutShort(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (isJpeg(bytes)) return !jpegEnds(bytes, view);
  if (hasAt(bytes, 0, '\x89PNG')) return !pngEnds(bytes, view);
  return hasAt(bytes, RIFF_HEADER_SIZE, 'WEBP') && RIFF_HEADER_SIZE + view.getUint32(4, true) > bytes.length;
}
