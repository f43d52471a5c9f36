import { cautionsFor, mayTakeLate, mayUndo, skippedEvent, undoEvent, type Dose } from '@hct/domain/doses';
import { DAY } from '@hct/domain/time';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Row, Sheet, Text } from '../components';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { chartNow, logEvent, type Chart } from './chart';
import { logSecondDose, markTaken } from './logging';
import { TakenAtForm } from './TakenAtForm';
import { reportText, servingText } from './words';

type Props = { chart: Chart; dose: Dose; onClose: () => void };

const Reports = ({ chart, dose }: Omit<Props, 'onClose'>): ReactElement => {
  const isMine = (event: Parameters<typeof mayUndo>[1]): boolean => chart.canLog && mayUndo(chart.readerId, event);
  const undo = (events: { id: string }[]): Promise<void> =>
    logEvent(chart, undoEvent(dose, events, chartNow(chart).now));
  const answers = dose.answers.filter(isMine);
  return (
    <>
      {dose.reports.map((report) => {
        const what = reportText(chart, report);
        const label = t('doses.sheet.undoNamed', { what });
        const button = (
          <Button tone="secondary" label={t('common.undo')} aria-label={label} onPress={() => undo([report])} />
        );
        return <Row key={report.id} title={what} trailing={isMine(report) && button} />;
      })}
      {answers.length > 0 && (
        <Button tone="secondary" label={t('doses.sheet.changeAnswer')} onPress={() => undo(answers)} />
      )}
    </>
  );
};

const Choices = ({ chart, dose, onClose }: Props): ReactElement | null => {
  const [isEarlier, setEarlier] = useState(false);
  const { now, zone } = chart;
  // The sheet goes first, since a warning may have to open in its place.
  const closeThen = (action: () => Promise<void>): Promise<void> => {
    onClose();
    return action();
  };

  if (dose.slot === null || now < dose.opensAt) return null;
  if (dose.status === 'taken') {
    const logSecond = (): Promise<void> => closeThen(() => logSecondDose(chart, dose, chartNow(chart).now));
    return now - dose.scheduledAt < DAY ? (
      <Button tone="plain" label={t('doses.sheet.second')} onPress={logSecond} />
    ) : null;
  }
  if (isEarlier)
    return (
      <TakenAtForm
        chart={chart}
        suggested={Math.min(dose.scheduledAt, now)}
        earliest={dose.scheduledAt - DAY}
        onSave={(at) => closeThen(() => markTaken(chart, [dose], at))}
      />
    );

  const isDue = dose.status === 'due';
  const mayTakeNow = isDue || mayTakeLate(dose, now);
  const { nextAt } = mayTakeNow ? cautionsFor(dose, now) : {};
  const take = (): Promise<void> => closeThen(() => markTaken(chart, [dose]));
  const skip = (): Promise<void> => closeThen(() => logEvent(chart, skippedEvent(dose, chartNow(chart).now)));
  return (
    <>
      {dose.status === 'missed' && (
        <Text bold>{t(mayTakeNow ? 'doses.sheet.question' : 'doses.sheet.onlyEarlier')}</Text>
      )}
      {nextAt !== undefined && (
        <Notice tone="middling" message={t('doses.sheet.nextClose', { when: formatDateTime(zone, nextAt, now) })} />
      )}
      {isDue && <Button label={t('doses.take')} onPress={take} />}
      <Button tone="secondary" label={t('doses.sheet.earlier')} onPress={() => setEarlier(true)} />
      {!isDue && mayTakeNow && <Button tone="secondary" label={t('doses.sheet.now')} onPress={take} />}
      {dose.status !== 'skipped' && <Button tone="secondary" label={t('doses.sheet.skip')} onPress={skip} />}
    </>
  );
};

/** One dose: who logged what, and everything that can be done about it. */
export const DoseSheet = ({ chart, dose, onClose }: Props): ReactElement => {
  const { medicine } = dose;
  const openMedicine = (): void => {
    onClose();
    navigate('MedicineDetail', { id: medicine.id, ownerId: chart.ownerId });
  };
  return (
    <Sheet visible title={chart.isOwn ? medicine.name : `${medicine.name} · ${chart.name}`} onClose={onClose}>
      <Text color="secondary">
        {[
          servingText(medicine.unit, dose),
          dose.instructions,
          dose.slot && t('doses.sheet.planned', { when: formatDateTime(chart.zone, dose.scheduledAt, chart.now) }),
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
      <Reports chart={chart} dose={dose} />
      {chart.canLog && <Choices chart={chart} dose={dose} onClose={onClose} />}
      <Button tone="plain" label={t('doses.sheet.details')} onPress={openMedicine} />
    </Sheet>
  );
};
