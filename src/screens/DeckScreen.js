import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { DeckRow } from '../components/plant/DeckRow';
import { Header, Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { newestFirst } from '../domain/deck';
import { prepareSearch, searchRecords } from '../domain/search';
import { useClock } from '../hooks/useClock';
import { useDeck } from '../hooks/useDeck';
import { t } from '../i18n';
import { styles } from '../styles/ListScreen.style';

const ROWS_IN_VIEW = 9;

// A search then refills the rows that are there, which is cheaper than making new ones.
const byPosition = (_record, index) => String(index);

export function DeckScreen({ navigation }) {
  const deck = useDeck();
  const now = useClock(deck);
  const [query, setQuery] = useState('');
  const records = useMemo(() => newestFirst(deck), [deck]);
  const found = useMemo(() => searchRecords(records, query), [records, query]);

  const list = useRef(null);
  function search(text) {
    setQuery(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const openPlant = useCallback((plantId) => navigation.navigate('PlantDetail', { plantId }), [navigation]);
  const renderRow = useCallback(
    ({ item }) => <DeckRow record={item} now={now} onOpen={openPlant} />,
    [now, openPlant],
  );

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
      <View style={styles.search}>
        <Field
          hideLabel
          label={t('deck.search')}
          placeholder={t('deck.search')}
          help={t('deck.count', { count: found.length })}
          value={query}
          onChangeText={search}
          onFocus={() => prepareSearch(records)}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </View>
      <FlatList
        ref={list}
        data={found}
        keyExtractor={byPosition}
        renderItem={renderRow}
        ListEmptyComponent={
          <Text style={styles.empty}>{t(records.length > 0 ? 'deck.noMatches' : 'home.empty')}</Text>
        }
        initialNumToRender={ROWS_IN_VIEW}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}
