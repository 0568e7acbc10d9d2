//! Groups lines into stacks: lines of one size, set one under another at the text's line spacing.

use plainleaf_model::{Rect, compute_median};

use super::lines::Line;

/// Ordinary leading is 1.1 to 1.5 em. Lines this close are always in one stack.
const ORDINARY_PITCH_EM: f32 = 1.55;
/// Double spacing is about 2.3 em.
const MAX_PITCH_EM: f32 = 2.6;
/// Space between paragraphs adds at least a fifth of a line.
pub const PITCH_TOLERANCE: f32 = 1.17;
/// Only lines of running text tell the page's line spacing.
const MIN_RUNNING_LINE_WIDTH_EM: f32 = 12.0;
/// Bounds the search for the line above, which keeps a page of any density linear in time.
const MAX_CANDIDATE_COUNT: usize = 256;

pub struct Stack {
    /// Indexes into the page's lines, from top to bottom. Never empty.
    pub line_indexes: Vec<usize>,
    pub bounds: Rect,
}

/// `lines` is sorted by baseline.
pub fn build_stacks(lines: &[Line]) -> Vec<Stack> {
    let above_indexes: Vec<Option<usize>> =
        (0..lines.len()).map(|index| find_line_above(lines, index)).collect();
    let max_pitch_em = ORDINARY_PITCH_EM.max(PITCH_TOLERANCE * measure_page_pitch_em(lines, &above_indexes));

    // A line over two lines that stand side by side spans columns, and continues in neither.
    let mut first_below_indexes: Vec<Option<usize>> = vec![None; lines.len()];
    let mut is_spanning = vec![false; lines.len()];
    for (index, above_index) in above_indexes.iter().enumerate() {
        let Some(above_index) = *above_index else { continue };
        let first_index = *first_below_indexes[above_index].get_or_insert(index);
        is_spanning[above_index] |=
            first_index != index && is_on_same_row(&lines[first_index], &lines[index]);
    }

    let mut stacks: Vec<Stack> = Vec::new();
    let mut stack_indexes = Vec::with_capacity(lines.len());
    for (index, line) in lines.iter().enumerate() {
        let above_index = above_indexes[index].filter(|&above_index| {
            let above = &lines[above_index];
            first_below_indexes[above_index] == Some(index)
                && !is_spanning[above_index]
                && above.font.has_size_of(&line.font)
                && get_pitch_em(above, line) <= max_pitch_em
        });
        let stack_index = above_index.map_or(stacks.len(), |above_index| stack_indexes[above_index]);
        if stack_index == stacks.len() {
            stacks.push(Stack { line_indexes: Vec::new(), bounds: line.bounds });
        }
        let stack = &mut stacks[stack_index];
        stack.line_indexes.push(index);
        stack.bounds = stack.bounds.union(&line.bounds);
        stack_indexes.push(stack_index);
    }
    stacks
}

pub fn get_pitch_em(above: &Line, below: &Line) -> f32 {
    (below.baseline - above.baseline) / above.font.size.max(below.font.size)
}

fn is_on_same_row(first: &Line, second: &Line) -> bool {
    first.bounds.vertical_overlap(&second.bounds) > 0.0
        && first.bounds.horizontal_overlap(&second.bounds) < 0.0
}

/// Returns the nearest line above, unless a second one stands beside it.
fn find_line_above(lines: &[Line], index: usize) -> Option<usize> {
    let line = &lines[index];
    let mut candidates = (index.saturating_sub(MAX_CANDIDATE_COUNT)..index)
        .rev()
        .take_while(|&other| line.baseline - lines[other].baseline <= MAX_PITCH_EM * line.font.size)
        .filter(|&other| lines[other].bounds.horizontal_overlap(&line.bounds) > 0.0);
    let nearest = candidates.next()?;
    let is_ambiguous =
        candidates.next().is_some_and(|second| is_on_same_row(&lines[nearest], &lines[second]));
    (!is_ambiguous).then_some(nearest)
}

/// Returns the median line spacing of the page's running text, or 0 when it has none.
fn measure_page_pitch_em(lines: &[Line], above_indexes: &[Option<usize>]) -> f32 {
    let pitches = lines
        .iter()
        .zip(above_indexes)
        .filter_map(|(line, above_index)| Some((&lines[(*above_index)?], line)))
        .filter(|(above, line)| {
            above.font.has_size_of(&line.font)
                && above.bounds.width() >= MIN_RUNNING_LINE_WIDTH_EM * above.font.size
        })
        .map(|(above, line)| get_pitch_em(above, line));
    compute_median(pitches).unwrap_or(0.0)
}
