import { JustSorted } from '../components/sitting/JustSorted';
import { Sitting } from '../components/sitting/Sitting';
import { SortSummary } from '../components/sitting/SortSummary';
import { SORT_QUEUE } from '../domain/queue';
import { useSitting } from '../hooks/useSitting';
import { t } from '../i18n';

export function SortScreen() {
  const [sitting, controls] = useSitting(SORT_QUEUE);
  return (
    <Sitting
      title={t('sort.title')}
      sitting={sitting}
      controls={controls}
      answersAtOnce
      underQuestion={<JustSorted sitting={sitting} />}
      summary={!sitting.shown && <SortSummary sitting={sitting} controls={controls} />}
    />
  );
}
