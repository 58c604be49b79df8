import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_START_MS = 60_000;

export async function create(fileName) {
  // The browser writes a streamed blob to disk as it grows, whereas it holds a blob of parts in memory.
  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  const blob = new Response(readable, { headers: { 'Content-Type': 'application/json' } }).blob();
  return {
    append: (text) => writer.write(text),
    async share() {
      await writer.close();
      const href = URL.createObjectURL(await blob);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
    discard: () => Promise.allSettled([writer.abort(), blob]),
  };
}

export async function pick() {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close() {},
  };
}
