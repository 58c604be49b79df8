import { useEffect, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { matchTypedName } from '../../domain/names/fold';
import { t } from '../../i18n';
import { Notice } from '../Notice';
import { LadderPlace } from '../plant/LadderPlace';
import { PlantFacts } from '../plant/PlantFacts';

function TypedName({ plant, typed }) {
  const match = matchTypedName(plant, typed);
  return <Notice tone={match === 'none' ? 'info' : 'done'} text={t(`review.match.${match}`, { typed })} />;
}

export function Answer({ record: { plant, card }, isConcealed, typed }) {
  const scroller = useRef(null);
  useEffect(() => {
    if (isConcealed) return;
    AccessibilityInfo.announceForAccessibility(plant.displayName);
    // A long note may be cut between two lines, with no other sign that it goes on.
    scroller.current.flashScrollIndicators();
  }, [isConcealed, plant.displayName]);
  return (
    // A new one for each plant, so that it starts scrolled to the name.
    <ScrollView
      key={plant.id}
      ref={scroller}
      persistentScrollbar
      role="region"
      aria-label={t('sitting.answerPanel')}
      style={styles.answer}
    >
      <PlantFacts plant={plant} isConcealed={isConcealed}>
        {typed !== '' && <TypedName plant={plant} typed={typed} />}
        <LadderPlace card={card} />
      </PlantFacts>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 0 } });
