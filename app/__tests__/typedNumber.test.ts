import { readTypedNumber } from '../src/utils/typedNumber';

test.each([
  ['2', 2],
  [' 2 ', 2],
  ['.5', 0.5],
  ['0,5', 0.5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['1 1/2', 1.5],
  ['3/4', 0.75],
  ['１２', 12],
  ['', undefined],
])('reads "%s" as %s', (typed, value) => {
  expect(readTypedNumber(typed)).toBe(value);
});

test.each(['1,500', '1.000', '11/2', '1/0', '1 000', '1.2.3', '1e3', '2²', 'two', '5mg', '-'])(
  'refuses to guess at "%s"',
  (typed) => {
    expect(readTypedNumber(typed)).toBeNaN();
  },
);
