import { once } from 'node:events';
import { createServer } from 'node:http';
import { createINaturalist, localeOf } from '../../src/services/species/iNaturalist';
import { plantsOf } from '../../src/services/species/taxon';
import { OPEN_PHOTOS, photo, photosReply, taxon, VIOLAS } from '../support/taxa';

let server;
afterEach(() => {
  server?.close();
  server?.closeAllConnections();
  jest.useRealTimers();
});

async function clientOf(respond) {
  server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${server.address().port}/v1`;
  return createINaturalist({ baseURL, headers: { 'User-Agent': 'test' }, locale: 'fr' });
}

const json = (body) => (_request, response) => response.end(JSON.stringify(body));

test('a search sends the text as one parameter, and keeps only plants', async () => {
  const respond = jest.fn(json({ results: VIOLAS }));
  const results = await (await clientOf(respond)).search(' viola&per_page=1#é ');

  const { pathname, searchParams } = new URL(respond.mock.calls[0][0].url, 'http://loopback');
  expect(pathname).toBe('/v1/taxa/autocomplete');
  expect(Object.fromEntries(searchParams)).toEqual({
    q: 'viola&per_page=1#é',
    taxon_id: '47126',
    is_active: 'true',
    per_page: '20',
    rank: 'genus,genushybrid,species,hybrid,subspecies,variety,form',
    locale: 'fr',
  });
  expect(results).toEqual([
    {
      sourceId: '1',
      name: 'Sweet violet',
      scientificName: 'Viola odorata',
      matchedName: null,
      thumbnailUrl: `${OPEN_PHOTOS}/1/square.jpg`,
      imageUrl: `${OPEN_PHOTOS}/1/large.jpg`,
      credit: '(c) Test photo 1, some rights reserved',
    },
    expect.objectContaining({ name: 'wild pansy', imageUrl: null }),
    expect.objectContaining({ name: 'Viola lutea', thumbnailUrl: null, imageUrl: null, credit: null }),
  ]);
});

test.each([
  [{ ending: 'JPG?1607' }, `${OPEN_PHOTOS}/9/large.JPG?1607`],
  [{ host: 'https://elsewhere.test' }, 'https://elsewhere.test/9/medium.jpg'],
  [{ host: 'http://elsewhere.test' }, null],
])('a photo with %j is kept from %s', (options, imageUrl) => {
  expect(plantsOf({ results: [taxon(9, 'Bellis', { default_photo: photo(9, options) })] })[0].imageUrl).toBe(
    imageUrl,
  );
});

test.each([
  ['Ranunculus ficaria', 'Ranunculus ficaria'],
  ['Pilewort', 'Pilewort'],
  ['lesser  Celandine', null],
  ['Ficaria verna', null],
  ['9', null],
])('a match on "%s" gives the further name %s', (term, matchedName) => {
  const row = taxon(9, 'Ficaria verna', { preferred_common_name: 'Lesser celandine', matched_term: term });
  expect(plantsOf({ results: [row] })[0].matchedName).toBe(matchedName);
});

test('only licensed photos are offered', async () => {
  const client = await clientOf(json(photosReply([photo(7, { licence: null }), photo(8)])));
  expect((await client.photos('2')).map(({ imageUrl }) => imageUrl)).toEqual([`${OPEN_PHOTOS}/8/large.jpg`]);
});

test.each([
  [429, 'Too Many Requests'],
  [503, '<html>Down for maintenance</html>'],
  [200, '<html>Sign in to this network</html>'],
  [200, '{"error":"x"}'],
])('a %i with the body %s is a failure, not an empty list', async (status, body) => {
  const client = await clientOf((_request, response) => response.writeHead(status).end(body));
  await expect(client.search('viola')).rejects.toThrow();
});

test('a search that hangs is given up', async () => {
  await expect((await clientOf(() => {})).search('viola')).rejects.toThrow('timeout of 8000ms');
});

test('a download that hangs is given up', async () => {
  jest.useFakeTimers();
  const download = (_url, signal) => once(signal, 'abort').then(() => Promise.reject(new Error('aborted')));
  const fetching = createINaturalist({ download }).fetchImage('https://photos.test/1.jpg');
  jest.runAllTimers();
  await expect(fetching).rejects.toThrow('aborted');
});

test.each([
  ['zh', 'Hans', 'HK', 'zh-CN'],
  ['zh', null, 'CN', 'zh-CN'],
  ['zh', 'Hant', 'US', 'zh'],
  ['zh', null, 'TW', 'zh'],
  ['fr', null, 'CA', 'fr'],
])(
  'language %s, script %s, region %s asks for names in %s',
  (languageCode, languageScriptCode, languageRegionCode, locale) => {
    expect(localeOf({ languageCode, languageScriptCode, languageRegionCode })).toBe(locale);
  },
);
