import { groupBy, mapValues, orderBy, sumBy } from 'lodash-es';
import { DAY, localDateOf, MINUTE, spanOfDay, type LocalDate, type Zone } from '../time';
import type { Sample } from './sample';
import { chainsOf, isPhone, oneSource, zoneOfSample, type Span } from './spans';
import type { ActivityDay } from './summary';

type Count = Span & { steps: number; source: string; offsetMin?: number };

/** One source's counts without what it said twice: a resent count that has grown replaces the shorter one. */
function withoutRepeats(samples: Sample[]): Count[] {
  const spans = samples.map(({ at, endAt = at, value, source, offsetMin }) => ({
    from: at,
    to: Math.max(endAt, at + 1),
    steps: value,
    source,
    offsetMin,
  }));
  const counts: Count[] = [];
  for (const count of orderBy(spans, ['from', 'to', 'steps', 'offsetMin'], ['asc', 'desc', 'desc'])) {
    const from = Math.max(count.from, counts.at(-1)?.to ?? -Infinity);
    if (from < count.to)
      counts.push({ ...count, from, steps: (count.steps * (count.to - from)) / (count.to - count.from) });
  }
  return counts;
}

/** Each date's steps. Where sources overlap one is picked, and a count across midnight is shared between its dates. */
export function stepsByDate(samples: Sample[], zone: Zone): Map<LocalDate, NonNullable<ActivityDay['steps']>> {
  const bySource = Object.values(groupBy(samples, 'source'));
  // Two devices stamp the same instant a little differently, so every count claims a minute at least.
  const claims = bySource
    .flatMap(withoutRepeats)
    .map((count) => ({ ...count, to: Math.max(count.to, count.from + MINUTE), count }));
  const dayOf = ({ from, source }: Count): string => `${Math.floor(from / DAY)} ${source}`;
  // Going by the whole day keeps to one device, where going by each interval would add up both devices' overcounts.
  const totals = mapValues(groupBy(claims, dayOf), (own) => sumBy(own, 'steps'));
  const picked = chainsOf(claims).flatMap(({ items }) =>
    oneSource(items, 0.5, (own) => [Number(!isPhone(own[0]!.source)), totals[dayOf(own[0]!)]!]),
  );

  const days = new Map<LocalDate, { count: number; until: number }>();
  for (const { count } of picked) {
    const clock = zoneOfSample(count, zone);
    for (let from = count.from; from < count.to;) {
      const date = localDateOf(clock, from);
      const isLast = date === localDateOf(clock, count.to - 1);
      const to = isLast ? count.to : Math.max(spanOfDay(clock, date).to, from + MINUTE);
      const day = days.get(date) ?? { count: 0, until: to };
      days.set(date, {
        count: day.count + (count.steps * (to - from)) / (count.to - count.from),
        until: Math.max(day.until, to),
      });
      from = to;
    }
  }
  const rounded = [...days].map(([date, day]) => [date, { ...day, count: Math.round(day.count) }] as const);
  return new Map(rounded.filter(([, { count }]) => count > 0));
}
