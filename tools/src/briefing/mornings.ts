import { buildBriefing, HISTORY_DAYS, type Briefing } from '@hct/domain/briefing';
import { summariseDays, zoneOfSample, type Day, type Sample } from '@hct/domain/samples';
import { addDays, datesBetween, instantOf, localDateOf, type LocalDate, type Zone } from '@hct/domain/time';
import { keyBy, maxBy, minBy } from 'lodash-es';

export type ReplayedMorning = { date: LocalDate; day?: Day; briefing?: Briefing };

/** Replays a history morning by morning, as its owner would have been briefed with everything unlocked. */
export function morningsOf(samples: Sample[], zone: Zone): ReplayedMorning[] {
  if (samples.length === 0) return [];
  const byDate = keyBy(summariseDays(samples, zone), 'date');
  // A day that the device spent in a drawer has samples but no summary, and still deserves its line.
  const ends = [minBy(samples, 'at')!, maxBy(samples, 'at')!].map((end) =>
    localDateOf(zoneOfSample(end, zone), end.at),
  );
  const known = [...ends, ...Object.keys(byDate)].sort();
  return datesBetween(known[0]!, known.at(-1)!).map((date) => {
    const days = datesBetween(addDays(date, -HISTORY_DAYS), date).flatMap((each) => byDate[each] ?? []);
    const now = Math.max(instantOf(zone, date, '08:00'), byDate[date]?.sleep?.night?.to ?? 0);
    const sources = { activityDay: days, vitalsDay: days };
    return {
      date,
      day: byDate[date],
      briefing: buildBriefing(sources, { date, now, zone }, { standing: 'owner', compares: true }),
    };
  });
}
