import type { Preferences } from '@hct/domain/people';
import { fromKeptUnit, MANUAL_SOURCE, UNIT_OF, type Reading } from '@hct/domain/samples';
import { MINUTE, type Instant } from '@hct/domain/time';
import type { IconName } from '../components';
import type { ColorName } from '../constants/theme';
import { t } from '../i18n';
import { formatAge, formatAmount, formatDuration } from '../i18n/format';

type Measure = { icon: IconName; color: ColorName; decimals?: number };

const VITALS = {
  glucose: { icon: 'water-outline', color: 'accent' },
  bp: { icon: 'gauge', color: 'poor' },
  restingHr: { icon: 'heart-outline', color: 'danger' },
  hr: { icon: 'heart-pulse', color: 'danger' },
  hrv: { icon: 'sine-wave', color: 'doses' },
  spo2: { icon: 'lungs', color: 'water' },
  weight: { icon: 'scale-bathroom', color: 'action', decimals: 1 },
  bodyFat: { icon: 'human', color: 'action', decimals: 1 },
  vo2: { icon: 'run', color: 'good', decimals: 1 },
  walkingSpeed: { icon: 'speedometer', color: 'good', decimals: 2 },
  walkingSteadiness: { icon: 'scale-balance', color: 'good' },
} satisfies Record<string, Measure>;
export type ShownVital = keyof typeof VITALS;
export const SHOWN_VITALS = Object.keys(VITALS) as ShownVital[];

export type Charted = ShownVital | 'steps' | 'sleepStage';

export const MEASURES: Record<Charted, Measure> = {
  ...VITALS,
  steps: { icon: 'walk', color: 'good' },
  sleepStage: { icon: 'weather-night', color: 'action' },
};

/** The reader's own choice, also when they look at someone else's readings. */
export type Units = Required<Pick<Preferences, 'weightUnit' | 'glucoseUnit'>>;

export const chosenUnit = (type: Charted, units: Units): Units[keyof Units] | undefined =>
  type === 'weight' ? units.weightUnit : type === 'glucose' ? units.glucoseUnit : undefined;

export function inChosenUnit(type: Charted, value: number, units: Units): number {
  const unit = chosenUnit(type, units);
  return unit ? fromKeptUnit(value, unit) : value;
}

/** "5.6 mmol/L", "128/82 mmHg", "7 h 5 min". */
export function formatReading(
  type: Charted,
  { value, value2, limit }: Pick<Reading, 'value' | 'value2' | 'limit'>,
  units: Units,
): string {
  if (type === 'sleepStage') return formatDuration(value * MINUTE);
  if (type === 'steps') return formatAmount(value);
  const unit = chosenUnit(type, units) ?? UNIT_OF[type];
  const number = formatAmount(inChosenUnit(type, value, units), unit === 'mmol/L' ? 1 : MEASURES[type].decimals);
  const figure = type === 'bp' && value2 ? t('samples.pair', { upper: number, lower: formatAmount(value2) }) : number;
  const amount = unit === '%' ? t('samples.percent', { value: figure }) : t('samples.amount', { value: figure, unit });
  return limit ? t(`samples.limit.${limit}`, { amount }) : amount;
}

/** A reading is never shown without its age: a glucose sensor reaches the health store three hours late. */
export const describeOrigin = ({ at, source }: Reading, now: Instant): string =>
  t('samples.ageAndSource', {
    age: formatAge(at, now),
    source: source === MANUAL_SOURCE ? t('samples.manual') : source,
  });
