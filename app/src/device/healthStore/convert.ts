import { toKeptUnit, type Sample } from '@hct/domain/samples';
import { DAY } from '@hct/domain/time';
import type {
  BaseSample,
  CategorySample,
  CorrelationSample,
  QuantitySample,
  queryElectrocardiogramSamples,
} from '@kingstinct/react-native-healthkit';
import { round } from 'lodash-es';

/** The identifier of each type that is one number, and the unit to ask for it in. */
export const QUANTITIES = {
  restingHr: ['HKQuantityTypeIdentifierRestingHeartRate', 'count/min'],
  hrv: ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'ms'],
  spo2: ['HKQuantityTypeIdentifierOxygenSaturation', '%'],
  steps: ['HKQuantityTypeIdentifierStepCount', 'count'],
  weight: ['HKQuantityTypeIdentifierBodyMass', 'kg'],
  bodyFat: ['HKQuantityTypeIdentifierBodyFatPercentage', '%'],
  vo2: ['HKQuantityTypeIdentifierVO2Max', 'ml/(kg*min)'],
  walkingSpeed: ['HKQuantityTypeIdentifierWalkingSpeed', 'm/s'],
  walkingSteadiness: ['HKQuantityTypeIdentifierAppleWalkingSteadiness', '%'],
  glucose: ['HKQuantityTypeIdentifierBloodGlucose', 'mg/dL'],
  hr: ['HKQuantityTypeIdentifierHeartRate', 'count/min'],
} as const;
export type QuantityType = keyof typeof QUANTITIES;

type ElectrocardiogramSample = Awaited<ReturnType<typeof queryElectrocardiogramSamples>>[number];

export const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
export const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

/** Apple's own devices go by whatever their owner named them, which would not tell a watch from a phone. */
function sourceOf({ sourceRevision: { source, productType } }: BaseSample): string {
  if (!source.bundleIdentifier.startsWith('com.apple.health.')) return source.name.slice(0, 100);
  return productType?.startsWith('Watch') ? 'Apple Watch' : 'iPhone';
}

const common = (sample: BaseSample): Pick<Sample, 'at' | 'source' | 'sourceId'> => ({
  at: sample.startDate.getTime(),
  source: sourceOf(sample),
  sourceId: sample.uuid,
});

export function fromQuantity(type: QuantityType, sample: QuantitySample): Sample {
  // HealthKit's percent runs from 0 to 1.
  const value = round(QUANTITIES[type][1] === '%' ? toKeptUnit(sample.quantity, 'fraction') : sample.quantity, 3);
  const endAt = sample.endDate.getTime();
  // Steadiness sums up a week, and is dated by its end.
  if (type === 'walkingSteadiness') return { ...common(sample), type, value, at: endAt };
  return { ...common(sample), type, value, ...((type === 'steps' || type === 'restingHr') && { endAt }) };
}

/** HealthKit numbers the stages as we do. The phone's offset says where the sleeper was only for the last night. */
export const fromSleep = (sample: CategorySample, now: number): Sample => ({
  ...common(sample),
  type: 'sleepStage',
  value: sample.value,
  endAt: sample.endDate.getTime(),
  ...(now - sample.endDate.getTime() < DAY && { offsetMin: -sample.endDate.getTimezoneOffset() }),
});

export function fromBloodPressure(sample: CorrelationSample): Sample {
  function part(identifier: string): number | undefined {
    const half = sample.objects.find(
      (each): each is QuantitySample => 'quantityType' in each && each.quantityType === identifier,
    );
    // A pair comes in the unit that the person prefers, whatever is asked for.
    return half?.unit === 'kPa' ? Math.round(toKeptUnit(half.quantity, 'kPa')) : half?.quantity;
  }
  return { ...common(sample), type: 'bp', value: part(SYSTOLIC) ?? 0, value2: part(DIASTOLIC) };
}

export const fromEcg = (sample: ElectrocardiogramSample): Sample => ({
  ...common(sample),
  type: 'ecg',
  value: sample.averageHeartRateBpm ?? 0,
  endAt: sample.endDate.getTime(),
  ecg: {
    classification: sample.classification === 'notSet' ? '' : sample.classification,
    rateHz:
      sample.samplingFrequencyHz ?? (1000 * sample.numberOfVoltageMeasurements) / (+sample.endDate - +sample.startDate),
    microvolts: (sample.voltages ?? []).map(({ voltage }) => round(voltage * 1e6, 1)),
  },
});
