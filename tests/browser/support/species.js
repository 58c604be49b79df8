import { photo, photosReply, VIOLAS } from '../../support/taxa';
import { PICTURES } from './app';

export const SEARCH = 'https://api.inaturalist.org/v1/taxa/autocomplete?*';
export const PHOTO_LIST = /api\.inaturalist\.org\/v1\/taxa\/\d+$/;
export const THUMBNAILS = /\/photos\/\d+\/square\./;
export const LARGE_PHOTOS = /\/photos\/\d+\/large\./;
export const CORS = { 'Access-Control-Allow-Origin': '*' };

/** Answers the production client's requests in place of iNaturalist. Returns the URLs asked for. */
export async function interceptSpecies(page) {
  const asked = [];
  const answer = (pattern, reply) =>
    page.route(pattern, (route) => {
      asked.push(route.request().url());
      return route.fulfill({ headers: CORS, ...reply });
    });
  await answer(SEARCH, { json: { results: VIOLAS } });
  await answer(PHOTO_LIST, {
    json: photosReply([photo(6, { licence: null }), photo(7), photo(8)]),
  });
  await answer(/\/photos\/\d+\//, { contentType: 'image/jpeg', body: PICTURES[0] });
  return asked;
}

export async function search(app, query, records) {
  await app.open(records);
  await app.tap('Add plant');
  await app.field('Search species').fill(query);
}
