import { useState } from 'react';
import { foldText } from '../../domain/names/fold';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { actions } from '../../store';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { ErrorNotice, Notice } from '../Notice';

export function EraseDialog({ onErased, onCancel }) {
  const [typed, setTyped] = useState('');
  const { run, isBusy, error } = useTask();
  const word = t('settings.eraseWord');
  const confirm = {
    variant: 'red',
    label: t('settings.eraseConfirm'),
    disabled: isBusy || foldText(typed) !== foldText(word),
    onPress: () => run(() => actions.eraseAll().then(onErased)),
  };
  return (
    <Dialog
      title={t('settings.eraseTitle')}
      message={t('settings.eraseBody')}
      confirm={confirm}
      // An erase cannot be called off, so closing the dialog would mislead.
      onCancel={() => !isBusy && onCancel()}
    >
      <Field
        label={t('settings.eraseField', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
      />
      {isBusy && <Notice text={t('settings.erasing')} />}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
