//! Divides the lines of a table's body into rows.

use std::ops::Range;

use super::fragments::GridLine;
use super::separators::Separator;
use super::spacing::Spacing;
use super::wrapping::{RowBreak, find_row_breaks};
use super::{Cell, Layout, Row};
use crate::page::PageIndex;

/// With this many ruled bands, the table rules its rows and not only its header and total.
const MIN_RULED_ROW_COUNT: usize = 3;
/// The widest pitch between two lines of one merged cell.
const MAX_MERGED_PITCH_EM: f32 = 1.7;

pub fn build_rows(
    page: &PageIndex,
    layout: &Layout,
    lines: &[GridLine],
    separators: &[Separator],
) -> Vec<Row> {
    let spacing = Spacing::measure(lines, layout.columns.len(), page.is_recognized());
    let bands = split_before(0..lines.len(), |index| separators[index].is_present());
    let mut row_ranges = Vec::new();
    for band in &bands {
        if band.len() == 1 {
            row_ranges.push(band.clone());
            continue;
        }
        let breaks = find_row_breaks(page, layout, &spacing, &lines[band.clone()]);
        let has_rows = has_unruled_rows(layout, &breaks, bands.len(), lines.len());
        row_ranges.extend(split_before(band.clone(), |index| {
            has_rows && breaks[index - band.start] != RowBreak::None
        }));
    }

    let mut rows: Vec<Row> = vec![vec![Cell::new(); layout.columns.len()]; row_ranges.len()];
    for (row, range) in rows.iter_mut().zip(&row_ranges) {
        for fragment in lines[range.clone()].iter().flat_map(|line| &line.fragments) {
            row[fragment.first_column].push(*fragment);
        }
    }
    let row_separators: Vec<&Separator> = row_ranges.iter().map(|range| &separators[range.start]).collect();
    for column in 0..layout.columns.len() {
        merge_cells(layout, &mut rows, &row_separators, column);
    }
    rows.retain(|row| row.iter().any(|cell| !cell.is_empty()));
    rows
}

/// Splits `range` before each index for which `starts_part` holds.
pub fn split_before(range: Range<usize>, starts_part: impl Fn(usize) -> bool) -> Vec<Range<usize>> {
    let mut parts: Vec<Range<usize>> = Vec::new();
    for index in range {
        match parts.last_mut() {
            Some(part) if !starts_part(index) => part.end = index + 1,
            _ => parts.push(index..index + 1),
        }
    }
    parts
}

/// Whether a band between two rulings, whose lines have `breaks`, is a group of rows and not one row.
fn has_unruled_rows(layout: &Layout, breaks: &[RowBreak], band_count: usize, body_line_count: usize) -> bool {
    let count = |kind: RowBreak| breaks.iter().filter(|&&row_break| row_break == kind).count();
    let (gap_count, weak_count) = (count(RowBreak::Gap), count(RowBreak::Weak));
    let labeled_count = count(RowBreak::Labeled) + gap_count;
    let is_main_band = band_count < MIN_RULED_ROW_COUNT || breaks.len() * 2 > body_line_count;
    // Two cells that each hold a list also have lines side by side, but one list runs out first.
    let is_regular =
        labeled_count >= 2 && (weak_count == 0 || (layout.columns.len() > 2 && weak_count < labeled_count));
    if is_main_band {
        (!layout.is_framed && band_count == 1)
            || count(RowBreak::Record) > 0
            || is_regular
            || gap_count > weak_count
    } else {
        count(RowBreak::Record) > 0
            || gap_count > usize::from(layout.is_framed)
            || (is_regular && (labeled_count >= 4 || !layout.is_framed))
    }
}

/// Moves the text of each cell of `column` that spans rows into its top row. Such a cell interrupts the rulings.
fn merge_cells(layout: &Layout, rows: &mut [Row], separators: &[&Separator], column: usize) {
    let is_interrupted = |index: usize| separators[index].is_present() && !separators[index].covers(column);
    for span in split_before(0..rows.len(), |index| !is_interrupted(index)) {
        // A column without any ruling has one entry in each row.
        let is_unruled =
            span.len() > MIN_RULED_ROW_COUNT && rows[span.clone()].iter().all(|row| !row[column].is_empty());
        // A merged cell of a frame has a ruling along its top.
        let is_boxed = layout.is_framed && (span.start == 0 || separators[span.start].is_present());
        let mut top = span.start;
        for index in span.skip(1) {
            let Some(below) = rows[index][column].first() else { continue };
            let is_same_cell = rows[top][column].last().map_or(is_boxed || column == 0, |above| {
                let pitch_em = (below.phrase.baseline - above.phrase.baseline) / above.phrase.font_size;
                layout.is_framed
                    && !is_unruled
                    && (pitch_em < MAX_MERGED_PITCH_EM
                        || (above.phrase.is_rotated && below.phrase.is_rotated))
                    && !(above.is_value && below.is_value)
            });
            if is_same_cell {
                let fragments = std::mem::take(&mut rows[index][column]);
                rows[top][column].extend(fragments);
            } else {
                top = index;
            }
        }
    }
}
