import { Screen } from '../components/Screen';
import { Sitting } from '../components/sitting/Sitting';
import { SittingEnd } from '../components/sitting/SittingEnd';
import { SORT_QUEUE } from '../domain/queue';
import { t } from '../i18n';

function SortSummary(props) {
  return <SittingEnd {...props} heading={t('sort.finished')} missLabel={t('sort.unknown')} />;
}

export function SortScreen() {
  return (
    <Screen>
      <Sitting title={t('sort.title')} queue={SORT_QUEUE} asksRecall={false} Summary={SortSummary} />
    </Screen>
  );
}
