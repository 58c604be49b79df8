import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { DeckCharts } from '../components/home/DeckCharts';
import { EmptyDeckCard } from '../components/home/EmptyDeckCard';
import { PillBar } from '../components/home/PillBar';
import { RateCard } from '../components/home/RateCard';
import { Screen, ScrollBody } from '../components/Screen';
import { StorageNotices } from '../components/storage/StorageNotices';
import { Text } from '../components/Text';
import { summariseDeck } from '../domain/rate';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { useClock } from '../hooks/useClock';
import { useDeck } from '../hooks/useDeck';
import { t } from '../i18n';
import { store } from '../store';
import { styles } from '../styles/HomeScreen.style';

export function HomeScreen({ navigation }) {
  const deck = useDeck();
  const now = useClock(deck);
  const unreadable = useStore(store, (state) => state.unreadableIds.length);
  const summary = summariseDeck(deck, now);
  const { due, unsorted, sorted } = summary;
  const open = (screen) => () => navigation.navigate(screen);

  // The charts are the slowest part and the least urgent, so they follow the ring and the buttons.
  const hasPainted = useAfterFirstPaint();
  const chartDeck = useDeferredValue(deck);
  const chartTime = useDeferredValue(now);

  return (
    <Screen>
      <ScrollBody tabIndex={0} contentStyle={styles.content}>
        <Text variant="display" level={1} style={styles.greeting}>
          {t('home.greeting')}
        </Text>
        <StorageNotices />
        <RateCard summary={summary} now={now} />
        <ButtonRow>
          <Button
            variant={due > 0 ? 'outlined' : 'filled'}
            label={t('sort.title')}
            hint={t('home.toSort', { unsorted })}
            disabled={unsorted === 0}
            onPress={open('Sort')}
          />
          <Button
            label={t('review.title')}
            hint={t('home.due', { due })}
            disabled={due === 0}
            onPress={open('Review')}
          />
        </ButtonRow>
        {sorted + unsorted + unreadable === 0 && <EmptyDeckCard onAdd={open('AddPlant')} />}
        {hasPainted && chartDeck.schedule.length > 0 && <DeckCharts deck={chartDeck} now={chartTime} />}
      </ScrollBody>
      <PillBar
        items={[
          { label: t('deck.title'), icon: 'albums-outline', onPress: open('Deck') },
          { label: t('common.addPlant'), icon: 'add-circle-outline', onPress: open('AddPlant') },
          { label: t('settings.title'), icon: 'settings-outline', onPress: open('Settings') },
        ]}
      />
    </Screen>
  );
}
