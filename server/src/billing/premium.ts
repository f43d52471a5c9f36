import { hasPremium, SUBSCRIPTION_ID } from '@hct/domain/billing';
import { findRecord, type Store } from '../gate';
import { Refused } from '../platform/refusal';

/** Whether the owner's trial or subscription is running. */
export const isPremium = async (store: Store): Promise<boolean> =>
  hasPremium(await findRecord(store.asServer(), 'subscription', SUBSCRIPTION_ID), store.now);

export async function requirePremium(store: Store): Promise<void> {
  if (!(await isPremium(store))) throw new Refused(402, 'premiumNeeded', 'This analysis needs a subscription.');
}
