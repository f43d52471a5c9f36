import type { Feature } from '../platform/feature';

export const doses: Feature = { mount() {} };
