import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { MAX_ALT_NAMES } from '../../config/limits';
import { INPUT_CUT_OFF } from '../../domain/plantForm';
import { messageOf, t } from '../../i18n';
import { Field } from '../Field';
import { ScrollBody } from '../Screen';

const FIELDS = {
  displayName: {},
  altNames: {},
  scientificName: {},
  note: { multiline: true, autoCorrect: true },
};

/**
 * The form's text fields, which scroll under `children`. They open on the field that `focus` asks for,
 * and go to the first error when Save is refused.
 */
export function PlantFields({ form: { values, setValue, errors, refusals, saving }, focus, children }) {
  const body = useRef(null);
  const inputs = useRef({});
  const askedFieldTop = useRef(0);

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
    if (!inputs.current[focus]?.isFocused()) return;
    body.current.scrollTo({ y: askedFieldTop.current, animated: false });
  }

  function placeAskedField({ nativeEvent }) {
    askedFieldTop.current = nativeEvent.layout.y;
    showAskedField();
  }

  return (
    <ScrollBody ref={body} onLayout={showAskedField}>
      {children}
      {Object.entries(FIELDS).map(([field, props]) => (
        <View key={field} onLayout={field === focus ? placeAskedField : undefined}>
          <Field
            ref={(input) => {
              inputs.current[field] = input;
            }}
            label={t(`editor.${field}`)}
            help={t(`editor.help.${field}`, { maxNames: MAX_ALT_NAMES })}
            error={messageOf(errors[field])}
            value={values[field]}
            onChangeText={(text) => setValue(field, text)}
            maxLength={INPUT_CUT_OFF}
            readOnly={saving.isBusy}
            autoFocus={field === focus}
            onFocus={showAskedField}
            {...props}
          />
        </View>
      ))}
    </ScrollBody>
  );
}
