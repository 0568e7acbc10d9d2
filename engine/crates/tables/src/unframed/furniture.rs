//! Keeps running headers and footers out of tables. Their left and right parts line up with the outer columns.

use crate::page::{Line, PageIndex};
use crate::text;

/// Running headers and footers have a left, a center and a right part at most.
const MAX_PART_COUNT: usize = 3;
/// They stand at least this far from the body, and this much farther than its rows from each other.
const MIN_GAP_EM: f32 = 1.0;
const MIN_EXTRA_GAP_EM: f32 = 0.6;

/// Returns `lines` without a first or last line that is page furniture.
pub fn trim_page_furniture<'a>(page: &PageIndex, mut lines: &'a [Line]) -> &'a [Line] {
    // A number with two decimals after a word is a version or a section.
    let ends_with_amount = |line: &Line| {
        line.phrases
            .last()
            .is_some_and(|phrase| page.is_value(phrase) && text::is_amount(page.get_text(phrase.end - 1)))
    };
    let is_set_apart = |line: &Line, neighbor: &Line, next: &Line| {
        page.is_in_margin(line.bounds)
            && line.phrases.len() <= MAX_PART_COUNT
            && !ends_with_amount(line)
            && line.measure_gap_em(neighbor)
                > MIN_GAP_EM.max(neighbor.measure_gap_em(next) + MIN_EXTRA_GAP_EM)
    };
    if let [first, second, third, ..] = lines
        && is_set_apart(first, second, third)
    {
        // A heading under the running header was only between two lines with gutters.
        let rows = lines[1..].iter().filter(|line| line.has_gutter());
        let left = rows.map(|row| row.bounds.left).fold(f32::MAX, f32::min);
        let is_heading = |line: &&Line| !line.has_gutter() && line.bounds.left <= left + line.font_size;
        lines = &lines[1 + lines[1..].iter().take_while(is_heading).count()..];
    }
    if let [.., third, second, last] = lines
        && is_set_apart(last, second, third)
    {
        lines = &lines[..lines.len() - 1];
    }
    lines
}
