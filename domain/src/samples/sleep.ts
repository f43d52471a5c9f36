import { groupBy, maxBy, round, sortBy, sumBy, uniq } from 'lodash-es';
import { clockTimeOf, HOUR, localDateOf, MINUTE, type LocalDate, type Zone } from '../time';
import { STAGE, type Sample } from './sample';
import { chainsOf, coveredBy, isPhone, oneSource, spanOf, zoneOfSample, type Chain, type Span } from './spans';
import type { Night, Sleep } from './summary';

const SESSION_GAP = HOUR;
/** Someone who is up for a couple of hours and goes back to bed has had one broken night, not a night and a nap. */
const NIGHT_GAP = 3 * HOUR;
const LONGEST_NAP = 3 * HOUR;
/** Where one source's records overlap, the earlier in this list is drawn. */
const PRECEDENCE: number[] = [STAGE.deep, STAGE.rem, STAGE.light, STAGE.asleep, STAGE.awake, STAGE.inBed];

type Run = Span & { stage: number; offsetMin?: number };
type Session = Chain<Run> & { source: string };

const isAsleep = ({ stage }: Run): boolean => stage !== STAGE.inBed && stage !== STAGE.awake;
const runsOf = (sessions: Session[]): Run[] => sessions.flatMap(({ items }) => items);
const asleepIn = (sessions: Session[]): number => coveredBy(runsOf(sessions).filter(isAsleep));
const offsetOf = (sessions: Session[]): Pick<Run, 'offsetMin'> => maxBy(sortBy(runsOf(sessions), 'offsetMin'), 'to')!;
const minutes = (duration: number): number => Math.round(duration / MINUTE);

const sessionsPerSource = (samples: Sample[]): Session[] =>
  Object.values(groupBy(samples, 'source')).flatMap((own) => {
    const runs = own.map((sample) => ({ ...spanOf(sample), stage: sample.value, offsetMin: sample.offsetMin }));
    return chainsOf(runs, SESSION_GAP).map((chain) => ({ ...chain, source: own[0]!.source }));
  });

const withOneSource = (sessions: Session[]): Session[] =>
  chainsOf(sessions).flatMap(({ items }) =>
    oneSource(items, 0.6, (own) => [
      Number(runsOf(own).some(({ stage }) => stage >= STAGE.light)),
      Number(!isPhone(own[0]!.source)),
      Number(runsOf(own).some(({ stage }) => stage === STAGE.awake)),
      coveredBy(own),
      -asleepIn(own),
    ]),
  );

/** Sessions that never overlap. Time in bed counts only where nothing measured sleep. */
function sessionsOf(samples: Sample[]): Session[] {
  const lasting = samples.filter(({ at, endAt = at }) => endAt > at);
  const measured = sessionsPerSource(lasting.filter(({ value }) => value !== STAGE.inBed));
  const slept = withOneSource(measured.filter(({ items }) => items.some(isAsleep)));
  const inBed = withOneSource(sessionsPerSource(lasting.filter(({ value }) => value === STAGE.inBed)));
  return [...slept, ...inBed.filter((bed) => !slept.some(({ from, to }) => from < bed.to && bed.from < to))];
}

function stagesOf(runs: Run[], start: number): Night['stages'] {
  const edges = sortBy(uniq(runs.flatMap(({ from, to }) => [from, to])));
  const ranked = sortBy(runs, ({ stage }) => PRECEDENCE.indexOf(stage));
  const drawn: Run[] = [];
  edges.slice(1).forEach((to, index) => {
    const from = edges[index]!;
    const stage = ranked.find((run) => run.from <= from && to <= run.to)?.stage ?? STAGE.awake;
    const last = drawn.at(-1);
    if (last?.stage === stage) last.to = to;
    else drawn.push({ from, to, stage });
  });
  return drawn.map(({ from, to, stage }) => [stage, round((from - start) / MINUTE, 1), round((to - from) / MINUTE, 1)]);
}

function isNap({ from, to, items }: Chain<Session>, zone: Zone): boolean {
  const middle = clockTimeOf(zoneOfSample(offsetOf(items), zone), (from + to) / 2);
  return coveredBy(items) < LONGEST_NAP && middle >= '07:00';
}

function toNight({ from, to, items }: Chain<Session>): Night {
  return {
    from,
    to,
    source: maxBy(items, (session) => session.to - session.from)!.source,
    offsetMin: offsetOf(items).offsetMin,
    asleepMin: minutes(asleepIn(items)) || undefined,
    inBedMin: minutes(to - from),
    stages: stagesOf(runsOf(items), from),
  };
}

function toSleep(sessions: Session[], zone: Zone): Sleep {
  const measured = sessions.filter((session) => asleepIn([session]) > 0);
  const mainOf = (some: Session[]): Chain<Session> | undefined =>
    maxBy(
      chainsOf(some, NIGHT_GAP).filter((chain) => !isNap(chain, zone)),
      ({ items }) => coveredBy(items),
    );
  const main = mainOf(measured) ?? mainOf(sessions.filter((session) => !measured.includes(session)));
  const night = main && toNight(main);
  const totalMin = minutes(sumBy(measured, (session) => asleepIn([session])));
  return { totalMin: totalMin || undefined, napMin: totalMin - (night?.asleepMin ?? 0), night };
}

/** Each date's sleep. A session belongs to the date on which it ended, by the clock where the sleeper woke. */
export function sleepByDate(samples: Sample[], zone: Zone): Map<LocalDate, Sleep> {
  const byDate = groupBy(sessionsOf(samples), (session) =>
    localDateOf(zoneOfSample(offsetOf([session]), zone), session.to),
  );
  const days = Object.entries(byDate).map(([date, sessions]) => [date, toSleep(sessions, zone)] as const);
  return new Map(days.filter(([, { totalMin, night }]) => totalMin ?? night));
}
