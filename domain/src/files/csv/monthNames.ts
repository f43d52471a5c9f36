import { memoize, range } from 'lodash-es';

const LANGUAGES = 'en de nl fr es it pt sv da nb fi pl cs sk hu ro tr el ru uk'.split(' ');

const spellingsIn = memoize((language: string): string[][] => {
  const formats = (['long', 'short'] as const).map(
    (month) => new Intl.DateTimeFormat(language, { month, day: 'numeric', timeZone: 'UTC' }),
  );
  return range(12).map((month) =>
    formats.map((format) => {
      const parts = format.formatToParts(Date.UTC(2000, month));
      return parts.find(({ type }) => type === 'month')!.value.toLowerCase();
    }),
  );
});

/** 1 to 12 for a month's name or its abbreviation, in lower case. */
export function monthNamed(word: string): number | undefined {
  for (const language of LANGUAGES) {
    const months = range(12).filter((month) => spellingsIn(language)[month]!.some((name) => name.startsWith(word)));
    if (months.length === 1) return months[0]! + 1;
  }
  return undefined;
}
