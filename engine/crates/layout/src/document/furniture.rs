//! Removes running headers, footers and page numbers: text near an edge that repeats on nearby pages.

use std::hash::BuildHasher;

use plainleaf_model::{RichText, StructureRole};
use rayon::prelude::*;
use rustc_hash::{FxBuildHasher, FxHashMap, FxHashSet};

use super::parallel::{iterate_pages, iterate_pages_mut};
use crate::characters::{ends_sentence, parse_page_number, starts_lowercase};
use crate::element::{Element, Font, PageLayout, Paragraph, Zone};

/// Furniture lies in the outer fifth of the page, even on a page with trim margins.
const MARGIN_FRACTION: f32 = 0.2;
/// Thumb tabs and download stamps run along the outer tenth of the page.
const SIDE_MARGIN_FRACTION: f32 = 0.11;
/// Furniture keeps its distance from the edge, allowing for the shift between scanned sheets.
const POSITION_TOLERANCE_EM: f32 = 1.2;
/// Left and right pages alternate, and a chapter opening or full-page figure can come between them.
const MAX_PAGE_DISTANCE: usize = 4;
/// A header or footer is a few lines long.
const MAX_LINE_COUNT: u32 = 4;
/// A header or footer has a few parts. The limit also bounds the work for one page.
const MAX_CANDIDATE_COUNT: usize = 12;
/// Only the first numbers of a text are tried as its page number.
const MAX_NUMBER_COUNT: usize = 8;
/// Text this much larger than the body is a heading, such as the title of successive slides.
const MAX_SIZE_RATIO: f32 = 1.25;
/// Text that is not set apart from the body must repeat on this many pages, and on half of all pages.
const MIN_UNSEPARATED_PAGE_COUNT: usize = 3;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Edge {
    Top,
    Bottom,
    Side,
}

struct Candidate {
    page_index: usize,
    element_index: usize,
    edge: Edge,
    edge_distance: f32,
    em: f32,
    /// White space sets the element apart from the body.
    is_separated: bool,
    is_bare_number: bool,
    /// Two candidates repeat each other when they share a key.
    keys: Vec<Key>,
    /// For a running head, a hash of its edge and of its text without the page number.
    template: Option<u64>,
}

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Key {
    /// A hash of the text, which repeats at one position.
    Text(Edge, u64),
    /// The page number minus the page index. The number can move to the other edge on a chapter's first page.
    PageNumberOffset(i64),
}

pub fn remove_furniture(pages: &mut [PageLayout], body_font: &Font) {
    let candidates: Vec<Candidate> = iterate_pages(pages)
        .enumerate()
        .flat_map_iter(|(page_index, page)| find_candidates(page, page_index, body_font))
        .collect();
    let repeated: Vec<&Candidate> = candidates
        .iter()
        .zip(find_repeats(&candidates, pages.len()))
        .filter_map(|(candidate, is_repeated)| is_repeated.then_some(candidate))
        .collect();
    let find_start = |page_index| repeated.partition_point(|candidate| candidate.page_index < page_index);
    iterate_pages_mut(pages).enumerate().for_each(|(page_index, page)| {
        remove_repeated(page, &repeated[find_start(page_index)..find_start(page_index + 1)]);
        for element in page.elements.iter_mut().filter(|element| is_body_text_in_margin(element, body_font)) {
            element.zone = Zone::Body;
        }
    });
}

fn remove_repeated(page: &mut PageLayout, repeated: &[&Candidate]) {
    let removed_indexes = select_outermost(page, repeated);
    // Identical pages, such as copies of a label, would otherwise lose all their text.
    if removed_indexes.len() == page.elements.len()
        && repeated.iter().any(|candidate| !candidate.is_separated)
    {
        return;
    }
    for &element_index in removed_indexes.iter().rev() {
        page.elements.remove(element_index);
    }
}

