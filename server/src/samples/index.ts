import type { Feature } from '../platform/feature';

export const samples: Feature = { mount() {} };
