import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../components/Button';
import { SpeciesRow } from '../components/editor/SpeciesRow';
import { Field } from '../components/Field';
import { ErrorNotice, Notice } from '../components/Notice';
import { Header, Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { MIN_QUERY_LENGTH } from '../config/species';
import { sameSpeciesFinder } from '../domain/duplicates';
import { useDeck } from '../hooks/useDeck';
import { useSpeciesSearch } from '../hooks/useSpeciesSearch';
import { t } from '../i18n';
import { store } from '../store';
import { checkRoom } from '../store/actions/plantActions';
import { styles } from '../styles/ListScreen.style';

function statusText(status, results) {
  if (status === 'idle') return t('search.hint', { min: MIN_QUERY_LENGTH });
  if (status === 'searching') return t('search.searching');
  return results.length > 0 ? t('search.found', { count: results.length }) : undefined;
}

function SpeciesSearch({ onChoose }) {
  const [query, setQuery] = useState('');
  const { status, results, retry } = useSpeciesSearch(query);
  const { deck } = useDeck();
  const findInDeck = sameSpeciesFinder(deck);

  const renderSpecies = ({ item: species }) => (
    <SpeciesRow species={species} isInDeck={findInDeck(species) !== null} onPress={() => onChoose(species)} />
  );

  return (
    <>
      <View style={styles.search}>
        <Field
          label={t('search.field')}
          placeholder={t('search.placeholder')}
          help={statusText(status, results)}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </View>
      <FlatList
        data={results}
        keyExtractor={(species) => species.sourceId}
        renderItem={renderSpecies}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <View>
            {status === 'found' && <Text style={styles.empty}>{t('search.noMatches')}</Text>}
            {status === 'failed' && (
              <Notice text={t('search.unavailable')} style={styles.inset}>
                <Button variant="bare" label={t('common.retry')} onPress={retry} />
              </Notice>
            )}
          </View>
        }
      />
      <Button
        variant="outlined"
        icon="create-outline"
        label={t('search.addManually')}
        onPress={() => onChoose()}
        style={styles.inset}
      />
    </>
  );
}

export function AddPlantScreen({ navigation }) {
  const [refusal] = useState(() => checkRoom(store.getState()));
  return (
    <Screen>
      <Header title={t('common.addPlant')} />
      {refusal ? (
        <ErrorNotice error={refusal} style={styles.inset} />
      ) : (
        <SpeciesSearch onChoose={(species) => navigation.navigate('PlantEditor', { species })} />
      )}
    </Screen>
  );
}
