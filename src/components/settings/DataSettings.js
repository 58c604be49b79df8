import { useState } from 'react';
import { foldText } from '../../domain/names/fold';
import { useExport } from '../../hooks/useExport';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { actions } from '../../store';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { ErrorNotice, Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Section } from '../Section';
import { Text } from '../Text';

function ExportOutcome({ plants, missingPictures, unreadable }) {
  const gaps = [
    missingPictures > 0 && t('settings.exportMissing', { count: missingPictures }),
    unreadable > 0 && t('settings.exportUnreadable', { count: unreadable }),
  ].filter(Boolean);
  const text = [t('settings.exported', { count: plants }), ...gaps].join(' ');
  return <Notice tone={gaps.length > 0 ? 'info' : 'done'} text={text} />;
}

function EraseDialog({ onErased, onCancel }) {
  const [typed, setTyped] = useState('');
  const { run, error } = useTask();
  const word = t('settings.eraseWord');
  const confirm = {
    variant: 'red',
    label: t('settings.eraseConfirm'),
    disabled: foldText(typed) !== foldText(word),
    onPress: () => run(() => actions.eraseAll().then(onErased)),
  };
  return (
    <Dialog
      title={t('settings.eraseTitle')}
      message={t('settings.eraseBody')}
      confirm={confirm}
      onCancel={onCancel}
    >
      <Field
        label={t('settings.eraseField', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}

export function DataSettings({ onErased }) {
  const { start, isBusy, percent, outcome, error } = useExport();
  const [isErasing, setErasing] = useState(false);
  const closeDialog = () => setErasing(false);
  return (
    <Section title={t('settings.data')}>
      <Text variant="small">{t('settings.exportHelp')}</Text>
      <Button icon="share-outline" label={t('settings.export')} disabled={isBusy} onPress={start} />
      {isBusy && (
        <>
          <ProgressBar label={t('settings.export')} value={percent} max={100} />
          <Text variant="small">{t('settings.exporting', { percent })}</Text>
        </>
      )}
      {outcome && <ExportOutcome {...outcome} />}
      <ErrorNotice error={error} />
      <Button
        variant="redOutlined"
        label={t('settings.erase')}
        disabled={isBusy}
        onPress={() => setErasing(true)}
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
