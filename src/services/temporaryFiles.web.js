// In a browser a temporary file is an object URL, which goes with the page.

export const discard = (uri) => URL.revokeObjectURL(uri);

export async function readBytes(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Uint8Array(await blob.arrayBuffer());
}

export async function download(url, signal) {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export async function removeAll() {}
