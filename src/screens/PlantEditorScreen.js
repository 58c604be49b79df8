import { useEffect, useEffectEvent, useRef } from 'react';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { PictureChooser } from '../components/editor/PictureChooser';
import { Field } from '../components/Field';
import { ErrorNotice, Notice } from '../components/Notice';
import { Header, Screen, ScrollBody } from '../components/Screen';
import { MAX_ALT_NAMES } from '../config/limits';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePlantForm } from '../hooks/usePlantForm';
import { messageOf, t } from '../i18n';
import { styles } from '../styles/PlantEditorScreen.style';

const FIELDS = {
  displayName: {},
  altNames: {},
  scientificName: {},
  note: { multiline: true, autoCorrect: true },
};

export function PlantEditorScreen({ navigation, route: { params = {} } }) {
  const form = usePlantForm(params);
  const { original, values, errors, saving, duplicate, isSaved, refusals } = form;
  const leaveGuard = useLeaveGuard(form.hasChanges);
  const body = useRef(null);
  const inputs = useRef({});

  // In an effect, so that the leave guard has let go by then.
  useEffect(() => {
    if (!isSaved) return;
    const stack = navigation.getState();
    if (original) navigation.goBack();
    // With the stack's key kept, the browser's history is cut back too.
    else navigation.reset({ ...stack, index: 1, routes: [stack.routes[0], { name: 'Deck' }] });
  }, [isSaved, original, navigation]);

  const showFirstError = useEffectEvent(() => {
    const input = inputs.current[Object.keys(errors)[0]];
    if (input) input.focus();
    else body.current.scrollTo({ y: 0 });
  });
  useEffect(() => {
    if (refusals > 0) showFirstError();
  }, [refusals]);

  return (
    <Screen isForm>
      <Header title={t(original ? 'editor.editTitle' : 'editor.newTitle')}>
        <Button
          label={t('editor.save')}
          disabled={saving.isBusy || isSaved}
          onPress={() => form.save({ allowDuplicate: false })}
          style={styles.save}
        />
      </Header>
      <ErrorNotice error={saving.error} style={styles.error} />
      <ScrollBody ref={body}>
        {params.recovered && <Notice text={t('editor.recovered')} />}
        <PictureChooser
          draft={form.pictureDraft}
          original={original}
          error={errors.picture}
          onPick={form.pick}
        />
        {Object.entries(FIELDS).map(([field, props]) => (
          <Field
            key={field}
            ref={(input) => {
              inputs.current[field] = input;
            }}
            label={t(`editor.${field}`)}
            help={t(`editor.help.${field}`, { maxNames: MAX_ALT_NAMES })}
            error={messageOf(errors[field])}
            value={values[field]}
            onChangeText={(text) => form.setValue(field, text)}
            readOnly={saving.isBusy}
            {...props}
          />
        ))}
      </ScrollBody>
      {duplicate && (
        <Dialog
          title={t('editor.duplicateTitle')}
          message={t('editor.duplicate', { name: duplicate.displayName })}
          confirm={{ label: t('editor.saveAnyway'), onPress: () => form.save({ allowDuplicate: true }) }}
          onCancel={form.cancelDuplicate}
        />
      )}
      {leaveGuard.isAsking && (
        <Dialog
          title={t('editor.leaveTitle')}
          message={t('editor.leave')}
          confirm={{ variant: 'red', label: t('editor.discard'), onPress: leaveGuard.leave }}
          cancelLabel={t('editor.keepEditing')}
          onCancel={leaveGuard.stay}
        />
      )}
    </Screen>
  );
}
