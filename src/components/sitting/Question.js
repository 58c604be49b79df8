import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { t } from '../../i18n';
import { space } from '../../styles/theme';
import { Button } from '../Button';
import { Text } from '../Text';

/** The hidden side of a card. Reveal `isOptional` where the card can be answered without it. */
export function Question({ turn, left, isOptional, onReveal, children }) {
  const isTyping = useIsKeyboardOpen();
  useAnnouncement(t('sitting.nextCard', { left }), turn);
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.question}>
        {!isTyping && (
          <Text variant="title" level={2} style={styles.heading}>
            {t('sitting.question')}
          </Text>
        )}
        {children}
      </ScrollView>
      <Button
        variant={isOptional ? 'outlined' : 'filled'}
        label={t('sitting.reveal')}
        onPress={onReveal}
        subject={turn}
        style={styles.reveal}
      />
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: 'space-between', gap: space.s },
  heading: { textAlign: 'center' },
  reveal: { minHeight: 56 },
});
