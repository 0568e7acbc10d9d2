//! Recognizes the columns that handwritten ticks and notes add beside a table in a scan's text layer.

use std::collections::HashSet;

use crate::grid::Grid;
use crate::page::PageIndex;
use crate::statistics::compute_share;
use crate::text;

/// Returns the x at which the columns of marks start, if `grid` ends with any.
pub fn find_marks_left(page: &PageIndex, grid: &Grid) -> Option<f32> {
    if !page.content.is_text_invisible {
        return None;
    }
    let columns = (1..grid.column_count()).rev().take_while(|&column| has_only_marks(page, grid, column));
    let marks = columns.flat_map(|column| grid.iter_column(column).flatten());
    marks.map(|mark| mark.phrase.bounds.left).reduce(f32::min)
}

/// A recognizer reads each stroke as one or two other characters, mostly symbols. Printed units and codes repeat,
/// or have a label, or consist of letters and digits.
fn has_only_marks(page: &PageIndex, grid: &Grid, column: usize) -> bool {
    let words = || grid.iter_column(column).flatten().flat_map(|fragment| page.iter_texts(&fragment.phrase));
    let is_code = |word: &str| word.len() > 1 && word.chars().all(char::is_alphanumeric);
    let mut seen = HashSet::new();
    !grid.layout.columns[column].has_values
        && words().all(|word| !text::is_word(word) && !text::is_punctuated_number(word) && seen.insert(word))
        && compute_share(words(), is_code) <= 0.5
}
