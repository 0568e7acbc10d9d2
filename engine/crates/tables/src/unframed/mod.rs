//! Finds tables without a frame, from the gutters that consecutive lines share.

mod borders;
mod drawing_order;
mod furniture;
mod growth;
mod leading_rows;
#[cfg(test)]
mod leading_rows_tests;
mod page_columns;
mod profile;
mod stacking;
mod stray_marks;
#[cfg(test)]
mod tests;

use std::cmp::Reverse;
use std::ops::Range;

use crate::grid::Grid;
use crate::page::{Line, PageIndex, Phrase, compute_bounds, group_lines};
use crate::{TableRegion, text, validation};
pub use leading_rows::find_leading_rows;

/// Page columns and stacked tables nest no deeper than this.
const MAX_DIVISION_DEPTH: usize = 6;
/// A line of a rejected run may join this many runs in all, which keeps the search linear.
const MAX_VISIT_COUNT: u8 = 3;
/// Validation reads all shapes of the page for each candidate, so their number is bounded.
const MAX_CANDIDATE_COUNT: usize = 256;

/// Without a frame, nothing ties rotated text to a column.
pub fn remove_rotated_phrases(lines: &mut Vec<Line>) {
    if lines.iter().flat_map(|line| &line.phrases).any(|phrase| phrase.is_rotated) {
        *lines = regroup_lines(lines, |phrase| !phrase.is_rotated);
    }
}

pub fn find_tables(page: &PageIndex, lines: &[Line]) -> Vec<TableRegion> {
    let mut search = Search { page, tables: Vec::new(), remaining_candidate_count: MAX_CANDIDATE_COUNT };
    search.search_lines(lines, 0);
    search.tables
}

struct Search<'a> {
    page: &'a PageIndex<'a>,
    tables: Vec<TableRegion>,
    remaining_candidate_count: usize,
}

impl Search<'_> {
    /// Grows a run from each line with gutters, starting with the lines that show the most columns.
    /// A run that holds several things is divided, and each part is searched again at `depth` + 1.
    fn search_lines(&mut self, lines: &[Line], depth: usize) {
        let page = self.page;
        let is_seed = |line: &Line| line.has_gutter() && !page.is_caption_or_note(line);
        let mut seeds: Vec<usize> = (0..lines.len()).filter(|&index| is_seed(&lines[index])).collect();
        if seeds.len() < 2 || depth > MAX_DIVISION_DEPTH {
            return;
        }
        seeds.sort_by_key(|&index| Reverse(lines[index].phrases.len()));
        let mut visit_counts = vec![0; lines.len()];
        for seed in seeds {
            if visit_counts[seed] > 0 {
                continue;
            }
            let is_available = |index: usize| visit_counts[index] < MAX_VISIT_COUNT;
            let run = growth::grow_run(page, lines, seed, is_available);
            let run_lines = &lines[run.range.clone()];
            if run_lines.len() < 2 {
                continue;
            }
            if let Some(gutter) = page_columns::find_page_gutter(page, run_lines, &run.profile) {
                let (range, x) = extend_along_gutter(lines, run.range, gutter, is_available);
                for is_left in [true, false] {
                    let side = regroup_lines(&lines[range.clone()], |phrase| {
                        (phrase.bounds.center_x() < x) == is_left
                    });
                    self.search_lines(&side, depth + 1);
                }
                visit_counts[range].fill(MAX_VISIT_COUNT);
            } else if let parts @ [_, _, ..] = stacking::split_at_headers(page, run_lines).as_slice() {
                parts.iter().for_each(|part| self.search_lines(&run_lines[part.clone()], depth + 1));
                visit_counts[run.range].fill(MAX_VISIT_COUNT);
            } else if let Some(table) = self.build_table(furniture::trim_page_furniture(page, run_lines)) {
                self.tables.push(table);
                visit_counts[run.range].fill(MAX_VISIT_COUNT);
            } else if self.search_between_paragraphs(run_lines, &lines[seed], depth) {
                visit_counts[run.range].fill(MAX_VISIT_COUNT);
            } else {
                visit_counts[run.range].iter_mut().for_each(|count| *count += 1);
            }
        }
    }

    /// Searches between the lines of prose that run across the columns of `seed`, and returns whether that finds
    /// a table. Numbered paragraphs pass for rows, so a run can grow through them from one table to the next.
    fn search_between_paragraphs(&mut self, lines: &[Line], seed: &Line, depth: usize) -> bool {
        let (page, table_count) = (self.page, self.tables.len());
        let spans_columns =
            |phrase: &Phrase| seed.find_overlapping(phrase.bounds).len() > 1 && page.is_prose(phrase);
        let is_paragraph = |line: &Line| line.phrases.iter().any(spans_columns);
        let is_numbered = |line: &Line| page.iter_texts(&line.phrases[0]).all(text::is_list_label);
        if lines.iter().any(|line| is_numbered(line) && is_paragraph(line)) {
            lines.split(is_paragraph).for_each(|part| self.search_lines(part, depth + 1));
        }
        self.tables.len() > table_count
    }

    fn build_table(&mut self, lines: &[Line]) -> Option<TableRegion> {
        let page = self.page;
        if lines.iter().filter(|line| line.has_gutter()).count() < 2
            || validation::has_page_references(page, lines)
        {
            return None;
        }
        self.remaining_candidate_count = self.remaining_candidate_count.checked_sub(1)?;
        let mut grid = Grid::build(page, lines, compute_bounds(lines), None)?;
        if let Some(x) = stray_marks::find_marks_left(page, &grid) {
            let lines = regroup_lines(lines, |phrase| phrase.bounds.left < x);
            grid = Grid::build(page, &lines, compute_bounds(&lines), None)?;
        }
        validation::is_unframed_table(page, &grid).then(|| grid.into_region(page))
    }
}

fn regroup_lines(lines: &[Line], is_included: impl Fn(&Phrase) -> bool) -> Vec<Line> {
    group_lines(
        lines.iter().flat_map(|line| &line.phrases).filter(|phrase| is_included(phrase)).copied().collect(),
    )
}

/// Extends `range` over the neighboring lines that leave part of `gutter` open.
/// Returns the extended range and an x that all of its lines leave open.
fn extend_along_gutter(
    lines: &[Line],
    range: Range<usize>,
    mut gutter: Range<f32>,
    is_available: impl Fn(usize) -> bool,
) -> (Range<usize>, f32) {
    let mut is_open =
        |index: &usize| is_available(*index) && page_columns::narrow_gutter(&mut gutter, &lines[*index]);
    let above_count = (0..range.start).rev().take_while(&mut is_open).count();
    let below_count = (range.end..lines.len()).take_while(&mut is_open).count();
    (range.start - above_count..range.end + below_count, (gutter.start + gutter.end) / 2.0)
}
