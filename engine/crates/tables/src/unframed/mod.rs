//! Finds tables without a frame, from the gutters that consecutive lines share.

mod growth;
mod page_columns;
mod profile;
mod stacking;

use std::cmp::Reverse;
use std::ops::Range;

use crate::grid::Grid;
use crate::page::{Line, PageIndex, Phrase, compute_bounds, group_lines};
use crate::{TableRegion, validation};
pub use growth::has_rule;

/// Pages have no more columns than this many divisions give.
const MAX_DIVISION_DEPTH: usize = 6;
/// A line of a rejected run may join this many runs in all, which keeps the search linear.
const MAX_VISIT_COUNT: u8 = 3;

/// Running headers and footers lie within this share of the page's height from its edge.
const PAGE_MARGIN_SHARE: f32 = 0.09;

pub fn find_tables(page: &PageIndex, mut lines: Vec<Line>) -> Vec<TableRegion> {
    if lines.iter().flat_map(|line| &line.phrases).any(|phrase| phrase.is_rotated) {
        lines = regroup_lines(&lines, |phrase| !phrase.is_rotated);
    }
    let mut tables = Vec::new();
    search_lines(page, &lines, 0, &mut tables);
    tables
}

fn regroup_lines(lines: &[Line], is_included: impl Fn(&Phrase) -> bool) -> Vec<Line> {
    group_lines(
        lines.iter().flat_map(|line| &line.phrases).filter(|phrase| is_included(phrase)).copied().collect(),
    )
}

/// Grows a run from each line with gutters, starting with the lines that show the most columns.
fn search_lines(page: &PageIndex, lines: &[Line], depth: usize, tables: &mut Vec<TableRegion>) {
    let mut seeds: Vec<usize> = (0..lines.len()).filter(|&index| lines[index].has_gutter()).collect();
    if seeds.len() < 2 {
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
        if run.range.len() > 1
            && let Some(x) = page_columns::find_page_gutter(page, lines, &run)
        {
            let range = extend_along_gutter(lines, run.range, x, is_available);
            visit_counts[range.clone()].fill(MAX_VISIT_COUNT);
            if depth < MAX_DIVISION_DEPTH {
                for is_left in [true, false] {
                    let side = regroup_lines(&lines[range.clone()], |phrase| {
                        (phrase.bounds.center_x() < x) == is_left
                    });
                    search_lines(page, &side, depth + 1, tables);
                }
            }
            continue;
        }
        visit_counts[run.range.clone()].iter_mut().for_each(|count| *count += 1);
        for part in stacking::split_at_headers(page, &lines[run.range.clone()]) {
            let range =
                trim_page_furniture(page, lines, run.range.start + part.start..run.range.start + part.end);
            if let Some(table) = build_table(page, &lines[range.clone()]) {
                tables.push(table);
                visit_counts[range].fill(MAX_VISIT_COUNT);
            }
        }
    }
}

/// Extends `range` over the neighboring lines that leave the gutter at `x` open.
fn extend_along_gutter(
    lines: &[Line],
    range: Range<usize>,
    x: f32,
    is_available: impl Fn(usize) -> bool,
) -> Range<usize> {
    let is_open = |index: &usize| {
        is_available(*index)
            && !lines[*index].phrases.iter().any(|phrase| phrase.bounds.left < x && x < phrase.bounds.right)
    };
    range.start - (0..range.start).rev().take_while(is_open).count()
        ..range.end + (range.end..lines.len()).take_while(is_open).count()
}

fn build_table(page: &PageIndex, lines: &[Line]) -> Option<TableRegion> {
    if lines.iter().filter(|line| line.has_gutter()).count() < 2
        || validation::has_page_references(page, lines)
    {
        return None;
    }
    let grid = Grid::build(page, lines, compute_bounds(lines), None)?;
    validation::is_unframed_table(page, &grid).then(|| grid.into_region(page))
}

/// Removes a running header or footer, whose left and right parts line up with the outer columns of a table.
fn trim_page_furniture(page: &PageIndex, lines: &[Line], mut range: Range<usize>) -> Range<usize> {
    let margin = page.content.height * PAGE_MARGIN_SHARE;
    let is_set_apart = |line: &Line, neighbor: &Line, next: &Line| {
        line.phrases.len() <= 3
            && line.measure_gap_em(neighbor) > neighbor.measure_gap_em(next).max(0.4) + 0.6
    };
    if let [first, second, third, ..] = &lines[range.clone()]
        && first.bounds.top < margin
        && is_set_apart(first, second, third)
    {
        range.start += 1;
    }
    if let [.., third, second, last] = &lines[range.clone()]
        && last.bounds.bottom > page.content.height - margin
        && is_set_apart(last, second, third)
    {
        range.end -= 1;
    }
    range
}
