import type { Feature } from '../platform/feature';

export const meals: Feature = { mount() {} };
