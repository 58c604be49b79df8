import { messageOf, t } from '../../i18n';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';
import { Text } from '../Text';

function RetryNotice({ onRetry, ...props }) {
  return (
    <Notice {...props}>
      <Button variant="outlined" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

function OfferNotice({ offer: { status, photos }, onRetry }) {
  if (status === 'failed') return <RetryNotice text={t('editor.photosUnavailable')} onRetry={onRetry} />;
  if (status === 'unasked' || photos.length > 0) return null;
  if (status === 'looking') return <Text variant="small">{t('editor.lookingForPhotos')}</Text>;
  return <Notice text={t(status === 'found' ? 'editor.noReferencePhotos' : 'editor.speciesNotFound')} />;
}

/** What went wrong with the picture, and how the search for reference photos stands. */
export function PictureNotices({ draft: { error, offer, retry } }) {
  // One Retry serves the photo and the list, which mostly fail together.
  if (error?.code === 'downloadFailed')
    return <RetryNotice tone="error" text={messageOf(error)} onRetry={retry} />;
  return (
    <>
      <ErrorNotice error={error} />
      <OfferNotice offer={offer} onRetry={retry} />
    </>
  );
}
