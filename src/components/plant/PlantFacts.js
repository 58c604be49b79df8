import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../styles/theme';
import { Text } from '../Text';
import { SpeakButton } from './SpeakButton';

const LONG_NAME = 30;

/** All that is written about a plant: its names beside an `action`, then `children`, its note and a `footer`. */
export function PlantFacts({ plant, action, footer, children }) {
  const { displayName, scientificName, altNames, note, imageCredit } = plant;
  return (
    <View style={styles.facts}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="name" level={2} style={displayName.length > LONG_NAME && styles.longName}>
            {displayName}
          </Text>
          {scientificName && <Text variant="latin">{scientificName}</Text>}
          {altNames.length > 0 && <Text>{t('plant.also', { names: altNames.join(', ') })}</Text>}
        </View>
        {action}
        <SpeakButton plant={plant} />
      </View>
      {children}
      {note && <Text>{note}</Text>}
      {footer}
      {imageCredit && <Text variant="small">{t('picture.credit', { credit: imageCredit })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.s },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  names: { flex: 1, alignSelf: 'center' },
  longName: { fontSize: 18 },
});
