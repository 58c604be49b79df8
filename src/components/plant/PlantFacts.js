import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { speakName } from '../../services/speech';
import { row, space } from '../../styles/theme';
import { Button } from '../Button';
import { Text } from '../Text';

const NOTHING_WRITTEN = { displayName: '', altNames: [] };

const SpeakButton = memo(function SpeakButton({ name }) {
  return (
    <Button
      variant="bare"
      icon="volume-high"
      iconOnly
      label={t('sitting.speak')}
      onPress={() => speakName(name)}
      style={styles.speaker}
    />
  );
});

/**
 * All that is written about a plant. `children` go between its names and its note. With `isConcealed`
 * the frame is built but holds none of the plant's words.
 */
export function PlantFacts({ plant, isConcealed, children }) {
  const { displayName, scientificName, altNames, note, imageCredit } = isConcealed ? NOTHING_WRITTEN : plant;
  return (
    <View style={styles.facts}>
      <View style={row}>
        <View style={styles.names}>
          <Text variant="name" level={2}>
            {displayName}
          </Text>
          {scientificName && <Text variant="latin">{scientificName}</Text>}
          {altNames.length > 0 && <Text>{t('plant.also', { names: altNames.join(', ') })}</Text>}
        </View>
        <SpeakButton name={plant.displayName} />
      </View>
      {children}
      {note && <Text>{note}</Text>}
      {imageCredit && <Text variant="small">{t('picture.credit', { credit: imageCredit })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.s },
  names: { flex: 1 },
  speaker: { alignSelf: 'flex-start' },
});
