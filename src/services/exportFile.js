import { shareAsync } from 'expo-sharing';
import { discard, newFile } from './temporaryFiles';

export async function create(fileName) {
  // The file outlives the share sheet, since the receiving app may read it later. The next export replaces it.
  const file = newFile('exports', fileName, { replacingOthers: true });
  file.create();
  return {
    append: (text) => file.write(text, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
    discard: () => discard(file.uri),
  };
}
