import { Platform, StyleSheet, View } from 'react-native';
import { roundProgress } from '../../domain/sitting';
import { useIsSideways } from '../../hooks/useIsSideways';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useTextScale } from '../../hooks/useTextScale';
import { t } from '../../i18n';
import { colors, row, space } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Header, Screen } from '../Screen';
import { Text } from '../Text';
import { Answer } from './Answer';
import { AnswerButtons } from './AnswerButtons';
import { CardLayout } from './CardLayout';
import { CardPictures } from './CardPictures';
import { Question } from './Question';

// A phone is told through useAnnouncement, and would say everything twice.
const LIVE_IN_BROWSER = Platform.select({ web: 'polite' });
const LABEL_HEIGHT = 18;

function Progress({ done, size, left, onLayout, style }) {
  if (size === 0) return null;
  return (
    <View onLayout={onLayout} style={[styles.progress, style]}>
      <ProgressBar label={t('sitting.progress')} value={done} max={size} style={styles.fill} />
      <Text variant="label" color={colors.orangeText}>
        {t('sitting.left', { left })}
      </Text>
    </View>
  );
}

/**
 * What Review and Sort new share. `underQuestion` is shown until Reveal, and `summary` when no card is.
 * With `answersAtOnce` the answers do not wait for Reveal.
 */
export function Sitting({ title, sitting, controls, answersAtOnce = false, underQuestion, summary }) {
  const { shown, next, turn, isRevealed, isPaused, typed, deck, left, error } = sitting;
  const { done, size } = roundProgress(sitting);
  const canAnswer = isRevealed || answersAtOnce;
  const canUndo = sitting.answers.length > 0;
  const isSideways = useIsSideways();
  const [textScale, measureLabel] = useTextScale(LABEL_HEIGHT);

  useShortcuts({
    ' ': isPaused ? controls.keepGoing : controls.reveal,
    1: () => canAnswer && controls.answer('dontKnow'),
    2: () => canAnswer && controls.answer('know'),
    u: controls.undo,
  });

  const progress = (
    <Progress
      done={done}
      size={size}
      left={left}
      onLayout={measureLabel}
      style={isSideways ? styles.inHeader : styles.underHeader}
    />
  );
  return (
    <Screen isWide={isSideways}>
      <Header title={title}>
        {isSideways && progress}
        {canUndo && (
          <Button
            variant="bare"
            icon="arrow-undo"
            label={t('sitting.undo')}
            onPress={controls.undo}
            style={styles.undo}
          />
        )}
      </Header>
      {!isSideways && progress}
      <ErrorNotice error={error} style={styles.error} />
      <View aria-live={LIVE_IN_BROWSER} style={styles.fill}>
        {shown ? (
          <CardLayout
            isRevealed={isRevealed}
            textScale={textScale}
            picture={<CardPictures shown={shown.plant} next={next?.plant} onSkip={controls.skip} />}
          >
            {isRevealed && <Answer record={shown} typed={typed} deck={deck} />}
            {/* These are alike for every card, so they are hidden and not built again. */}
            <View style={isRevealed ? styles.hidden : styles.question}>
              <Question turn={turn} left={left} isOptional={answersAtOnce} onReveal={controls.reveal}>
                {underQuestion}
              </Question>
            </View>
            <View style={!canAnswer && styles.hidden}>
              <AnswerButtons turn={turn} card={shown.card} onAnswer={controls.answer} />
            </View>
          </CardLayout>
        ) : (
          summary
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  question: { flexGrow: 1, flexShrink: 1, gap: space.s },
  undo: { marginRight: -space.s },
  progress: { ...row, gap: space.m },
  underHeader: { marginHorizontal: space.l, marginBottom: space.m },
  inHeader: { flex: 20, paddingHorizontal: space.s },
  error: { marginHorizontal: space.l, marginBottom: space.s },
});
