import { sortBy } from 'lodash-es';
import { meets, type Permission, type Standing } from '../access';
import type { Medicine } from '../doses';
import type { Meal, WaterLog } from '../meals';
import { joinDays, type ActivityDay, type VitalsDay } from '../samples';
import type { Appointment } from '../timeline/kinds';
import { bodyFacts, type Morning } from './bodyFacts';
import { appointmentFacts, doseFacts, mealFacts } from './careFacts';
import type { Briefing, Topic } from './facts';

export type BriefingSources = {
  activityDays?: readonly ActivityDay[];
  vitalsDays?: readonly VitalsDay[];
  medicines?: readonly Medicine[];
  meals?: readonly Meal[];
  waterLogs?: readonly WaterLog[];
  appointments?: readonly Appointment[];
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
  missing: 'gaps',
  learning: 'gaps',
};
const TOPICS = Object.keys(SECTION_OF);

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
  const days = joinDays(seen('viewActivity', sources.activityDays), seen('viewVitals', sources.vitalsDays));
  const facts = [
    ...bodyFacts(days, morning, compares),
    ...doseFacts(seen('viewMeds', sources.medicines), morning),
    ...mealFacts({ meals: seen('viewMeals', sources.meals), waterLogs: seen('viewMeals', sources.waterLogs) }, morning),
    ...appointmentFacts(seen('viewAppointments', sources.appointments), morning),
  ];
  if (facts.length === 0) return undefined;
  return { date: morning.date, generatedAt: morning.now, facts: sortBy(facts, ({ topic }) => TOPICS.indexOf(topic)) };
}
