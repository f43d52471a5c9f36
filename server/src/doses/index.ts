import type { Feature } from '../platform/feature';
import { mountDoseTimers } from './timers';

export { loadMedicines } from './medicines';

export const doses: Feature = { mount: mountDoseTimers };
