import { Field } from '../components/Field';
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
      underQuestion={
        <Field
          key={sitting.turn}
          hideLabel
          label={t('review.typeName')}
          placeholder={t('review.optional')}
          onChangeText={controls.type}
          onSubmitEditing={controls.reveal}
          autoCapitalize="none"
          enterKeyHint="done"
        />
      }
      summary={!sitting.shown && <ReviewSummary sitting={sitting} controls={controls} />}
    />
  );
}
