import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { featuresOf, findFalls, findImpacts, interpolator, readRecording } from '.';

const text = readFileSync(new URL('../../../watch/fixtures/fall.csv', import.meta.url), 'utf8');
const fall = readRecording(text);
const record = (rate, seconds, at) => Array.from({ length: rate * seconds }, (_, n) => [n / rate, ...at(n / rate)]);

describe('the detector', () => {
  test.each([12.5, 25, 50, 100])('finds a fall at %s Hz, whole or clipped at 2 g', (rate) => {
    const recording = record(rate, 6, interpolator(fall));
    const clipped = recording.map(([t, ...axes]) => [t, ...axes.map((a) => Math.max(-19.6, Math.min(19.6, a)))]);
    expect(findFalls(recording)).toEqual([expect.closeTo(2, 1)]);
    expect(findFalls(clipped)).toHaveLength(1);
  });

  test('sees the same features on either wrist, however the watch is turned', () => {
    const angle = fc.double({ min: 0, max: 6.28, noNaN: true });
    const turn = (a, b, by) => [a * Math.cos(by) - b * Math.sin(by), a * Math.sin(by) + b * Math.cos(by)];
    const { readings } = findImpacts(fall)[0];
    const expected = featuresOf(readings).map((value) => expect.closeTo(value, 4));
    fc.assert(
      fc.property(angle, angle, fc.constantFrom(1, -1), (yaw, pitch, mirror) => {
        const turned = readings.map(([t, x, y, z]) => {
          const [a, b] = turn(x, y, yaw);
          return [t, a * mirror, ...turn(b, z, pitch)];
        });
        expect(featuresOf(turned)).toEqual(expected);
      }),
      { numRuns: 25 },
    );
  });

  test('finds a fall whose recording stops two seconds after the impact', () => {
    expect(findFalls(fall.filter(([t]) => t < 4))).toHaveLength(1);
  });

  test.each([
    ['a run', (t) => [-9.8 - 13 * Math.sin(17 * t), 3 * Math.cos(8.5 * t), 2]],
    ['a knock on a table', (t) => [0.5, 0.5, Math.abs(t - 4) < 0.01 ? 38 : 9.8]],
  ])('passes the gate but stays quiet for %s', (_, at) => {
    const recording = record(50, 10, at);
    expect(findImpacts(recording)).not.toEqual([]);
    expect(findFalls(recording)).toEqual([]);
  });
});

test('the gate sends the hardest of close blows, with two seconds before and four after', () => {
  const blows = { 5: 25, 6: 30, 7: 30, 12: 21.9 };
  const impacts = findImpacts(record(16, 20, (t) => [0, 0, blows[t] ?? 9.8]));
  expect(impacts.map(({ at, readings }) => [at, readings[0][0], readings.at(-1)[0]])).toEqual([[6, -2, 4]]);
});

describe('reading a recording', () => {
  const [header, ...rows] = text.trim().split('\n');

  test.each([
    ['semicolons and decimal commas', text.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title, a byte-order mark and Windows line ends', `\uFEFFMy fall\n\n${text}\n,,,\n`.replaceAll('\n', '\r\n')],
    ['units in the header', text.replace(header, 'T (s),X (m/s²),Y (m/s²),Z (m/s²)')],
    ['the newest row first', [header, ...[...rows].reverse()].join('\n')],
  ])('gives the same readings with %s', (_, variant) => {
    expect(readRecording(variant)).toEqual(fall);
  });

  test.each([
    ['', /No header row/],
    ['t,x,y,z\n0,0,0,9.8\n0.02,,0,9.8', /Line 3: x is ""/],
    ['t,x,y,z\n0,0,0,9,8\n0.02,0,0,9.8', /Line 2 has 5 values/],
    ['t,x,y,z\n0,0,0,1\n0.02,0,0,1', /m\/s² with gravity/],
    ['t,x,y,z\n0,0,0,9.8\n20,0,0,9.8', /t in seconds/],
  ])('names what is wrong with %j', (bad, cause) => {
    expect(() => readRecording(bad)).toThrow(cause);
  });
});
