import { BRIEFING_SETTINGS_ID, briefingSchema, nextBriefingAt, type BriefingSettings } from '@hct/domain/briefing';
import { addDays, daysBetween, localDateOf, MINUTE, type Instant, type LocalDate } from '@hct/domain/time';
import { isEqual } from 'lodash-es';
import { z } from 'zod';
import { findRecord, type Gate, type Store } from '../gate';
import type { Feature } from '../platform/feature';
import { ownerQuerySchema } from '../records/routes';
import { briefingFor, keepBriefing } from './build';

/** A watch sends a night in several batches, and one rebuild after the last is enough. */
const SETTLE = MINUTE;
/** Older briefings stay as they were written. */
const REBUILT_DAYS = 3;

const todayOf = ({ owner, now }: Store): LocalDate => localDateOf(owner.zone, now);

/** The timer carries the chosen time, which saves reading it for every owner at the same minute. */
async function scheduleMorning(store: Store, { time }: BriefingSettings = {}): Promise<void> {
  if (!store.consents('insights')) return store.unschedule('briefing');
  await store.schedule('briefing', 'morning', nextBriefingAt({ time }, store.owner.zone, store.now), { time });
}

async function rebuild(store: Store, date: LocalDate): Promise<void> {
  const age = daysBetween(date, todayOf(store));
  if (age >= 0 && age <= REBUILT_DAYS && store.consents('insights'))
    await store.schedule('briefingRebuild', date, store.now + SETTLE);
}

function rebuildOnLateData(gate: Gate): void {
  const morningAfter = (store: Store, at: Instant): LocalDate => addDays(localDateOf(store.owner.zone, at), 1);
  gate.on('activityDay', async (store, { id: date, before, after }) => {
    if (!isEqual(before?.sleep?.night, after?.sleep?.night)) await rebuild(store, date);
    await rebuild(store, addDays(date, 1));
  });
  gate.on('vitalsDay', async (store, { id: date, before, after }) => {
    // Through JSON, since a figure that is absent may be stored as no field or as an undefined one.
    if (JSON.stringify(before?.overnight ?? {}) !== JSON.stringify(after?.overnight ?? {})) await rebuild(store, date);
  });
  gate.on('doseEvent', async (store, { after }) => after && rebuild(store, addDays(after.date, 1)));
  gate.on('meal', (store, { before, after }) => rebuild(store, morningAfter(store, (after ?? before)!.takenAt)));
  gate.on('waterLog', (store, { before, after }) => rebuild(store, morningAfter(store, (after ?? before)!.at)));
}

export const briefing: Feature = {
  mount({ api, gate, timers }) {
    api.get(
      '/briefing',
      {
        schema: {
          tags: ['briefings'],
          querystring: ownerQuerySchema,
          response: { 200: z.object({ briefing: briefingSchema.optional() }) },
        },
      },
      async ({ bearer, query }) => {
        const store = await gate.read(bearer, query.ownerId ?? bearer.userId);
        return { briefing: await briefingFor(store, todayOf(store)) };
      },
    );

    timers.handle<BriefingSettings>('briefing', {
      concurrency: 4,
      async fire(store, { payload }) {
        await keepBriefing(store, todayOf(store));
        await scheduleMorning(store, payload);
      },
    });
    timers.handle('briefingRebuild', { fire: (store, { key }) => keepBriefing(store, key) });

    // A new time or zone can put today's hour in the past, so today's is written at once.
    const replan = async (store: Store): Promise<void> => {
      await scheduleMorning(store, await findRecord(store, 'briefingSettings', BRIEFING_SETTINGS_ID));
      await rebuild(store, todayOf(store));
    };
    gate.on('briefingSettings', replan);
    gate.on('zoneChanged', replan);
    gate.on(
      'consentChanged',
      async (store, { purpose }) => (purpose === 'insights' || purpose === 'healthData') && replan(store),
    );
    rebuildOnLateData(gate);
  },
};
