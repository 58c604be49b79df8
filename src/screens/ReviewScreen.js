import { NameField } from '../components/sitting/NameField';
import { ReviewSummary } from '../components/sitting/ReviewSummary';
import { Sitting } from '../components/sitting/Sitting';
import { REVIEW_QUEUE } from '../domain/queue';
import { useSitting } from '../hooks/useSitting';
import { t } from '../i18n';

export function ReviewScreen() {
  const [sitting, controls] = useSitting(REVIEW_QUEUE);
  return (
    <Sitting
      title={t('review.title')}
      sitting={sitting}
      controls={controls}
      underQuestion={<NameField turn={sitting.turn} isRevealed={sitting.isRevealed} controls={controls} />}
      summary={!sitting.shown && <ReviewSummary sitting={sitting} controls={controls} />}
    />
  );
}
