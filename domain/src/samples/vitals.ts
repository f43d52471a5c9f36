import { groupBy, meanBy, orderBy, round, sortedIndexBy, sortedLastIndexBy } from 'lodash-es';
import { addDays, HOUR, instantOf, MINUTE, offsetAt, type Instant, type LocalDate, type Zone } from '../time';
import type { Sample } from './sample';
import { utcDateOf, type Span } from './spans';
import { median } from './statistics';
import type { Night, Overnight, OvernightValue, VitalSummary, VitalType } from './summary';

/** One or two pulses at night were taken by someone who had woken up. */
const FEWEST_SLEEPING_PULSES = 5;

const sourcesOf = (readings: Sample[]): VitalSummary['sources'] =>
  orderBy(
    Object.values(groupBy(readings, 'source')).map((own) => ({
      source: own[0]!.source,
      count: own.length,
      median: round(median(own.map(({ value }) => value)), 3),
    })),
    ['count', 'source'],
    ['desc', 'asc'],
  );

/** Sums up one type's readings, given oldest first. */
export function summariseVital(readings: Sample[]): VitalSummary {
  const { value, value2, at, source, limit } = readings.at(-1)!;
  return {
    count: readings.length,
    min: readings.reduce((least, reading) => Math.min(least, reading.value), Infinity),
    max: readings.reduce((most, reading) => Math.max(most, reading.value), -Infinity),
    mean: round(meanBy(readings, 'value'), 3),
    latest: { value, value2, at, source, limit },
    sources: sourcesOf(readings),
  };
}

/** A resting heart rate may span its day from just before midnight, so its middle dates it. */
export function dateOfReading({ type, at, endAt = at, offsetMin }: Sample, zone: Zone): LocalDate {
  const moment = type === 'restingHr' ? (at + endAt) / 2 : at;
  return utcDateOf(moment + (offsetMin ?? offsetAt(zone, moment)) * MINUTE);
}

function within(readings: Sample[] = [], { from, to }: Span): Sample[] {
  const probe = (at: Instant): Sample => ({ at }) as Sample;
  return readings.slice(sortedIndexBy(readings, probe(from), 'at'), sortedLastIndexBy(readings, probe(to), 'at'));
}

function overnightValue(type: VitalType, readings: Sample[], fewest = 1): OvernightValue | undefined {
  const [fullest] = sourcesOf(readings);
  return fullest && fullest.count >= fewest ? { value: fullest.median, source: fullest.source, type } : undefined;
}

/**
 * Heart rate, its variability and blood oxygen over the night that ended on a date, from readings given oldest first.
 * Without a recorded night, the small hours stand in, and the device's own resting rate stands in for the pulse.
 */
export function overnightOf(
  readings: Partial<Record<VitalType, Sample[]>>,
  { date, night, zone }: { date: LocalDate; night?: Night; zone: Zone },
): Overnight {
  // Many devices write the night's one figure just after waking.
  const span = night
    ? { from: night.from, to: night.to + HOUR }
    : { from: instantOf(zone, date), to: instantOf(zone, date, '09:00') };
  const around = { from: instantOf(zone, addDays(date, -1)), to: instantOf(zone, addDays(date, 2)) };
  const resting = within(readings.restingHr, around).filter((sample) => dateOfReading(sample, zone) === date);
  const restingAtNight = night ? within(readings.restingHr, span).filter(({ at, endAt = at }) => endAt <= span.to) : [];
  return {
    hr:
      (night && overnightValue('hr', within(readings.hr, night), FEWEST_SLEEPING_PULSES)) ??
      overnightValue('restingHr', restingAtNight) ??
      overnightValue('restingHr', resting),
    hrv: overnightValue('hrv', within(readings.hrv, span)),
    spo2: overnightValue('spo2', within(readings.spo2, span)),
  };
}
