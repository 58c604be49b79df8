import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { centred, colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Leaf, Picture, StoredPicture } from '../Picture';
import { Text } from '../Text';
import { PictureNotices } from './PictureNotices';
import { ReferencePhotos } from './ReferencePhotos';

function Prompt({ icon, text }) {
  return (
    <View style={styles.prompt}>
      {icon}
      <Text style={styles.words}>{text}</Text>
    </View>
  );
}

function Preview({ draft: { picture, coming }, original }) {
  const empty = <Prompt icon={<Leaf size={48} />} text={t('editor.noPicture')} />;
  const shown = { fit: 'contain', label: t('picture.ofPlant') };
  if (coming) {
    return (
      <Prompt icon={<ActivityIndicator aria-hidden color={colors.violet} />} text={t('editor.preparing')} />
    );
  }
  if (picture) return <Picture uri={picture.uri} {...shown} />;
  return original ? <StoredPicture imageUri={original.imageUri} whenMissing={empty} {...shown} /> : empty;
}

/** `refusal` is Save's error about the picture. With `onFindPhotos`, reference photos wait to be asked for. */
export function PictureChooser({ draft, original, refusal, onPick, onFindPhotos }) {
  const { picture, coming, offer } = draft;
  const credit = picture ? picture.credit : original?.imageCredit;
  return (
    <View style={styles.chooser}>
      <View style={styles.frame}>
        <Preview draft={draft} original={original} />
      </View>
      {credit && !coming && <Text variant="small">{t('picture.credit', { credit })}</Text>}
      {!coming && <ErrorNotice error={refusal} />}
      <PictureNotices draft={draft} />
      {offer.photos.length > 0 && (
        <ReferencePhotos
          // Made anew by Retry, so that thumbnails which failed are tried again too.
          key={draft.retries}
          photos={offer.photos}
          foundAs={offer.foundAs}
          chosenUrl={(coming ?? picture)?.imageUrl}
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
      {onFindPhotos && (
        <Button
          variant="outlined"
          label={t('editor.findPhotos')}
          hint={t('editor.findPhotosHint')}
          onPress={onFindPhotos}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.m },
  frame: {
    ...centred,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.violetTint,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  source: { flexGrow: 1, flexShrink: 1 },
  prompt: { ...centred, gap: space.s, padding: space.l },
  words: { textAlign: 'center' },
});
