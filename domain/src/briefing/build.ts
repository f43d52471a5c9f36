import { sortBy } from 'lodash-es';
import { meets, type Permission, type Standing } from '../access';
import type { Medicine } from '../doses';
import type { Meal, WaterLog } from '../meals';
import { joinDays, type ActivityDay, type VitalsDay } from '../samples';
import type { Appointment } from '../timeline/kinds';
import type { Coverage } from '../watch';
import { bodyFacts, type Morning } from './bodyFacts';
import { appointmentFacts, coverFacts, doseFacts, mealFacts } from './careFacts';
import { factsAbout, type Briefing, type Fact, type Topic } from './facts';

/** The owner's records, by kind. */
export type BriefingSources = {
  activityDay?: readonly ActivityDay[];
  vitalsDay?: readonly VitalsDay[];
  medicines?: readonly Medicine[];
  meal?: readonly Meal[];
  waterLog?: readonly WaterLog[];
  appointment?: readonly Appointment[];
  coverage?: readonly Coverage[];
};

export type Reader = {
  standing: Standing;
  /** Whether comparisons and trends are unlocked. */
  compares: boolean;
};

export const SECTIONS = ['night', 'yesterday', 'trends', 'today', 'gaps'] as const;
export type Section = (typeof SECTIONS)[number];

/** In reading order. */
export const SECTION_OF: Record<Topic, Section> = {
  unusual: 'night',
  sleep: 'night',
  briefSleep: 'night',
  inBed: 'night',
  vital: 'night',
  steps: 'yesterday',
  nap: 'yesterday',
  dosesYesterday: 'yesterday',
  meals: 'yesterday',
  water: 'yesterday',
  trend: 'trends',
  dosesToday: 'today',
  refill: 'today',
  appointment: 'today',
  cover: 'today',
  missing: 'gaps',
  learning: 'gaps',
};
const TOPICS = Object.keys(SECTION_OF);
const inReadingOrder = (facts: Fact[]): Fact[] => sortBy(facts, ({ topic }) => TOPICS.indexOf(topic));

/**
 * One morning's facts for one reader, or nothing when there is nothing to say. What the reader may not see is dropped
 * before anything is worked out, so it cannot sway a flag, a trend or the headline.
 */
export function buildBriefing(
  sources: BriefingSources,
  morning: Morning,
  { standing, compares }: Reader,
): Briefing | undefined {
  const seen = <Item>(permission: Permission, items: readonly Item[] = []): readonly Item[] =>
    meets(standing, [permission]) ? items : [];
  const days = joinDays(seen('viewActivity', sources.activityDay), seen('viewVitals', sources.vitalsDay));
  const facts = [
    ...bodyFacts(days, morning, compares),
    ...doseFacts(seen('viewMeds', sources.medicines), morning),
    ...mealFacts({ meals: seen('viewMeals', sources.meal), waterLogs: seen('viewMeals', sources.waterLog) }, morning),
    ...appointmentFacts(seen('viewAppointments', sources.appointment), morning),
    ...(typeof standing !== 'string' && standing.receiveAlerts ? coverFacts(sources.coverage?.[0], morning) : []),
  ];
  if (facts.length === 0) return undefined;
  return { date: morning.date, generatedAt: morning.now, facts: inReadingOrder(facts) };
}

/** A past morning's briefing after late data. Refills and "as of" times belong to that morning, so they stay as said. */
export function withLateData(kept: Briefing | undefined, rebuilt: Briefing): Briefing {
  const stillMissing = factsAbout(rebuilt.facts, 'missing').map(({ metric }) => metric);
  const facts = [
    ...rebuilt.facts.filter(({ topic }) => topic !== 'refill' && topic !== 'missing'),
    ...factsAbout(kept?.facts ?? [], 'refill'),
    ...factsAbout((kept ?? rebuilt).facts, 'missing').filter(({ metric }) => stillMissing.includes(metric)),
  ];
  return facts.length > 0 ? { ...rebuilt, facts: inReadingOrder(facts) } : rebuilt;
}
