//! Reads rows from the drawing order. Word processors and browsers draw all lines of a cell before the next cell.

use std::ops::Range;

use super::fragments::{Fragment, GridLine};
use super::rows::split_before;
use super::spacing::MAX_LEADING_EM;
use crate::page::PageIndex;

/// Returns for each of `lines` whether it starts a row, or `None` where the drawing order does not tell.
pub fn find_row_starts(page: &PageIndex, lines: &[GridLine]) -> Vec<Option<bool>> {
    let mut starts = vec![None; lines.len()];
    let blocks = split_blocks(page, lines);
    let has_rotated_text =
        lines.iter().flat_map(|line| &line.fragments).any(|fragment| fragment.phrase.is_rotated);
    // Line by line, every block is one line. Column by column, there is one block.
    if page.is_recognized() || has_rotated_text || blocks.len() == lines.len() || blocks.len() == 1 {
        return starts;
    }
    let columns: Vec<Vec<usize>> =
        blocks.iter().map(|block| list_columns(page, &lines[block.clone()])).collect();
    // A block that returns to an earlier column holds several rows, beside a cell that spans them.
    let is_row = |index: usize| columns[index].is_sorted();
    if !(0..blocks.len()).any(|index| blocks[index].len() > 1 && is_row(index)) {
        return starts;
    }
    for (index, block) in blocks.iter().enumerate().filter(|(index, _)| is_row(*index)) {
        // After a blank line, several rows can share the cells of the source's table.
        for line in (block.start + 1..block.end)
            .filter(|&line| lines[line].measure_pitch_em(&lines[line - 1]) <= MAX_LEADING_EM)
        {
            starts[line] = Some(false);
        }
        if index > 0 && columns[index].first() < columns[index - 1].last() {
            starts[block.start] = Some(true);
        }
    }
    starts
}

fn get_order(page: &PageIndex, fragment: &Fragment) -> u32 {
    page.get_word_indexes(&fragment.phrase)[0]
}

/// Splits `lines` wherever all text above is drawn before all text below.
fn split_blocks(page: &PageIndex, lines: &[GridLine]) -> Vec<Range<usize>> {
    let iter_orders = |index: usize| lines[index].fragments.iter().map(|fragment| get_order(page, fragment));
    let mut first_order_below = vec![u32::MAX; lines.len() + 1];
    let mut last_order_above = vec![0; lines.len() + 1];
    for index in 0..lines.len() {
        last_order_above[index + 1] = iter_orders(index).fold(last_order_above[index], u32::max);
    }
    for index in (0..lines.len()).rev() {
        first_order_below[index] = iter_orders(index).fold(first_order_below[index + 1], u32::min);
    }
    split_before(0..lines.len(), |index| last_order_above[index] < first_order_below[index])
}

/// Returns the column of each fragment of `block`, in drawing order.
fn list_columns(page: &PageIndex, block: &[GridLine]) -> Vec<usize> {
    let mut fragments: Vec<&Fragment> = block.iter().flat_map(|line| &line.fragments).collect();
    fragments.sort_by_key(|fragment| get_order(page, fragment));
    fragments.iter().map(|fragment| fragment.first_column).collect()
}
