import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { discard, newFile } from './temporaryFiles';

export async function create(fileName) {
  // The file outlives the share sheet, since the receiving app may read it later. The next export replaces it.
  const file = newFile('exports', fileName, { replacingOthers: true });
  file.create();
  return {
    // Through a handle, because on iOS File.write appends to a full disk with an uncatchable exception.
    async append(text) {
      const handle = file.open(FileMode.Append);
      try {
        await handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },
    share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
    discard: () => discard(file.uri),
  };
}

/** A file of the learner's choice, of any type, as { size, read, close }. Null when they back out. */
export async function pick() {
  // Android would copy the whole file on its main thread, and can read it where it is.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  if (!assets) return null;
  const [{ uri }] = assets;
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      discard(uri);
    },
  };
}
