import { PERMISSIONS } from '@hct/domain/access';
import { KIND_NAMES, RECORD_KINDS } from '@hct/domain/catalog';
import { DAY, HOUR } from '@hct/domain/time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { World } from '../testing/world';

let world;
beforeAll(async () => void (world = await World.start()));
afterAll(() => world.close());

const note = (text) => ({ text, at: world.now() });
const water = () => ({ ml: 250, at: world.now() });
const codes = ({ results }) => results.map(({ refusal }) => refusal?.code ?? 'applied');
const texts = async (person) => (await person.get('/care-notes')).body.map(({ text }) => text);

async function team(granted) {
  const [rose, sam] = [await world.person('Rose'), await world.person('Sam')];
  return { rose, sam, membership: await rose.addMember(sam, granted) };
}

test('no combination of permissions reads or writes more than it grants, by REST or sync', async () => {
  const check = async (granted) => {
    const { rose, sam } = await team(granted);
    const allows = (needed) => Array.isArray(needed) && needed.every((each) => granted.includes(each));
    await rose.sync(rose.operation('careNote', note('Tired')), rose.operation('waterLog', water()));

    for (const kind of KIND_NAMES) {
      const { route, read, write } = RECORD_KINDS[kind];
      if (!allows(read)) expect((await sam.get(`/${route}?ownerId=${rose.id}`)).status, kind).toBe(403);
      if (!allows(write)) expect([403, 404]).toContain((await sam.post(`/${route}?ownerId=${rose.id}`)).status);
    }
    const forbidden = KIND_NAMES.filter((kind) => !allows(RECORD_KINDS[kind].write));
    const reply = await sam.sync(...forbidden.map((kind) => sam.operation(kind, {}, { ownerId: rose.id })));
    expect(codes(reply)).toEqual(forbidden.map(() => 'noAccess'));
    expect(reply.feeds[1].records.map(({ kind }) => kind)).toEqual([
      ...(granted.includes('logCare') ? ['careNote'] : []),
      ...(granted.includes('viewMeals') ? ['waterLog'] : []),
    ]);
  };
  await fc.assert(fc.asyncProperty(fc.subarray(PERMISSIONS), check), { numRuns: 16 });
});

test('a refused write does not hold up the others in the queue', async () => {
  const { rose, sam } = await team(['logCare']);
  const owners = [rose, await world.person('Stranger'), sam];
  const reply = await sam.sync(...owners.map(({ id }) => sam.operation('careNote', note('Hi'), { ownerId: id })));
  expect(codes(reply)).toEqual(['applied', 'noAccess', 'applied']);
});

test('a member can neither log under another name nor change what others logged', async () => {
  const { rose, sam } = await team(['logCare']);
  const hers = rose.operation('careNote', note('Mine'));
  await rose.sync(hers);
  const reply = await sam.sync(
    sam.operation('careNote', { ...note('Forged'), loggedBy: rose.id }, { ownerId: rose.id }),
    sam.operation('careNote', { text: 'Changed' }, { ownerId: rose.id, recordId: hers.recordId }),
  );
  expect(codes(reply)).toEqual(['invalid', 'noAccess']);
  expect(await texts(rose)).toEqual(['Mine']);
});

test('nothing is kept before consent', async () => {
  const rose = await world.person('Rose', { purposes: [] });
  expect(codes(await rose.sync(rose.operation('careNote', note('Early'))))).toEqual(['consentNeeded']);
  expect((await rose.post('/care-notes', note('Early'))).status).toBe(403);
});

test('a resent edit from a fast clock does not beat a later real edit', async () => {
  const rose = await world.person('Rose');
  const stamp = { at: world.now() + 3 * HOUR, count: 0 };
  const fast = rose.operation('careNote', note('Fast'), { stamp });
  await rose.sync(fast);
  world.setClock(world.now() + HOUR);
  await rose.sync(rose.operation('careNote', { text: 'Real' }, { recordId: fast.recordId }));
  world.setClock(world.now() + DAY);
  await rose.sync(fast);
  expect(await texts(rose)).toEqual(['Real']);
});

test('a cursor returns only later changes, and starts afresh when access narrows', async () => {
  const { rose, sam, membership } = await team(['logCare', 'viewMeals']);
  const after = async ({ cursor }) => (await sam.post('/sync', { cursors: { [rose.id]: cursor } })).body.feeds[1];
  await rose.post('/water-logs', water());
  const first = (await sam.sync()).feeds[1];
  await rose.post('/care-notes', note('Later'));
  const second = await after(first);
  expect(second).toMatchObject({ reset: false, records: [{ kind: 'careNote' }] });
  await rose.post(`/memberships/${membership}/restrict`, { permissions: ['logCare'] });
  expect(await after(second)).toMatchObject({ reset: true, records: [{ kind: 'waterLog' }] });
});

test('records are stored only as ciphertext', async () => {
  const rose = await world.person('Rose');
  await rose.post('/care-notes', note('planted-marker'));
  const rows = await world.server.db.selectFrom('records').select('body').where('owner_id', '=', rose.id).execute();
  expect(rows.map(({ body }) => body.includes('planted-marker'))).toEqual([false, false]);
  expect(await texts(rose)).toEqual(['planted-marker']);
});

test('the API describes itself and reports its health', async () => {
  expect((await world.request('GET', '/health')).status).toBe(200);
  const { paths } = (await world.request('GET', '/openapi.json')).body;
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/sync', '/medications', '/auth/signup', '/drugs']));
});
