//! Tells a gutter between columns of the page from one between columns of a table.

use std::ops::Range;

use plainleaf_model::{PageMethod, Rect};

use super::profile::Profile;
use crate::page::{Line, PageIndex, Phrase};
use crate::statistics::{compute_median, compute_share};

/// Fewer lines of prose than this are a wrapped cell and not a column of text.
const MIN_PROSE_LINE_COUNT: usize = 3;
/// Columns of a page are farther apart than this, even at their longest lines.
const MIN_PAGE_GUTTER_EM: f32 = 0.6;
/// Bounds the work on wide tables. A page has fewer columns than this.
const MAX_GUTTER_COUNT: usize = 32;

/// The phrases next to a gutter, on one side, from top to bottom.
struct Side<'a> {
    phrases: Vec<&'a Phrase>,
    is_prose: bool,
}

/// Returns the x range of a gutter of `lines` that has independent content on its two sides.
pub fn find_page_gutter(page: &PageIndex, lines: &[Line], profile: &Profile) -> Option<Range<f32>> {
    let (top, bottom) =
        (lines[0].bounds.top - lines[0].font_size, lines[lines.len() - 1].bounds.bottom + lines[0].font_size);
    let is_ruled_across =
        page.has_rule(lines[0].middle()..lines[lines.len() - 1].middle(), profile.left()..profile.right());
    let gutters = profile.bands.windows(2).take(MAX_GUTTER_COUNT).map(|pair| (pair[0], pair[1]));
    let interleaving: Vec<f32> = gutters
        .clone()
        .map(|(left, right)| measure_interleaving(page, lines, (left.right + right.left) / 2.0))
        .collect();
    let has_row_order = interleaving.iter().any(|&share| share > 0.5);
    gutters.zip(interleaving).find_map(|((left_band, right_band), interleaving)| {
        let x = (left_band.right + right_band.left) / 2.0;
        if is_ruled_across && page.horizontal_rulings.crosses(top, bottom, x) {
            return None;
        }
        let (left, right) = collect_sides(page, lines, x, left_band.left, right_band.right);
        let has_prose = left.is_prose || right.is_prose;
        let is_independent = if page.content.method == PageMethod::Ocr {
            has_prose && !do_entries_start_together(page, &left, &right)
        } else if interleaving < 0.2 {
            let is_text = right.phrases.len() >= MIN_PROSE_LINE_COUNT
                && compute_share(&right.phrases, |phrase| page.is_value(phrase)) < 0.5;
            has_prose
                || has_row_order
                || is_text
                || compute_share(&right.phrases, |phrase| has_baseline(&left, phrase)) < 0.5
        } else {
            left.is_prose && right.is_prose && !do_entries_start_together(page, &left, &right)
        };
        is_independent.then_some(left_band.right..right_band.left)
    })
}

/// Returns how evenly the drawing order alternates between the two sides of `x`, from 0 to 1.
/// A table is drawn row by row, which gives nearly 1. A page is drawn column by column, which gives nearly 0.
fn measure_interleaving(page: &PageIndex, lines: &[Line], x: f32) -> f32 {
    let (mut left, mut right) = (Vec::new(), Vec::new());
    let mut adjacencies = Vec::new();
    let get_order = |phrase: &Phrase| page.get_word_indexes(phrase)[0] as f32;
    for line in lines {
        let index = line.phrases.partition_point(|phrase| phrase.bounds.center_x() < x);
        left.extend(line.phrases[..index].last().map(get_order));
        right.extend(line.phrases.get(index).map(get_order));
        if let (Some(before), Some(after)) = (line.phrases[..index].last(), line.phrases.get(index)) {
            adjacencies.push(get_order(before) + before.word_count() as f32 == get_order(after));
        }
    }
    let measure_balance = |side: &[f32], other: &[f32]| {
        let middle = compute_median(other.iter().copied()).unwrap_or(0.0);
        let share = compute_share(side, |&order| order < middle);
        2.0 * share.min(1.0 - share)
    };
    // A sparse column is unbalanced, but each of its entries directly follows its left neighbor.
    let adjacent_share = compute_share(adjacencies, |is_adjacent| is_adjacent);
    measure_balance(&left, &right).max(measure_balance(&right, &left)).max(adjacent_share)
}

fn collect_sides<'a>(
    page: &PageIndex,
    lines: &'a [Line],
    x: f32,
    min_x: f32,
    max_x: f32,
) -> (Side<'a>, Side<'a>) {
    let (mut left, mut right) = (Vec::new(), Vec::new());
    for line in lines {
        let index = line.phrases.partition_point(|phrase| phrase.bounds.center_x() < x);
        left.extend(line.phrases[..index].last().filter(|phrase| phrase.bounds.right > min_x));
        right.extend(line.phrases.get(index).filter(|phrase| phrase.bounds.left < max_x));
    }
    let build_side = |phrases: Vec<&'a Phrase>| {
        let prose_count = phrases.iter().filter(|phrase| page.is_prose(phrase)).count();
        Side {
            is_prose: prose_count >= MIN_PROSE_LINE_COUNT.min(phrases.len()).max(2)
                && prose_count * 2 >= phrases.len(),
            phrases,
        }
    };
    (build_side(left), build_side(right))
}

fn has_baseline(side: &Side, phrase: &Phrase) -> bool {
    find_at_baseline(side, phrase).is_some()
}

fn find_at_baseline(side: &Side, phrase: &Phrase) -> Option<usize> {
    let tolerance = phrase.font_size * 0.3;
    let index = side.phrases.partition_point(|other| other.baseline < phrase.baseline - tolerance);
    side.phrases.get(index).filter(|other| other.baseline <= phrase.baseline + tolerance).map(|_| index)
}

/// Whether the entries of the two sides start on the same lines, as the cells of rows do.
fn do_entries_start_together(page: &PageIndex, left: &Side, right: &Side) -> bool {
    let starts_entry = |side: &Side, index: usize| {
        let Some(above) = index.checked_sub(1).map(|above| side.phrases[above]) else { return true };
        let phrase = side.phrases[index];
        !side.is_prose
            || phrase.baseline - above.baseline > phrase.font_size * 1.6
            || !crate::text::starts_lowercase(page.get_text(phrase.start))
    };
    let (sparse, dense) = if (left.is_prose, left.phrases.len()) <= (right.is_prose, right.phrases.len()) {
        (left, right)
    } else {
        (right, left)
    };
    let starts: Vec<usize> = (0..sparse.phrases.len()).filter(|&index| starts_entry(sparse, index)).collect();
    let is_matched = |&index: &usize| {
        find_at_baseline(dense, sparse.phrases[index]).is_some_and(|other| starts_entry(dense, other))
    };
    starts.len() >= 2 && compute_share(&starts, is_matched) >= 0.7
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
