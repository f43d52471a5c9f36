import { analysisOf, analysisSchema, MAX_PHOTO_BYTES, modelStateSchema, statusOf, type Meal } from '@hct/domain/meals';
import { recordIdSchema, type Logged } from '@hct/domain/records';
import { SECOND } from '@hct/domain/time';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { requirePremium } from '../billing/premium';
import { findRecord, putRecord, type Store } from '../gate';
import type { Services } from '../platform/feature';
import { noAccess, notFound, parseOrRefuse, Refused } from '../platform/refusal';
import type { Bearer } from '../platform/tokens';
import { ownerQuerySchema } from '../records/routes';
import type { Analyser } from './analyser';
import { markMeal, queueAnalysis } from './analysis';
import type { PhotoFault } from './photo';
import { inBackground } from './processes/background';
import { keepPhoto, readPhoto } from './storedPhotos';

const POLL_MS = 100;
const LONGEST_WAIT = 20 * SECOND;

const oneMeal = { tags: ['meals'], params: z.object({ id: recordIdSchema }), querystring: ownerQuerySchema };

async function requireMeal(store: Store, id: string): Promise<Logged<Meal>> {
  const meal = await findRecord(store, 'meal', id);
  if (!meal) throw notFound();
  return meal;
}

/** The owner may add a photo to any meal, and a member to one that they logged. */
async function requireOwnMeal(store: Store, id: string): Promise<void> {
  store.require(['logCare']);
  store.requireConsent('healthData');
  const { loggedBy } = await requireMeal(store.asServer(), id);
  if (store.standing !== 'owner' && loggedBy !== store.callerId) throw noAccess();
}

const isRunning = (meal: Meal): boolean =>
  statusOf(meal) === 'analysing' || (statusOf(meal) === 'pending' && !meal.reason);

export function mountMealRoutes({ api, gate }: Services, analyser: Analyser): void {
  const cleaning = inBackground<Buffer, Buffer | PhotoFault>(new URL('processes/cleaning.ts', import.meta.url));
  api.addHook('onClose', async () => cleaning.stop());
  // axios and curl label raw bytes as a form unless told otherwise.
  api.addContentTypeParser(
    /^(image\/|application\/(octet-stream|x-www-form-urlencoded))/,
    { parseAs: 'buffer' },
    (_, file, done) => done(null, file),
  );

  api.get('/meal-model', { schema: { tags: ['meals'], response: { 200: modelStateSchema } } }, () => analyser.state());

  /** The meal is kept and says why it has no photo, unless an earlier photo was good. */
  const markFault = (bearer: Bearer, ownerId: string, id: string, reason: PhotoFault['fault']): Promise<void> =>
    gate.write(bearer, ownerId, async (store) => {
      await requireOwnMeal(store, id);
      if (!(await readPhoto(store.asServer(), id))) await markMeal(store, id, { status: 'failed', reason });
    });

  api.put(
    '/meals/:id/photo',
    {
      schema: {
        ...oneMeal,
        consumes: ['application/octet-stream'],
        description: 'Keeps the photo and queues its analysis.',
      },
      bodyLimit: MAX_PHOTO_BYTES,
      // Checked before the body is read, so that only someone with the right can make us hold a large file.
      async preParsing({ bearer, params, query, headers }) {
        const { id } = parseOrRefuse(oneMeal.params, params);
        const { ownerId = bearer.userId } = parseOrRefuse(ownerQuerySchema, query);
        await requireOwnMeal(await gate.read(bearer, ownerId), id);
        if (Number(headers['content-length']) > MAX_PHOTO_BYTES) await markFault(bearer, ownerId, id, 'tooLarge');
      },
    },
    async ({ bearer, params: { id }, query: { ownerId = bearer.userId }, body }, reply) => {
      const photo = await cleaning.run(Buffer.isBuffer(body) ? body : Buffer.alloc(0));
      if ('fault' in photo) {
        await markFault(bearer, ownerId, id, photo.fault);
        throw new Refused(422, photo.fault, `The meal was kept without its photo: ${photo.message}.`);
      }
      await gate.write(bearer, ownerId, async (store) => {
        await requireOwnMeal(store, id);
        if (!(await keepPhoto(store, id, photo))) return;
        await putRecord(store, 'meal', id, { hasPhoto: true });
        await queueAnalysis(store, id);
      });
      return reply.status(204).send();
    },
  );

  api.get(
    '/meals/:id/photo',
    {
      schema: {
        ...oneMeal,
        querystring: ownerQuerySchema.extend({ as: z.literal('base64').optional() }),
        produces: ['image/jpeg'],
      },
    },
    async ({ bearer, params, query }, reply) => {
      const photo = await readPhoto(await gate.read(bearer, query.ownerId ?? bearer.userId), params.id);
      if (!photo) throw notFound();
      return query.as ? { base64: photo.toString('base64') } : reply.type('image/jpeg').send(photo);
    },
  );

  api.post(
    '/meals/:id/analyse',
    { schema: { ...oneMeal, response: { 200: analysisSchema, 202: analysisSchema } } },
    async ({ bearer, params: { id }, query: { ownerId = bearer.userId } }, reply) => {
      await gate.write(bearer, ownerId, async (store) => {
        store.require(['viewMeals', 'logCare']);
        store.requireConsent('mealPhotos');
        await requirePremium(store);
        const meal = await requireMeal(store, id);
        if (!(await readPhoto(store, id))) throw new Refused(409, 'noPhoto', 'This meal has no photo to analyse.');
        if (!meal.estimate && meal.status !== 'analysing') await queueAnalysis(store, id);
      });
      // Any server process may take the job, so its end is watched for in the record.
      for (let waited = 0; ; waited += POLL_MS) {
        const meal = await requireMeal(await gate.read(bearer, ownerId), id);
        if (!isRunning(meal) || waited >= LONGEST_WAIT) {
          return reply.status(['done', 'failed'].includes(statusOf(meal)) ? 200 : 202).send(analysisOf(meal));
        }
        await setTimeout(POLL_MS);
      }
    },
  );
}
