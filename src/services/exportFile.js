import { FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discard, newFile } from './temporaryFiles';

export async function create(fileName) {
  // The file outlives the share sheet, since the receiving app may read it later. The next export replaces it.
  const file = newFile('exports', fileName, { replacingOthers: true });
  file.create();
  return {
    // Through a handle, because on iOS File.write meets a full disk with an exception that cannot be caught.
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
