import { useEffect } from 'react';
import { Platform } from 'react-native';
import { logError } from '../services/log';
import { recoverPicture } from '../services/picturePicker';
import { actions } from '../store';

const log = (error) => logError('reopening an interrupted form', error);

async function reopenInterruptedForm(navigation) {
  const form = await actions.takeFormBack().catch(log);
  const pictureUri = await recoverPicture({ wasPicking: Boolean(form) }).catch(log);
  if (!form && !pictureUri) return;
  const recovered = { values: form?.values, pictureUri };
  navigation.navigate('PlantEditor', { plantId: form?.plantId, species: form?.species, recovered });
}

/** Opens the editor again when Android closed the app behind the camera or the gallery. */
export function useInterruptedForm(navigation, isReady) {
  useEffect(() => {
    if (isReady && Platform.OS === 'android') reopenInterruptedForm(navigation);
  }, [navigation, isReady]);
}
