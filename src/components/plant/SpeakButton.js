import { useFocusEffect } from '@react-navigation/native';
import { t } from '../../i18n';
import { speakName, stopSpeaking } from '../../services/speech';
import { Button } from '../Button';

const stopOnLeaving = () => stopSpeaking;

/** Reads the name aloud, for no longer than the button is on screen. */
export function SpeakButton({ plant }) {
  useFocusEffect(stopOnLeaving);
  return (
    <Button
      variant="bare"
      icon="volume-high"
      iconOnly
      label={t('sitting.speak')}
      onPress={() => speakName(plant)}
    />
  );
}
