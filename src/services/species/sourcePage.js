import { SPECIES_PAGE_URL } from '../../config/species';

/** The reference's page for a plant. Only iNaturalist's ids, which are numbers, have one. */
export const sourcePageUrl = (sourceId) =>
  /^\d+$/.test(sourceId) ? `${SPECIES_PAGE_URL}/${sourceId}` : null;
