//! Finds the lines at the top of a page that can be the last rows of a table on the previous page.

use super::growth::grow_run;
use crate::grid::Grid;
use crate::page::{Line, PageIndex, compute_bounds};
use crate::{TableRegion, text};

/// A running head, a repeated header and two wrapped rows take no more lines.
const MAX_LINE_COUNT: usize = 12;
/// Two parts without an amount are a running head more often than a row.
const MIN_CELL_COUNT: usize = 3;
/// The first line with cells can be a running head, and the second a repeated header.
const MAX_SEED_COUNT: usize = 3;

/// `lines` are those above the first table of the page.
pub fn find_leading_rows(page: &PageIndex, lines: &[Line]) -> Vec<TableRegion> {
    let lines = &lines[..lines.len().min(MAX_LINE_COUNT + 1)];
    let seeds = (0..lines.len())
        .take_while(|&index| page.is_near_top(lines[index].bounds))
        .filter(|&index| can_be_row(page, &lines[index]));
    let mut ranges = Vec::new();
    for seed in seeds.take(MAX_SEED_COUNT) {
        let run = grow_run(page, lines, seed, |_| true).range;
        // A run that reaches the last of the lines in view goes on, and was rejected as a table for another reason.
        if run.end > MAX_LINE_COUNT {
            break;
        }
        // The lines above the seed are part of the rows, or else a running head.
        for range in [run.clone(), seed..run.end] {
            if !ranges.contains(&range) {
                ranges.push(range);
            }
        }
    }
    let build_grid = |rows: &[Line]| Grid::build(page, rows, compute_bounds(rows), None);
    ranges
        .into_iter()
        .filter_map(|range| build_grid(&lines[range]))
        .map(|grid| grid.into_region(page))
        .collect()
}

fn can_be_row(page: &PageIndex, line: &Line) -> bool {
    let ends_with_amount = || {
        let last = &line.phrases[line.phrases.len() - 1];
        page.is_value(last) && page.iter_texts(last).any(text::is_amount)
    };
    line.phrases.len() >= MIN_CELL_COUNT || (line.has_gutter() && ends_with_amount())
}
