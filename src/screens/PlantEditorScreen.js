import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { PictureChooser } from '../components/editor/PictureChooser';
import { Field } from '../components/Field';
import { ErrorNotice, Notice } from '../components/Notice';
import { Header, Screen, ScrollBody } from '../components/Screen';
import { MAX_ALT_NAMES } from '../config/limits';
import { MAX_INPUT_UNITS } from '../domain/plantForm';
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

/** Takes usePlantForm's params, and `focus`, the name of a field to open on. */
export function PlantEditorScreen({ navigation, route: { params = {} } }) {
  const form = usePlantForm(params);
  const { original, values, errors, saving, duplicate, isSaved, refusals } = form;
  const leaveGuard = useLeaveGuard(form.hasChanges);
  const body = useRef(null);
  const inputs = useRef({});
  const askedFieldTop = useRef(0);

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

  // The field's place, its focus and the keyboard come in any order, so each of them scrolls.
  function showAskedField() {
    if (!inputs.current[params.focus]?.isFocused()) return;
    body.current.scrollTo({ y: askedFieldTop.current, animated: false });
  }

  function placeAskedField({ nativeEvent }) {
    askedFieldTop.current = nativeEvent.layout.y;
    showAskedField();
  }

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
      <ScrollBody ref={body} onLayout={showAskedField}>
        {params.recovered && <Notice text={t('editor.recovered')} />}
        <PictureChooser
          draft={form.pictureDraft}
          original={original}
          refusal={errors.picture}
          onPick={form.pick}
          onFindPhotos={original && form.findPhotos}
        />
        {Object.entries(FIELDS).map(([field, props]) => (
          <View key={field} onLayout={field === params.focus ? placeAskedField : undefined}>
            <Field
              ref={(input) => {
                inputs.current[field] = input;
              }}
              label={t(`editor.${field}`)}
              help={t(`editor.help.${field}`, { maxNames: MAX_ALT_NAMES })}
              error={messageOf(errors[field])}
              value={values[field]}
              onChangeText={(text) => form.setValue(field, text)}
              // One over the limit: a huge paste is never laid out, and the form still sees it and refuses it.
              maxLength={MAX_INPUT_UNITS + 1}
              readOnly={saving.isBusy}
              autoFocus={field === params.focus}
              onFocus={showAskedField}
              {...props}
            />
          </View>
        ))}
      </ScrollBody>
      {duplicate && (
        <Dialog
          title={t('editor.duplicateTitle')}
          message={t(`editor.${duplicate.reason}`, { name: duplicate.plant.displayName })}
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
