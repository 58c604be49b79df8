import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { forgetOutcome, useBackup } from '../../hooks/useBackup';
import { t } from '../../i18n';
import { ErrorNotice, Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

// A job's main count is told even when it is 0. A gap is a count of what the job had to do without.
const COUNTS = {
  export: { main: 'plants', others: [], gaps: ['missingPictures', 'unreadable'] },
  restore: { main: 'added', others: ['present', 'filledPictures'], gaps: ['unusable', 'missingPictures'] },
};

function Outcome({ job, outcome }) {
  // Once it has been on screen, it is not shown again.
  useEffect(() => forgetOutcome, []);
  const { main, others, gaps } = COUNTS[job];
  const isCounted = (name) => outcome[name] > 0;
  const told = [main, ...[...others, ...gaps].filter(isCounted)];
  return (
    <>
      <ErrorNotice error={outcome.error} />
      {(!outcome.error || told.some(isCounted)) && (
        <Notice
          tone={outcome.error || gaps.some(isCounted) ? 'info' : 'done'}
          text={told.map((name) => t(`${job}.${name}`, { count: outcome[name] })).join(' ')}
        />
      )}
    </>
  );
}

/** The progress and then the outcome of `job`, 'export' or 'restore', while its screen is in front. */
export function BackupStatus({ job }) {
  const backup = useBackup((state) => (state.job === job ? state : null));
  const isFocused = useIsFocused();
  if (!backup || !isFocused) return null;
  const { percent, outcome } = backup;
  if (outcome) return <Outcome job={job} outcome={outcome} />;
  if (percent === null) return null;
  return (
    <>
      <ProgressBar label={t(`${job}.title`)} value={percent} max={100} />
      <Text variant="small">{t(`${job}.progress`, { percent })}</Text>
    </>
  );
}
