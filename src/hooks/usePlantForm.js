import { useState } from 'react';
import { Platform } from 'react-native';
import { findRecord } from '../domain/deck';
import { findDuplicate } from '../domain/duplicates';
import { foldText } from '../domain/names/fold';
import { formValuesOf, readPlantForm } from '../domain/plantForm';
import { pickPicture } from '../services/picturePicker';
import { actions, newId, store } from '../store';
import { usePictureDraft } from './usePictureDraft';
import { useTask } from './useTask';

/** The editor's state: for the plant `plantId`, or for a new one, blank or prefilled from `species`. */
export function usePlantForm({ plantId, species, recovered }) {
  const [{ id, original, initialValues }] = useState(() => {
    const plant = plantId ? findRecord(store.getState().deck, plantId)?.plant : undefined;
    const prefill = { displayName: species?.name, scientificName: species?.scientificName };
    return { id: plant?.id ?? newId(), original: plant, initialValues: formValuesOf(plant ?? prefill) };
  });
  const [values, setValues] = useState({ ...initialValues, ...recovered?.values });
  const [refusals, setRefusals] = useState(0);
  const [duplicate, setDuplicate] = useState(null);
  const [isSaved, setSaved] = useState(false);
  const pictureDraft = usePictureDraft({ species, recoveredUri: recovered?.pictureUri });
  const picking = useTask();
  const saving = useTask();

  const read = (picture) => readPlantForm(values, { hasPicture: Boolean(original ?? picture) });

  const pick = (source) =>
    picking.run(async () => {
      // Storage trouble must not keep the camera shut, so neither result matters here.
      const mayBeKilled = Platform.OS === 'android';
      if (mayBeKilled) await Promise.allSettled([actions.setFormAside({ plantId, species, values })]);
      try {
        const uri = await pickPicture(source);
        if (uri) pictureDraft.chooseFile(uri);
      } catch (error) {
        pictureDraft.showError(error);
      }
      if (mayBeKilled) await Promise.allSettled([actions.takeFormBack()]);
    });

  function findTwin({ displayName }) {
    const isSameName = original && foldText(original.displayName) === foldText(displayName);
    return isSameName ? null : findDuplicate(store.getState().deck, displayName, id);
  }

  const save = ({ allowDuplicate }) =>
    saving.run(async () => {
      setDuplicate(null);
      const { picture, hasFailed } = await pictureDraft.settled();
      const { fields, errors } = read(picture);
      if (hasFailed || Object.keys(errors).length > 0) return setRefusals((count) => count + 1);
      const twin = allowDuplicate ? null : findTwin(fields);
      if (twin) return setDuplicate(twin);
      if (original) await actions.editPlant(id, { fields, picture });
      else await actions.addPlant(id, { fields, picture, sourceId: species?.sourceId });
      return setSaved(true);
    });

  const hasNewText = Object.keys(values).some((field) => values[field] !== initialValues[field]);
  const hasOwnPicture = pictureDraft.picture !== null && !pictureDraft.picture.imageUrl;
  return {
    original,
    values,
    setValue: (field, text) => setValues((typed) => ({ ...typed, [field]: text })),
    // Nothing is marked before the first Save; after it, a message goes as soon as its field is right.
    errors: refusals > 0 ? read(pictureDraft.picture).errors : {},
    refusals,
    pictureDraft,
    pick,
    save,
    saving,
    duplicate,
    cancelDuplicate: () => setDuplicate(null),
    isSaved,
    hasChanges: !isSaved && (hasNewText || hasOwnPicture || saving.isBusy),
  };
}
