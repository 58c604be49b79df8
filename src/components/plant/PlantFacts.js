import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { speakName } from '../../services/speech';
import { row, space } from '../../styles/theme';
import { Button } from '../Button';
import { Text } from '../Text';

/** All that is written about a plant. `children` go between its names and its note. */
export function PlantFacts({ plant, children }) {
  const { displayName, scientificName, altNames, note, imageCredit } = plant;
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
        <Button
          variant="bare"
          icon="volume-high"
          iconOnly
          label={t('sitting.speak')}
          onPress={() => speakName(displayName)}
          style={styles.speaker}
        />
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
