//! Keeps running headers and footers out of tables. Their left and right parts line up with the outer columns.

use crate::page::{Line, PageIndex};

/// Running headers and footers lie within this share of the page's height from its edge.
const PAGE_MARGIN_SHARE: f32 = 0.13;
/// They have a left, a center and a right part at most.
const MAX_PART_COUNT: usize = 3;
/// They stand at least this far from the body, and this much farther than its rows from each other.
const MIN_GAP_EM: f32 = 1.0;
const MIN_EXTRA_GAP_EM: f32 = 0.6;

/// Returns `lines` without a first or last line that is page furniture.
pub fn trim_page_furniture<'a>(page: &PageIndex, mut lines: &'a [Line]) -> &'a [Line] {
    let margin = page.content.height * PAGE_MARGIN_SHARE;
    let is_set_apart = |line: &Line, neighbor: &Line, next: &Line| {
        line.phrases.len() <= MAX_PART_COUNT
            && line.measure_gap_em(neighbor)
                > MIN_GAP_EM.max(neighbor.measure_gap_em(next) + MIN_EXTRA_GAP_EM)
    };
    if let [first, second, third, ..] = lines
        && first.bounds.top < margin
        && is_set_apart(first, second, third)
    {
        lines = &lines[1..];
    }
    if let [.., third, second, last] = lines
        && last.bounds.bottom > page.content.height - margin
        && is_set_apart(last, second, third)
    {
        lines = &lines[..lines.len() - 1];
    }
    lines
}
