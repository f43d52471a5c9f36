import type { Voice } from '@hct/domain/briefing';
import { t } from '../i18n';
import { formatClock } from '../i18n/format';

// The keys are chosen by the facts, and the domain's tests prove that each exists.
const fill = t as unknown as Voice['t'];

/** The app's words and clock style. With a name, the briefing is about that person rather than the reader. */
export const voiceFor = (name?: string): Voice => ({
  t: (key, values) => fill(`briefing.words.${key}`, values),
  clock: formatClock,
  name,
});
