import { MAX_QUERY_LENGTH, searchDrugs } from '@hct/server/drugs/search';

export default async function* inspectDrugs(queries: string[]): AsyncGenerator<object> {
  if (queries.length === 0 || queries.some((query) => !query.trim())) {
    throw new Error('Give a medicine name to look up: inspect -- drug QUERY...');
  }
  if (queries.some((query) => query.length > MAX_QUERY_LENGTH)) {
    throw new Error(`A query may have at most ${MAX_QUERY_LENGTH} characters.`);
  }
  for (const query of queries) {
    yield { query, matches: searchDrugs(query) };
  }
}
