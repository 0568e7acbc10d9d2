//! Finds the vertical lines where text columns meet, which matter when a page is drawn or recognized row by row.

use plainleaf_model::{PageContent, PageMethod, Rect};

use super::fragments::{Fragment, MAX_WORD_GAP_EM};
use super::lines::MIN_TAB_GAP_EM;

/// A text column holds at least about 18 characters a line. Labels and amounts are narrower.
const MIN_COLUMN_WIDTH_EM: f32 = 9.0;
/// Wide spaces in justified text line up on two lines by chance, but rarely on three.
pub const MIN_ALIGNED_LINE_COUNT: usize = 3;
/// The aligned lines follow each other, at double spacing at most.
const MAX_PITCH_EM: f32 = 2.75;
/// The lines of a column start at the same x, allowing for side bearings and OCR jitter.
pub const ALIGNMENT_TOLERANCE_EM: f32 = 0.3;
/// The spaces of one justified line differ by less than this, OCR jitter included.
const MIN_SPACE_RATIO: f32 = 1.25;
/// A gap this tall across all columns ends their section.
const MAX_ROW_DISTANCE_EM: f32 = 4.0;
/// The narrowest column holds no more words than this.
const MAX_RUN_FRAGMENT_COUNT: usize = 8;
/// A broadsheet has 8 columns. The limit keeps a page of any density linear in time.
const MAX_GUTTER_COUNT: usize = 32;

/// The white space between two fragments that are each other's nearest neighbor.
pub struct Gap {
    pub left_index: usize,
    pub right_index: usize,
    /// Has no height: `top` and `bottom` are the baseline.
    pub bounds: Rect,
    pub em: f32,
}

/// `fragments` is sorted by baseline, and `gaps` by their right edge. A gutter has no width.
pub fn find_gutters(page: &PageContent, fragments: &[Fragment], gaps: &[Gap]) -> Vec<Rect> {
    let may_be_gutter = |gap: &&Gap| {
        let (left, right) = (&fragments[gap.left_index], &fragments[gap.right_index]);
        // The comments of a listing line up too.
        let is_code = page.words[left.words.start as usize].style.is_code
            && page.get_word_text(&page.words[right.words.start as usize]).starts_with(['#', '/', ';', '%']);
        gap.bounds.width() > MAX_WORD_GAP_EM * gap.em
            && (page.method == PageMethod::Ocr || left.is_drawn_next_to(right))
            && !is_code
    };
    let wide_gaps: Vec<&Gap> = gaps.iter().filter(may_be_gutter).collect();
    if wide_gaps.len() < MIN_ALIGNED_LINE_COUNT {
        return Vec::new();
    }
    // The neighbors across gaps that justification can explain.
    let mut left_indexes = vec![None; fragments.len()];
    let mut right_indexes = vec![None; fragments.len()];
    for gap in gaps.iter().filter(|gap| gap.bounds.width() < MIN_TAB_GAP_EM * gap.em) {
        left_indexes[gap.right_index] = Some(gap.left_index);
        right_indexes[gap.left_index] = Some(gap.right_index);
    }
    let measure_run = |start_index: usize, neighbor_indexes: &[Option<usize>]| {
        let run = std::iter::successors(Some(start_index), |&index| neighbor_indexes[index]);
        let last_index = run.take(MAX_RUN_FRAGMENT_COUNT).last().unwrap_or(start_index);
        fragments[start_index].bounds.union(&fragments[last_index].bounds).width()
    };
    let separates_columns = |gap: &Gap| {
        measure_run(gap.left_index, &left_indexes).min(measure_run(gap.right_index, &right_indexes))
            >= MIN_COLUMN_WIDTH_EM * gap.em
            && exceeds_word_spaces(page, fragments, gap)
    };
    wide_gaps
        .chunk_by(|first, second| {
            second.bounds.right - first.bounds.right <= ALIGNMENT_TOLERANCE_EM * first.em
        })
        .flat_map(|aligned_gaps| find_aligned_runs(aligned_gaps, separates_columns))
        .take(MAX_GUTTER_COUNT)
        .map(|(run, em)| extend_gutter(fragments, run, em))
        .collect()
}

/// Justification widens all spaces of a line alike, so a gap no wider than the spaces next to it is one of them.
fn exceeds_word_spaces(page: &PageContent, fragments: &[Fragment], gap: &Gap) -> bool {
    let measure_space_before = |word_index: u32| {
        let word = page.words.get(word_index as usize)?;
        let previous = &page.words[word_index.checked_sub(1)? as usize];
        (previous.bounds.vertical_overlap(&word.bounds) > gap.em / 2.0)
            .then(|| -previous.bounds.horizontal_overlap(&word.bounds))
    };
    let word_indexes = [fragments[gap.left_index].words.end - 1, fragments[gap.right_index].words.start + 1];
    word_indexes
        .into_iter()
        .filter_map(measure_space_before)
        .all(|space| gap.bounds.width() > MIN_SPACE_RATIO * space)
}

/// Returns a vertical line, with the font size, for each run of successive lines among `aligned_gaps`.
fn find_aligned_runs(aligned_gaps: &[&Gap], separates_columns: impl Fn(&Gap) -> bool) -> Vec<(Rect, f32)> {
    let mut gaps = aligned_gaps.to_vec();
    gaps.sort_unstable_by(|first, second| first.bounds.top.total_cmp(&second.bounds.top));

    let create_line = |run: &[&Gap]| {
        let extent = run.iter().fold(run[0].bounds, |extent, gap| extent.union(&gap.bounds));
        let leftmost_start = run.iter().map(|gap| gap.bounds.right).fold(f32::MAX, f32::min);
        let x = leftmost_start - ALIGNMENT_TOLERANCE_EM * run[0].em;
        let is_aligned = extent.right - leftmost_start <= 2.0 * ALIGNMENT_TOLERANCE_EM * run[0].em;
        let column_gap_count = run.iter().filter(|gap| separates_columns(gap)).count();
        (is_aligned && column_gap_count >= MIN_ALIGNED_LINE_COUNT && 2 * column_gap_count >= run.len())
            .then_some((Rect { left: x, right: x, ..extent }, run[0].em))
    };
    gaps.chunk_by(|first, second| second.bounds.top - first.bounds.top <= MAX_PITCH_EM * first.em)
        .filter_map(create_line)
        .collect()
}

/// Extends `gutter` upward and downward until text crosses it or the section ends.
fn extend_gutter(fragments: &[Fragment], gutter: Rect, em: f32) -> Rect {
    let find_end = |start: f32, fragments: &mut dyn Iterator<Item = &Fragment>| {
        let mut end = start;
        for fragment in fragments {
            if (fragment.baseline - end).abs() > MAX_ROW_DISTANCE_EM * em {
                break;
            }
            if fragment.bounds.horizontal_overlap(&gutter) >= 0.0 {
                // The other fragments of the crossing line are not divided either.
                return if (fragment.baseline - end).abs() < em / 2.0 {
                    end + (start - end).signum() * em / 2.0
                } else {
                    end
                };
            }
            end = fragment.baseline;
        }
        end
    };
    let above = &fragments[..fragments.partition_point(|fragment| fragment.baseline < gutter.top)];
    let below = &fragments[fragments.partition_point(|fragment| fragment.baseline <= gutter.bottom)..];
    let (top, bottom) =
        (find_end(gutter.top, &mut above.iter().rev()), find_end(gutter.bottom, &mut below.iter()));
    Rect { top: top.min(gutter.top), bottom: bottom.max(gutter.bottom), ..gutter }
}
