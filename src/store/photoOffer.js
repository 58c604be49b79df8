import { createStore } from 'zustand/vanilla';
import { withoutAuthors } from '../domain/names/authors';
import { looseKey } from '../domain/names/fold';
import { logError } from '../services/log';

const isCalled = ({ name, scientificName, matchedName }, wanted) =>
  [name, scientificName, matchedName].some((each) => each && looseKey(each) === looseKey(wanted));

/**
 * The photos that the species `reference` offers for the editor's plant. `status` is 'unasked', 'looking',
 * 'found', 'unknown' (no species has the name) or 'failed'. `suggest` is given the promise of the first photo.
 */
export function createPhotoOffer({ reference, suggest }) {
  const offer = createStore(() => ({ status: 'unasked', photos: [], foundAs: null }));
  let request = null;
  let lastSought = null;

  async function findByName({ scientificName, name }, signal) {
    // The reference's names have no authors.
    const bareName = scientificName && (withoutAuthors(scientificName)?.name ?? scientificName);
    for (const query of [bareName, name].filter(Boolean)) {
      const results = await reference.search(query, signal);
      if (results.length > 0) return results.find((species) => isCalled(species, query)) ?? results[0];
    }
    return null;
  }

  async function find(sought, known, signal) {
    try {
      const species = sought.sourceId ? sought : await findByName(sought, signal);
      if (!species) return { status: 'unknown' };
      const listed = await reference.photos(species.sourceId, signal);
      const photos = [...known, ...listed.filter(({ imageUrl }) => imageUrl !== sought.imageUrl)];
      return { status: 'found', photos, foundAs: sought.sourceId ? null : species.scientificName };
    } catch (error) {
      if (!signal.aborted) logError('looking for reference photos', error);
      return { status: 'failed' };
    }
  }

  /** `sought` is a search result, or a plant's { sourceId, scientificName, name }. */
  function lookFor(sought) {
    request?.abort();
    request = new AbortController();
    lastSought = sought;
    const { signal } = request;
    const known = sought.imageUrl ? [sought] : [];
    offer.setState({ status: 'looking', photos: known, foundAs: null });
    const firstFound = find(sought, known, signal).then((outcome) => {
      if (!signal.aborted) offer.setState(outcome);
      return outcome.photos?.[0];
    });
    suggest?.(known[0] ?? firstFound);
  }

  return {
    offer,
    lookFor,
    retry: () => offer.getState().status === 'failed' && lookFor(lastSought),
    abandon: () => request?.abort(),
  };
}
