/** Each language in its own words, as system language lists show it. Hermes has no `Intl.DisplayNames`. */
const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'العربية',
  ars: 'العربية (نجدية)',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  mr: 'मराठी',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  ne: 'नेपाली',
  nl: 'Nederlands',
  nn: 'Norsk nynorsk',
  no: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  'yue-Hans': '粤语（简体）',
  'yue-Hant': '粵語（繁體）',
  zh: '中文',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** Returns the name of the BCP 47 `tag`, or the tag of a language that a later system version adds. */
export function getLanguageName(tag: string): string {
  return LANGUAGE_NAMES[tag] ?? LANGUAGE_NAMES[tag.replace(/-.*/, '')] ?? tag;
}
