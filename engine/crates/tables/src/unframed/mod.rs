//! Finds tables without a frame, from the gutters that consecutive lines share.

mod furniture;
mod growth;
mod page_columns;
mod profile;
mod stacking;

use std::cmp::Reverse;
use std::ops::Range;

use crate::grid::Grid;
use crate::page::{Line, PageIndex, Phrase, compute_bounds, group_lines};
use crate::{TableRegion, validation};

/// Pages have no more columns than this many divisions give.
const MAX_DIVISION_DEPTH: usize = 6;
/// A line of a rejected run may join this many runs in all, which keeps the search linear.
const MAX_VISIT_COUNT: u8 = 3;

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
/// A run that holds several things is divided, and each part is searched again at `depth` + 1.
fn search_lines(page: &PageIndex, lines: &[Line], depth: usize, tables: &mut Vec<TableRegion>) {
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
        if let Some(x) = page_columns::find_page_gutter(page, run_lines, &run.profile) {
            let range = extend_along_gutter(lines, run.range, x, is_available);
            for is_left in [true, false] {
                let side =
                    regroup_lines(&lines[range.clone()], |phrase| (phrase.bounds.center_x() < x) == is_left);
                search_lines(page, &side, depth + 1, tables);
            }
            visit_counts[range].fill(MAX_VISIT_COUNT);
        } else if let parts @ [_, _, ..] = stacking::split_at_headers(page, run_lines).as_slice() {
            parts.iter().for_each(|part| search_lines(page, &run_lines[part.clone()], depth + 1, tables));
            visit_counts[run.range].fill(MAX_VISIT_COUNT);
        } else if let Some(table) = build_table(page, furniture::trim_page_furniture(page, run_lines)) {
            tables.push(table);
            visit_counts[run.range].fill(MAX_VISIT_COUNT);
        } else {
            visit_counts[run.range].iter_mut().for_each(|count| *count += 1);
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
