/** Groups digits as the phone's region does. */
export function formatCount(count: number): string {
  return count.toLocaleString();
}

/** Returns a message that gives a count with the `singular` or `plural` words, such as "1,200 words". */
export function createCountMessage(singular: string, plural = singular): (count: number) => string {
  return (count) => `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the `items` that are not false, as in "1, 2 and 3". Hermes has no `Intl.ListFormat`. */
export function joinList(items: (number | string | false)[], conjunction: string): string {
  const texts = items.filter((item) => item !== false).map(String);
  const lastText = texts.pop() ?? '';
  return texts.length === 0 ? lastText : `${texts.join(', ')} ${conjunction} ${lastText}`;
}
