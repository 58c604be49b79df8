import { useEffect } from 'react';
import { Platform } from 'react-native';
import { recoverPicture } from '../services/picturePicker';
import { actions } from '../store';

async function reopenInterruptedForm(navigation) {
  const [form, pictureUri] = await Promise.all([
    actions.takeFormBack().catch(() => null),
    recoverPicture().catch(() => null),
  ]);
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
