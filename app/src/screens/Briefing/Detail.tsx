import {
  factsAbout,
  metricOf,
  reportedDate,
  seriesOf,
  type BriefedMetric,
  type Briefing,
  type Comparison,
  type Fact,
  type Sentence,
} from '@hct/domain/briefing';
import type { Day } from '@hct/domain/samples';
import { addDays, datesBetween, type LocalDate } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { Button, Column, Inline, LineChart, Sheet, Text } from '../../components';
import { t } from '../../i18n';
import { formatAmount, formatDate } from '../../i18n/format';
import { navigate } from '../../navigation/navigate';
import { figuresOf, lookOf } from './figures';

const CHART_DAYS = 28;

const PLACES: Partial<Record<Fact['topic'], 'Medications' | 'Meals' | 'Appointments' | 'Devices'>> = {
  dosesYesterday: 'Medications',
  dosesToday: 'Medications',
  refill: 'Medications',
  meals: 'Meals',
  water: 'Meals',
  appointment: 'Appointments',
  missing: 'Devices',
};

type ChartProps = { fact: Fact; metric: BriefedMetric; days: Day[]; morning: LocalDate; range?: Comparison };

const History = ({ fact, metric, days, morning, range }: ChartProps): ReactElement | null => {
  const last = reportedDate(metric, morning);
  const values = seriesOf(days, metric, morning).filter(({ date }) => date > addDays(last, -CHART_DAYS));
  if (values.length < 2) return null;
  const dates = datesBetween(values[0]!.date, last);
  const perUnit = metric === 'sleepMin' ? 60 : 1;
  const label = t(`briefing.metrics.${metric}`);
  const shown = new Map(values.map(({ date, value }) => [date, value / perUnit]));
  return (
    <LineChart
      summary={t('briefing.detail.chart', { metric: label, count: values.length })}
      height={180}
      xs={dates.map((date) => formatDate(date, 'short'))}
      series={[{ label, color: lookOf(fact)[1], values: dates.map((date) => shown.get(date) ?? null) }]}
      band={range && { from: range.low / perUnit, to: range.high / perUnit, label: t('briefing.detail.range') }}
      formatY={(value) =>
        metric === 'sleepMin' ? t('common.hours', { count: Number(value.toFixed(1)) }) : formatAmount(value, 1)
      }
    />
  );
};

type Props = { sentence: Sentence; briefing: Briefing; days: Day[]; isOwn: boolean; onClose: () => void };

/** One sentence's numbers, and its metric against the personal range. */
export const Detail = ({ sentence: { fact, text }, briefing, days, isOwn, onClose }: Props): ReactElement => {
  const metric = metricOf(fact);
  const measures = (['sleep', 'vital', 'steps'] as const).flatMap((topic) => factsAbout(briefing.facts, topic));
  const metrics = fact.topic === 'unusual' ? fact.metrics : metric && fact.topic !== 'nap' ? [metric] : [];
  const place = isOwn ? PLACES[fact.topic] : undefined;
  const title =
    fact.topic === 'unusual'
      ? t('briefing.sections.night')
      : metrics[0]
        ? t(`briefing.metrics.${metrics[0]}`)
        : t(`briefing.topics.${fact.topic as 'nap'}`);

  const figures = (of: Fact | undefined): ReactElement[] =>
    (of ? figuresOf(of) : []).map(([label, value]) => (
      <Inline key={label} spread wrap>
        <Text color="secondary">{label}</Text>
        <Text bold>{value}</Text>
      </Inline>
    ));

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text>{text}</Text>
      {figures(fact)}
      {metrics.map((each) => {
        const measure = measures.find((one) => metricOf(one) === each);
        return (
          <Column key={each}>
            {fact.topic === 'unusual' && <Text variant="heading">{t(`briefing.metrics.${each}`)}</Text>}
            {fact.topic === 'unusual' && figures(measure)}
            <History
              fact={measure ?? fact}
              metric={each}
              days={days}
              morning={briefing.date}
              range={measure?.comparison}
            />
            <Text variant="secondary">{t(`briefing.explained.${each}`)}</Text>
          </Column>
        );
      })}
      {place && (
        <Button
          tone="secondary"
          label={t(`briefing.detail.go.${place}`)}
          onPress={() => {
            onClose();
            navigate(place);
          }}
        />
      )}
    </Sheet>
  );
};
