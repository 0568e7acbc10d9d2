import { useLocales } from 'expo-localization';
import { selectLanguage } from './catalogs';
import type { Messages } from './en';

export type { Messages };

export function useMessages(): Messages {
  return selectLanguage(useLocales()).messages;
}

/** Returns the BCP 47 tag for dates and letter case, in the language of the messages. */
export function useLocaleTag(): string {
  return selectLanguage(useLocales()).localeTag;
}
