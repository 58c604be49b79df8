import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { matchTypedName } from '../../domain/names';
import { t } from '../../i18n';
import { Notice } from '../Notice';
import { LadderPlace } from '../plant/LadderPlace';
import { PlantFacts } from '../plant/PlantFacts';

function TypedName({ plant, typed }) {
  const match = matchTypedName(plant, typed);
  return <Notice tone={match === 'none' ? 'info' : 'done'} text={t(`review.match.${match}`, { typed })} />;
}

export function Answer({ record: { plant, card }, isConcealed, typed }) {
  useEffect(() => {
    if (!isConcealed) AccessibilityInfo.announceForAccessibility(plant.displayName);
  }, [isConcealed, plant.displayName]);
  return (
    // A new one for each plant, so that it starts scrolled to the name.
    <ScrollView key={plant.id} role="region" aria-label={t('sitting.answerPanel')} style={styles.answer}>
      <PlantFacts plant={plant} isConcealed={isConcealed}>
        {typed !== '' && <TypedName plant={plant} typed={typed} />}
        <LadderPlace card={card} />
      </PlantFacts>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 0 } });
