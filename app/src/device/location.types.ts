import type { Instant } from '@hct/domain/time';

export type LocationFix = { lat: number; lng: number; accuracy: number; at: Instant };
