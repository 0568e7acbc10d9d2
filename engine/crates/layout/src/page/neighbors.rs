//! Decides which horizontally adjacent fragments belong to one line, and which a gutter separates.

use std::cmp::Ordering;

use plainleaf_model::{PageContent, Rect, Shape, ShapeKind, WHITE};

use super::font::measure_font;
use super::fragments::{Fragment, MAX_SCRIPT_SIZE_RATIO, MAX_SIZE_RATIO, MAX_WORD_GAP_EM};
use super::gutters::{ALIGNMENT_TOLERANCE_EM, Gap, MIN_ALIGNED_LINE_COUNT, find_gutters};
use super::lines::MIN_TAB_GAP_EM;
use super::stack_lines::MIN_PROSE_WIDTH_EM;
use crate::characters::{is_checkbox, parse_page_number};
use crate::marker::{parse_marker, parse_section_depth};

/// Fragments on one line overlap by at least half the height of the smaller one.
const MIN_ROW_OVERLAP_EM: f32 = 0.5;
/// Kerning and italic overhang let neighbors overlap slightly.
const MAX_KERNING_EM: f32 = 0.4;
/// The tab after a list label or section number is half an inch or so, about 4 em.
pub const MAX_LABEL_GAP_EM: f32 = 5.0;
/// A label drawn apart from its text could be an equation number across a gutter, unless it is this close.
const MAX_DETACHED_LABEL_GAP_EM: f32 = 1.9;
/// The fields of a form line up after its longest label.
const MAX_FIELD_GAP_EM: f32 = 10.0;
/// A label or value is a few words, and a line of the next column more.
const MAX_FIELD_WORD_COUNT: usize = 5;
/// A side heading stands further from its text than a run-in heading, which takes an em space at most.
const MIN_SIDE_HEADING_GAP_EM: f32 = 1.2;
/// Bounds the neighbor search, which keeps a page of any density linear in time.
const MAX_CANDIDATE_COUNT: usize = 400;

/// Returns, for each fragment, the index of the fragment that continues its line to the right.
/// `fragments` is sorted by baseline.
pub fn link_fragments(page: &PageContent, fragments: &[Fragment]) -> Vec<Option<usize>> {
    let mut gaps = find_gaps(fragments);
    gaps.sort_unstable_by(|first, second| first.bounds.right.total_cmp(&second.bounds.right));
    let gutters = find_gutters(page, fragments, &gaps);
    let mut next_indexes = vec![None; fragments.len()];
    let mut has_previous = vec![false; fragments.len()];
    for gap in &gaps {
        let (left, right) = (&fragments[gap.left_index], &fragments[gap.right_index]);
        let width_em = gap.bounds.width() / gap.em;
        let is_drawn_in_sequence = left.is_drawn_next_to(right);
        let max_label_gap_em =
            if is_drawn_in_sequence { MAX_LABEL_GAP_EM } else { MAX_DETACHED_LABEL_GAP_EM };
        let is_label =
            || !has_previous[gap.left_index] && width_em <= max_label_gap_em && is_label(page, left);
        let is_gutter = || gutters.iter().any(|gutter| gutter.intersects(&gap.bounds));
        // Form values are drawn after the page's own text.
        let is_field_value = || {
            width_em <= MAX_FIELD_GAP_EM
                && right.words.start > left.words.end
                && right.words.len() <= MAX_FIELD_WORD_COUNT
                && get_last_text(page, left).ends_with([':', '：'])
                && left.words.len() <= MAX_FIELD_WORD_COUNT
        };
        if width_em <= MAX_WORD_GAP_EM
            || is_label()
            || ((is_drawn_in_sequence || is_field_value())
                && !is_gutter()
                && !follows_side_heading(page, fragments, gap)
                && !separates_banners(page, fragments, gap))
        {
            next_indexes[gap.left_index] = Some(gap.right_index);
            has_previous[gap.right_index] = true;
        }
    }
    link_page_numbers(page, fragments, &gaps, &mut next_indexes);
    next_indexes
}

/// Whether `gap` divides a short, bold or larger phrase from the first line of a paragraph beside it.
fn follows_side_heading(page: &PageContent, fragments: &[Fragment], gap: &Gap) -> bool {
    let (heading, text) = (&fragments[gap.left_index], &fragments[gap.right_index]);
    if gap.bounds.width() < MIN_SIDE_HEADING_GAP_EM * gap.em
        || text.bounds.width() < MIN_PROSE_WIDTH_EM * gap.em
        || heading.words.len() > MAX_FIELD_WORD_COUNT
        || get_last_text(page, heading).ends_with([':', '：'])
    {
        return false;
    }
    let measure = |fragment: &Fragment| measure_font(page, &fragment.words.clone().collect::<Vec<u32>>());
    let (heading_font, text_font) = (measure(heading), measure(text));
    let is_second_line = |other: &Fragment| {
        other.words.start == text.words.end
            && (other.bounds.left - text.bounds.left).abs() < ALIGNMENT_TOLERANCE_EM * gap.em
    };
    ((heading_font.is_bold && !text_font.is_bold) || heading_font.is_larger_than(&text_font))
        && fragments[gap.right_index..].iter().take(MAX_CANDIDATE_COUNT).any(is_second_line)
}

