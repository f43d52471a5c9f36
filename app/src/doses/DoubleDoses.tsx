import { answerEvent, doubledDoses, type Dose } from '@hct/domain/doses';
import type { ReactElement } from 'react';
import { Button, Card, Notice, Text } from '../components';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/format';
import { chartNow, logEvent, type Chart } from './chart';
import { reportText } from './words';

const Question = ({ chart, dose }: { chart: Chart; dose: Dose }): ReactElement => {
  const answer = (separate: boolean): Promise<void> =>
    logEvent(chart, answerEvent(dose, separate, chartNow(chart).now));
  const name = `${dose.medicine.name} (${formatDateTime(chart.zone, dose.scheduledAt, chart.now)})`;
  return (
    <Card tone="danger" role="alert" testID="double-dose">
      <Text variant="heading">{t('doses.double.title')}</Text>
      <Text>{t('doses.double.message', { name })}</Text>
      {dose.reports.map((report) => (
        <Text key={report.id} color="secondary">
          {reportText(chart, report)}
        </Text>
      ))}
      {chart.canLog && (
        <>
          <Button tone="secondary" label={t('doses.double.one')} onPress={() => answer(false)} />
          <Button tone="secondary" label={t('doses.double.two')} onPress={() => answer(true)} />
        </>
      )}
    </Card>
  );
};

/** Asks about each dose that was logged twice, and says what to do about each that was taken twice. */
export const DoubleDoses = ({ chart }: { chart: Chart }): ReactElement => (
  <>
    {doubledDoses(chart.medicines, chart.now).map((dose) =>
      dose.doubling === 'unanswered' ? (
        <Question key={dose.key} chart={chart} dose={dose} />
      ) : (
        <Notice
          key={dose.key}
          tone="danger"
          title={t('doses.double.adviceTitle', { name: dose.medicine.name })}
          message={t('doses.double.advice')}
        />
      ),
    )}
  </>
);
