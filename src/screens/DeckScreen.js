import { useCallback } from 'react';
import { Button } from '../components/Button';
import { DeckList } from '../components/plant/DeckList';
import { Header, Screen } from '../components/Screen';
import { useClock } from '../hooks/useClock';
import { useDeck } from '../hooks/useDeck';
import { t } from '../i18n';
import { styles } from '../styles/ListScreen.style';

export function DeckScreen({ navigation }) {
  const deck = useDeck();
  const now = useClock(deck);
  const openPlant = useCallback((plantId) => navigation.navigate('PlantDetail', { plantId }), [navigation]);

  return (
    <Screen>
      <Header title={t('deck.title')}>
        <Button
          icon="add"
          label={t('common.addPlant')}
          onPress={() => navigation.navigate('AddPlant')}
          style={styles.headerButton}
        />
      </Header>
      <DeckList deck={deck} now={now} onOpen={openPlant} />
    </Screen>
  );
}
