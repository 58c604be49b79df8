import storage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { now } from '../services/clock';
import * as pictures from '../services/pictureFiles';
import { asOnlyWriter } from '../services/tabs';
import * as temporaryFiles from '../services/temporaryFiles';
import { createAppStore } from './createAppStore';

export const newId = () => randomUUID();

export const { store, actions } = createAppStore({
  storage,
  pictures,
  temporaryFiles,
  asOnlyWriter,
  now,
  newId,
});
