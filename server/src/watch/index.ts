import type { Feature } from '../platform/feature';

export const watch: Feature = { mount() {} };
