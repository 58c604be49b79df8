import { createPhotoOffer } from '../../src/store/photoOffer';
import { deferred, settle } from './support/memoryDevice';

const GENUS = { sourceId: '10', name: 'violets', scientificName: 'Viola' };
const SWEET = { sourceId: '1', name: 'Sweet violet', scientificName: 'Viola odorata' };
const RESULTS = { 'Viola odorata': [GENUS, SWEET], 'sweet-violet': [GENUS, SWEET], Violet: [GENUS, SWEET] };

function startOffer(photos = async (sourceId) => [{ imageUrl: `photo of ${sourceId}` }]) {
  const search = jest.fn(async (query) => RESULTS[query] ?? []);
  return { ...createPhotoOffer({ reference: { search, photos } }), search };
}

test.each([
  [{ sourceId: '7', scientificName: 'Viola odorata' }, [], ['photo of 7'], null],
  [
    { scientificName: 'Viola odorata L.', name: 'Violet' },
    ['Viola odorata'],
    ['photo of 1'],
    'Viola odorata',
  ],
  [
    { scientificName: 'Voila', name: 'sweet-violet' },
    ['Voila', 'sweet-violet'],
    ['photo of 1'],
    'Viola odorata',
  ],
  [{ name: 'Violet' }, ['Violet'], ['photo of 10'], 'Viola'],
  [{ name: 'The one by the gate' }, ['The one by the gate'], [], null],
])('the plant %j is searched as %j and offered %j', async (plant, queries, imageUrls, foundAs) => {
  const { offer, lookFor, search } = startOffer();
  lookFor(plant);
  await settle();
  expect(search.mock.calls.map(([query]) => query)).toEqual(queries);
  expect(offer.getState()).toEqual({
    status: imageUrls.length > 0 ? 'found' : 'unknown',
    photos: imageUrls.map((imageUrl) => ({ imageUrl })),
    foundAs,
  });
});

test('a late list never replaces a newer one', async () => {
  const lists = { 1: deferred(), 10: deferred() };
  const { offer, lookFor } = startOffer((sourceId) => lists[sourceId].promise);
  lookFor(GENUS);
  lookFor(SWEET);
  lists[1].resolve([{ imageUrl: 'new' }]);
  await settle();
  lists[10].resolve([{ imageUrl: 'old' }]);
  await settle();
  expect(offer.getState().photos).toEqual([{ imageUrl: 'new' }]);
});
