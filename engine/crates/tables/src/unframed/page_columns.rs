//! Tells a gutter between columns of the page from one between columns of a table.

use std::ops::Range;

use plainleaf_model::Rect;

use super::drawing_order::{MAX_COLUMN_ORDER_INTERLEAVING, MIN_ROW_ORDER_INTERLEAVING, measure_interleaving};
use super::profile::Profile;
use crate::page::{Line, PageIndex, Phrase};
use crate::statistics::compute_share;
use crate::text;

/// Fewer lines than this are a wrapped cell and not a column of text.
const MIN_TEXT_LINE_COUNT: usize = 3;
/// Columns of a page are farther apart than this, even at their longest lines.
const MIN_PAGE_GUTTER_EM: f32 = 0.6;
/// Bounds the work on wide tables. A page has fewer columns than this.
const MAX_GUTTER_COUNT: usize = 32;
/// The cells of one row share their baseline within this distance.
const BASELINE_TOLERANCE_EM: f32 = 0.3;
/// A greater pitch than the leading of prose starts a new entry.
const MAX_PROSE_LEADING_EM: f32 = 1.6;
/// In a table, this share of the entries starts beside another entry. Paragraphs do so only by chance.
const MIN_MATCHED_SHARE: f32 = 0.7;

/// The phrases next to a gutter, on one side, from top to bottom.
struct Side<'a> {
    phrases: Vec<&'a Phrase>,
    is_prose: bool,
}

/// Returns the x range of a gutter of `lines` that has independent content on its two sides.
/// There must be at least two `lines`.
pub fn find_page_gutter(page: &PageIndex, lines: &[Line], profile: &Profile) -> Option<Range<f32>> {
    let (first, last) = (&lines[0], &lines[lines.len() - 1]);
    let (top, bottom) = (first.bounds.top - first.font_size, last.bounds.bottom + last.font_size);
    let has_rule_between = |above: &Line, below: &Line| {
        page.has_rule(above.middle()..below.middle(), profile.left()..profile.right())
    };
    let is_ruled = has_rule_between(first, last);
    // A rule next to the first or last line may belong to a running header or footer.
    let is_ruled_inside = has_rule_between(&lines[1], &lines[lines.len() - 2]);
    let gutters = profile
        .bands
        .windows(2)
        .take(MAX_GUTTER_COUNT)
        .map(|pair| (pair, (pair[0].right + pair[1].left) / 2.0));
    let gutters: Vec<_> = gutters.collect();
    let interleavings: Vec<f32> =
        gutters.iter().map(|&(_, x)| measure_interleaving(page, lines, x)).collect();
    let has_row_order = interleavings.iter().any(|&interleaving| interleaving > MIN_ROW_ORDER_INTERLEAVING);
    gutters.into_iter().zip(interleavings).find_map(|((bands, x), interleaving)| {
        let neighbors = || lines.iter().map(|line| line.find_neighbors(x));
        let left = Side::new(
            page,
            neighbors()
                .filter_map(|(before, _)| before)
                .filter(|phrase| (bands[0].left..bands[1].left).contains(&phrase.bounds.right)),
        );
        let right = Side::new(
            page,
            neighbors()
                .filter_map(|(_, after)| after)
                .filter(|phrase| (bands[0].right..bands[1].right).contains(&phrase.bounds.left)),
        );
        let is_tied_by_rule = match (left.is_prose, right.is_prose) {
            (false, false) => is_ruled,
            (true, true) => is_ruled && interleaving > MIN_ROW_ORDER_INTERLEAVING,
            _ => is_ruled_inside,
        };
        let is_independent = if is_tied_by_rule && page.horizontal_rulings.crosses(top, bottom, x) {
            false
        } else if page.is_recognized() {
            (left.is_prose || right.is_prose) && !do_entries_start_together(page, &left, &right)
        } else if interleaving < MAX_COLUMN_ORDER_INTERLEAVING {
            // A gutter in column order between gutters in row order lies between two tables.
            has_row_order || !is_table_in_column_order(page, &left, &right)
        } else {
            left.is_prose && right.is_prose && !do_entries_start_together(page, &left, &right)
        };
        is_independent.then_some(bands[0].right..bands[1].left)
    })
}

