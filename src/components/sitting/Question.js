import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Field } from '../Field';

export const Question = memo(function Question({ turn, asksRecall, controls }) {
  return (
    <>
      {asksRecall && (
        <Field
          key={turn}
          hideLabel
          label={t('review.typeName')}
          placeholder={t('review.optional')}
          onChangeText={controls.type}
          onSubmitEditing={controls.reveal}
          autoCapitalize="none"
          enterKeyHint="done"
        />
      )}
      <Button
        variant={asksRecall ? 'filled' : 'outlined'}
        label={t('sitting.reveal')}
        guard={controls.guard}
        onPress={controls.reveal}
        style={styles.reveal}
      />
    </>
  );
});

const styles = StyleSheet.create({ reveal: { minHeight: 56 } });
