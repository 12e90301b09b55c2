import { createInstance, type i18n } from 'i18next';
import { english } from './english.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Strings only ever become text nodes and plain-text mail.
    interpolation: { escapeValue: false },
  });
  return translator;
}
