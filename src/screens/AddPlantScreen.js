import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { ListRow } from '../components/ListRow';
import { ErrorNotice, Notice } from '../components/Notice';
import { Leaf, Picture } from '../components/Picture';
import { Header, Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { MIN_QUERY_LENGTH } from '../config/species';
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

  const renderSpecies = ({ item: species }) => (
    <ListRow
      thumbnail={species.thumbnailUrl ? <Picture uri={species.thumbnailUrl} /> : <Leaf />}
      name={species.name}
      onPress={() => onChoose(species)}
    >
      <Text variant="latin">{species.scientificName}</Text>
    </ListRow>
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
