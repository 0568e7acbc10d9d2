//! Decides whether a grid is a table.

mod charts;
mod contents;
mod text_blocks;

use crate::grid::{Cell, Grid, Row};
use crate::page::PageIndex;
use crate::statistics::compute_share;
use crate::unframed::has_rule;
pub use contents::has_page_references;

/// Entries of one column share their left edge, right edge or center within this distance.
const ALIGNMENT_TOLERANCE_EM: f32 = 0.6;

pub fn is_framed_table(page: &PageIndex, grid: &Grid) -> bool {
    let full_row_count = count_full_rows(grid);
    // A form has labels along its top and left, and blank cells to write in.
    let is_form = count_cells(&grid.rows[0]) * 3 >= grid.column_count() * 2 && grid.separator_count >= 2;
    let has_rows =
        (full_row_count >= 2 && compute_fill_share(grid) >= 0.25) || (full_row_count >= 1 && is_form);
    has_rows
        && !text_blocks::has_bullet_column(page, grid)
        && !charts::is_chart(page, grid, compute_fill_share(grid))
}

pub fn is_unframed_table(page: &PageIndex, grid: &Grid) -> bool {
    let full_row_count = count_full_rows(grid);
    if full_row_count < 2 {
        return false;
    }
    let is_ruled = is_ruled(page, grid);
    let is_tagged =
        compute_share(grid.iter_fragments(), |fragment| page.is_tagged_cell(&fragment.phrase)) > 0.8;
    let has_values = grid.layout.columns[1..].iter().any(|column| column.has_values);
    let has_prose =
        compute_share(grid.iter_fragments().filter(|fragment| fragment.first_column > 0), |fragment| {
            page.is_prose(&fragment.phrase)
        }) > 0.4;
    let has_header =
        grid.header_row_count > 0 && count_cells(&grid.rows[0]) >= 2.min(grid.column_count() - 1);
    let min_row_count = match (grid.column_count(), has_values) {
        _ if is_ruled || (is_tagged && has_header) => 2,
        (2, false) if has_prose && !has_header => return false,
        (2, false) => 4,
        (4.., true) if has_header => 2,
        _ => 3,
    };
    let is_plain_text = !(is_ruled && has_header)
        && (text_blocks::is_list(page, grid)
            || text_blocks::is_code(page, grid)
            || text_blocks::is_formula(page, grid));
    full_row_count >= min_row_count
        && compute_fill_share(grid) >= if is_ruled { 0.25 } else { 0.4 }
        && compute_aligned_share(grid) >= if is_ruled { 0.5 } else { 0.7 }
        && !is_plain_text
        && !contents::is_contents(page, grid)
        && !text_blocks::has_bullet_column(page, grid)
        && (is_ruled || is_regular(grid))
        && !charts::is_chart(page, grid, compute_fill_share(grid))
}

fn count_cells(row: &Row) -> usize {
    row.iter().filter(|cell| !cell.is_empty()).count()
}

/// Counts the rows with text in two or more cells.
fn count_full_rows(grid: &Grid) -> usize {
    grid.rows.iter().filter(|row| count_cells(row) >= 2).count()
}

fn compute_fill_share(grid: &Grid) -> f32 {
    compute_share(grid.rows.iter().flatten(), |cell| !cell.is_empty())
}

/// Whether a ruling separates rows and another one separates more rows or borders the table.
fn is_ruled(page: &PageIndex, grid: &Grid) -> bool {
    let bounds = grid.bounds;
    let margin = grid.iter_fragments().next().map_or(0.0, |fragment| fragment.phrase.font_size * 1.5);
    let has_border = |y: f32| has_rule(page, y - margin, y + margin / 4.0, bounds.left, bounds.right);
    grid.separator_count >= 2
        || (grid.separator_count == 1
            && (has_border(bounds.top) || has_border(bounds.bottom + margin * 0.75)))
}

/// Returns the share of body cells, after the first column, that line up with the cell above or below.
fn compute_aligned_share(grid: &Grid) -> f32 {
    let are_aligned = |above: &Cell, below: &Cell| {
        let (first, second) = (above[0].phrase.bounds, below[0].phrase.bounds);
        let offsets =
            [first.left - second.left, first.right - second.right, first.center_x() - second.center_x()];
        let are_overlapping_values =
            above[0].is_value && below[0].is_value && first.horizontal_overlap(&second) > 0.0;
        are_overlapping_values
            || offsets.iter().any(|offset| offset.abs() < above[0].phrase.font_size * ALIGNMENT_TOLERANCE_EM)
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
    compute_share(pairs, |(above, below)| are_aligned(above, below))
}

/// Whether the body repeats one kind of row. The labels of a drawing line up only here and there.
fn is_regular(grid: &Grid) -> bool {
    let body = &grid.rows[grid.header_row_count..];
    let dense_row_count = body.iter().filter(|row| count_cells(row) * 2 > grid.column_count().min(7)).count();
    let has_labels = grid.header_row_count > 0 || grid.layout.columns.iter().any(|column| !column.has_values);
    let has_lone_entry =
        (1..grid.column_count()).filter(|&column| grid.iter_column(column).count() < 2).count() * 3
            > grid.column_count();
    dense_row_count >= grid.header_row_count.max(1)
        && dense_row_count * 5 >= body.len() * 2
        && !has_lone_entry
        && (has_labels || compute_fill_share(grid) > 0.7)
}
