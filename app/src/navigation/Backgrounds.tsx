import { useEffect, type ReactElement } from 'react';
import { AlertsBackground } from '../alerts/Background';
import { BriefingBackground } from '../briefing/Background';
import { cancelQuestions } from '../components/confirm';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { clearToasts } from '../components/toast';
import { ConsentBackground } from '../consent/Background';
import { DosesBackground } from '../doses/Background';
import { ImportsBackground } from '../imports/Background';
import { MealsBackground } from '../meals/Background';
import { WatchBackground } from '../watch/Background';

const BACKGROUNDS = [
  AlertsBackground,
  DosesBackground,
  ConsentBackground,
  MealsBackground,
  BriefingBackground,
  WatchBackground,
  ImportsBackground,
];

/** Nothing of one person's may be left for the next on a shared device. */
function clearTraces(): void {
  cancelQuestions();
  clearToasts();
}

export const Backgrounds = ({ accountId }: { accountId: string | undefined }): ReactElement[] | null => {
  useEffect(() => {
    if (!accountId) clearTraces();
  }, [accountId]);

  if (!accountId) return null;
  return BACKGROUNDS.map((Background, index) => (
    <ErrorBoundary key={`${accountId}:${index}`} size="unseen">
      <Background />
    </ErrorBoundary>
  ));
};
