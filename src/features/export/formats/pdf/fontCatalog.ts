import type { Span } from '@/domain/markdown/blocks';

/** Each name is that of a file in an `@expo-google-fonts` package. */
export type PrimaryFontName =
  | 'NotoSans_400Regular'
  | 'NotoSans_400Regular_Italic'
  | 'NotoSans_700Bold'
  | 'NotoSans_700Bold_Italic'
  | 'NotoSansMono_400Regular';

export const CJK_RANGES = '\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFE30-\\uFE4F\\uFF00-\\uFFEF';

const ANY_CHARACTER = /[^]/;
const SYMBOL_OR_NUMBER = /[\p{S}\p{P}\p{N}\u2100-\u214F\u{1D400}-\u{1D7FF}]/u;

/** In order of preference. A font is loaded only for a character that matches its `pattern`. */
export const FALLBACK_FONTS = [
  { name: 'NotoSans_400Regular', pattern: ANY_CHARACTER },
  { name: 'NotoSansArabic_400Regular', pattern: /[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/ },
  { name: 'NotoSansHebrew_400Regular', pattern: /[\u0590-\u05FF\uFB1D-\uFB4F]/ },
  { name: 'NotoSansThai_400Regular', pattern: /[\u0E00-\u0E7F]/ },
  { name: 'NanumGothic_400Regular', pattern: /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7AF]/ },
  { name: 'NotoSansSC_400Regular', pattern: new RegExp(`[${CJK_RANGES}\\u{20000}-\\u{3FFFF}]`, 'u') },
  { name: 'NotoSansMath_400Regular', pattern: SYMBOL_OR_NUMBER },
  { name: 'NotoSansSymbols2_400Regular', pattern: SYMBOL_OR_NUMBER },
  { name: 'NotoEmoji_400Regular', pattern: SYMBOL_OR_NUMBER },
  // The CJK font also has circled digits, Roman numerals and box-drawing characters.
  { name: 'NotoSansSC_400Regular', pattern: SYMBOL_OR_NUMBER },
] as const;

export type FontName = PrimaryFontName | (typeof FALLBACK_FONTS)[number]['name'];

export function getPrimaryFontName({ isBold, isItalic, isCode }: Span): PrimaryFontName {
  if (isCode) return 'NotoSansMono_400Regular';
  if (isBold) return isItalic ? 'NotoSans_700Bold_Italic' : 'NotoSans_700Bold';
  return isItalic ? 'NotoSans_400Regular_Italic' : 'NotoSans_400Regular';
}
