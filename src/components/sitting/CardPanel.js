import { Activity, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Answer } from './Answer';
import { AnswerButtons } from './AnswerButtons';
import { Question } from './Question';

const shownIf = (isShown) => (isShown ? 'visible' : 'hidden');

/**
 * What is under the picture: the question, then the answer. A long answer scrolls and the buttons stay put.
 * React builds the hidden side while the learner thinks, so a tap has little left to do.
 */
export const CardPanel = memo(function CardPanel({
  record,
  turn,
  isRevealed,
  typed,
  controls,
  asksRecall,
  canAnswer,
}) {
  return (
    <View aria-live="polite" style={[styles.panel, isRevealed && styles.revealed]}>
      <Activity mode={shownIf(!isRevealed)}>
        {/* Once hidden, it is already the next card's question. */}
        <Question turn={isRevealed ? turn + 1 : turn} asksRecall={asksRecall} controls={controls} />
      </Activity>
      <Activity mode={shownIf(isRevealed)}>
        <Answer record={record} isConcealed={!isRevealed} typed={typed} />
      </Activity>
      <Activity mode={shownIf(canAnswer)}>
        <AnswerButtons card={record.card} controls={controls} />
      </Activity>
    </View>
  );
});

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
});
