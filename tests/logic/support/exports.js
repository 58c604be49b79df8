/** Starts an export into a `file` in memory. */
export function exportOf({ actions }, overrides) {
  const file = {
    text: '',
    share: jest.fn(),
    discard: jest.fn(),
    append: (text) => (file.text += text),
    ...overrides,
  };
  return { file, done: actions.exportDeck(async () => file, jest.fn()) };
}

export async function exportedText(app) {
  const { file, done } = exportOf(app);
  await done;
  return file.text;
}

/** Text or bytes as a picked file, which gives at most `bytesPerRead` at a time. */
export function pickedFile(content, bytesPerRead = Infinity) {
  const bytes = Buffer.from(content);
  const file = {
    size: bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      const chunk = bytes.subarray(offset, offset + Math.min(length, bytesPerRead));
      file.bytesRead += chunk.length;
      return chunk;
    },
  };
  return file;
}

export const restore = ({ actions }, content, bytesPerRead) =>
  actions.restoreDeck(pickedFile(content, bytesPerRead), () => {});
