import { useEffect } from 'react';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { PictureChooser } from '../components/editor/PictureChooser';
import { PlantFields } from '../components/editor/PlantFields';
import { ErrorNotice, Notice } from '../components/Notice';
import { Header, Screen } from '../components/Screen';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePlantForm } from '../hooks/usePlantForm';
import { t } from '../i18n';
import { styles } from '../styles/PlantEditorScreen.style';

/** Takes usePlantForm's params, and `focus`, the name of a field to open on. */
export function PlantEditorScreen({ navigation, route: { params = {} } }) {
  const form = usePlantForm(params);
  const { original, errors, saving, duplicate, isSaved } = form;
  const leaveGuard = useLeaveGuard(form.hasChanges);

  // In an effect, so that the leave guard has let go by then.
  useEffect(() => {
    if (!isSaved) return;
    const stack = navigation.getState();
    if (original) navigation.goBack();
    // With the stack's key kept, the browser's history is cut back too.
    else navigation.reset({ ...stack, index: 1, routes: [stack.routes[0], { name: 'Deck' }] });
  }, [isSaved, original, navigation]);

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
      <PlantFields form={form} focus={params.focus}>
        {params.recovered && <Notice text={t('editor.recovered')} />}
        <PictureChooser
          draft={form.pictureDraft}
          original={original}
          refusal={errors.picture}
          onPick={form.pick}
          onFindPhotos={original && form.findPhotos}
        />
      </PlantFields>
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
