import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { isOftenMissed, isUnsorted } from '../../domain/ladder';
import { judgeTypedName } from '../../domain/names/verdict';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { space } from '../../styles/theme';
import { Button } from '../Button';
import { LadderPlace } from '../plant/LadderPlace';
import { PlantFacts } from '../plant/PlantFacts';
import { Verdict, verdictText } from './Verdict';

// A long note may be cut between two lines, with no other sign that it goes on.
const showThatItScrolls = (scroller) => void scroller?.flashScrollIndicators();

export function Answer({ record: { plant, card }, typed, deck }) {
  const navigation = useNavigation();
  const verdict = typed === '' ? null : judgeTypedName(plant, typed, deck);
  const edit = (focus) => navigation.navigate('PlantEditor', { plantId: plant.id, focus });
  useAnnouncement(verdict ? `${plant.displayName}. ${verdictText(verdict, typed)}` : plant.displayName);

  return (
    <ScrollView
      ref={showThatItScrolls}
      persistentScrollbar
      role="region"
      aria-label={t('sitting.answerPanel')}
      contentContainerStyle={styles.answer}
    >
      {/* First, so that no name or note is long enough to push it out of sight. */}
      {verdict && <Verdict verdict={verdict} typed={typed} plant={plant} />}
      <PlantFacts
        plant={plant}
        action={<Button variant="bare" label={t('detail.edit')} onPress={() => edit()} />}
        footer={!isUnsorted(card) && <LadderPlace card={card} />}
      >
        {isOftenMissed(card) && !plant.note && (
          <Button
            variant="outlined"
            icon="bulb-outline"
            label={t('review.addHint')}
            onPress={() => edit('note')}
          />
        )}
      </PlantFacts>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.s },
});
