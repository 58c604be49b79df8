import { startRestore, useBackup } from '../../hooks/useBackup';
import { t } from '../../i18n';
import { Button } from '../Button';

export function RestoreButton({ variant }) {
  const isBusy = useBackup((state) => state.isBusy);
  return (
    <Button
      variant={variant}
      icon="download-outline"
      label={t('restore.title')}
      disabled={isBusy}
      onPress={startRestore}
    />
  );
}
