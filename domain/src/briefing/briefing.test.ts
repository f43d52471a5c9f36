import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { only, PERMISSIONS } from '../access';
import { Cabinet, march as inNewYork, NEW_YORK } from '../doses/testing';
import { STAGE, summariseDays } from '../samples';
import { historyOf, march, ordinaryDays, slept, walked } from '../samples/testing/samples';
import { UTC } from '../time';
import { asText, buildBriefing, englishText, englishVoice, flagsOf, shortened, wordBriefing } from '.';

const TODAY = '2027-03-02';
const morning = { date: TODAY, now: march('2 08:00'), zone: UTC };
const owner = { standing: 'owner', compares: true } as const;
const ordinary = ordinaryDays(1)[0];
const strained = { ...ordinary, hr: 66, hrv: 28 };

function sourcesOf(samples) {
  const days = summariseDays(samples, UTC);
  return {
    activityDay: days.map(({ date, steps, sleep }) => ({ date, steps, sleep })),
    vitalsDay: days.map(({ date, overnight, vitals }) => ({ date, overnight, vitals })),
  };
}
const briefingAfter = (days, reader = owner) => buildBriefing(sourcesOf(historyOf(TODAY, days)), morning, reader);
const flagsAfter = (days) => flagsOf(briefingAfter(days).facts);
const textAfter = (days, reader = owner) => englishText(briefingAfter(days, reader));

describe('a briefing', () => {
  it('is not made for an empty account', () => {
    expect(buildBriefing({}, morning, owner)).toBeUndefined();
  });

  it('gives plain values at first, and "usual" from seven earlier nights', () => {
    expect(textAfter(ordinaryDays(1))).toContain(
      'You slept 7 hours, between 00:00 and 07:00. Resting heart rate was 60 bpm.',
    );
    expect(textAfter(ordinaryDays(7))).toContain('After one more night');
    expect(textAfter(ordinaryDays(8))).toContain('within your usual range');
  });

  it('leads with what changed', () => {
    expect(textAfter([...ordinaryDays(10), { ...ordinary, sleepMin: 330 }])).toMatch(
      /^A shorter night than usual, by 1 hour 30 minutes\./,
    );
  });

  it('words ordinary mornings differently from one day to the next', () => {
    const briefing = briefingAfter(ordinaryDays(21));
    const headlines = ['02', '03', '04'].map(
      (day) => wordBriefing({ ...briefing, date: `2027-03-${day}` }, englishVoice()).headline,
    );
    expect(new Set(headlines).size).toBe(3);
  });

  it('says "in bed" when sleep was not measured', () => {
    const text = englishText(buildBriefing(sourcesOf([slept('1 23:00', '2 07:00', STAGE.inBed)]), morning, owner));
    expect(text).toContain('in bed for 8 hours');
    expect(text).not.toContain('slept');
  });

  it('says "as of" when the watch has not synced', () => {
    const text = englishText(
      buildBriefing(sourcesOf([slept('1 00:00', '1 07:00'), walked('1 07:00', '1 14:00', 2500)]), morning, owner),
    );
    expect(text).toContain('2,500 steps as of 14:00');
    expect(text).toContain('No sleep has come in as of 08:00');
  });

  it('never reports an unworn day as zero steps', () => {
    const text = textAfter([...ordinaryDays(10), { ...ordinary, steps: 0 }, ordinary]);
    expect(text).toContain('No steps have come in for yesterday');
    expect(text).not.toMatch(/\b0 steps/);
  });

  it('keeps to plain values while comparisons are locked', () => {
    const text = textAfter([...ordinaryDays(20), strained, strained], { ...owner, compares: false });
    expect(text).toContain('Resting heart rate was 66 bpm.');
    expect(text).not.toMatch(/usual|week/);
  });

  it('is useful with no watch, and calls a missed dose "not recorded"', () => {
    const cabinet = new Cabinet({ times: ['08:00', '20:00'], supply: 3 });
    cabinet.take(inNewYork('08:00', 1), { day: 1 });
    const sources = {
      medicines: cabinet.medicines,
      waterLog: [{ ml: 1250, at: inNewYork('12:00', 1) }],
      appointment: [{ title: 'Dr <Lee> $t(hours) {{name}}', startsAt: inNewYork('10:30') }],
    };
    expect(englishText(buildBriefing(sources, { date: TODAY, now: inNewYork('07:00'), zone: NEW_YORK }, owner))).toBe(
      'Dr <Lee> $t(hours) {{name}} is today at 10:30. Yesterday’s doses: 1 taken and 1 not recorded. Water came to 1,250 ml. ' +
        'Today has 2 doses planned, the first at 08:00. Lisinopril needs a refill: it runs out tomorrow. ' +
        'Today at 10:30: Dr <Lee> $t(hours) {{name}}.',
    );
  });

  it('tells a member who receives alerts when the watch has gone silent', () => {
    const heard = { at: march('2 02:00'), state: 'covered', locating: true };
    const coverage = [
      { watches: [{ id: 'w', name: 'Watch', platform: 'watchos', pairedAt: 0, heard }], past: [], coveredAt: heard.at },
    ];
    const briefingFor = (standing) => buildBriefing({ coverage }, morning, { standing, compares: true });
    expect(asText(wordBriefing(briefingFor(only('receiveAlerts')), { ...englishVoice(), name: 'Rose' }))).toMatch(
      /^Rose’s watch may not be looking out for falls\. The watch has not been heard from lately/,
    );
    expect(briefingFor(only('viewVitals'))).toBeUndefined();
  });

  it('is cut down to the essentials for care mode', () => {
    const { sentences } = shortened(wordBriefing(briefingAfter(ordinaryDays(21)), englishVoice()));
    expect(sentences.map(({ fact }) => fact.topic)).toEqual(['sleep']);
  });
});

