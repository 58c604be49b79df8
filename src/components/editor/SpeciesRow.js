import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, row, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ReferenceThumbnail } from './ReferenceThumbnail';

export function SpeciesRow({ species, isInDeck, onPress }) {
  const { name, scientificName, matchedName, thumbnailUrl } = species;
  return (
    <ListRow thumbnail={<ReferenceThumbnail uri={thumbnailUrl} />} name={name} onPress={onPress}>
      <Text variant="latin">{scientificName}</Text>
      {matchedName && <Text variant="small">{t('search.alsoCalled', { name: matchedName })}</Text>}
      {isInDeck && (
        <View style={styles.inDeck}>
          <Icon name="checkmark-circle" size={16} color={colors.green} />
          <Text variant="label" color={colors.green}>
            {t('search.inDeck')}
          </Text>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  inDeck: { ...row, gap: space.xs },
});
