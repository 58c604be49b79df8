import { StyleSheet } from 'react-native';
import { mostMissed } from '../../domain/progress';
import { t } from '../../i18n';
import { colors } from '../../styles/theme';
import { PlantLink } from '../plant/PlantLink';
import { Section } from '../Section';
import { Text } from '../Text';

export function MostMissed({ deck }) {
  const records = mostMissed(deck);
  if (records.length === 0) return null;
  return (
    <Section title={t('home.mostMissed')}>
      {records.map(({ plant, card: { lapses } }) => (
        <PlantLink key={plant.id} plant={plant} thumbnailSize={56} hasChevron style={styles.row}>
          <Text variant="small" color={colors.orangeText}>
            {t('plant.missed', { lapses })}
          </Text>
        </PlantLink>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });
