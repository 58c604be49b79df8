import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { colors, column, space } from '../../styles/theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { PlantLink } from '../plant/PlantLink';
import { Text } from '../Text';

const idOf = ({ plant }) => plant.id;

const renderMissed = ({ item: { plant } }) => (
  <PlantLink plant={plant} thumbnailSize={88} hasChevron>
    {plant.scientificName && <Text variant="latin">{plant.scientificName}</Text>}
  </PlantLink>
);

/**
 * The pause after a round, and the end of a sitting: the `score`, at the end its `closingLine` and `children`,
 * then the `missed` records.
 */
export function Summary({ sitting, controls, score, spokenScore, closingLine, missed, children }) {
  const { isPaused, skippedCount, turn } = sitting;
  const navigation = useNavigation();
  const ending =
    !isPaused && (skippedCount > 0 ? t('sitting.skipped', { count: skippedCount }) : closingLine);
  useAnnouncement([spokenScore, ending].filter(Boolean).join('. '), turn);

  const top = (
    <View style={styles.top}>
      {score}
      {ending && (
        <Text variant="title" level={2} color={colors.violet} style={styles.ending}>
          {ending}
        </Text>
      )}
      {children}
      {missed.length > 0 && (
        <Text variant="section" level={3} style={styles.listHeading}>
          {t('sitting.missedPlants')}
        </Text>
      )}
    </View>
  );
  return (
    <>
      <FlatList
        data={missed}
        keyExtractor={idOf}
        renderItem={renderMissed}
        ListHeaderComponent={top}
        initialNumToRender={5}
        tabIndex={0}
        contentContainerStyle={[column, missed.length === 0 && styles.centred]}
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant={isPaused ? 'outlined' : 'filled'}
            label={t('common.backHome')}
            onPress={() => navigation.popToTop()}
          />
          {isPaused && <Button label={t('review.keepGoing')} onPress={controls.keepGoing} />}
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  top: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.xs },
  ending: { textAlign: 'center', marginTop: space.s },
  listHeading: { marginTop: space.s },
  buttons: { ...column, paddingVertical: space.m, paddingHorizontal: space.l },
});
