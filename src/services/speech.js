import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { languageOf } from '../domain/names/language';

let wanted = null;

export async function speakName(plant) {
  const reading = {};
  wanted = reading;
  // Otherwise each tap would queue another reading.
  await Speech.stop();
  if (wanted !== reading) return;
  const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
  Speech.speak(plant.displayName, { language: languageOf(plant, deviceLanguages) });
}

export function stopSpeaking() {
  if (wanted) Speech.stop();
  wanted = null;
}
