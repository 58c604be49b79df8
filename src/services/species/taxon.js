import { foldText } from '../../domain/names/fold';

// Turns iNaturalist's rows into the app's own shapes.

export const PLANT_KINGDOM = 47126;
const SIZED_PHOTO =
  /^(https:\/\/(?:inaturalist-open-data\.s3\.amazonaws\.com|static\.inaturalist\.org)\/.*\/)medium\./;

const httpsOrNull = (url) => (typeof url === 'string' && url.startsWith('https://') ? url : null);
const oneLine = (text) => text?.replace(/\s+/g, ' ').trim() || null;

/** A photo without a licence has all rights reserved, so it gets no `imageUrl` and is never stored. */
function photoOf(photo) {
  const url = photo?.license_code ? httpsOrNull(photo.medium_url) : null;
  return {
    thumbnailUrl: httpsOrNull(photo?.square_url),
    imageUrl: url?.replace(SIZED_PHOTO, '$1large.') ?? null,
    credit: oneLine(photo?.attribution),
  };
}

function speciesOf(taxon) {
  const sourceId = String(taxon.id);
  const name = oneLine(taxon.preferred_common_name) ?? oneLine(taxon.english_common_name) ?? taxon.name;
  const matched = oneLine(taxon.matched_term);
  const isAnotherName = matched && ![name, taxon.name, sourceId].map(foldText).includes(foldText(matched));
  return {
    sourceId,
    name,
    scientificName: taxon.name,
    matchedName: isAnotherName ? matched : null,
    ...photoOf(taxon.default_photo),
  };
}

export function plantsOf({ results }) {
  // A query of digits skips the service's own filter.
  return results.filter((taxon) => taxon.ancestor_ids?.includes(PLANT_KINGDOM)).map(speciesOf);
}

export function licensedPhotosOf({ results }) {
  return (results[0]?.taxon_photos ?? [])
    .map(({ photo }) => photoOf(photo))
    .filter((photo) => photo.imageUrl);
}
