import { useEffect, useRef } from 'react';
import { t } from '../../i18n';
import { Field } from '../Field';

/** Where the learner may type the name. It is empty for each `turn`, and puts the keyboard away on Reveal. */
export function NameField({ turn, isRevealed, controls }) {
  const input = useRef(null);
  useEffect(() => {
    if (isRevealed) input.current.blur();
    else input.current.clear();
  }, [turn, isRevealed]);
  return (
    <Field
      ref={input}
      hideLabel
      label={t('review.typeName')}
      placeholder={t('review.optional')}
      onChangeText={controls.type}
      onSubmitEditing={controls.reveal}
      autoCapitalize="none"
      enterKeyHint="done"
    />
  );
}
