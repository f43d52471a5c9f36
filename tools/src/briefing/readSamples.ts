import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { sampleJsonSchema, SAMPLE_TYPES, type Sample } from '@hct/domain/samples';

const CAUSES: Record<string, string> = {
  'samples.errors.type': `must be one of ${SAMPLE_TYPES.join(', ')}`,
  'samples.errors.value': 'must be a number from 0 to 1,000,000',
  'samples.errors.source': 'must name the device or app, in at most 100 characters',
  'samples.errors.instant': 'must be an ISO instant with its offset, such as 2027-03-01T07:00:00Z',
  'samples.errors.endsBeforeStart': 'is before "at"',
  'samples.errors.tooLong': 'is more than two days after "at"',
  'samples.errors.diastolic': 'must hold the diastolic pressure',
  'samples.errors.sleepEnd': 'is needed for a sleep stage',
  'samples.errors.stage': 'must be a sleep stage from 0 to 5',
};

function parseJson(text: string, place: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Error(`${place} is not valid JSON. Write one sample a line, or one array of samples.`);
  }
}

function toSample(json: unknown, place: string): Sample {
  const { data, error } = sampleJsonSchema.safeParse(json);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  if (path.length === 0)
    throw new Error(`${place} is not a sample: expected an object with type, value, at and source.`);
  const found = JSON.stringify((json as Record<PropertyKey, unknown>)[path[0]!])?.slice(0, 60) ?? 'nothing';
  throw new Error(`${place}: "${path.join('.')}" ${CAUSES[message] ?? `is not valid (${message})`}; found ${found}.`);
}

/** Reads a file of samples: JSON Lines, or one JSON array. */
export async function readSamples(file: string): Promise<Sample[]> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read ${file}: ${error.code === 'ENOENT' ? 'no such file' : error.message}.`);
  });
  const text = legacyHookDecode(bytes);
  if (text.trimStart().startsWith('[')) {
    return (parseJson(text, file) as unknown[]).map((json, index) => toSample(json, `${file}, sample ${index + 1}`));
  }
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    const place = `${file}, line ${index + 1}`;
    return line.trim() ? toSample(parseJson(line, place), place) : [];
  });
}
