import { maxBy } from 'lodash-es';
import type { Fact } from './facts';

export type Tone = 'good' | 'plain' | 'notice';

/** `key` names the template, which is filled from `fact`. */
export type Headline = { key: string; tone: Tone; fact: Fact };

type Offer = [interest: number, key: string, tone?: Tone];

const REFILL_SOON_DAYS = 3;

/** How much a fact deserves the headline: what needs doing, then what changed, then what merely happened. */
function offerOf(fact: Fact): Offer {
  switch (fact.topic) {
    case 'unusual':
      return [100, fact.twoNights ? 'unusualTwoNights' : 'unusual', 'notice'];
    case 'appointment':
      return fact.tomorrow ? [35, 'appointmentTomorrow'] : [90, 'appointment'];
    case 'refill':
      return [(fact.daysLeft ?? Infinity) <= REFILL_SOON_DAYS ? 85 : 15, 'refill', 'notice'];
    case 'dosesYesterday':
      if (fact.unrecorded > 0) return [80, 'dosesUnrecorded', 'notice'];
      return fact.skipped > 0 ? [2, 'quiet'] : [28, 'dosesTaken', 'good'];
    case 'sleep':
      if (!fact.comparison) return [40, 'sleep'];
      if (fact.comparison.verdict === 'usual') return [30, 'sleepUsual', 'good'];
      if (fact.comparison.verdict === 'below') return [60, 'sleepBelow'];
      return fact.comparison.best ? [70, 'sleepBest', 'good'] : [58, 'sleepAbove', 'good'];
    case 'steps':
      if (fact.comparison?.verdict === 'above')
        return fact.comparison.best ? [72, 'stepsBest', 'good'] : [55, 'stepsAbove', 'good'];
      if (fact.comparison?.verdict === 'below') return [24, 'stepsBelow'];
      if (fact.sparse || fact.asOf) return [2, 'quiet'];
      return fact.comparison ? [25, 'stepsUsual', 'good'] : [25, 'steps'];
    case 'trend':
      return [fact.isNew ? 65 : 26, `trend.${fact.metric}.${fact.value > fact.before ? 'up' : 'down'}`];
    case 'inBed':
    case 'briefSleep':
      return [27, fact.topic];
    case 'vital':
      return fact.metric === 'nightHr' && fact.comparison?.verdict === 'usual' ? [22, 'heartUsual'] : [3, 'vitals'];
    case 'dosesToday':
      return [20, 'dosesToday'];
    case 'water':
    case 'meals':
      return [10, fact.topic];
    case 'cover':
      if (fact.simulator) return [1, 'quiet'];
      if (fact.state === 'covered') return [12, 'covered', 'good'];
      return fact.state === 'charging' || fact.state === 'paused' ? [1, 'quiet'] : [95, 'uncovered', 'notice'];
    case 'missing':
      return [2.5, 'missing'];
    default:
      return [1, 'quiet'];
  }
}

/** The one thing most worth reading among a briefing's facts, of which there is always at least one. */
export function headlineOf(facts: readonly Fact[]): Headline {
  const offers = facts.map((fact) => ({ fact, offer: offerOf(fact) }));
  const { fact, offer } = maxBy(offers, (each) => each.offer[0])!;
  return { key: offer[1], tone: offer[2] ?? 'plain', fact };
}
