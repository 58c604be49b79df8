import { randomUUID } from 'expo-crypto';
import { now } from '../services/clock';
import * as journal from '../services/journal';
import * as pictures from '../services/pictureFiles';
import * as spareFiles from '../services/spareFiles';
import { storage } from '../services/storage';
import { asOnlyWriter } from '../services/tabs';
import * as temporaryFiles from '../services/temporaryFiles';
import { createAppStore } from './createAppStore';

export const newId = () => randomUUID();

export const { store, actions } = createAppStore({
  storage,
  spareFiles,
  journal,
  pictures,
  temporaryFiles,
  asOnlyWriter,
  now,
  newId,
});
