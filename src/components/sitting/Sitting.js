import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { duplicateKey } from '../../domain/names';
import { findRecord } from '../../domain/deck';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useSitting } from '../../hooks/useSitting';
import { t } from '../../i18n';
import { colors, row, space } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { PictureFrame, PlantPicture } from '../plant/PlantPicture';
import { ProgressBar } from '../ProgressBar';
import { Header, Screen } from '../Screen';
import { Text } from '../Text';
import { CardPanel } from './CardPanel';

/** The name of the plant that Undo brings back, unless that would give away the card on screen. */
function undoHint({ answers, deck, shown, isRevealed }) {
  const name = findRecord(deck, answers.at(-1).after.plantId)?.plant.displayName;
  const isHiddenName =
    name && shown && !isRevealed && duplicateKey(name) === duplicateKey(shown.plant.displayName);
  return isHiddenName ? undefined : name;
}

const CardPictures = memo(function CardPictures({ shown, next, onSkip }) {
  // Deferred, so that loading ahead never delays the card on screen.
  const ahead = useDeferredValue(next, null);
  const plants = ahead && ahead.id !== shown.id ? [shown, ahead] : [shown];
  return (
    <PictureFrame style={styles.picture}>
      {plants.map(({ id, imageUri }) => (
        <PlantPicture
          key={imageUri}
          plantId={id}
          imageUri={imageUri}
          isAhead={id !== shown.id}
          onSkip={onSkip}
        />
      ))}
    </PictureFrame>
  );
});

/**
 * The screen that Review and Sort new share. With `asksRecall` the name can be typed, and the answers
 * wait for Reveal. `Summary` takes over when no card is left.
 */
export function Sitting({ title, queue, asksRecall, Summary }) {
  const [state, controls] = useSitting(queue);
  const { shown, next, turn, isRevealed, answers, left, error } = state;
  const canAnswer = isRevealed || !asksRecall;

  useShortcuts({
    1: () => canAnswer && controls.answer('dontKnow'),
    2: () => canAnswer && controls.answer('know'),
    u: controls.undo,
  });

  return (
    <Screen>
      <Header title={title}>
        {answers.length > 0 && (
          <Button
            key={turn}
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
      {answers.length + left > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('sitting.progress')}
            value={answers.length}
            max={answers.length + left}
            style={styles.bar}
          />
          <Text variant="label" color={colors.orangeText}>
            {t('sitting.left', { left })}
          </Text>
        </View>
      )}
      <ErrorNotice error={error} style={styles.error} />
      {shown ? (
        <>
          <CardPictures shown={shown.plant} next={next?.plant} onSkip={controls.skip} />
          {/* New buttons for each card, so that a press begun on one card cannot end on the next. */}
          <CardPanel
            key={turn}
            state={state}
            controls={controls}
            asksRecall={asksRecall}
            canAnswer={canAnswer}
          />
        </>
      ) : (
        <Summary state={state} guard={controls.guard} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  undo: { flexShrink: 1, maxWidth: '50%', marginRight: -space.s, paddingVertical: 0 },
  progress: { ...row, gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
  bar: { flex: 1 },
  error: { marginHorizontal: space.l, marginBottom: space.s },
  picture: { flexGrow: 1, flexBasis: '22%', marginHorizontal: space.s },
});
