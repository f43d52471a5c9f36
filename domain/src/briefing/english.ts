import { createInstance } from 'i18next';
import { once } from 'lodash-es';
import templates from './en.json' with { type: 'json' };
import type { Briefing } from './facts';
import { asText, wordBriefing, type Voice } from './wording';

/** The briefing's i18next templates. A key ending in `_member` words the same fact for someone on the care team. */
export const TEMPLATES = templates;

/** For text made away from the app, which has its own translator and clock style. */
export const englishVoice = once((): Voice => {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    resources: { en: { translation: templates } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The app narrows i18next's types to its own keys, which also reaches this file.
  return { t: translator.t as unknown as Voice['t'], clock: (time) => time };
});

export const englishText = (briefing: Briefing | undefined): string =>
  briefing ? asText(wordBriefing(briefing, englishVoice())) : templates.nothingYet;
