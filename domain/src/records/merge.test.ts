import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clampStamp, compareStamps, EMPTY_STATE, merge, nextStamp } from '.';

const stamps = fc.record({ at: fc.nat(3), count: fc.nat(2) });
const changes = fc.record({
  fields: fc.dictionary(fc.constantFrom('name', 'ml', 'note'), fc.oneof(fc.nat(3), fc.constant(null), fc.string())),
  removed: fc.option(fc.boolean(), { nil: undefined }),
  stamp: stamps,
});

test('any order and repetition of changes converges', () => {
  const histories = fc
    .array(changes, { maxLength: 8 })
    .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 })));
  fc.assert(
    fc.property(histories, ([once, shuffled]) => {
      expect(shuffled.reduce(merge, EMPTY_STATE)).toEqual(once.reduce(merge, EMPTY_STATE));
    }),
  );
});

test('edits to different fields both survive', () => {
  const edits = [
    { fields: { name: 'Soup' }, stamp: { at: 2, count: 0 } },
    { fields: { calories: 300 }, stamp: { at: 1, count: 0 } },
  ];
  expect(edits.reduce(merge, EMPTY_STATE).fields).toEqual({ name: 'Soup', calories: 300 });
});

test('an edit from a device dated 2031 loses to a real edit the next day', () => {
  const fast = clampStamp({ at: Date.UTC(2031, 0), count: 0 }, Date.UTC(2027, 2, 1));
  const edits = [
    { fields: { name: 'From the future' }, stamp: fast },
    { fields: { name: 'Real' }, stamp: nextStamp(Date.UTC(2027, 2, 2), []) },
  ];
  expect(edits.reduce(merge, EMPTY_STATE).fields.name).toBe('Real');
});

test('a new stamp is later than all that were seen, however slow the clock', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.array(stamps), (now, seen) =>
      seen.every((stamp) => compareStamps(nextStamp(now, seen), stamp) > 0),
    ),
  );
});
