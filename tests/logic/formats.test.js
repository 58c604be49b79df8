import { answersOf } from '../../src/domain/history';
import formatOne from '../fixtures/format-1.json';
import { makeRecord } from '../support/records';
import { exportOf } from './support/exports';
import { createDevice, startApp, startWith } from './support/memoryDevice';

jest.mock('../../src/services/log');

// The fixture stands for what learners have stored. Never change it: add a new one with a new format.
test('a deck stored in format 1 opens whole', async () => {
  const app = await startApp(createDevice({ rows: new Map(Object.entries(formatOne)) }));
  const { deck, settings, unreadableIds } = app.store.getState();
  const stored = Object.values(formatOne)
    .slice(0, 3)
    .map((text) => JSON.parse(text));

  expect(unreadableIds).toEqual([]);
  expect(settings).toEqual({ remindersOn: true, quietStart: '21:30', quietEnd: '06:45' });
  expect(deck.records).toMatchObject(stored.map(({ plant, card }) => ({ plant, card })));
  expect(
    deck.records.flatMap(answersOf).map((each) => [each.answeredAt, each.result, each.stateBefore]),
  ).toEqual([
    ['2027-05-03T08:50:00.000Z', 'dontKnow', 'unsorted'],
    ['2027-05-03T08:55:00.000Z', 'dontKnow', 'learning'],
    ['2027-05-03T09:00:00.000Z', 'know', 'learning'],
    ['2027-05-03T09:00:00.000Z', 'know', 'unsorted'],
  ]);
});

describe('the export', () => {
  test.each([0, 1, 130])('of %i plants holds every plant, card, answer and picture', async (count) => {
    const records = Array.from({ length: count }, (_, index) =>
      makeRecord(`"${index}" \\ 露草`, {
        id: `p${1000 + index}`,
        step: 1,
        history: index % 110 ? '' : '1,d,u,0;2,k,l,0;',
      }),
    );
    const app = await startWith(records);
    const { file, done } = exportOf(app);
    expect(await done).toEqual({ plants: count, missingPictures: 0, unreadable: 0 });
    expect(JSON.parse(file.text)).toEqual({
      format: 'flower-name-flashcard',
      version: 1,
      exportedAt: '2027-05-03T09:00:00.000Z',
      plants: records.map(({ plant }) => plant),
      cards: records.map(({ card }) => card),
      answers: records.flatMap(answersOf),
      settings: { remindersOn: false, quietStart: '22:00', quietEnd: '07:00' },
      images: Object.fromEntries(
        records.map(({ plant }) => [plant.imageUri, btoa(`picture of ${plant.id}`)]),
      ),
    });
  });

  test.each([
    ['is gone', ({ files }, imageUri) => files.delete(imageUri)],
    ['is empty', ({ files }, imageUri) => files.set(imageUri, '')],
    [
      'throws on reading',
      ({ pictures }) => jest.spyOn(pictures, 'readBase64').mockRejectedValueOnce(new Error('I/O')),
    ],
  ])('counts a picture that %s as missing', async (_name, spoil) => {
    const records = [makeRecord('a'), makeRecord('b')];
    const app = await startWith(records);
    spoil(app.device, records[0].plant.imageUri);
    const { file, done } = exportOf(app);
    expect((await done).missingPictures).toBe(1);
    expect(Object.keys(JSON.parse(file.text).images)).toEqual([records[1].plant.imageUri]);
  });

  test('that fills the disk is removed, not shared', async () => {
    const { file, done } = exportOf(await startWith([]), {
      append: () => Promise.reject(new Error('ENOSPC')),
    });
    await expect(done).rejects.toThrow('storageFull');
    expect([file.share.mock.calls.length, file.discard.mock.calls.length]).toEqual([0, 1]);
  });
});
