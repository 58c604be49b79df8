import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecord } from '../../domain/deck';
import { foldText } from '../../domain/names/fold';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useSitting } from '../../hooks/useSitting';
import { t } from '../../i18n';
import { colors, row, space } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Header } from '../Screen';
import { Text } from '../Text';
import { CardPanel } from './CardPanel';
import { CardPictures } from './CardPictures';

/** The name of the plant that Undo brings back, unless that would give away the card on screen. */
function undoHint({ answers, deck, shown, isRevealed }) {
  const name = findRecord(deck, answers.at(-1).after.plantId)?.plant.displayName;
  const isHiddenName = name && shown && !isRevealed && foldText(name) === foldText(shown.plant.displayName);
  return isHiddenName ? undefined : name;
}

const Progress = memo(function Progress({ done, left }) {
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('sitting.progress')} value={done} max={done + left} style={styles.bar} />
      <Text variant="label" color={colors.orangeText}>
        {t('sitting.left', { left })}
      </Text>
    </View>
  );
});

/**
 * What Review and Sort new share. With `asksRecall` the name can be typed, and the answers wait for
 * Reveal. `Summary` takes over when no card is left.
 */
export function Sitting({ title, queue, asksRecall, Summary }) {
  const [state, controls] = useSitting(queue);
  const { shown, next, turn, isRevealed, typed, answers, left, error } = state;
  const canAnswer = isRevealed || !asksRecall;

  useShortcuts({
    ' ': controls.reveal,
    1: () => canAnswer && controls.answer('dontKnow'),
    2: () => canAnswer && controls.answer('know'),
    u: controls.undo,
  });

  return (
    <>
      <Header title={title}>
        {answers.length > 0 && (
          <Button
            variant="bare"
            icon="arrow-undo"
            label={t('sitting.undo')}
            hint={undoHint(state)}
            guard={controls.guard}
            onPress={controls.undo}
            style={styles.undo}
          />
        )}
      </Header>
      {answers.length + left > 0 && <Progress done={answers.length} left={left} />}
      <ErrorNotice error={error} style={styles.error} />
      {shown ? (
        <>
          <CardPictures shown={shown.plant} next={next?.plant} onSkip={controls.skip} />
          <CardPanel
            record={shown}
            turn={turn}
            isRevealed={isRevealed}
            typed={typed}
            controls={controls}
            asksRecall={asksRecall}
            canAnswer={canAnswer}
          />
        </>
      ) : (
        <Summary state={state} controls={controls} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undo: { flexShrink: 1, maxWidth: '50%', marginRight: -space.s, paddingVertical: 0 },
  progress: { ...row, gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
  bar: { flex: 1 },
  error: { marginHorizontal: space.l, marginBottom: space.s },
});
