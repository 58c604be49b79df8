import { useDeferredValue } from 'react';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { ComingUp } from './ComingUp';
import { Forecast } from './Forecast';
import { MostMissed } from './MostMissed';

/** What is under Home's buttons. It is the slowest part and the least urgent, so it is drawn after them. */
export function Outlook({ seen }) {
  const hasPainted = useAfterFirstPaint();
  const { deck, now } = useDeferredValue(seen);
  if (!hasPainted || deck.schedule.length === 0) return null;
  return (
    <>
      <ComingUp deck={deck} now={now} />
      <MostMissed deck={deck} />
      <Forecast deck={deck} now={now} />
    </>
  );
}