/// On a page without a header or footer, the first or last lines of the text lie where one would be.
fn is_body_text_in_margin(element: &Element, body_font: &Font) -> bool {
    matches!(element.zone, Zone::Header | Zone::Footer)
        && element.as_paragraph().is_none_or(|paragraph| {
            let text = &paragraph.text.text;
            let is_wrapped = paragraph.line_count > 1 && !text.contains('\n');
            let is_full_line = paragraph.last_line_room < paragraph.font.size
                && element.bounds.width() > element.column.width() / 2.0;
            let is_running_text = is_wrapped
                || is_full_line
                || ends_sentence(text)
                || (starts_lowercase(text) && text.contains(' '));
            paragraph.font.has_size_of(body_font)
                && paragraph.role != Some(StructureRole::Artifact)
                && (paragraph.marker.is_some() || (is_running_text && !paragraph.has_tab_gap))
        })
}

fn find_candidates(page: &PageLayout, page_index: usize, body_font: &Font) -> Vec<Candidate> {
    let create_candidate = |(element_index, element): (usize, &Element)| {
        let paragraph = element.as_paragraph().filter(|paragraph| paragraph.line_count <= MAX_LINE_COUNT)?;
        let (edge, edge_distance) = if paragraph.is_rotated {
            (element.bounds.center_x().min(page.width - element.bounds.center_x())
                <= SIDE_MARGIN_FRACTION * page.width)
                .then_some((Edge::Side, element.bounds.center_y()))?
        } else if element.bounds.bottom <= MARGIN_FRACTION * page.height {
            (Edge::Top, element.bounds.top)
        } else if element.bounds.top >= (1.0 - MARGIN_FRACTION) * page.height {
            (Edge::Bottom, page.height - element.bounds.bottom)
        } else {
            return None;
        };
        let is_artifact = paragraph.role == Some(StructureRole::Artifact);
        let is_separated =
            matches!(element.zone, Zone::Header | Zone::Footer) || is_artifact || edge == Edge::Side;
        let is_large = paragraph.font.size > MAX_SIZE_RATIO * body_font.size
            && paragraph.text.text.chars().any(char::is_alphabetic);
        if is_large && edge == Edge::Top && !is_artifact {
            return None;
        }
        let (keys, template) = create_keys(paragraph, edge, page_index);
        let is_bare_number = parse_page_number(&paragraph.text.text).is_some();
        let is_separated = is_separated || is_bare_number;
        Some(Candidate {
            page_index,
            element_index,
            edge,
            edge_distance,
            em: paragraph.font.size,
            is_separated,
            is_bare_number,
            keys,
            template,
        })
    };
    let mut candidates: Vec<Candidate> =
        page.elements.iter().enumerate().filter_map(create_candidate).collect();
    if candidates.len() > MAX_CANDIDATE_COUNT {
        candidates.sort_by(|first, second| first.edge_distance.total_cmp(&second.edge_distance));
        candidates.truncate(MAX_CANDIDATE_COUNT);
        candidates.sort_by_key(|candidate| candidate.element_index);
    }
    candidates
}

/// Returns a key for the exact text, and one for each reading of a number in it as the page number.
/// The second value is [`Candidate::template`].
fn create_keys(paragraph: &Paragraph, edge: Edge, page_index: usize) -> (Vec<Key>, Option<u64>) {
    let tokens: Vec<&str> = paragraph
        .text
        .text
        .split(|character: char| !character.is_alphanumeric())
        .filter(|token| !token.is_empty())
        .collect();
    let mut keys = vec![Key::Text(edge, FxBuildHasher.hash_one(&tokens))];
    let mut template = None;
    let numbers =
        tokens.iter().enumerate().filter_map(|(index, token)| Some((index, parse_page_number(token)?)));
    for (index, number) in numbers.take(MAX_NUMBER_COUNT) {
        let offset = i64::from(number) - page_index as i64;
        keys.push(Key::Text(edge, FxBuildHasher.hash_one((offset, &tokens[..index], &tokens[index + 1..]))));
        // A page number set apart from a section title marks a running head, although the title changes.
        let is_running_head = (index == 0 || index == tokens.len() - 1)
            && paragraph.line_count == 1
            && (paragraph.has_tab_gap || is_only_bold_word(paragraph, tokens[index]))
            && !ends_sentence(&paragraph.text.text);
        if is_running_head || tokens.len() == 1 {
            keys.push(Key::PageNumberOffset(offset));
        }
        if is_running_head && tokens.len() > 1 {
            template = Some(FxBuildHasher.hash_one((edge, &tokens[..index], &tokens[index + 1..])));
        }
    }
    (keys, template)
}

