import { previewWait } from '../../domain/ladder';
import { t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

const VARIANTS = { dontKnow: 'red', know: 'green' };

export function AnswerButtons({ turn, card, onAnswer }) {
  return (
    <ButtonRow>
      {Object.entries(VARIANTS).map(([result, variant]) => (
        <Button
          key={result}
          variant={variant}
          label={t(`result.${result}`)}
          hint={t('sitting.nextIn', { wait: formatWait(previewWait(card, result)) })}
          subject={turn}
          onPress={() => onAnswer(result)}
        />
      ))}
    </ButtonRow>
  );
}
