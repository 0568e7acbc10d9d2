//! Finds the columns that a merged cell covers beyond those its text reaches.

use super::Layout;
use super::fragments::{Fragment, GridLine};
use super::separators::Separator;
use crate::page::PageIndex;

/// A centered header is within this distance of the middle of its columns.
const CENTERING_TOLERANCE_EM: f32 = 1.2;

/// Extends each fragment of `line` across the ruled edges that are interrupted there.
pub fn widen_to_rulings(page: &PageIndex, layout: &Layout, line: &mut GridLine) {
    let is_open =
        |edge: usize| layout.edges[edge].is_ruled && !layout.edges[edge].is_ruled_at(page, line.middle);
    for index in 0..line.fragments.len() {
        let (min_column, max_column) = find_free_columns(&line.fragments, index, layout.columns.len());
        let Fragment { mut first_column, mut last_column, .. } = line.fragments[index];
        while first_column > 0 && is_open(first_column - 1) {
            first_column -= 1;
        }
        while last_column < layout.edges.len() && is_open(last_column) {
            last_column += 1;
        }
        // Other text in the same box shows that the row has columns without rulings.
        if first_column >= min_column && last_column <= max_column {
            (line.fragments[index].first_column, line.fragments[index].last_column) =
                (first_column, last_column);
        }
    }
}

/// Extends each fragment of the header line `line` to the columns that it is ruled off from or centered over.
pub fn widen_header(
    layout: &Layout,
    line: &mut GridLine,
    line_below: &GridLine,
    separator_below: &Separator,
) {
    for index in 0..line.fragments.len() {
        let (min_column, max_column) = find_free_columns(&line.fragments, index, layout.columns.len());
        let fragment = line.fragments[index];
        let center = fragment.phrase.bounds.center_x();
        let is_alone_over = |start: f32, end: f32| {
            line.fragments
                .iter()
                .filter(|other| (start..end).contains(&other.phrase.bounds.center_x()))
                .count()
                == 1
        };
        let rule = separator_below.segments.iter().find(|segment| segment.covers(center));
        let ruled_span = rule.filter(|rule| is_alone_over(rule.start, rule.end)).and_then(|rule| {
            let mut covered =
                (min_column..=max_column).filter(|&column| rule.covers(layout.columns[column].center()));
            let first = covered.next()?;
            // A rule under the whole header also covers the row labels, which no spanning header does.
            (first > 0).then(|| (first, covered.next_back().unwrap_or(first)))
        });
        let is_over_span = line_below
            .fragments
            .iter()
            .any(|below| below.is_spanning() && below.shares_column_with(&fragment));
        let can_span = fragment.is_spanning() || is_over_span || !is_aligned_with_column(layout, &fragment);
        let span = ruled_span.or_else(|| {
            find_centered_span(layout, &fragment, min_column.max(1), max_column).filter(|_| can_span)
        });
        if let Some((first, last)) = span {
            (line.fragments[index].first_column, line.fragments[index].last_column) = (first, last);
        }
    }
}

/// Returns the range of columns around fragment `index` that no other fragment occupies.
fn find_free_columns(fragments: &[Fragment], index: usize, column_count: usize) -> (usize, usize) {
    let min_column = index.checked_sub(1).map_or(0, |previous| fragments[previous].last_column + 1);
    let max_column =
        fragments.get(index + 1).map_or(column_count - 1, |next| next.first_column.saturating_sub(1));
    (min_column, max_column)
}

fn is_aligned_with_column(layout: &Layout, fragment: &Fragment) -> bool {
    let column = &layout.columns[fragment.first_column];
    fragment.phrase.measure_misalignment_em(column.left, column.right) < CENTERING_TOLERANCE_EM
}

/// Returns the widest range of columns that `fragment` is centered over.
fn find_centered_span(
    layout: &Layout,
    fragment: &Fragment,
    min_column: usize,
    max_column: usize,
) -> Option<(usize, usize)> {
    (min_column..=fragment.first_column)
        .flat_map(|first| (fragment.last_column..=max_column).map(move |last| (first, last)))
        .filter(|&(first, last)| {
            let center = (layout.columns[first].left + layout.columns[last].right) / 2.0;
            (center - fragment.phrase.bounds.center_x()).abs()
                < fragment.phrase.font_size * CENTERING_TOLERANCE_EM
        })
        .max_by_key(|(first, last)| last - first)
}
