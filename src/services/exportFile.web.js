const DOWNLOAD_START_MS = 60_000;

export async function create(fileName) {
  // Blobs live outside the JavaScript heap, and the browser moves them to disk as they add up.
  const parts = [];
  return {
    append: (text) => parts.push(new Blob([text])),
    share() {
      const href = URL.createObjectURL(new Blob(parts.splice(0), { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
    discard: () => parts.splice(0),
  };
}
