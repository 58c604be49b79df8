import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { previewWait } from '../../domain/ladder';
import { matchTypedName } from '../../domain/names';
import { useShortcuts } from '../../hooks/useShortcuts';
import { t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { LadderPlace } from '../plant/LadderPlace';
import { PlantFacts } from '../plant/PlantFacts';

const ANSWER_VARIANTS = { dontKnow: 'red', know: 'green' };

function Question({ asksRecall, controls }) {
  const [typed, setTyped] = useState('');
  const reveal = () => controls.reveal(typed.trim());
  useShortcuts({ ' ': reveal });
  return (
    <>
      {asksRecall && (
        <Field
          hideLabel
          label={t('review.typeName')}
          placeholder={t('review.optional')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={reveal}
          autoCapitalize="none"
          enterKeyHint="done"
        />
      )}
      <Button
        variant={asksRecall ? 'filled' : 'outlined'}
        label={t('sitting.reveal')}
        guard={controls.guard}
        onPress={reveal}
        style={styles.reveal}
      />
    </>
  );
}

function TypedName({ plant, typed }) {
  const match = matchTypedName(plant, typed);
  return <Notice tone={match === 'none' ? 'info' : 'done'} text={t(`review.match.${match}`, { typed })} />;
}

function Answer({ record: { plant, card }, typed }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(plant.displayName);
  }, [plant.displayName]);
  return (
    <ScrollView role="region" aria-label={t('sitting.answerPanel')} style={styles.answer}>
      <PlantFacts plant={plant}>
        {typed !== '' && <TypedName plant={plant} typed={typed} />}
        <LadderPlace card={card} />
      </PlantFacts>
    </ScrollView>
  );
}

/** What is under the picture: the question, then the answer. A long answer scrolls and the buttons stay put. */
export function CardPanel({ state: { shown, isRevealed, typed }, controls, asksRecall, canAnswer }) {
  return (
    <View aria-live="polite" style={[styles.panel, isRevealed && styles.revealed]}>
      {isRevealed ? (
        <Answer record={shown} typed={typed} />
      ) : (
        <Question asksRecall={asksRecall} controls={controls} />
      )}
      {canAnswer && (
        <ButtonRow>
          {Object.entries(ANSWER_VARIANTS).map(([result, variant]) => (
            <Button
              key={result}
              variant={variant}
              label={t(`result.${result}`)}
              hint={t('sitting.nextIn', { wait: formatWait(previewWait(shown.card, result)) })}
              guard={controls.guard}
              onPress={() => controls.answer(result)}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.m, padding: space.l },
  revealed: {
    flexShrink: 1,
    maxHeight: '56%',
    marginTop: space.s,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: '0 -6px 10px -4px rgba(29, 16, 34, 0.14)',
  },
  reveal: { minHeight: 56 },
  answer: { flexGrow: 0 },
});
