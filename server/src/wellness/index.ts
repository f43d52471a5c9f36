import type { Feature } from '../platform/feature';

export const wellness: Feature = { mount() {} };