describe('flags', () => {
  it('are raised by two metrics on one night, or one on two', () => {
    expect(flagsAfter([...ordinaryDays(14), strained])).toEqual(['nightHr', 'nightHrv']);
    const fast = { ...ordinary, hr: 66 };
    expect(flagsAfter([...ordinaryDays(14), fast])).toEqual([]);
    expect(flagsAfter([...ordinaryDays(14), fast, fast])).toEqual(['nightHr']);
  });

  it('wait for fourteen nights', () => {
    expect(flagsAfter([...ordinaryDays(13), strained])).toEqual([]);
  });

  it('are not raised by a new device, or by one that was not worn', () => {
    const other = { ...strained, source: 'new watch' };
    const unworn = { ...ordinary, hr: 0, hrv: 0 };
    expect(flagsAfter([...ordinaryDays(20), other, other])).toEqual([]);
    expect(flagsAfter([...ordinaryDays(20), unworn, unworn])).toEqual([]);
  });
});

describe('trends', () => {
  const trendsAfter = (steps) =>
    briefingAfter([...steps.map((count) => ({ steps: count })), {}]).facts.filter(({ topic }) => topic === 'trend');
  const week = (count) => Array(7).fill(count);

  it('compare a week with the one before', () => {
    expect(trendsAfter([...week(5000), ...week(7000)])).toMatchObject([{ metric: 'steps', before: 5000, value: 7000 }]);
  });

  it('need five days, a fair size, and more than one big day', () => {
    expect(trendsAfter([...week(5000), 0, 0, 0, 7000, 7000, 7000, 7000])).toEqual([]);
    expect(trendsAfter([...week(5000), ...week(5300)])).toEqual([]);
    expect(trendsAfter([...week(5000), ...week(5000).fill(20_000, 6)])).toEqual([]);
  });
});

describe('on any history', () => {
  const sometimes = (min, max) => fc.option(fc.integer({ min, max }), { nil: undefined, freq: 8 });
  const day = fc.record({
    sleepMin: sometimes(60, 600),
    hr: sometimes(50, 90),
    hrv: sometimes(10, 90),
    spo2: sometimes(90, 99),
    steps: sometimes(0, 15_000),
  });
  const anySources = fc
    .record({
      settled: fc.nat(20),
      days: fc.array(day, { maxLength: 10 }),
      supply: fc.nat(5),
      ml: fc.nat(3000),
      meals: fc.nat(3),
      hour: fc.nat(60),
    })
    .map(({ settled, days, supply, ml, meals, hour }) => ({
      ...sourcesOf(historyOf(TODAY, [...ordinaryDays(settled), ...days])),
      medicines: supply ? new Cabinet({ supply }).medicines : [],
      waterLog: [{ ml, at: march('1 12:00') }],
      meal: Array(meals).fill({ takenAt: march('1 12:00') }),
      appointment: [{ title: 'Dentist', startsAt: march('2 00:00') + hour * 3_600_000 }],
    }));
  const permissions = fc.subarray(PERMISSIONS).map((granted) => only(...granted));

  /** The numbers and clock times in a text, with "7 hours 5 minutes" read as 425. */
  const figuresIn = (text) =>
    [...text.matchAll(/(\d\d:\d\d)|(\d+) hours?(?: (\d+) minutes?)?|(\d+(?:,\d{3})*)/g)].map(
      ([, clock, hours, minutes = 0, plain]) =>
        clock ?? (hours ? hours * 60 + Number(minutes) : Number(plain.replaceAll(',', ''))),
    );
  const figuresOf = ({ comparison, ...fact }) => [
    ...Object.values(fact),
    comparison?.usual,
    Math.abs(fact.value - comparison?.usual),
  ];

  it('every number in the text is its fact’s, and every template is filled', () => {
    fc.assert(
      fc.property(anySources, permissions, fc.constantFrom(undefined, 'Rose'), (sources, granted, name) => {
        const briefing = buildBriefing(sources, morning, { standing: name ? granted : 'owner', compares: true });
        if (!briefing) return;
        const worded = wordBriefing(briefing, { ...englishVoice(), name });
        for (const { text, fact } of worded.sentences) {
          expect(figuresOf(fact)).toEqual(expect.arrayContaining(figuresIn(text)));
          if (fact.value > 1) expect(figuresIn(text)).toContain(fact.value);
        }
        expect(briefing.facts.flatMap(figuresOf)).toEqual(expect.arrayContaining(figuresIn(worded.headline)));
        expect(asText(worded)).not.toMatch(/\{\{|undefined|NaN|headline\.|sentence\.| {2}| [.,]/);
        if (name) expect(asText(worded)).not.toMatch(/\byour\b|\byou\b(?! could ask)/i);
      }),
      { numRuns: 300 },
    );
  });

  it('a member’s briefing does not change with what they may not see', () => {
    const needs = {
      activityDay: 'viewActivity',
      vitalsDay: 'viewVitals',
      medicines: 'viewMeds',
      meal: 'viewMeals',
      waterLog: 'viewMeals',
      appointment: 'viewAppointments',
    };
    fc.assert(
      fc.property(anySources, anySources, permissions, (sources, others, standing) => {
        const swapped = Object.fromEntries(
          Object.entries(needs).map(([name, needed]) => [name, (standing[needed] ? sources : others)[name]]),
        );
        const reader = { standing, compares: true };
        expect(buildBriefing(swapped, morning, reader)).toEqual(buildBriefing(sources, morning, reader));
      }),
    );
  });
});
