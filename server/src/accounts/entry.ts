import { admissionSchema, deviceSchema } from '@hct/domain/accounts';
import { zoneNameSchema } from '@hct/domain/time';

/** What the routes that need no token share. */
export const OPEN = { auth: 'none' } as const;
export const ADMITS = { 200: admissionSchema };
export const newDeviceSchema = deviceSchema.extend({ zone: zoneNameSchema.default('UTC') });
