import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { filesUnder, launch, tap, type } from './app';

export const onAndroid = Platform.OS === 'android' ? test : () => {};

const keptPictures = () => filesUnder(Paths.document).filter(({ uri }) => uri.endsWith('.jpg'));
export const allFiles = () => [...keptPictures(), ...filesUnder(Paths.cache)];
export const allPictures = () => Promise.all(allFiles().map((file) => file.json()));
export const valueOf = (label) => screen.getByLabelText(label).props.value;

export async function openBlankEditor() {
  await launch();
  await tap('Add plant', 'Add manually');
  await type('Display name', 'Daisy');
}
