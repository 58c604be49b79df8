import { createPictureDraft } from '../../src/store/pictureDraft';
import { deferred, settle } from './support/memoryDevice';

jest.mock('../../src/services/log');

const PHOTO = { imageUrl: 'https://photos.test/1.jpg', credit: 'CC0' };

function emptyDraft() {
  const files = new Set();
  const download = deferred();
  const create = (uri) => files.add(uri) && uri;
  const controls = createPictureDraft({
    resize: async (uri) => create(`small ${uri}`),
    discard: (uri) => files.delete(uri),
    fetchImage: () => download.promise.then(create),
  });
  return { ...controls, files, download, create };
}

function startDraft() {
  const draft = emptyDraft();
  draft.chooseReferencePhoto(PHOTO);
  return draft;
}

test('Save waits for a download, which keeps its credit', async () => {
  const draft = startDraft();
  const saving = draft.settled();
  draft.download.resolve('download');
  expect(await saving).toMatchObject({ picture: { uri: 'small download', credit: 'CC0' }, hasFailed: false });
});

test('Save does not go on without the picture it waited for', async () => {
  const draft = startDraft();
  const saving = draft.settled();
  draft.download.reject(new Error('503'));
  expect([await saving, draft.draft.getState().error.code]).toEqual([
    { picture: null, hasFailed: true },
    'downloadFailed',
  ]);
});

test('a late download does not replace a newer choice', async () => {
  const draft = startDraft();
  draft.chooseFile(draft.create('photo'));
  await draft.settled();
  draft.download.resolve('download');
  await settle();
  expect([draft.draft.getState().picture, [...draft.files]]).toEqual([
    { uri: 'small photo', credit: null },
    ['small photo'],
  ]);
});

test('a form abandoned during a download leaves no file', async () => {
  const draft = startDraft();
  draft.abandon();
  draft.download.resolve('download');
  await settle();
  expect([...draft.files]).toEqual([]);
});

test('Save does not go on after the form was discarded', async () => {
  const draft = startDraft();
  const saving = draft.settled();
  draft.abandon();
  draft.download.resolve('download');
  expect(await saving).toEqual({ picture: null, hasFailed: true });
});

test('a waiting Save takes what the gallery gives, though the download ends while it is open', async () => {
  const draft = startDraft();
  const gallery = deferred();
  const saving = draft.settled();
  draft.pickFile(() => gallery.promise.then(draft.create));
  draft.download.resolve('download');
  await settle();
  gallery.resolve('photo');
  expect(await saving).toMatchObject({ picture: { uri: 'small photo' }, hasFailed: false });
});

test('a picture picked after the form was discarded leaves no file', async () => {
  const draft = emptyDraft();
  const picking = draft.pickFile(async () => draft.create('photo'));
  draft.abandon();
  await picking;
  await settle();
  expect([...draft.files]).toEqual([]);
});

test('a suggestion never replaces what the learner chose, before it or meanwhile', async () => {
  const draft = emptyDraft();
  draft.download.resolve('download');
  draft.suggest(Promise.resolve(PHOTO));
  await draft.chooseFile(draft.create('photo'));
  draft.suggest(PHOTO);
  await settle();
  expect(draft.draft.getState().picture.uri).toBe('small photo');
});
