import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { centred, colors, space } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Leaf, Picture, StoredPicture } from '../Picture';
import { PictureFrame } from '../plant/PlantPicture';
import { Text } from '../Text';
import { ReferencePhotos } from './ReferencePhotos';

function Prompt({ icon, text }) {
  return (
    <View style={styles.prompt}>
      {icon}
      <Text style={styles.words}>{text}</Text>
    </View>
  );
}

function Preview({ draft: { picture, isBusy }, original }) {
  const empty = <Prompt icon={<Leaf size={48} />} text={t('editor.noPicture')} />;
  const shown = { fit: 'contain', label: t('picture.ofPlant') };
  if (isBusy) {
    return (
      <Prompt icon={<ActivityIndicator aria-hidden color={colors.violet} />} text={t('editor.preparing')} />
    );
  }
  if (picture) return <Picture uri={picture.uri} {...shown} />;
  return original ? <StoredPicture imageUri={original.imageUri} whenMissing={empty} {...shown} /> : empty;
}

export function PictureChooser({ draft, original, error, onPick }) {
  const credit = draft.picture ? draft.picture.credit : original?.imageCredit;
  return (
    <View style={styles.chooser}>
      <PictureFrame style={styles.frame}>
        <Preview draft={draft} original={original} />
      </PictureFrame>
      {credit && !draft.isBusy && <Text variant="small">{t('picture.credit', { credit })}</Text>}
      {!draft.isBusy && <ErrorNotice error={draft.error ?? error} />}
      {draft.offer && (
        <ReferencePhotos
          offer={draft.offer}
          chosenUrl={draft.picture?.imageUrl}
          onChoose={draft.chooseReferencePhoto}
        />
      )}
      <View style={styles.sources}>
        {['camera', 'gallery'].map((source) => (
          <Button
            key={source}
            variant="outlined"
            label={t(`editor.${source}`)}
            onPress={() => onPick(source)}
            style={styles.source}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.m },
  frame: { minHeight: 200 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  source: { flexGrow: 1, flexShrink: 1 },
  prompt: { ...centred, gap: space.s, padding: space.l },
  words: { textAlign: 'center' },
});
