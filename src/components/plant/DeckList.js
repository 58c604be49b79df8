import { useRef, useState } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { prepareSearch, searchRecords } from '../../domain/names/search';
import { t } from '../../i18n';
import { store } from '../../store';
import { styles } from '../../styles/ListScreen.style';
import { Field } from '../Field';
import { UnreadablePlants } from '../storage/UnreadablePlants';
import { Text } from '../Text';
import { DeckRow } from './DeckRow';

// A search then refills the rows that are there, which is cheaper than making new ones.
const byPosition = (_record, index) => String(index);

// In a browser a covered screen measures 0, and a list that was just scrolling would come back blank.
const rereadPosition = Platform.select({
  web: ({ nativeEvent }) => nativeEvent.target.dispatchEvent(new Event('scroll')),
});

function NothingListed({ isSearch }) {
  const hasUnreadable = useStore(store, (state) => state.unreadableIds.length > 0);
  if (!isSearch && hasUnreadable) return null;
  return <Text style={styles.empty}>{t(isSearch ? 'deck.noMatches' : 'home.empty')}</Text>;
}

/** The deck's `records` under a search field. */
export function DeckList({ records, now }) {
  const [query, setQuery] = useState('');
  const { found, matchedName } = searchRecords(records, query);

  const list = useRef(null);
  function search(text) {
    setQuery(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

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
        renderItem={({ item }) => <DeckRow record={item} matchedName={matchedName(item.plant)} now={now} />}
        ListHeaderComponent={UnreadablePlants}
        ListEmptyComponent={<NothingListed isSearch={records.length > 0} />}
        onLayout={rereadPosition}
        keyExtractor={byPosition}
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
