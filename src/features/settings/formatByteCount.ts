/** Uses decimal units, as both phones' storage settings do. */
export function formatByteCount(byteCount: number, localeTag: string): string {
  const format = (value: number): string => value.toLocaleString(localeTag, { maximumFractionDigits: 1 });
  if (byteCount >= 1e9) return `${format(byteCount / 1e9)} GB`;
  if (byteCount >= 1e6) return `${format(byteCount / 1e6)} MB`;
  return `${format(Math.ceil(byteCount / 1e3))} KB`;
}
