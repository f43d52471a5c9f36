import { z } from 'zod';
import { defineKind } from '../records';
import { DAY, instantSchema, type Instant } from '../time';

export const TRIAL_LENGTH = 14 * DAY;

/** Each person has at most one subscription record, under this id. */
export const SUBSCRIPTION_ID = 'mine';

const subscriptionSchema = z.object({ trialEndsAt: instantSchema, paidUntil: instantSchema.nullable() });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const hasPremium = (subscription: Subscription | undefined, now: Instant): boolean =>
  subscription !== undefined && now < Math.max(subscription.trialEndsAt, subscription.paidUntil ?? 0);

export const billingKinds = {
  subscription: defineKind({
    route: 'subscriptions',
    schema: subscriptionSchema,
    purpose: 'account',
    read: 'owner',
    write: 'server',
  }),
};
