import { logError } from './log';
import { open } from './pictureFiles';

// A picture is opened once for all who show it, so a row's picture is ready when its plant opens.
const held = new Map();

function forget(imageUri, entry) {
  if (held.get(imageUri) === entry) held.delete(imageUri);
}

async function openInto(entry, imageUri) {
  entry.picture = await open(imageUri).catch((error) => logError('opening a picture', error));
  // A restore may bring it.
  if (!entry.picture) forget(imageUri, entry);
  return entry.picture?.uri ?? null;
}

export const uriIfHeld = (imageUri) => held.get(imageUri)?.picture?.uri;

/** Keeps a stored picture open until `release`. `opening` resolves to its uri, or to null when it is missing. */
export function holdPicture(imageUri) {
  const entry = held.get(imageUri) ?? { holders: 0 };
  held.set(imageUri, entry);
  entry.holders += 1;
  entry.opening ??= openInto(entry, imageUri);

  function release() {
    entry.holders -= 1;
    if (entry.holders > 0) return;
    forget(imageUri, entry);
    entry.opening.then(() => entry.picture?.close());
  }
  return { opening: entry.opening, release };
}