/// Whether two sides that were drawn one after the other are columns of a table all the same, as when each column
/// is a text frame. It takes values that are level with their labels.
fn is_table_in_column_order(page: &PageIndex, left: &Side, right: &Side) -> bool {
    let has_values = compute_share(&right.phrases, |phrase| page.is_value(phrase)) >= 0.5;
    let is_short = right.phrases.len() < MIN_TEXT_LINE_COUNT && !left.is_prose && !right.is_prose;
    (has_values || is_short)
        && compute_share(&right.phrases, |phrase| left.find_beside(phrase).is_some()) >= MIN_MATCHED_SHARE
}

/// Whether the entries of the two sides start on the same lines, as the cells of rows do.
fn do_entries_start_together(page: &PageIndex, left: &Side, right: &Side) -> bool {
    let is_left_sparser = (left.is_prose, left.phrases.len()) <= (right.is_prose, right.phrases.len());
    let (sparse, dense) = if is_left_sparser { (left, right) } else { (right, left) };
    let starts: Vec<usize> =
        (0..sparse.phrases.len()).filter(|&index| sparse.starts_entry(page, index)).collect();
    let is_matched = |&index: &usize| {
        dense.find_beside(sparse.phrases[index]).is_some_and(|other| dense.starts_entry(page, other))
    };
    starts.len() >= 2 && compute_share(&starts, is_matched) >= MIN_MATCHED_SHARE
}

impl<'a> Side<'a> {
    fn new(page: &PageIndex, phrases: impl Iterator<Item = &'a Phrase>) -> Self {
        let phrases: Vec<&Phrase> = phrases.collect();
        let prose_count = phrases.iter().filter(|phrase| page.is_prose(phrase)).count();
        let is_prose =
            prose_count >= phrases.len().clamp(2, MIN_TEXT_LINE_COUNT) && prose_count * 2 >= phrases.len();
        Self { phrases, is_prose }
    }

    /// Returns the index of the phrase on the baseline of `phrase`.
    fn find_beside(&self, phrase: &Phrase) -> Option<usize> {
        let tolerance = phrase.font_size * BASELINE_TOLERANCE_EM;
        let index = self.phrases.partition_point(|other| other.baseline < phrase.baseline - tolerance);
        self.phrases.get(index).filter(|other| other.baseline <= phrase.baseline + tolerance).map(|_| index)
    }

    fn starts_entry(&self, page: &PageIndex, index: usize) -> bool {
        let phrase = self.phrases[index];
        let is_spaced = self.phrases[..index]
            .last()
            .is_none_or(|above| phrase.baseline - above.baseline > phrase.font_size * MAX_PROSE_LEADING_EM);
        is_spaced || !text::starts_lowercase(page.get_text(phrase.start))
    }
}

/// Narrows `gutter` to the widest part that `line` leaves open. Returns `false` when `line` closes it.
pub fn narrow_gutter(gutter: &mut Range<f32>, line: &Line) -> bool {
    let phrases = line.find_overlapping(Rect { left: gutter.start, right: gutter.end, ..line.bounds });
    let starts = std::iter::once(gutter.start).chain(phrases.iter().map(|phrase| phrase.bounds.right));
    let ends = phrases.iter().map(|phrase| phrase.bounds.left).chain([gutter.end]);
    let widest =
        starts.zip(ends).max_by(|first, second| (first.1 - first.0).total_cmp(&(second.1 - second.0)));
    let open = widest
        .filter(|(start, end)| phrases.is_empty() || end - start >= line.font_size * MIN_PAGE_GUTTER_EM);
    open.map(|(start, end)| *gutter = start..end).is_some()
}
