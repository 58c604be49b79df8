import * as Speech from 'expo-speech';
import { languageOf } from '../domain/names/fold';

export async function speakName(name) {
  // Otherwise each tap would queue another reading.
  await Speech.stop();
  Speech.speak(name, { language: languageOf(name) });
}
