import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsSideways } from '../../hooks/useIsSideways';
import { t } from '../../i18n';
import { row, space } from '../../styles/theme';
import { Button } from '../Button';
import { Overlay } from '../Overlay';
import { PlantPicture } from '../plant/PlantPicture';
import { Screen } from '../Screen';
import { Text } from '../Text';

function Specimen({ plant: { id, imageUri, displayName, scientificName, note } }) {
  return (
    <View style={styles.specimen}>
      <View style={styles.picture}>
        <PlantPicture plantId={id} imageUri={imageUri} />
      </View>
      {/* Each plant's words scroll by themselves, so that both pictures stay in view. */}
      <ScrollView persistentScrollbar tabIndex={0} style={styles.words}>
        <Text variant="strong" level={2} style={styles.line}>
          {displayName}
        </Text>
        {scientificName && (
          <Text variant="latin" style={styles.line}>
            {scientificName}
          </Text>
        )}
        {note && <Text style={styles.line}>{note}</Text>}
      </ScrollView>
    </View>
  );
}

/** Plants that were taken for each other, together on one screen. */
export function Comparison({ plants, onClose }) {
  const isSideways = useIsSideways();
  return (
    <Overlay label={t('review.compare')} onClose={onClose}>
      <Screen isWide role="none">
        <View style={styles.header}>
          <Text variant="title" level={1}>
            {t('review.compare')}
          </Text>
          <Button label={t('common.close')} onPress={onClose} />
        </View>
        <View style={[styles.specimens, isSideways && styles.sideBySide]}>
          {plants.map((plant) => (
            <Specimen key={plant.id} plant={plant} />
          ))}
        </View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { ...row, justifyContent: 'space-between', paddingVertical: space.s, paddingHorizontal: space.l },
  specimens: { flex: 1, gap: space.m, paddingHorizontal: space.l, paddingBottom: space.s },
  sideBySide: { flexDirection: 'row' },
  specimen: { flex: 1, gap: space.xs },
  picture: { flex: 2.1 },
  words: { flex: 1, flexBasis: 0 },
  line: { textAlign: 'center' },
});
