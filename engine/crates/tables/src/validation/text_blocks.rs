//! Recognizes text that is set in columns without being a table.

use crate::grid::{Cell, Grid};
use crate::page::PageIndex;
use crate::statistics::compute_share;
use crate::text;

/// The share of a column's cells that must have a property for the column to have it. The rest are headings
/// and stray lines.
const MIN_COLUMN_SHARE: f32 = 0.7;

fn get_single_word<'a>(page: &PageIndex<'a>, cell: &Cell) -> Option<&'a str> {
    match cell.as_slice() {
        [fragment] if fragment.phrase.word_count() == 1 => Some(page.get_text(fragment.phrase.start)),
        _ => None,
    }
}

/// Whether `column` holds the labels of list items, clauses or notes.
fn is_label_column(page: &PageIndex, grid: &Grid, column: usize) -> bool {
    let is_label = |cell: &Cell| {
        cell.iter().all(|fragment| {
            fragment.phrase.word_count() == 1 && text::is_list_label(page.get_text(fragment.phrase.start))
        })
    };
    compute_share(grid.iter_column(column), is_label) >= MIN_COLUMN_SHARE
}

/// Whether the grid is labels with hanging text: one list, nested lists, or lists side by side.
pub fn is_list(page: &PageIndex, grid: &Grid) -> bool {
    let starts_with_bullet = |cell: &Cell| text::is_bullet(page.get_text(cell[0].phrase.start));
    let text_columns: Vec<usize> =
        (0..grid.column_count()).filter(|&column| !is_label_column(page, grid, column)).collect();
    let is_labeled = |&column: &usize| {
        column > 0 && !text_columns.contains(&(column - 1)) && !grid.layout.columns[column].has_values
    };
    compute_share(grid.iter_column(0), starts_with_bullet) >= MIN_COLUMN_SHARE
        || (text_columns.last() == Some(&(grid.column_count() - 1)) && text_columns.iter().all(is_labeled))
}

/// Whether the last column holds page numbers, as in a table of contents or an index.
pub fn is_contents(page: &PageIndex, grid: &Grid) -> bool {
    let last_column = grid.column_count() - 1;
    let is_page_number = |word: &str| {
        text::is_roman_numeral(word) || (word.len() <= 4 && word.bytes().all(|byte| byte.is_ascii_digit()))
    };
    let has_data_column = (1..last_column)
        .any(|column| grid.layout.columns[column].has_values && !is_label_column(page, grid, column));
    let ends_with_page = |cell: &Cell| {
        cell.last().is_some_and(|fragment| is_page_number(page.get_text(fragment.phrase.end - 1)))
    };
    if has_data_column || compute_share(grid.iter_column(last_column), ends_with_page) < MIN_COLUMN_SHARE {
        return false;
    }
    let numbers: Vec<u32> =
        grid.iter_column(last_column).filter_map(|cell| get_single_word(page, cell)?.parse().ok()).collect();
    let is_ascending = compute_share(numbers.windows(2), |pair| pair[0] <= pair[1]) >= 0.85;
    let has_leaders = page
        .iter_filler_words(grid.bounds)
        .any(|index| !text::is_typed_rule(page.content.get_word_text(&page.content.words[index as usize])));
    let has_one_text_column = grid.layout.columns.iter().filter(|column| !column.has_values).count() <= 2
        && grid.column_count() <= 3;
    has_one_text_column
        && ((is_ascending && (grid.header_row_count == 0 || grid.separator_count == 0))
            || (has_leaders && grid.header_row_count == 0))
}

/// Whether the grid is a listing. On a page that is typed throughout, the font tells nothing.
pub fn is_code(page: &PageIndex, grid: &Grid) -> bool {
    let words = grid.iter_fragments().flat_map(|fragment| page.iter_words(&fragment.phrase));
    let starts_monospaced =
        compute_share(grid.iter_column(0), |cell| page.get_word(cell[0].phrase.start).style.is_code);
    if starts_monospaced < 0.9 || compute_share(words, |word| word.style.is_code) < 0.9 {
        return false;
    }
    let is_typed_page = compute_share(&page.content.words, |word| word.style.is_code) > 0.98;
    !is_typed_page || !grid.layout.columns[1..].iter().any(|column| column.has_values)
}

/// Whether the grid is displayed formulas, with their relations, conditions and numbers in columns.
pub fn is_formula(page: &PageIndex, grid: &Grid) -> bool {
    let has_symbol = |cell: &Cell| {
        cell.iter()
            .flat_map(|fragment| page.iter_texts(&fragment.phrase))
            .flat_map(str::chars)
            .any(text::is_mathematical)
    };
    let is_variable = |word: &str| word.chars().filter(|character| character.is_alphabetic()).count() <= 2;
    let words = || grid.iter_fragments().flat_map(|fragment| page.iter_texts(&fragment.phrase));
    let symbol_row_share = compute_share(&grid.rows, |row| row.iter().any(has_symbol));
    symbol_row_share >= 0.3
        && compute_share(words(), is_variable) > 0.6
        && compute_share(words(), text::is_number) < 0.5
}
