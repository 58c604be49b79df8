import { useStore } from 'zustand';
import { t } from '../../i18n';
import { actions, store } from '../../store';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { BackupStatus } from './BackupStatus';

function recoveredText({ plants, settings }) {
  if (plants === 0) return t('storage.recoveredSettings');
  return t(settings ? 'storage.recoveredBoth' : 'storage.recoveredPlants', { count: plants });
}

export function StorageNotices() {
  const recovered = useStore(store, (state) => state.recovered);
  const unreadable = useStore(store, (state) => state.unreadableIds.length);
  return (
    <>
      {recovered && (
        <Notice tone="done" text={recoveredText(recovered)}>
          <Button variant="outlined" label={t('common.close')} onPress={actions.dismissRecovered} />
        </Notice>
      )}
      {unreadable > 0 && <Notice text={t('storage.unreadable', { count: unreadable })} />}
      <BackupStatus job="export" />
      <BackupStatus job="restore" />
    </>
  );
}
