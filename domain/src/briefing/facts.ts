import { z } from 'zod';
import { clockTimeSchema, instantSchema, localDateSchema } from '../time';

export const nightMetricSchema = z.enum(['nightHr', 'nightHrv', 'nightSpo2', 'sleepMin']);
export type NightMetric = z.infer<typeof nightMetricSchema>;

export const briefedMetricSchema = z.enum([...nightMetricSchema.options, 'steps']);
export type BriefedMetric = z.infer<typeof briefedMetricSchema>;

const comparisonSchema = z.object({
  usual: z.number(),
  /** The personal range, and how many days it rests on. */
  low: z.number(),
  high: z.number(),
  days: z.number(),
  verdict: z.enum(['below', 'usual', 'above']),
  /** The highest of at least two weeks. */
  best: z.boolean().optional(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

const coverStateSchema = z.enum(['covered', 'paused', 'permission', 'offWrist', 'charging', 'battery', 'silent']);

const measured = { value: z.number(), comparison: comparisonSchema.optional() };
const clockSpan = { from: clockTimeSchema, to: clockTimeSchema };
const about = <Topic extends string, Shape extends z.ZodRawShape>(topic: Topic, shape: Shape) =>
  z.object({ topic: z.literal(topic), ...shape });

/** Everything that a briefing can say. Numbers are already rounded as they are shown. */
export const factSchema = z.discriminatedUnion('topic', [
  about('sleep', { ...measured, ...clockSpan }),
  /** Too little to be a whole night: the watch may have come off. */
  about('briefSleep', { value: z.number(), ...clockSpan }),
  about('inBed', { value: z.number(), ...clockSpan }),
  about('vital', { ...measured, metric: nightMetricSchema.exclude(['sleepMin']), resting: z.boolean().optional() }),
  about('unusual', { metrics: z.array(nightMetricSchema), twoNights: z.boolean() }),
  /** `asOf` is set when nothing has arrived since then, and `sparse` when the device was hardly carried. */
  about('steps', { ...measured, asOf: clockTimeSchema.optional(), sparse: z.boolean().optional() }),
  about('nap', { value: z.number() }),
  about('dosesYesterday', { planned: z.number(), taken: z.number(), skipped: z.number(), unrecorded: z.number() }),
  about('meals', { value: z.number() }),
  about('water', { value: z.number() }),
  about('trend', { metric: briefedMetricSchema, value: z.number(), before: z.number(), isNew: z.boolean() }),
  about('dosesToday', { planned: z.number(), from: clockTimeSchema }),
  about('refill', { medicine: z.string(), daysLeft: z.number().optional() }),
  about('appointment', { title: z.string(), from: clockTimeSchema, tomorrow: z.boolean() }),
  /** For members who receive alerts: what the safety watch is doing, and for how many of the last 24 hours it was on. */
  about('cover', { state: coverStateSchema, hours: z.number(), simulator: z.boolean().optional() }),
  about('missing', { metric: briefedMetricSchema, asOf: clockTimeSchema }),
  about('learning', { nightsLeft: z.number() }),
]);
export type Fact = z.infer<typeof factSchema>;
export type Topic = Fact['topic'];
export type FactOf<Name extends Topic> = Extract<Fact, { topic: Name }>;

export const briefingSchema = z.object({
  date: localDateSchema,
  generatedAt: instantSchema,
  facts: z.array(factSchema),
});
export type Briefing = z.infer<typeof briefingSchema>;

export const factsAbout = <Name extends Topic>(facts: readonly Fact[], topic: Name): FactOf<Name>[] =>
  facts.filter((fact): fact is FactOf<Name> => fact.topic === topic);

/** What the briefing calls unusual. */
export const flagsOf = (facts: readonly Fact[]): NightMetric[] => factsAbout(facts, 'unusual')[0]?.metrics ?? [];
