import { amountText, metricOf, type BriefedMetric, type Fact } from '@hct/domain/briefing';
import { HOUR, MINUTE } from '@hct/domain/time';
import { compact } from 'lodash-es';
import { voiceFor } from '../../briefing/voice';
import type { IconName } from '../../components';
import type { ColorName } from '../../constants/theme';
import { t } from '../../i18n';
import { formatAmount, formatClock, formatDuration } from '../../i18n/format';

type Figure = [label: string, value: string];
type Look = [IconName, ColorName];

const METRIC_LOOKS: Record<BriefedMetric, Look> = {
  sleepMin: ['weather-night', 'action'],
  steps: ['walk', 'good'],
  nightHr: ['heart-pulse', 'danger'],
  nightHrv: ['sine-wave', 'doses'],
  nightSpo2: ['lungs', 'water'],
};

const TOPIC_LOOKS: Partial<Record<Fact['topic'], Look>> = {
  unusual: ['information-outline', 'middling'],
  nap: ['sofa-single-outline', 'action'],
  dosesYesterday: ['pill', 'doses'],
  dosesToday: ['pill', 'doses'],
  refill: ['package-variant', 'middling'],
  meals: ['silverware-fork-knife', 'meals'],
  water: ['cup-water', 'water'],
  appointment: ['calendar-clock', 'accent'],
  cover: ['watch', 'action'],
  missing: ['sync', 'secondary'],
  learning: ['progress-clock', 'secondary'],
};

export function lookOf(fact: Fact): Look {
  if (fact.topic === 'trend')
    return [fact.value > fact.before ? 'trending-up' : 'trending-down', METRIC_LOOKS[fact.metric][1]];
  return TOPIC_LOOKS[fact.topic] ?? METRIC_LOOKS[metricOf(fact) ?? 'sleepMin'];
}

export const shortAmount = (metric: BriefedMetric, value: number): string =>
  metric === 'sleepMin' ? formatDuration(value * MINUTE) : amountText(voiceFor(), metric, value);

/** The numbers behind a sentence. */
export function figuresOf(fact: Fact): Figure[] {
  const amount = (value: number): string => shortAmount(metricOf(fact)!, value);
  switch (fact.topic) {
    case 'sleep':
    case 'briefSleep':
    case 'inBed':
    case 'vital':
    case 'steps':
    case 'nap': {
      const comparison = 'comparison' in fact ? fact.comparison : undefined;
      const isOfYesterday = fact.topic === 'steps' || fact.topic === 'nap';
      return compact<Figure>([
        [t(isOfYesterday ? 'briefing.detail.yesterday' : 'briefing.detail.lastNight'), amount(fact.value)],
        comparison && [t('briefing.detail.usual'), amount(comparison.usual)],
        comparison && [
          t('briefing.detail.range'),
          t('briefing.detail.span', { from: amount(comparison.low), to: amount(comparison.high) }),
        ],
        comparison && [t('briefing.detail.basis'), t('common.days', { count: comparison.days })],
      ]);
    }
    case 'trend':
      return [
        [t('briefing.detail.pastWeek'), amount(fact.value)],
        [t('briefing.detail.weekBefore'), amount(fact.before)],
      ];
    case 'dosesYesterday':
      return (['planned', 'taken', 'skipped', 'unrecorded'] as const).map((name) => [
        t(`briefing.detail.${name}`),
        String(fact[name]),
      ]);
    case 'dosesToday':
      return [
        [t('briefing.detail.planned'), String(fact.planned)],
        [t('briefing.detail.first'), formatClock(fact.from)],
      ];
    case 'meals':
      return [[t('briefing.detail.yesterday'), String(fact.value)]];
    case 'water':
      return [[t('briefing.detail.yesterday'), t('briefing.detail.millilitres', { amount: formatAmount(fact.value) })]];
    case 'refill':
      return fact.daysLeft === undefined
        ? []
        : [[t('briefing.detail.daysLeft'), t('common.days', { count: fact.daysLeft })]];
    case 'appointment':
      return [[t('briefing.detail.time'), formatClock(fact.from)]];
    case 'cover':
      return [[t('briefing.detail.covered'), formatDuration(fact.hours * HOUR)]];
    default:
      return [];
  }
}
