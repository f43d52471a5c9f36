import { readFile } from 'node:fs/promises';
import { findFalls, findImpacts, readRecording } from '@hct/domain/falls';

export default async function* inspectFalls(files: string[]): AsyncIterable<object> {
  if (files.length === 0) throw new Error('Name one or more clips: CSV files with the columns t, x, y and z.');
  for (const file of files) {
    const recording = await readFile(file, 'utf8')
      .then(readRecording)
      .catch((error: Error) => {
        throw new Error(`${file}: ${error.message}`);
      });
    const falls = findFalls(recording).map((seconds) => Number(seconds.toFixed(3)));
    yield { file, falls, impacts: findImpacts(recording).length };
  }
}
