import { answeredUnderWrongClock } from '../../domain/progress';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/time';
import { actions } from '../../store';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';

export function WrongClockNotice({ deck, now }) {
  const { run, isBusy, error } = useTask();
  const count = answeredUnderWrongClock(deck, now).length;
  if (count === 0) return null;
  return (
    <Notice text={t('home.wrongClock', { count, today: formatDate(now) })}>
      <Button
        variant="outlined"
        label={t('home.askNow')}
        disabled={isBusy}
        onPress={() => run(actions.askFarCardsNow)}
      />
      <ErrorNotice error={error} />
    </Notice>
  );
}
