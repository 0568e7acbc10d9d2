/** Returns a message that gives a count with the `singular` or `plural` noun, such as "1,200 words". */
export function createCountMessage(singular: string, plural: string): (count: number) => string {
  return (count) => `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
