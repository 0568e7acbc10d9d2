/** Returns the inline content of `columnCount` cells, as GFM reads them from a `line` that starts with "|". */
export function splitTableRow(line: string, columnCount: number): string[] {
  const parts = line.includes('\\|')
    ? line.split(/(?<!\\)\|/).map((part) => part.replace(/\\\|/g, '|'))
    : line.split('|');
  const cells: string[] = [];
  for (let index = 1; index <= columnCount; index++) cells.push(parts[index]?.trim() ?? '');
  return cells;
}
