import { toSampleJson, type Sample } from '@hct/domain/samples';
import { DAY, type Instant } from '@hct/domain/time';
import type { HealthStore, StoreType } from '../device/healthStore';

const FIRST_IMPORT = 365 * DAY;

/** How far this phone has read its health store for one account. */
export type Link = {
  since: Instant;
  anchors: Partial<Record<StoreType, string>>;
  hasData: boolean;
  syncedAt?: Instant;
};

export const newLink = (now: Instant): Link => ({ since: now - FIRST_IMPORT, anchors: {}, hasData: false });

/** `share` is of the types, since the store cannot say how many samples it holds. */
export type Progress = { type: StoreType; count: number; share: number };

export type Destination = {
  sendBatch(batch: object): Promise<unknown>;
  keepLink(link: Link): Promise<unknown>;
  showProgress(progress: Progress): void;
};

/** Passes on what changed in the store. An anchor moves only once its page is safe, so a failure loses nothing. */
export async function readHealthStore(store: HealthStore, from: Link, to: Destination): Promise<Link> {
  let link = from;
  for (const [index, type] of store.types.entries()) {
    for (let [count, more] = [0, true]; more;) {
      to.showProgress({ type, count, share: index / store.types.length });
      const anchor = link.anchors[type];
      const page = await store.read(type, link.since, anchor);
      // Whatever was deleted before the first read never reached us.
      const deletedIds = anchor ? page.deletedIds : [];
      if (page.samples.length + deletedIds.length > 0) await to.sendBatch(batchOf(type, page.samples, deletedIds));
      count += page.samples.length;
      more = page.more;
      // A refused type reads as empty. Keeping no anchor for it brings its history in once it is allowed.
      if (more) {
        link = { ...link, anchors: { ...link.anchors, [type]: page.anchor }, hasData: link.hasData || count > 0 };
        await to.keepLink(link);
      }
    }
  }
  return link;
}

const batchOf = (type: StoreType, samples: Sample[], sourceIds: string[]): object => ({
  samples: samples.map(toSampleJson),
  removed: sourceIds.length > 0 ? { type, sourceIds } : undefined,
  fromHealthStore: true,
});
