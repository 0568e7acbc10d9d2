import { StateEffect, StateField, type Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { findRangeIndex, type TextRange } from '../textRanges';

interface Matches {
  ranges: TextRange[];
  currentIndex: number;
}

const NO_MATCHES: Matches = { ranges: [], currentIndex: 0 };
const matchMark = Decoration.mark({ class: 'match' });
const currentMatchMark = Decoration.mark({ class: 'match current-match' });

export const setMatches = StateEffect.define<Matches>();

const matchesField = StateField.define<Matches>({
  create: () => NO_MATCHES,
  update: (matches, transaction) =>
    transaction.effects.find((effect) => effect.is(setMatches))?.value ??
    (transaction.docChanged ? NO_MATCHES : matches),
});

function decorateVisibleMatches(view: EditorView): DecorationSet {
  const { ranges, currentIndex } = view.state.field(matchesField);
  const startIndex = findRangeIndex(ranges, view.viewport.from);
  const visibleRanges = ranges.slice(startIndex, findRangeIndex(ranges, view.viewport.to));
  return Decoration.set(
    visibleRanges.map(({ from, to }, index) =>
      (startIndex + index === currentIndex ? currentMatchMark : matchMark).range(from, to),
    ),
  );
}

export const matchHighlighting: Extension = [matchesField, EditorView.decorations.of(decorateVisibleMatches)];
