import type { Text } from '@codemirror/state';
import type { Node } from '@tiptap/pm/model';
import type { TableAction } from '../protocol';
import { findRanges, type TextChange } from '../textRanges';

// A long table spans several sections, and the editor holds only one part of it.

export interface TableContinuation {
  startsInTable: boolean;
  endsInTable: boolean;
}

/** Tells whether the edit from `oldDoc` to `newDoc` leaves the section's parts of split tables joinable. */
export function keepsTablesJoinable(oldDoc: Node, newDoc: Node, continuation: TableContinuation): boolean {
  if (continuation.startsInTable && !newDoc.child(0).firstChild?.eq(oldDoc.child(0).child(0))) return false;
  if (!continuation.endsInTable) return true;
  const [oldTable, newTable] = [oldDoc.lastChild, newDoc.lastChild];
  return (
    newTable?.type === oldTable?.type && newTable?.firstChild?.childCount === oldTable?.firstChild?.childCount
  );
}

/** Returns the changes that apply `action` to every row of the table at `rowOffset`, in all of its sections. */
export function editWholeTable(
  doc: Text,
  rowOffset: number,
  columnIndex: number,
  action: Exclude<TableAction, 'addRow' | 'deleteRow'>,
): TextChange[] {
  const isRow = (number: number): boolean =>
    number >= 1 && number <= doc.lines && doc.line(number).text[0] === '|';
  let firstNumber = doc.lineAt(rowOffset).number;
  let lastNumber = firstNumber;
  while (isRow(firstNumber - 1)) firstNumber--;
  while (isRow(lastNumber + 1)) lastNumber++;
  if (action === 'deleteTable')
    return [{ from: doc.line(firstNumber).from, to: doc.line(lastNumber).to, insert: '' }];

  const changes: TextChange[] = [];
  for (let number = firstNumber; number <= lastNumber; number++) {
    const line = doc.line(number);
    const pipes = findRanges(line.text, /(?<!\\)\|/g, line.from);
    const [left, right] = [pipes[columnIndex], pipes[columnIndex + 1]];
    if (!left || !right) continue;
    if (action === 'addColumn') {
      changes.push({ from: right.to, to: right.to, insert: number === firstNumber + 1 ? ' --- |' : '  |' });
    } else if (pipes.length > 2) {
      changes.push({ from: left.to, to: right.to, insert: '' });
    }
  }
  return changes;
}
