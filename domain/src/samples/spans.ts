import { groupBy, memoize, orderBy, sortBy, sumBy } from 'lodash-es';
import { DAY, localDateOf, UTC, type Instant, type LocalDate, type Zone } from '../time';
import type { Sample } from './sample';

export type Span = { from: Instant; to: Instant };

export const spanOf = ({ at, endAt = at }: Sample): Span => ({ from: at, to: endAt });

/** The clock that a sample was measured by: its own offset when it has one, else the owner's zone. */
export const zoneOfSample = ({ offsetMin }: Pick<Sample, 'offsetMin'>, zone: Zone): Zone =>
  offsetMin === undefined ? zone : { name: zone.name, offsets: [{ since: 0, minutes: offsetMin }] };

// A night of blood oxygen has 30,000 readings, too many to format a date for each.
const dateOfDayNumber = memoize((day: number): LocalDate => localDateOf(UTC, day * DAY));

export const utcDateOf = (at: Instant): LocalDate => dateOfDayNumber(Math.floor(at / DAY));

export type Chain<Item> = Span & { items: Item[] };

/** Gathers spans, earliest first, that overlap or lie less than `gap` apart. */
export function chainsOf<Item extends Span>(items: readonly Item[], gap = 0): Chain<Item>[] {
  const chains: Chain<Item>[] = [];
  for (const item of sortBy(items, 'from', 'to')) {
    const last = chains.at(-1);
    if (last && item.from < last.to + gap) {
      last.items.push(item);
      last.to = Math.max(last.to, item.to);
    } else chains.push({ from: item.from, to: item.to, items: [item] });
  }
  return chains;
}

/** The time that the spans cover, counting an overlap once. */
export const coveredBy = (spans: readonly Span[]): number => sumBy(chainsOf(spans), ({ from, to }) => to - from);

/** A phone on the table knows less than anything worn. */
export const isPhone = (source: string): boolean => /phone/i.test(source);

/**
 * Of several sources' records of the same stretch of time, keeps one source's: the one with the highest `merits`,
 * among those that cover `share` of what the fullest covers. So a watch wins, unless its battery ran out early.
 */
export function oneSource<Item extends Span & { source: string }>(
  items: readonly Item[],
  share: number,
  merits: (items: Item[]) => number[],
): Item[] {
  const rivals = Object.values(groupBy(items, 'source'));
  if (rivals.length === 1) return rivals[0]!;
  const enough = share * Math.max(...rivals.map(coveredBy));
  const scored = rivals.filter((own) => coveredBy(own) >= enough).map((own) => ({ own, merits: merits(own) }));
  const criteria = scored[0]!.merits.map((_, index) => `merits.${index}`);
  return orderBy(
    scored,
    [...criteria, 'own.0.source'],
    criteria.map(() => 'desc'),
  )[0]!.own;
}
