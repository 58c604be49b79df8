// Replies in the shape of iNaturalist's API, with made-up ids and credits.

export const OPEN_PHOTOS = 'https://inaturalist-open-data.s3.amazonaws.com/photos';

export function photo(id, { licence = 'cc-by', host = OPEN_PHOTOS, ending = 'jpg' } = {}) {
  return {
    license_code: licence,
    attribution: `(c) Test photo ${id},\r\n some rights reserved`,
    square_url: `${host}/${id}/square.${ending}`,
    medium_url: `${host}/${id}/medium.${ending}`,
  };
}

export const taxon = (id, name, fields) => ({
  id,
  name,
  ancestor_ids: [48460, 47126, id],
  default_photo: photo(id),
  ...fields,
});

export const VIOLAS = [
  taxon(1, 'Viola odorata', { preferred_common_name: 'Sweet violet' }),
  taxon(2, 'Viola tricolor', {
    english_common_name: 'wild pansy',
    default_photo: photo(2, { licence: null, host: 'https://static.inaturalist.org/photos' }),
  }),
  taxon(3, 'Viola lutea', { default_photo: null }),
  taxon(4, 'Viola violella', { ancestor_ids: [48460, 1] }),
];

export const photosReply = (photos) => ({
  results: [{ taxon_photos: photos.map((each) => ({ photo: each })) }],
});
