const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const ADDRESS_PATTERN =
  /^(https?):\/\/(?:[^\s/?#@]*@)?(\[[\da-f:.]+\]|[^\s/?#:@[\]]+)(?::\d{1,5})?(?:[/?#].*)?$/i;
const DOTTED_HOST_PATTERN = /^[^.]+(\.[^.]+)+\.?$/;
const LINK_PATTERN = /https?:\/\/[^\s<>"]+/i;

/** Returns the host of an address that `parseWebAddress` accepted, without "www.". */
export function getHostName(url: string): string {
  return (ADDRESS_PATTERN.exec(url)?.[2] ?? url).replace(/^www\./i, '');
}

/** Returns the http or https URL that `input` stands for, or null. A bare host name gets https. */
export function parseWebAddress(input: string): string | null {
  const text = input.trim();
  const hasScheme = SCHEME_PATTERN.test(text);
  const url = hasScheme ? text : `https://${text}`;
  const [, scheme, host] = ADDRESS_PATTERN.exec(url) ?? [];
  if (!scheme || !host) return null;
  // Without a scheme, a single word or an e-mail address is a mistake rather than a host.
  if (!hasScheme && (!DOTTED_HOST_PATTERN.test(host) || !text.startsWith(host))) return null;
  return scheme.toLowerCase() + url.slice(scheme.length).replaceAll(' ', '%20');
}

/** Returns the first link in shared `text`, without the punctuation of the sentence around it. */
export function findWebAddress(text: string): string | null {
  const link = LINK_PATTERN.exec(text)?.[0].replace(/[.,;:!?]+$/, '');
  if (!link) return null;
  return parseWebAddress(link.includes('(') ? link : link.replace(/\)$/, ''));
}
