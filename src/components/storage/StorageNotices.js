import { useStore } from 'zustand';
import { t } from '../../i18n';
import { store } from '../../store';
import { Notice } from '../Notice';

export function StorageNotices() {
  const unreadable = useStore(store, (state) => state.unreadableIds.length);
  return unreadable > 0 && <Notice text={t('storage.unreadable', { count: unreadable })} />;
}
