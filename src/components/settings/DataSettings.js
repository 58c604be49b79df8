import { useState } from 'react';
import { forgetOutcome, startExport, useBackup } from '../../hooks/useBackup';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Section } from '../Section';
import { BackupStatus } from '../storage/BackupStatus';
import { EraseDialog } from '../storage/EraseDialog';
import { RestoreButton } from '../storage/RestoreButton';
import { Text } from '../Text';

export function DataSettings({ onErased }) {
  const isBusy = useBackup((state) => state.isBusy);
  const [isErasing, setErasing] = useState(false);
  const closeDialog = () => setErasing(false);
  return (
    <Section title={t('settings.data')}>
      <Text variant="small">{t('settings.exportHelp')}</Text>
      {/* Over its button, which may be the last thing on the screen. */}
      <BackupStatus job="export" />
      <Button icon="share-outline" label={t('export.title')} disabled={isBusy} onPress={startExport} />
      <Text variant="small">{t('settings.restoreHelp')}</Text>
      <BackupStatus job="restore" />
      <RestoreButton variant="outlined" />
      <Button
        variant="redOutlined"
        label={t('settings.erase')}
        disabled={isBusy}
        onPress={() => {
          forgetOutcome();
          setErasing(true);
        }}
      />
      {isErasing && (
        <EraseDialog
          onCancel={closeDialog}
          onErased={() => {
            closeDialog();
            onErased();
          }}
        />
      )}
    </Section>
  );
}
