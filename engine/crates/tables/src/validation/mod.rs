//! Decides whether a grid is a table.

mod charts;
mod contents;
#[cfg(test)]
mod figure_tests;
mod regularity;
#[cfg(test)]
mod tests;
mod text_blocks;

use crate::framed::Frame;
use crate::grid::{Grid, count_cells};
use crate::page::{PageIndex, Phrase};
use crate::statistics::compute_share;
pub use charts::is_whole_chart;
pub use contents::has_page_references;
use regularity::{compute_fill_share, count_full_rows};

/// Rulings explain empty cells down to this share of filled ones. A chart's gridlines enclose fewer.
const MIN_RULED_FILL_SHARE: f32 = 0.25;
/// Data fills more of a table's cells than this share, and labels fill fewer of a drawing's.
const MIN_DENSE_FILL_SHARE: f32 = 0.8;
/// The border of a table lies within this distance of its text.
const MAX_BORDER_DISTANCE_EM: f32 = 1.5;
/// The label of a form's column takes no more lines than this.
const MAX_FORM_LABEL_LINE_COUNT: usize = 4;
/// In a column of prose, this share of the lines is long. The rest end paragraphs.
const MIN_PROSE_SHARE: f32 = 0.4;

pub fn is_framed_table(page: &PageIndex, grid: &Grid, frame: &Frame) -> bool {
    let fill_share = compute_fill_share(grid);
    let is_dense = fill_share >= MIN_DENSE_FILL_SHARE;
    let has_rows = count_full_rows(grid) >= 2 && fill_share >= MIN_RULED_FILL_SHARE;
    (has_rows || is_blank_form(grid))
        && !is_recognition_noise(page, grid)
        && ((is_dense && has_column_labels(page, grid)) || !text_blocks::is_symbolic(page, grid))
        && !charts::is_stacked_bar(page, grid, frame)
        && !text_blocks::has_bullet_column(page, grid)
        && !text_blocks::is_prose_in_columns(page, grid)
        && !charts::is_chart(page, grid, is_dense)
}

/// Whether the grid is what OCR makes of a picture. A scan has no shapes to tell that by.
fn is_recognition_noise(page: &PageIndex, grid: &Grid) -> bool {
    let is_small_and_sparse = || {
        count_full_rows(grid) <= 3 && compute_fill_share(grid) < MIN_DENSE_FILL_SHARE && !is_blank_form(grid)
    };
    page.is_recognized() && (!regularity::has_uniform_size(grid) || is_small_and_sparse())
}

/// Whether every column after the first has a label of letters or digits, as in a truth table or a code chart.
fn has_column_labels(page: &PageIndex, grid: &Grid) -> bool {
    grid.rows[0][1..].iter().all(|label| {
        label
            .iter()
            .flat_map(|fragment| page.iter_texts(&fragment.phrase))
            .any(|word| word.contains(char::is_alphanumeric))
    })
}

/// Whether the grid has labels along its top, and blank cells to write in.
fn is_blank_form(grid: &Grid) -> bool {
    let labels = &grid.rows[0];
    grid.rows.len() >= 3
        && count_cells(labels) * 3 >= (grid.column_count() * 2).max(6)
        && labels.iter().all(|cell| cell.len() <= MAX_FORM_LABEL_LINE_COUNT)
}

pub fn is_unframed_table(page: &PageIndex, grid: &Grid) -> bool {
    let is_ruled = is_ruled(page, grid);
    let has_header = grid.rows[..grid.header_row_count]
        .iter()
        .any(|row| count_cells(&row[1..]) >= 2.min(grid.column_count() - 1));
    let fill_share = compute_fill_share(grid);
    let has_rows = find_min_row_count(page, grid, is_ruled, has_header)
        .is_some_and(|count| count_full_rows(grid) >= count);
    let is_regular = || {
        if is_ruled {
            fill_share >= MIN_RULED_FILL_SHARE && regularity::is_aligned(grid)
        } else {
            regularity::is_regular(grid)
        }
    };
    has_rows
        && is_regular()
        && !is_recognition_noise(page, grid)
        && ((is_ruled && has_header)
            || !(text_blocks::is_list(page, grid)
                || text_blocks::is_formula(page, grid)
                || text_blocks::has_divided_brackets(page, grid)))
        && !text_blocks::has_bullet_column(page, grid)
        && !text_blocks::is_prose_in_columns(page, grid)
        && !text_blocks::has_paragraphs(grid)
        && !text_blocks::is_fields(page, grid)
        && !text_blocks::has_repeated_tag(page, grid)
        && !text_blocks::is_code(page, grid)
        && !text_blocks::is_symbolic(page, grid)
        && !contents::is_contents(page, grid)
        && !contents::is_index(page, grid)
        && !charts::is_chart(page, grid, fill_share >= MIN_DENSE_FILL_SHARE)
}

/// Returns how many rows it takes to rule out chance, which depends on the other evidence for a table.
/// Returns `None` for arrangements that running text has at any length.
fn find_min_row_count(page: &PageIndex, grid: &Grid, is_ruled: bool, has_header: bool) -> Option<usize> {
    let is_tagged = compute_share(grid.iter_fragments(), |fragment| page.is_tagged_cell(&fragment.phrase))
        > MIN_DENSE_FILL_SHARE;
    if is_ruled || (is_tagged && has_header) {
        return Some(2);
    }
    let iter_phrases = |column: usize| grid.iter_column(column).flatten().map(|fragment| &fragment.phrase);
    let is_prose =
        |column: usize| compute_share(iter_phrases(column), |phrase| page.is_prose(phrase)) > MIN_PROSE_SHARE;
    let has_values = grid.layout.columns[1..].iter().any(|column| column.has_values);
    let has_quantities = || compute_share(iter_phrases(1), |phrase| page.is_quantity(phrase)) > 0.5;
    let has_digit = |phrase: &Phrase| page.iter_texts(phrase).any(|word| word.contains(char::is_numeric));
    let last_column = grid.column_count() - 1;
    match (grid.column_count(), has_header, has_values) {
        // Each line of a reference card has a description and a short entry. Marginal notes leave lines out.
        (2, false, false)
            if is_prose(0) && !is_prose(1) && grid.rows.iter().flatten().all(|cell| cell.len() == 1) =>
        {
            Some(6)
        }
        // Terms with definitions, or notes in columns.
        (_, false, false) if (0..=last_column).any(is_prose) => None,
        (_, false, _) if is_prose(0) && is_prose(last_column) => None,
        // Headings with a date at the right margin, as in a résumé, have other text between them.
        (2, false, _) if !has_quantities() && compute_fill_share(grid) <= MIN_DENSE_FILL_SHARE => None,
        // The fields of an invoice are labels with numbers and dates.
        (2, _, false) if !iter_phrases(0).any(has_digit) && iter_phrases(1).all(has_digit) => Some(3),
        (2, _, false) => Some(4),
        (4.., true, true) => Some(2),
        _ => Some(3),
    }
}

/// Whether a ruling separates rows and another one separates more rows or borders the table.
fn is_ruled(page: &PageIndex, grid: &Grid) -> bool {
    let bounds = grid.bounds;
    let (margin, inset) = (grid.font_size * MAX_BORDER_DISTANCE_EM, grid.font_size / 3.0);
    let has_border = [bounds.top - margin..bounds.top + inset, bounds.bottom - inset..bounds.bottom + margin]
        .into_iter()
        .any(|positions| page.has_rule(positions, bounds.left..bounds.right));
    grid.separator_count + usize::from(has_border) >= 2
}
