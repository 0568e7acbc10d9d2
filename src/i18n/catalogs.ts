import { de } from './de';
import { en, type Messages } from './en';
import { es } from './es';
import { tr } from './tr';

export const CATALOGS: Record<string, Messages> = { en, de, es, tr };

interface Locale {
  languageCode: string | null;
  languageTag: string;
}

/** Chooses the first of the user's `locales` that has a catalog, or else English. */
export function selectLanguage(locales: readonly Locale[]): { messages: Messages; localeTag: string } {
  for (const { languageCode, languageTag } of locales) {
    const messages = CATALOGS[languageCode ?? ''];
    if (messages) return { messages, localeTag: languageTag };
  }
  return { messages: en, localeTag: 'en' };
}
