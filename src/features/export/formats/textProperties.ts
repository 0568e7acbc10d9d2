export const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER = /\p{L}/u;
const OPENABLE_LINK = /^(https?|mailto|tel):/i;
/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const XML_FORBIDDEN_CHARACTERS = /[\0-\x08\x0B\x0C\x0E-\x1F\uD800-\uDFFF\uFFFE\uFFFF]/gu;

/** The first letter decides the direction of a paragraph, as in Unicode's bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(LETTER.exec(text)?.[0] ?? '');
}

/** A relative or application-specific `href` has no safe meaning in an exported file. */
export function isOpenableLink(href: string | null): href is string {
  return href !== null && OPENABLE_LINK.test(href);
}

export function replaceXmlForbiddenCharacters(text: string): string {
  return text.replace(XML_FORBIDDEN_CHARACTERS, ' ');
}
