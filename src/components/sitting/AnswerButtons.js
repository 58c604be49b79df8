import { previewWait } from '../../domain/ladder';
import { t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

function AnswerButton({ result, wait, onAnswer, ...props }) {
  const label = t(`result.${result}`);
  const hint = t('sitting.nextIn', { wait: formatWait(wait) });
  return <Button label={label} hint={hint} onPress={() => onAnswer(result)} {...props} />;
}

export function AnswerButtons({ turn, card, onAnswer }) {
  const answer = (result) => ({ result, wait: previewWait(card, result), subject: turn, onAnswer });
  return (
    <ButtonRow>
      <AnswerButton variant="red" {...answer('dontKnow')} />
      <AnswerButton variant="green" {...answer('know')} />
    </ButtonRow>
  );
}
