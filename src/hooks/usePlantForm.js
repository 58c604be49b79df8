import { useState } from 'react';
import { Platform } from 'react-native';
import { findRecord } from '../domain/deck';
import { findDuplicate } from '../domain/duplicates';
import { changedFields, checkInput, formValuesOf, readPlantForm } from '../domain/plantForm';
import { logError } from '../services/log';
import { pickPicture } from '../services/picturePicker';
import { actions, newId, store } from '../store';
import { usePictureDraft } from './usePictureDraft';
import { useTask } from './useTask';

function openForm({ plantId, species, recovered }) {
  const original = plantId ? findRecord(store.getState().deck, plantId)?.plant : undefined;
  const { name, scientificName, matchedName } = species ?? {};
  const prefill = { displayName: name, scientificName, altNames: matchedName ? [matchedName] : [] };
  const initialValues = formValuesOf(original ?? prefill);
  return { id: original?.id ?? newId(), original, species, recovered, initialValues };
}

async function pickWithFormAside(source, form) {
  if (Platform.OS !== 'android') return pickPicture(source);
  // Storage trouble must not keep the camera shut.
  await actions.setFormAside(form).catch((error) => logError('setting the form aside', error));
  try {
    return await pickPicture(source);
  } finally {
    await actions.takeFormBack().catch((error) => logError('taking the form back', error));
  }
}

/**
 * The editor's state: for the plant `plantId`, or for a new one, blank or prefilled from `species`.
 * `recovered` holds the { values, pictureUri } of a form that Android closed.
 */
export function usePlantForm(params) {
  const [{ id, original, species, recovered, initialValues }] = useState(() => openForm(params));
  const [values, setValues] = useState({ ...initialValues, ...recovered?.values });
  const [inputErrors, setInputErrors] = useState(null);
  const [refusals, setRefusals] = useState(0);
  const [duplicate, setDuplicate] = useState(null);
  const [isSaved, setSaved] = useState(false);
  const pictureDraft = usePictureDraft({ species, recoveredUri: recovered?.pictureUri });
  const saving = useTask();

  const newPicture = pictureDraft.coming ?? pictureDraft.picture;
  const { fields, errors } = readPlantForm(values, { hasPicture: Boolean(original ?? newPicture) });

  function setValue(field, text) {
    const error = checkInput(field, text);
    setInputErrors(error && { [field]: error });
    if (!error) setValues((typed) => ({ ...typed, [field]: text }));
  }

  function pick(source) {
    pictureDraft.pickFile(() => pickWithFormAside(source, { plantId: original?.id, species, values }));
  }

  function findPhotos() {
    const { displayName: name, scientificName } = fields;
    pictureDraft.lookForPhotos({ sourceId: original?.sourceId, scientificName, name });
  }

  const refuse = () => setRefusals((count) => count + 1);

  function save({ allowDuplicate }) {
    saving.run(async () => {
      setDuplicate(null);
      const { picture: lacksPicture, ...textErrors } = errors;
      if (Object.keys(textErrors).length > 0) return refuse();
      if (lacksPicture) pictureDraft.retry();
      const { picture, hasFailed } = await pictureDraft.settled();
      if (hasFailed || !(original ?? picture)) return refuse();
      const twin = !allowDuplicate && findDuplicate(store.getState().deck, fields, { id, original, species });
      if (twin) return setDuplicate(twin);
      // Only what changed here, so that a change made meanwhile in another tab is kept.
      if (original) await actions.editPlant(id, { fields: changedFields(fields, initialValues), picture });
      else await actions.addPlant(id, { fields, picture, sourceId: species?.sourceId });
      return setSaved(true);
    });
  }

  const hasNewText = Object.keys(values).some((field) => values[field] !== initialValues[field]);
  const hasChosenPicture = newPicture !== null && !newPicture.isSuggested;
  return {
    original,
    values,
    setValue,
    // Nothing typed is marked before the first Save; after it, a message goes as soon as its field is right.
    errors: { ...(refusals > 0 && errors), ...inputErrors },
    refusals,
    pictureDraft,
    pick,
    findPhotos,
    save,
    saving,
    duplicate,
    cancelDuplicate: () => setDuplicate(null),
    isSaved,
    hasChanges: !isSaved && (hasNewText || hasChosenPicture || saving.isBusy),
  };
}