/// Whether `gap` lies between two bold titles, each on a shaded banner of its own.
fn separates_banners(page: &PageContent, fragments: &[Fragment], gap: &Gap) -> bool {
    let find_banner = |index: usize| {
        let title =
            Some(&fragments[index]).filter(|title| page.words[title.words.start as usize].style.is_bold)?;
        let is_banner = |shape: &&Shape| {
            matches!(shape.kind, ShapeKind::FilledRectangle { color } if color != WHITE)
                && shape.bounds.contains_center_of(&title.bounds)
        };
        page.shapes.iter().take(MAX_CANDIDATE_COUNT).rfind(is_banner).map(|banner| banner.bounds)
    };
    // The shaded cells of a row touch.
    gap.bounds.width() > MIN_TAB_GAP_EM * gap.em
        && find_banner(gap.left_index)
            .zip(find_banner(gap.right_index))
            .is_some_and(|(left, right)| right.left - left.right > gap.em)
}

fn find_gaps(fragments: &[Fragment]) -> Vec<Gap> {
    let mut nearest_right = vec![(f32::INFINITY, usize::MAX); fragments.len()];
    let mut nearest_left = nearest_right.clone();
    for (index, fragment) in fragments.iter().enumerate() {
        let candidates = fragments.iter().enumerate().skip(index + 1).take(MAX_CANDIDATE_COUNT);
        for (other_index, other) in candidates {
            if other.baseline - fragment.baseline > fragment.font_size {
                break;
            }
            let em = fragment.font_size.min(other.font_size);
            let distance = -fragment.bounds.horizontal_overlap(&other.bounds);
            if distance < -MAX_KERNING_EM * em
                || fragment.font_size.max(other.font_size) > MAX_SIZE_RATIO * em
                || fragment.get_overlap_em(other.baseline, other.font_size) < MIN_ROW_OVERLAP_EM
            {
                continue;
            }
            // A strict order keeps the links free of cycles.
            let (left_index, right_index) =
                match fragment.bounds.center_x().total_cmp(&other.bounds.center_x()) {
                    Ordering::Less => (index, other_index),
                    Ordering::Greater => (other_index, index),
                    Ordering::Equal => continue,
                };
            if distance < nearest_right[left_index].0 {
                nearest_right[left_index] = (distance, right_index);
            }
            if distance < nearest_left[right_index].0 {
                nearest_left[right_index] = (distance, left_index);
            }
        }
    }
    let create_gap = |(left_index, &(_, right_index)): (usize, &(f32, usize))| {
        let (left, right) = (&fragments[left_index], fragments.get(right_index)?);
        (nearest_left[right_index].1 == left_index).then(|| Gap {
            left_index,
            right_index,
            bounds: Rect::new(left.bounds.right, right.baseline, right.bounds.left, right.baseline),
            em: left.font_size.min(right.font_size),
        })
    };
    nearest_right.iter().enumerate().filter_map(create_gap).collect()
}

/// A table of contents may draw its page numbers apart from its entries. They end their line, one above another.
fn link_page_numbers(
    page: &PageContent,
    fragments: &[Fragment],
    gaps: &[Gap],
    next_indexes: &mut [Option<usize>],
) {
    let get_number = |index: usize| get_only_word(page, &fragments[index]).and_then(parse_page_number);
    let precedes_number = |gap: &&Gap| {
        let (left, right) = (&fragments[gap.left_index], &fragments[gap.right_index]);
        next_indexes[gap.left_index].is_none()
            && next_indexes[gap.right_index].is_none()
            && get_number(gap.right_index).is_some()
            && get_number(gap.left_index).is_none()
            && (left.baseline - right.baseline).abs() < ALIGNMENT_TOLERANCE_EM * gap.em
            && right.font_size >= MAX_SCRIPT_SIZE_RATIO * left.font_size
    };
    let mut number_gaps: Vec<&Gap> = gaps.iter().filter(precedes_number).collect();
    let get_right_edge = |gap: &Gap| fragments[gap.right_index].bounds.right;
    number_gaps.sort_unstable_by(|first, second| get_right_edge(first).total_cmp(&get_right_edge(second)));
    let columns =
        number_gaps.chunk_by(|first, second| get_right_edge(second) - get_right_edge(first) <= first.em);
    for gap in columns.filter(|column| column.len() >= MIN_ALIGNED_LINE_COUNT).flatten() {
        next_indexes[gap.left_index] = Some(gap.right_index);
    }
}

fn get_only_word<'a>(page: &'a PageContent, fragment: &Fragment) -> Option<&'a str> {
    (fragment.words.len() == 1).then(|| get_last_text(page, fragment))
}

fn get_last_text<'a>(page: &'a PageContent, fragment: &Fragment) -> &'a str {
    page.get_word_text(&page.words[fragment.words.end as usize - 1])
}

/// Whether `fragment` is only a list label, a section number or a checkbox.
pub fn is_label(page: &PageContent, fragment: &Fragment) -> bool {
    get_only_word(page, fragment).is_some_and(|word| {
        parse_marker(word).is_some() || parse_section_depth(word).is_some() || word.starts_with(is_checkbox)
    })
}
