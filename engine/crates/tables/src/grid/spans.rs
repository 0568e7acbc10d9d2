//! Finds the columns that a merged cell covers beyond those its text reaches.

use plainleaf_model::Rect;

use super::Layout;
use super::fragments::{Fragment, GridLine};
use super::separators::Separator;
use crate::page::PageIndex;

/// A centered header is within this distance of the middle of its columns.
const CENTERING_TOLERANCE_EM: f32 = 1.2;
/// The entries of one centered column share their center more exactly.
const COLUMN_CENTER_TOLERANCE_EM: f32 = 0.4;

/// Extends the fragments of `band`, the lines between two horizontal rulings, across the ruled edges that are
/// interrupted there.
pub fn widen_to_rulings(page: &PageIndex, layout: &Layout, band: &mut [GridLine]) {
    let middle = band[band.len() / 2].middle;
    let is_ruled: Vec<bool> = layout.edges.iter().map(|edge| edge.is_ruled_at(page, middle)).collect();
    let mut is_open: Vec<bool> =
        layout.edges.iter().zip(&is_ruled).map(|(edge, is_ruled)| edge.is_ruled && !is_ruled).collect();
    // Text side by side in one box shows that the band has columns without rulings.
    for pair in band.iter().flat_map(|line| line.fragments.windows(2)) {
        let box_start =
            is_ruled[..pair[0].first_column].iter().rposition(|&ruled| ruled).map_or(0, |edge| edge + 1);
        let box_end = box_start + is_ruled[box_start..].iter().take_while(|&&ruled| !ruled).count();
        if pair[1].first_column <= box_end {
            is_open[box_start..box_end].fill(false);
        }
    }
    for fragment in band.iter_mut().flat_map(|line| &mut line.fragments) {
        fragment.first_column -=
            is_open[..fragment.first_column].iter().rev().take_while(|&&open| open).count();
        fragment.last_column += is_open[fragment.last_column..].iter().take_while(|&&open| open).count();
    }
}

/// Whether a vertical ruling starts between the lines `above` and `below`, as it does under a spanning header.
pub fn starts_ruling(page: &PageIndex, layout: &Layout, above: &GridLine, below: &GridLine) -> bool {
    layout
        .edges
        .iter()
        .any(|edge| !edge.is_ruled_at(page, above.middle) && edge.is_ruled_at(page, below.middle))
}

/// Extends each fragment of the header line `line` to the columns that it is ruled off from or centered over.
pub fn widen_header(
    layout: &Layout,
    line: &mut GridLine,
    lines_below: &[GridLine],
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
        let is_over_span = lines_below[0]
            .fragments
            .iter()
            .any(|below| below.is_spanning() && below.shares_column_with(&fragment));
        let can_span =
            fragment.is_spanning() || is_over_span || !is_aligned_with_column(layout, &fragment, lines_below);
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

/// Where the column's label in `lines_below` is centered, the other lines of that label share its center.
fn is_aligned_with_column(layout: &Layout, fragment: &Fragment, lines_below: &[GridLine]) -> bool {
    let column = &layout.columns[fragment.first_column];
    let tolerance = fragment.phrase.font_size * COLUMN_CENTER_TOLERANCE_EM;
    let is_centered = |bounds: Rect| (bounds.center_x() - column.center()).abs() < tolerance;
    let label = lines_below.iter().find_map(|line| line.get_fragment(fragment.first_column));
    let has_centered_label = label.map(|label| label.phrase.bounds).is_some_and(|bounds| {
        is_centered(bounds)
            && (bounds.left - column.left).abs().min((bounds.right - column.right).abs()) > tolerance
    });
    if has_centered_label {
        return is_centered(fragment.phrase.bounds);
    }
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