fn is_only_bold_word(paragraph: &Paragraph, word: &str) -> bool {
    let RichText { text, spans } = &paragraph.text;
    matches!(&spans[..], [span] if span.style.is_bold && text[span.range.clone()] == *word)
}

fn find_repeats(candidates: &[Candidate], page_count: usize) -> Vec<bool> {
    let mut groups: FxHashMap<Key, Vec<usize>> = FxHashMap::default();
    for (index, candidate) in candidates.iter().enumerate() {
        for &key in &candidate.keys {
            groups.entry(key).or_default().push(index);
        }
    }
    let mut is_repeated = vec![false; candidates.len()];
    let mut numbered_templates = FxHashSet::default();
    for (key, group) in &groups {
        let is_frequent = group.len() >= MIN_UNSEPARATED_PAGE_COUNT && 2 * group.len() >= page_count;
        for (position, &index) in group.iter().enumerate() {
            let candidate = &candidates[index];
            for &other_index in &group[position + 1..] {
                let other = &candidates[other_index];
                if other.page_index - candidate.page_index > MAX_PAGE_DISTANCE {
                    break;
                }
                if other.page_index == candidate.page_index
                    || !(is_frequent || (candidate.is_separated && other.is_separated))
                {
                    continue;
                }
                let is_same_position = other.edge == candidate.edge
                    && (other.edge_distance - candidate.edge_distance).abs()
                        <= POSITION_TOLERANCE_EM * candidate.em;
                let is_moved_number =
                    |part: &Candidate| matches!(key, Key::PageNumberOffset(_)) && part.is_bare_number;
                is_repeated[index] |= is_same_position || is_moved_number(candidate);
                is_repeated[other_index] |= is_same_position || is_moved_number(other);
                if is_same_position && matches!(key, Key::PageNumberOffset(_)) {
                    numbered_templates.extend([candidate.template, other.template].into_iter().flatten());
                }
            }
        }
    }
    // A running head that counts with the pages somewhere is one also where the count jumps, as in an excerpt.
    for (candidate, is_repeated) in candidates.iter().zip(&mut is_repeated) {
        *is_repeated |= candidate.is_separated
            && candidate.template.is_some_and(|template| numbered_templates.contains(&template));
    }
    is_repeated
}

/// Returns the element indexes of the `repeated` candidates that no body text separates from their edge.
fn select_outermost(page: &PageLayout, repeated: &[&Candidate]) -> Vec<usize> {
    let is_repeated = |index: usize| repeated.iter().any(|candidate| candidate.element_index == index);
    let is_outermost = |candidate: &&&Candidate| {
        let bounds = page.elements[candidate.element_index].bounds;
        !page.elements.iter().enumerate().any(|(index, other)| {
            let is_further_out = match candidate.edge {
                Edge::Top => other.bounds.bottom <= bounds.top,
                Edge::Bottom => other.bounds.top >= bounds.bottom,
                Edge::Side => false,
            };
            is_further_out && other.zone == Zone::Body && !is_repeated(index)
        })
    };
    repeated.iter().filter(is_outermost).map(|candidate| candidate.element_index).collect()
}
