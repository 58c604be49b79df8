import { memo } from 'react';
import { previewWait } from '../../domain/ladder';
import { t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

const VARIANTS = { dontKnow: 'red', know: 'green' };

export const AnswerButtons = memo(function AnswerButtons({ card, controls }) {
  return (
    <ButtonRow>
      {Object.entries(VARIANTS).map(([result, variant]) => (
        <Button
          key={result}
          variant={variant}
          label={t(`result.${result}`)}
          hint={t('sitting.nextIn', { wait: formatWait(previewWait(card, result)) })}
          guard={controls.guard}
          onPress={() => controls.answer(result)}
        />
      ))}
    </ButtonRow>
  );
});
