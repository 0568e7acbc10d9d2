import { useLocales } from 'expo-localization';
import { en, type Messages } from './en';

export type { Messages };

export function useMessages(): Messages {
  return en;
}

/** Returns the BCP 47 tag for formatting dates and numbers. */
export function useLocaleTag(): string {
  return useLocales()[0].languageTag;
}
