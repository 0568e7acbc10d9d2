//! Measures how regular a grid is. The labels of a drawing and stray text line up only here and there.

use plainleaf_model::compute_median;

use crate::grid::{Cell, Grid, Row, count_cells};
use crate::statistics::compute_share;

/// Entries of one column share their left edge, right edge or center within this distance.
const ALIGNMENT_TOLERANCE_EM: f32 = 0.6;
/// The share of aligned entries that a table has. Indented labels and spanning cells are the rest.
const MIN_RULED_ALIGNED_SHARE: f32 = 0.5;
const MIN_ALIGNED_SHARE: f32 = 0.7;
/// Without rulings, a header or many rows must explain that fewer cells than this have text.
const MIN_UNEXPLAINED_FILL_SHARE: f32 = 0.7;
const MIN_FILL_SHARE: f32 = 0.4;
const MIN_SPARSE_ROW_COUNT: usize = 6;
/// A row with this many cells is dense however many columns the table has.
const DENSE_CELL_COUNT: usize = 4;

/// OCR estimates the size of text within this ratio. Headers and notes in cells are the exceptions.
const MAX_SIZE_RATIO: f32 = 1.3;
const MIN_UNIFORM_SIZE_SHARE: f32 = 0.7;

/// Counts the rows with text in two or more cells.
pub fn count_full_rows(grid: &Grid) -> usize {
    grid.rows.iter().filter(|row| count_cells(row) >= 2).count()
}

pub fn compute_fill_share(grid: &Grid) -> f32 {
    compute_share(grid.rows.iter().flatten(), |cell| !cell.is_empty())
}

/// Whether a grid that has rulings also has row labels, mostly full rows and aligned entries.
pub fn is_aligned(grid: &Grid) -> bool {
    count_full_rows(grid) * 2 >= grid.rows.len()
        && has_first_column(grid)
        && compute_aligned_share(grid) >= MIN_RULED_ALIGNED_SHARE
}

/// Whether a grid without rulings repeats one kind of row.
pub fn is_regular(grid: &Grid) -> bool {
    let body = &grid.rows[grid.header_row_count..];
    let has_full_header = has_full_header(grid);
    let min_cell_count = (grid.column_count() / 2 + 1).min(DENSE_CELL_COUNT - usize::from(has_full_header));
    let dense_row_count = body.iter().filter(|row| count_cells(row) >= min_cell_count).count();
    let lone_entry_count =
        (1..grid.column_count()).filter(|&column| grid.iter_column(column).nth(1).is_none()).count();
    let has_labels = grid.layout.columns.iter().any(|column| !column.has_values);
    let can_be_sparse = grid.header_row_count > 0 || (has_labels && body.len() >= MIN_SPARSE_ROW_COUNT);
    dense_row_count >= grid.header_row_count.max(body.len() / 3).max(1)
        && (has_full_header || lone_entry_count * 3 <= grid.column_count())
        && compute_fill_share(grid) >= if can_be_sparse { MIN_FILL_SHARE } else { MIN_UNEXPLAINED_FILL_SHARE }
        && has_first_column(grid)
        && compute_aligned_share(grid) >= MIN_ALIGNED_SHARE
}

/// Whether a label over each of several columns, with a value under the last, explains that others are empty.
/// The last page of a statement can have a single row.
fn has_full_header(grid: &Grid) -> bool {
    let last_cell = grid.rows.last().and_then(|row| row.last());
    grid.header_row_count == 1
        && grid.column_count() >= DENSE_CELL_COUNT
        && count_cells(&grid.rows[0]) == grid.column_count()
        && last_cell.into_iter().flatten().any(|fragment| fragment.is_value)
}

/// Whether the first column is more than one stray label, or labels a total. Its header cell is often empty.
fn has_first_column(grid: &Grid) -> bool {
    let is_total =
        |row: &Row| !row[0].is_empty() && row[1..].iter().flatten().any(|fragment| fragment.is_value);
    grid.iter_column(0).count() >= (grid.rows.len() - grid.header_row_count).min(2)
        || (grid.rows.len() >= MIN_SPARSE_ROW_COUNT && grid.rows.last().is_some_and(is_total))
}

/// Returns the share of body cells, after the first column, that line up with the next cell of their column.
fn compute_aligned_share(grid: &Grid) -> f32 {
    let are_aligned = |above: &Cell, below: &Cell| {
        let bounds = below[0].phrase.bounds;
        // Values aligned on their decimal separator share no edge.
        let are_overlapping_values = above[0].is_value
            && below[0].is_value
            && above[0].phrase.bounds.horizontal_overlap(&bounds) > 0.0;
        are_overlapping_values
            || above[0].phrase.measure_misalignment_em(bounds.left, bounds.right) < ALIGNMENT_TOLERANCE_EM
    };
    let skipped_row_count =
        if grid.rows.len() > grid.header_row_count + 1 { grid.header_row_count } else { 0 };
    let pairs = (1..grid.column_count()).flat_map(|column| {
        let cells = grid.rows[skipped_row_count..]
            .iter()
            .map(move |row| &row[column])
            .filter(|cell| !cell.is_empty());
        cells.clone().zip(cells.skip(1))
    });
    // A single row has nothing to disagree with.
    1.0 - compute_share(pairs, |(above, below)| !are_aligned(above, below))
}

/// Whether most of the text has one size. What OCR reads into photos and charts has all sizes.
pub fn has_uniform_size(grid: &Grid) -> bool {
    let sizes = || grid.iter_fragments().map(|fragment| fragment.phrase.font_size);
    let median = compute_median(sizes()).unwrap_or(0.0);
    compute_share(sizes(), |size| size.max(median) <= size.min(median) * MAX_SIZE_RATIO)
        >= MIN_UNIFORM_SIZE_SHARE
}
