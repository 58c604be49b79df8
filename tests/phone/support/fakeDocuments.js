import { randomUUID } from 'node:crypto';

let next;
beforeEach(() => {
  next = null;
});

/** Sets the file that the learner will choose next. Without one they back out of the picker. */
export function offerDocument(content, mimeType = 'application/json') {
  next = { content, mimeType };
}

export const ExpoDocumentPicker = {
  async getDocumentAsync({ type, copyToCacheDirectory }) {
    const { content, mimeType } = next ?? {};
    const canChoose = next && (type.includes('*/*') || type.includes(mimeType));
    next = null;
    if (!canChoose) return { canceled: true, assets: null };
    const { File, Paths } = require('expo-file-system');
    const file = copyToCacheDirectory
      ? new File(Paths.cache, 'DocumentPicker', `${randomUUID()}.json`)
      : new File(`content://downloads/document/${randomUUID()}`);
    file.create({ intermediates: true });
    file.writeSync(content);
    return { canceled: false, assets: [{ uri: file.uri, name: 'deck.json', size: file.size, mimeType }] };
  },
};
