import { useState } from 'react';
import { useTask } from '../hooks/useTask';
import { t } from '../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';

// The failure is kept here, so that it goes when the question closes.
function Question({ action, name, perform, onClose }) {
  const { run, error } = useTask();
  return (
    <Dialog
      title={t(`detail.${action}Title`)}
      message={t(`detail.${action}Body`, { name })}
      confirm={{
        variant: 'red',
        label: t(`detail.${action}Confirm`),
        onPress: () => run(() => perform().then(onClose)),
      }}
      onCancel={onClose}
    >
      <ErrorNotice error={error} />
    </Dialog>
  );
}

/** A button for `action`, such as 'delete', that asks first, and keeps its question open if `perform` fails. */
export function ConfirmedAction({ action, name, perform, ...buttonProps }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={t(`detail.${action}`)} onPress={() => setAsking(true)} {...buttonProps} />
      {isAsking && (
        <Question action={action} name={name} perform={perform} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
