import { expect, it } from 'vitest';
import { mergeSamples } from './merge';
import { measured } from './testing/samples';

const fromDevice = { ...measured('glucose', '1 08:00', 101, 'Dexcom G7'), sourceId: 'a' };
const fromFile = { ...measured('glucose', '1 08:00', 100.9, 'Dexcom'), at: fromDevice.at - 20_000, importId: 'first' };

it('adds nothing when the same samples come again', () => {
  expect(mergeSamples([fromDevice], [fromDevice, fromDevice])).toMatchObject({ samples: [fromDevice], added: [] });
  expect(mergeSamples([fromFile], [{ ...fromFile, importId: 'second' }])).toMatchObject({
    samples: [fromFile],
    added: [],
  });
});

it('keeps the device’s copy of a reading that also came by file, in either order', () => {
  expect(mergeSamples([fromDevice], [fromFile])).toMatchObject({ samples: [fromDevice], added: [] });
  expect(mergeSamples([fromFile], [fromDevice])).toMatchObject({ samples: [fromDevice], added: [] });
});

it('keeps different readings that share a timestamp', () => {
  expect(mergeSamples([fromFile], [{ ...fromFile, value: 140 }]).samples).toHaveLength(2);
});

it('lets one spot reading stand for only one of a ring’s many', () => {
  const everySecond = [0, 1, 2].map((second) => ({ ...fromFile, at: fromDevice.at + second * 1000 }));
  const once = mergeSamples([fromDevice], everySecond);
  expect(once.added).toHaveLength(2);
  expect(mergeSamples(once.samples, everySecond).added).toEqual([]);
});

it('replaces a sample that its source has corrected', () => {
  const corrected = { ...fromDevice, value: 110 };
  expect(mergeSamples([fromDevice], [corrected])).toMatchObject({ samples: [corrected], added: [corrected] });
});

it('lets a later file complete a night, but not an earlier one cut it short', () => {
  const partial = { ...measured('cpapAhi', '1 12:00', 2, 'ResMed'), value2: 90, sourceId: 'night', importId: 'first' };
  const whole = { ...partial, value2: 420, importId: 'second' };
  expect(mergeSamples([partial], [whole])).toMatchObject({ samples: [whole], added: [whole] });
  expect(mergeSamples([whole], [partial])).toMatchObject({ samples: [whole], added: [] });
});
