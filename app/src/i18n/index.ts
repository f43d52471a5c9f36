import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export type TextKey = ParseKeys;

export const { t } = i18next;

/** Translates a key that is only known at run time, such as a schema's or the server's message. */
export const translateKey = (key: string | undefined, fallback: TextKey = 'errors.unexpected'): string =>
  t(key && i18next.exists(key, { returnObjects: false }) ? (key as TextKey) : fallback);

/** Words for anything thrown. An error whose message is a translation key speaks for itself. */
export const describeError = (error: unknown): string =>
  translateKey(error instanceof Error ? error.message : undefined);
