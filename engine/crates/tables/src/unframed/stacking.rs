//! Separates tables that follow each other with the same columns.

use std::ops::Range;

use plainleaf_model::compute_median;

use crate::page::{Line, PageIndex, compute_bounds};
use crate::statistics::compute_share;

/// Tables are set apart by at least this blank height, and by more than their rows are.
const MIN_TABLE_GAP_EM: f32 = 0.9;
const MIN_GAP_RATIO: f32 = 1.5;
/// A title and a spanning header can precede the line of column labels.
const MAX_LINES_BEFORE_LABELS: usize = 2;

/// Splits `lines` before each header that follows a gap.
pub fn split_at_headers(page: &PageIndex, lines: &[Line]) -> Vec<Range<usize>> {
    let gaps: Vec<f32> = lines.windows(2).map(|pair| pair[1].measure_gap_em(&pair[0])).collect();
    let min_gap_em =
        MIN_TABLE_GAP_EM.max(compute_median(gaps.iter().copied()).unwrap_or(0.0) * MIN_GAP_RATIO);
    let mut parts = Vec::new();
    let mut start = 0;
    for index in 1..lines.len() {
        let has_rows = || lines[start..index].iter().filter(|line| line.has_gutter()).take(2).count() == 2;
        if gaps[index - 1] < min_gap_em || index < start || !has_rows() {
            continue;
        }
        let Some(offset) = lines[index..].iter().take(MAX_LINES_BEFORE_LABELS + 1).position(Line::has_gutter)
        else {
            continue;
        };
        if is_header(page, &lines[start..index], &lines[index + offset..]) {
            parts.push(start..index);
            let is_title = |line: &&Line| line.bounds.left < lines[index + offset].phrases[0].bounds.right;
            start = index + lines[index..index + offset].iter().take_while(is_title).count();
        }
    }
    parts.push(start..lines.len());
    parts
}

/// Whether the first of `lines` labels the columns of the rest, and is not one more row of `previous`.
fn is_header(page: &PageIndex, previous: &[Line], lines: &[Line]) -> bool {
    let [first, second, ..] = lines else { return false };
    let has_quantity = |line: &Line| line.phrases[1..].iter().any(|phrase| page.is_quantity(phrase));
    let is_bold = |line: &Line| line.phrases.iter().all(|phrase| page.is_bold(phrase));
    let repeats_label = previous.iter().find(|line| line.has_gutter()).is_some_and(|header| {
        !page.is_value(&header.phrases[0])
            && page.iter_texts(&header.phrases[0]).eq(page.iter_texts(&first.phrases[0]))
    });
    let bounds = compute_bounds(&lines[..2]);
    let is_ruled_off =
        |above: &Line, below: &Line| page.has_rule(above.middle()..below.middle(), bounds.left..bounds.right);
    let is_set_apart = (is_bold(first) && !is_bold(second))
        || (is_ruled_off(first, second)
            && !is_ruled_off(&previous[(previous.len() - 1) / 2], &previous[previous.len() - 1]));
    let labels_quantities = compute_share(lines[1..].iter().take(3), has_quantity) > 0.5
        && first.phrases.len() >= second.phrases.len().max(3);
    repeats_label || (!has_quantity(first) && (is_set_apart || labels_quantities))
}
