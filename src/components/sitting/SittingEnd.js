import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { StoredPicture } from '../Picture';
import { Text } from '../Text';
import { Confetti } from './Confetti';

const CENTRED_TEXT = { textAlign: 'center' };

function Tally({ count, label, ink, ground }) {
  return (
    <View accessible style={[styles.tally, { backgroundColor: ground }]}>
      <Text variant="display" color={ink}>
        {count}
      </Text>
      <Text variant="strong" color={ink}>
        {label}
      </Text>
    </View>
  );
}

function renderPlant({ item: plant }) {
  return (
    <ListRow
      thumbnail={<StoredPicture imageUri={plant.imageUri} />}
      thumbnailSize={96}
      name={plant.displayName}
    >
      {plant.scientificName && <Text variant="latin">{plant.scientificName}</Text>}
    </ListRow>
  );
}

/** The end of a sitting: a heading, the two counts, `children`, then `plants` with their pictures. */
export function SittingEnd({
  state: { answers, skippedCount },
  controls: { guard },
  heading,
  below,
  missLabel,
  plants = [],
  children,
}) {
  const navigation = useNavigation();
  const known = answers.filter(({ result }) => result === 'know').length;
  const top = (
    <View style={styles.top}>
      <Text variant="display" level={2} color={colors.violet} style={CENTRED_TEXT}>
        {skippedCount > 0 ? t('sitting.skipped', { count: skippedCount }) : heading}
      </Text>
      {below}
      {answers.length > 0 && (
        <View style={styles.tallies}>
          <Tally count={known} label={t('sitting.known')} ink={colors.green} ground={colors.greenTint} />
          <Tally count={answers.length - known} label={missLabel} ink={colors.red} ground={colors.redTint} />
        </View>
      )}
      {children}
    </View>
  );
  return (
    <>
      <FlatList
        data={plants}
        renderItem={renderPlant}
        ListHeaderComponent={top}
        initialNumToRender={4}
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      <Button
        label={t('common.backHome')}
        guard={guard}
        onPress={() => guard.run(navigation.popToTop)}
        style={styles.home}
      />
      {answers.length > 0 && skippedCount === 0 && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  top: { gap: space.l, padding: space.l, paddingBottom: space.s },
  tallies: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tally: { flexGrow: 1, minWidth: '45%', alignItems: 'center', padding: space.m, borderRadius: radius.card },
  home: { margin: space.l, minHeight: 56 },
});
