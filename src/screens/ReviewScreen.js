import { Screen } from '../components/Screen';
import { ReviewSummary } from '../components/sitting/ReviewSummary';
import { Sitting } from '../components/sitting/Sitting';
import { REVIEW_QUEUE } from '../domain/queue';
import { t } from '../i18n';

export function ReviewScreen() {
  return (
    <Screen>
      <Sitting title={t('review.title')} queue={REVIEW_QUEUE} asksRecall Summary={ReviewSummary} />
    </Screen>
  );
}
