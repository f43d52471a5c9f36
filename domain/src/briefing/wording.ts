import { daysBetween, type ClockTime } from '../time';
import { SECTION_OF, type Section } from './build';
import type { BriefedMetric, Briefing, Fact, Topic } from './facts';
import { headlineOf, type Tone } from './headline';

type Values = Record<string, string | number | undefined>;

/** How to put facts into one reader's language. */
export type Voice = {
  /** Fills a template of `TEMPLATES`, by its key. */
  t(key: string, values?: Values): string;
  clock(time: ClockTime): string;
  /** The person's name, when the reader is a member of their team. */
  name?: string;
};

export type Sentence = { section: Section; text: string; fact: Fact };
/** `lead` is the fact that the headline tells. */
export type Worded = { headline: string; tone: Tone; lead: Fact; sentences: Sentence[] };

/** Headlines that come up day after day have this many wordings, taken in turn. */
const WORDINGS: Record<string, number> = {
  sleep: 2,
  sleepUsual: 4,
  stepsUsual: 3,
  stepsAbove: 2,
  dosesTaken: 3,
};

export function durationText({ t }: Pick<Voice, 't'>, total: number): string {
  const [hours, minutes] = [t('hours', { count: Math.floor(total / 60) }), t('minutes', { count: total % 60 })];
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : t('hoursAndMinutes', { hours, minutes });
}

/** A metric's value with its unit. */
export const amountText = (voice: Pick<Voice, 't'>, metric: BriefedMetric, value: number): string =>
  metric === 'sleepMin' ? durationText(voice, value) : voice.t(`amount.${metric}`, { count: value });

/** The metric that a fact is about, which can be charted. */
export function metricOf(fact: Fact): BriefedMetric | undefined {
  if ('metric' in fact) return fact.metric;
  if (fact.topic === 'unusual') return fact.metrics[0];
  if (fact.topic === 'steps') return 'steps';
  return SECTION_OF[fact.topic] === 'night' || fact.topic === 'nap' || fact.topic === 'learning'
    ? 'sleepMin'
    : undefined;
}

function listText({ t }: Voice, items: string[]): string {
  return items.reduce((list, item, index) => t(index === items.length - 1 ? 'listEnd' : 'listMiddle', { list, item }));
}

function countOf(fact: Fact): number | undefined {
  if (fact.topic === 'dosesYesterday') return fact.unrecorded || fact.planned;
  if (fact.topic === 'dosesToday') return fact.planned;
  if (fact.topic === 'refill') return fact.daysLeft;
  if (fact.topic === 'learning') return fact.nightsLeft;
  return 'value' in fact ? fact.value : undefined;
}

/** Every template is filled from its fact and nothing else, so the text cannot disagree with the numbers. */
function valuesOf(fact: Fact, voice: Voice): Values {
  const metric = metricOf(fact);
  const amount = (value?: number): string | undefined =>
    metric && value !== undefined ? amountText(voice, metric, value) : undefined;
  const clock = (time?: ClockTime): string | undefined => time && voice.clock(time);
  const usual = 'comparison' in fact ? fact.comparison?.usual : undefined;
  return {
    context: voice.name === undefined ? undefined : 'member',
    name: voice.name,
    count: countOf(fact),
    ...('value' in fact && {
      amount: amount(fact.value),
      usual: amount(usual),
      difference: amount(usual && Math.abs(fact.value - usual)),
    }),
    ...('before' in fact && { before: amount(fact.before) }),
    ...('from' in fact && { from: clock(fact.from) }),
    ...('to' in fact && { to: clock(fact.to) }),
    ...('asOf' in fact && { asOf: clock(fact.asOf) }),
    ...('taken' in fact && { taken: fact.taken, planned: fact.planned, skipped: fact.skipped }),
    ...('hours' in fact && { covered: voice.t('hours', { count: fact.hours }) }),
    ...('title' in fact && { title: fact.title }),
    ...('medicine' in fact && { medicine: fact.medicine }),
    ...('metrics' in fact && {
      signs: listText(
        voice,
        fact.metrics.map((each) => voice.t(`sign.${each}`)),
      ),
    }),
  };
}

function templateOf(fact: Fact): string {
  switch (fact.topic) {
    case 'sleep':
      return `sleep.${fact.comparison?.verdict ?? 'plain'}`;
    case 'vital':
      return `${fact.resting ? 'restingHr' : fact.metric}.${fact.comparison?.verdict ?? 'plain'}`;
    case 'steps':
      if (fact.asOf) return 'steps.asOf';
      return `steps.${fact.sparse ? 'sparse' : (fact.comparison?.verdict ?? 'plain')}`;
    case 'unusual':
      return fact.twoNights ? 'unusualTwoNights' : 'unusual';
    case 'dosesYesterday':
      if (fact.unrecorded === fact.planned) return 'doses.noneRecorded';
      if (fact.unrecorded > 0) return fact.skipped > 0 ? 'doses.mixed' : 'doses.unrecorded';
      return fact.skipped > 0 ? 'doses.skipped' : 'doses.taken';
    case 'trend':
      return `trend.${fact.metric}`;
    case 'refill':
      return fact.daysLeft === undefined ? 'refillUndated' : 'refill';
    case 'appointment':
      return fact.tomorrow ? 'appointmentTomorrow' : 'appointment';
    case 'cover':
      return `cover.${fact.simulator ? 'simulator' : fact.state}`;
    case 'missing':
      return `missing.${fact.metric}`;
    default:
      return fact.topic;
  }
}

export function wordBriefing({ date, facts }: Briefing, voice: Voice): Worded {
  const { key, tone, fact: lead } = headlineOf(facts);
  const wordings = WORDINGS[key];
  const turn = wordings ? `.${Math.abs(daysBetween('2000-01-01', date)) % wordings}` : '';
  return {
    headline: voice.t(`headline.${key}${turn}`, valuesOf(lead, voice)),
    tone,
    lead,
    sentences: facts.map((fact) => ({
      section: SECTION_OF[fact.topic],
      text: voice.t(`sentence.${templateOf(fact)}`, valuesOf(fact, voice)),
      fact,
    })),
  };
}

const ESSENTIALS: Topic[] = [
  'sleep',
  'briefSleep',
  'inBed',
  'unusual',
  'dosesYesterday',
  'dosesToday',
  'refill',
  'appointment',
  'cover',
];

/** Care mode's version: what the headline is about, the night, medicines and appointments. */
export const shortened = (worded: Worded): Worded => ({
  ...worded,
  sentences: worded.sentences.filter(({ fact }) => fact === worded.lead || ESSENTIALS.includes(fact.topic)),
});

export const asText = ({ headline, sentences }: Worded): string =>
  [`${headline}.`, ...sentences.map(({ text }) => text)].join(' ');
