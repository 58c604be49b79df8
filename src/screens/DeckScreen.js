import { Button } from '../components/Button';
import { DeckList } from '../components/plant/DeckList';
import { Header, Screen } from '../components/Screen';
import { newestFirst } from '../domain/deck';
import { useDeck } from '../hooks/useDeck';
import { t } from '../i18n';
import { styles } from '../styles/ListScreen.style';

export function DeckScreen({ navigation }) {
  const { deck, now } = useDeck();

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
      <DeckList records={newestFirst(deck)} now={now} />
    </Screen>
  );
}
