import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { centred, colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { RestoreButton } from '../storage/RestoreButton';
import { Text } from '../Text';

export function EmptyDeckCard({ onAdd }) {
  return (
    <View style={styles.card}>
      <Text style={styles.words}>{t('home.empty')}</Text>
      <Button icon="add" label={t('common.addPlant')} onPress={onAdd} />
      <RestoreButton variant="bare" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...centred,
    gap: space.m,
    minHeight: 150,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 3,
    borderStyle: 'dotted',
    borderColor: colors.outline,
  },
  words: { textAlign: 'center' },
});
