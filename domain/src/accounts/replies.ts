import { z } from 'zod';
import { accountSchema } from '../people/account';

export const MAX_DEVICE_PROOFS = 10;

/** Sent with every request that leads to a session. */
export const deviceSchema = z.object({
  deviceName: z.string().max(80).optional(),
  /** From earlier sign-ins on this device. */
  deviceProofs: z.array(z.string().max(64)).max(MAX_DEVICE_PROOFS).default([]),
});
export type DeviceFacts = z.infer<typeof deviceSchema>;

export const sessionTokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  sosToken: z.string(),
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const admissionSchema = sessionTokensSchema.extend({ account: accountSchema, deviceProof: z.string() });
export type Admission = z.infer<typeof admissionSchema>;

export const signedInDeviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: z.number(),
  lastUsedAt: z.number(),
  isThisDevice: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

/** Whether the caller must prove again who they are, and how they can. */
export const identityCheckSchema = z.object({
  needed: z.boolean(),
  hasPassword: z.boolean(),
  codeGoesTo: z.string().nullable(),
});
export type IdentityCheck = z.infer<typeof identityCheckSchema>;
