import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { createInstance } from 'i18next';
import { type Language, LANGUAGES } from '../../../shared/enums';

const known = (name: unknown) => LANGUAGES.find(language => language === name);

/** `?lang=` lets a link on a web page overrule the browser's choice. */
export function languageOf(request: Request): Language {
  return known(request.query.lang) ?? known(request.acceptsLanguages(...LANGUAGES)) ?? 'en';
}

export const RequestLanguage = createParamDecorator((_data, context) =>
  languageOf(context.switchToHttp().getRequest()),
);

/** Turns texts in each language into a function that words one of them as plain text. */
export function createWording<Key extends string>(texts: Record<Language, Record<Key, string>>) {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      LANGUAGES.map(language => [language, { translation: texts[language] }]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (language: Language, key: Key, values: object = {}): string =>
    i18n.t(String(key), { lng: language, replace: values });
}
