import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { newestFirst } from '../../domain/deck';
import { prepareSearch, searchRecords } from '../../domain/names/search';
import { t } from '../../i18n';
import { styles } from '../../styles/ListScreen.style';
import { Field } from '../Field';
import { Text } from '../Text';
import { DeckRow } from './DeckRow';

// A search then refills the rows that are there, which is cheaper than making new ones.
const byPosition = (_record, index) => String(index);

/** The deck's plants under a search field. */
export function DeckList({ deck, now }) {
  const [query, setQuery] = useState('');
  const records = newestFirst(deck);
  const { found, matchedName } = searchRecords(records, query);

  const list = useRef(null);
  function search(text) {
    setQuery(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = ({ item }) => <DeckRow record={item} matchedName={matchedName(item.plant)} now={now} />;

  return (
    <>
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
        initialNumToRender={9}
        maxToRenderPerBatch={3}
        windowSize={3}
        // Otherwise every render of the list renders each of its cells.
        strictMode
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
