import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { TextRecognition } from '../../../modules/text-recognition';
import type { TextRecognizer } from '../textRecognizer';
import { convertRecognition } from './convertRecognition';

const LATIN_SCRIPT = 'Latn';
const LATIN_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pl', 'pt', 'tr'];

/** ML Kit has one model per script, and each of these also reads Latin text. */
const OTHER_SCRIPTS_BY_LANGUAGE = new Map([
  ['zh', 'Hani'],
  ['ja', 'Jpan'],
  ['ko', 'Kore'],
  ['hi', 'Deva'],
  ['mr', 'Deva'],
  ['ne', 'Deva'],
]);

/** ML Kit cannot detect the script, so without a `language` the phone's preferred languages select it. */
function selectScript(language: string | null): string {
  const languages = language ? [language] : getLocales().map((locale) => locale.languageCode ?? '');
  return languages.map((code) => OTHER_SCRIPTS_BY_LANGUAGE.get(code)).find(Boolean) ?? LATIN_SCRIPT;
}

export const deviceTextRecognizer: TextRecognizer = {
  // Both recognizers work on pixels and take no resolution.
  async recognize(imagePath, _dpi, language = null) {
    const model = Platform.OS === 'android' ? selectScript(language) : language;
    return convertRecognition(await TextRecognition.recognize(imagePath, model));
  },
  async listLanguages() {
    if (Platform.OS === 'ios') return TextRecognition.listLanguages();
    return [...LATIN_LANGUAGES, ...OTHER_SCRIPTS_BY_LANGUAGE.keys()];
  },
};
