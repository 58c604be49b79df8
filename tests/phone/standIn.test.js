import { File } from 'expo-file-system';
import { standIn } from '../../src/services/species/standIn';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      uri: 'bundled-picture',
      downloadAsync: async () => ({
        localUri: require('./support/fakeMedia').cachePhoto('assets', { width: 800, height: 600 }),
      }),
    }),
  },
}));

test('the stand-in can answer, return nothing, throw and time out', async () => {
  expect((await standIn.search('Viola'))[0]).toMatchObject({
    sourceId: 'viola-1',
    scientificName: 'Viola odorata',
  });
  expect(await standIn.search('nothing')).toEqual([]);
  await expect(standIn.search('error')).rejects.toThrow();
  const onFailure = jest.fn();
  standIn.search('timeout').catch(onFailure);
  await jest.advanceTimersByTimeAsync(7999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalled();
});

test('the stand-in hands out a copy of its picture', async () => {
  const uri = await standIn.fetchImage((await standIn.photos('viola-1'))[0].imageUrl);
  expect([uri.includes('/assets/'), await new File(uri).json()]).toEqual([
    false,
    { width: 800, height: 600 },
  ]);
});
