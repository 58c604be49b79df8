import { Linking, View } from 'react-native';
import { Button } from '../components/Button';
import { ConfirmedAction } from '../components/ConfirmedAction';
import { ErrorNotice, Notice } from '../components/Notice';
import { AnswerHistory } from '../components/plant/AnswerHistory';
import { CardStatus } from '../components/plant/CardStatus';
import { PlantFacts } from '../components/plant/PlantFacts';
import { PlantPicture } from '../components/plant/PlantPicture';
import { Header, Screen, ScrollBody } from '../components/Screen';
import { Text } from '../components/Text';
import { findRecord } from '../domain/deck';
import { isUnsorted } from '../domain/ladder';
import { useDeck } from '../hooks/useDeck';
import { useTask } from '../hooks/useTask';
import { t } from '../i18n';
import { sourcePageUrl } from '../services/species/sourcePage';
import { actions } from '../store';
import { styles } from '../styles/PlantDetailScreen.style';

function Source({ sourceId }) {
  const { run, error } = useTask('linkFailed');
  const url = sourcePageUrl(sourceId);
  if (!url) return <Text variant="small">{t(sourceId ? 'detail.fromReference' : 'detail.byHand')}</Text>;
  return (
    <>
      <Button
        role="link"
        variant="bare"
        icon="open-outline"
        label={t('detail.source')}
        onPress={() => run(() => Linking.openURL(url))}
        style={styles.link}
      />
      <ErrorNotice error={error} />
    </>
  );
}

export function PlantDetailScreen({
  navigation,
  route: {
    params: { plantId },
  },
}) {
  const { deck, now } = useDeck();
  const record = findRecord(deck, plantId);

  if (!record) {
    return (
      <Screen>
        <Header title={t('detail.title')} />
        <ScrollBody>
          <Notice text={t('errors.plantGone')} />
        </ScrollBody>
      </Screen>
    );
  }

  const { plant, card } = record;
  return (
    <Screen>
      <Header title={t('detail.title')}>
        <Button
          icon="create-outline"
          label={t('detail.edit')}
          onPress={() => navigation.navigate('PlantEditor', { plantId })}
        />
      </Header>
      <ScrollBody>
        <View style={styles.picture}>
          <PlantPicture plantId={plantId} imageUri={plant.imageUri} />
        </View>
        <PlantFacts plant={plant}>
          <CardStatus card={card} now={now} />
        </PlantFacts>
        <Source sourceId={plant.sourceId} />
        <AnswerHistory record={record} />
        <ConfirmedAction
          action="reset"
          variant="outlined"
          name={plant.displayName}
          disabled={isUnsorted(card)}
          perform={() => actions.resetProgress(plantId)}
        />
        <ConfirmedAction
          action="delete"
          variant="redOutlined"
          name={plant.displayName}
          perform={() =>
            actions.deletePlant(plantId).then(() => navigation.isFocused() && navigation.goBack())
          }
        />
      </ScrollBody>
    </Screen>
  );
}
