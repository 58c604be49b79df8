import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { EmptyDeckCard } from '../components/home/EmptyDeckCard';
import { Outlook } from '../components/home/Outlook';
import { PillBar } from '../components/home/PillBar';
import { RateCard } from '../components/home/RateCard';
import { WrongClockNotice } from '../components/home/WrongClockNotice';
import { Screen, ScrollBody } from '../components/Screen';
import { StorageNotices } from '../components/storage/StorageNotices';
import { Text } from '../components/Text';
import { countDue } from '../domain/deck';
import { useDeck } from '../hooks/useDeck';
import { t } from '../i18n';
import { store } from '../store';
import { styles } from '../styles/HomeScreen.style';

export function HomeScreen({ navigation }) {
  const seen = useDeck();
  const { deck, now } = seen;
  const unreadable = useStore(store, (state) => state.unreadableIds.length);
  const [due, unsorted] = [countDue(deck, now), deck.unsorted.length];
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Screen>
      <ScrollBody tabIndex={0} contentStyle={styles.content}>
        <Text variant="display" level={1} style={styles.greeting}>
          {t('home.greeting')}
        </Text>
        <StorageNotices />
        <WrongClockNotice deck={deck} now={now} />
        <RateCard deck={deck} now={now} />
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
        {deck.records.length + unreadable === 0 && <EmptyDeckCard onAdd={open('AddPlant')} />}
        <Outlook seen={seen} />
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
