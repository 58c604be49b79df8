import { useEffect } from 'react';
import { Platform } from 'react-native';
import { recoverPicture } from '../services/picturePicker';
import * as reminders from '../services/reminders';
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

/** The ways in that do not start on Home: a tapped reminder, and a form that Android interrupted. */
export function useOutsideEntries(navigation, isReady) {
  useEffect(() => {
    if (!isReady) return undefined;
    if (Platform.OS === 'android') reopenInterruptedForm(navigation);
    return reminders.listen({
      onTap: () => navigation.navigate('Review'),
      shouldShowInApp: () => navigation.getCurrentRoute().name !== 'Review',
    });
  }, [navigation, isReady]);
}
