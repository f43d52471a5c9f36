import type { Feature } from '../platform/feature';

export const briefing: Feature = { mount() {} };
