import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { makeRecord } from '../support/records';
import { control, install, launch, pendingReminders, storedRecords, tap, tapText, wait } from './support/app';
import { phone } from './support/phone';
import { ON } from './support/reminders';

const request = jest.fn(() => {
  throw new TypeError('Network request failed');
});
Object.assign(globalThis, { fetch: request, XMLHttpRequest: request, WebSocket: request });
axios.defaults.adapter = request;

beforeEach(async () => {
  phone.onDownload = request;
  install([makeRecord('Sweet violet', { step: 3, sourceId: '55845' })], ON);
  await launch();
});

test('with no network the app starts, reviews a card and sets its reminder, and makes no request', async () => {
  await tap('Review', 'Reveal', 'I know it');
  await wait(60_000);
  expect(storedRecords()[0].card.step).toBe(4);
  expect(pendingReminders()).toHaveLength(1);
  expect(request).not.toHaveBeenCalled();
});

test("the source link hands the plant's page to the browser, and says so only while that fails", async () => {
  async function pressLink() {
    await fireEvent.press(control('View on iNaturalist', 'link'));
    await wait();
    return screen.queryByText('The page could not be opened.');
  }
  await tap('Deck');
  await tapText('Sweet violet');
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  expect(await pressLink()).toBeOnTheScreen();
  expect(await pressLink()).toBeNull();
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.inaturalist.org/taxa/55845');
});
