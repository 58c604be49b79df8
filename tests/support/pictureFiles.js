const segment = (code, body) => Buffer.concat([Buffer.from([0xff, code, 0, body.length + 2]), body]);
const [START, END] = [Buffer.from([0xff, 0xd8]), Buffer.from([0xff, 0xd9])];

/**
 * A file with a JPEG's structure and no pixels: a `comment`, a thumbnail with an end of its own, and a scan
 * with a stuffed byte and a restart marker.
 */
export const jpegWith = (comment) =>
  Buffer.concat([
    START,
    segment(0xfe, Buffer.from(comment)),
    segment(0xe1, Buffer.concat([START, END])),
    segment(0xda, Buffer.alloc(10)),
    Buffer.from([0x12, 0xff, 0x00, 0x34, 0xff, 0xd0, 0x56, 0x78]),
    END,
  ]);
