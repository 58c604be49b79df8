import { screen } from '@testing-library/react-native';
import { makeRecord } from '../support/records';
import { install, launch, tap, tapText } from './support/app';
import { phone } from './support/phone';

async function openPlant(name) {
  install([makeRecord(name, { id: 'plant', step: 3 })]);
  await launch();
  await tap('Deck');
  await tapText(name);
}

test.each([
  ['Delete', 'Delete', 'multiRemove'],
  ['Reset progress', 'Reset', 'multiSet'],
])('%s fails, Cancel, and the dialog opens again without the old message', async (open, confirm, fault) => {
  await openPlant('Daisy');
  phone.storageFault = fault;
  await tap(open, confirm);
  expect(screen.getByText(/could not be/)).toBeOnTheScreen();
  await tap('Cancel', open);
  expect(screen.getByText('Cancel')).toBeOnTheScreen();
  expect(screen.queryByText(/could not be/)).toBeNull();
});

test('a Hebrew name stands alone as it is, and is set apart inside an English sentence', async () => {
  await openPlant('כלנית מצויה');
  expect(screen.getByRole('heading', { name: 'כלנית מצויה' })).toBeOnTheScreen();
  await tap('Delete');
  expect(screen.getByText(/^“\u200E\u2068כלנית מצויה\u2069”, its picture/)).toBeOnTheScreen();
});
