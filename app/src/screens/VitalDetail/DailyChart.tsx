import type { Day } from '@hct/domain/samples';
import type { LocalDate } from '@hct/domain/time';
import { keyBy, max, mean, min } from 'lodash-es';
import type { ReactElement } from 'react';
import { formatReading, inChosenUnit, MEASURES, type Charted, type Units } from '../../briefing/measures';
import { BarChart, EmptyState, LineChart, Row, RowGroup, Text, type ChartSeries } from '../../components';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

/** A day's figure. A blood pressure is two numbers that belong together, so the day's last stands for it. */
function figureOf(day: Day | undefined, type: Charted): number | undefined {
  if (type === 'steps') return day?.steps?.count;
  if (type === 'sleepStage') return day?.sleep?.night?.asleepMin;
  return type === 'bp' ? day?.vitals?.bp?.latest.value : day?.vitals?.[type]?.mean;
}

type Props = { type: Charted; days: Day[]; dates: LocalDate[]; units: Units };

export const DailyChart = ({ type, days, dates, units }: Props): ReactElement => {
  const byDate = keyBy(days, 'date');
  const figures = dates.map((date) => figureOf(byDate[date], type));
  const known = figures.filter((figure) => figure !== undefined);
  const { icon, color } = MEASURES[type];
  if (known.length === 0) return <EmptyState icon={icon} title={t('samples.noneRecently')} />;

  const name = t(`samples.names.${type}`);
  const labels = dates.map((date) => formatDate(date, 'short'));
  const values = figures.map((figure) => (figure === undefined ? null : inChosenUnit(type, figure, units)));
  const lowers = dates.map((date) => (type === 'bp' ? byDate[date]?.vitals?.bp?.latest.value2 : undefined) ?? null);
  const overall = (pick: (numbers: number[]) => number | undefined): string =>
    formatReading(type, { value: pick(known)!, value2: pick(lowers.filter((lower) => lower !== null)) }, units);
  const range = { lowest: overall(min), average: overall(mean), highest: overall(max) };
  const summary = t('samples.chart', { name, ...range });

  // Occasional readings have gaps on both sides, where a line would draw nothing.
  const look = known.length < dates.length * 0.8 ? 'dots' : 'line';
  const series: ChartSeries[] =
    type === 'bp'
      ? [
          { label: t('samples.form.systolic'), color, values, look },
          { label: t('samples.form.diastolic'), color: 'action', values: lowers, look },
        ]
      : [{ label: name, color, values, look }];
  const isSleep = type === 'sleepStage';
  return (
    <>
      {type === 'steps' || isSleep ? (
        <BarChart
          summary={summary}
          color={color}
          bars={values.map((value, index) => ({ label: labels[index]!, value: value && isSleep ? value / 60 : value }))}
          formatY={isSleep ? (count) => t('common.hours', { count }) : undefined}
        />
      ) : (
        <>
          <LineChart summary={summary} xs={labels} series={series} />
          <Text variant="secondary">{t(type === 'bp' ? 'samples.dailyLast' : 'samples.dailyMean')}</Text>
        </>
      )}
      {known.length > 1 && (
        <RowGroup>
          {(['lowest', 'average', 'highest'] as const).map((which) => (
            <Row key={which} title={t(`samples.${which}`)} value={range[which]} />
          ))}
        </RowGroup>
      )}
    </>
  );
};
