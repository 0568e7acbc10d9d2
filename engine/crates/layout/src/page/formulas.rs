//! Keeps a formula together: its matrices, cases and limits in one line, and its lines in one paragraph.
//!
//! Typesetters draw a formula from left to right and each stacked part from top to bottom, which is its reading order.

use plainleaf_model::{PageContent, PageMethod};

use super::fragments::{BASELINE_TOLERANCE_EM, Fragment};
use super::lines::{Line, PageLines};
use crate::characters::is_relation;
use crate::element::{Content, Element, MIN_INDENT_EM, Zone};
use crate::marker::is_equation_number;
use crate::text_edits::append_text;

/// A tall parenthesis that is built from pieces has no text, and leaves a gap of about 1.2 em.
const MAX_FIRST_GAP_EM: f32 = 1.4;
/// Between two matrices there are two such parentheses.
const MAX_GAP_EM: f32 = 2.3;
/// A matrix of seven rows reaches this far from its line.
const MAX_REACH_EM: f32 = 4.0;
/// Stacked parts are centered on their line, but a lower limit or a brace's label has no counterpart above.
const MAX_ASYMMETRY_EM: f32 = 0.5;
/// A stacked part can overlap the italic overhang or the subscript before it.
const MAX_OVERLAP_EM: f32 = 0.6;
/// Bounds the search, which keeps a page of any density linear in time.
const MAX_PART_COUNT: usize = 64;
/// A line resumes within this many fragments after a limit or a brace with its label.
const MAX_PENDING_FRAGMENT_COUNT: usize = 8;
/// Variables and functions such as "sin" and "max" have this many letters at most.
const MAX_NAME_LENGTH: usize = 3;
/// The gap between two lines of a formula, of which a stacked part takes the most.
const MAX_LINE_GAP_EM: f32 = 2.6;

/// Joins each fragment that has a relation with the stacked parts beside it. `fragments` is in drawing order.
pub fn join_stacked_parts(page: &PageContent, fragments: Vec<Fragment>) -> Vec<Fragment> {
    if page.method == PageMethod::Ocr || page.is_text_invisible {
        return fragments;
    }
    let mut joined: Vec<Fragment> = Vec::with_capacity(fragments.len());
    let mut remaining = &fragments[..];
    while let [anchor, following @ ..] = remaining {
        let after_count = count_parts(page, anchor, following.iter(), Side::After);
        let before_count = count_parts(page, anchor, joined.iter().rev(), Side::Before);
        let mut line = anchor.clone();
        if after_count + before_count == 0 || !has_relation(page, anchor) {
            joined.push(line);
            remaining = following;
            continue;
        }
        for part in
            joined.drain(joined.len() - before_count..).chain(following[..after_count].iter().cloned())
        {
            line.words = line.words.start.min(part.words.start)..line.words.end.max(part.words.end);
            line.bounds = line.bounds.union(&part.bounds);
        }
        joined.push(line);
        remaining = &following[after_count..];
    }
    joined
}

#[derive(Clone, Copy, PartialEq, Eq)]
enum Side {
    Before,
    After,
}

impl Side {
    /// Returns the near and the far edge of `fragment`, on an axis that points away from the anchor.
    fn get_edges(self, fragment: &Fragment) -> (f32, f32) {
        match self {
            Self::Before => (-fragment.bounds.right, -fragment.bounds.left),
            Self::After => (fragment.bounds.left, fragment.bounds.right),
        }
    }
}

/// Returns how many of `neighbors`, which are ordered away from `anchor`, belong to its line.
fn count_parts<'a>(
    page: &PageContent,
    anchor: &'a Fragment,
    neighbors: impl Iterator<Item = &'a Fragment>,
    side: Side,
) -> usize {
    let em = anchor.font_size;
    let (line_start, anchor_end) = side.get_edges(anchor);
    // `reach` is how far the parts stand out on the side that is met first: above the line when they follow it.
    let (mut count, mut line_end, mut reach, mut previous) = (0, anchor_end, 0.0f32, anchor);
    for (index, part) in neighbors.take(MAX_PART_COUNT).enumerate() {
        let (near, far) = side.get_edges(part);
        let rise = anchor.baseline - part.baseline;
        let is_on_line = rise.abs() <= BASELINE_TOLERANCE_EM * em;
        let max_gap_em = if index == 0 { MAX_FIRST_GAP_EM } else { MAX_GAP_EM };
        let is_beside = near > line_start.max(anchor_end - MAX_OVERLAP_EM * em);
        // A label is drawn after the symbol that it stands under, and only a limit can come before.
        let is_under = near > line_start && (side == Side::After || part.font_size < em);
        if !(is_beside || is_under)
            || !part.is_drawn_next_to(previous)
            || near - line_end > max_gap_em * em
            || rise.abs() > MAX_REACH_EM * em
            || (is_on_line && index == 0)
            || index - count > MAX_PENDING_FRAGMENT_COUNT
        {
            break;
        }
        let offset = if side == Side::After { rise } else { -rise };
        let is_balanced = || -offset < reach + MAX_ASYMMETRY_EM * em || is_tall_symbol(page, part);
        if is_beside && (is_on_line || (index == count && is_balanced())) {
            count = index + 1;
        }
        (line_end, reach, previous) = (line_end.max(far), reach.max(offset), part);
    }
    count
}

fn iter_texts<'a>(page: &'a PageContent, fragment: &Fragment) -> impl Iterator<Item = &'a str> {
    fragment.words.clone().map(|index| page.get_word_text(&page.words[index as usize]))
}

fn has_relation(page: &PageContent, fragment: &Fragment) -> bool {
    !page.words[fragment.words.start as usize].style.is_code
        && iter_texts(page, fragment).any(|text| text.contains(is_relation))
}

/// Tall delimiters and operators hang from an origin at their top, so their baseline is not their line's.
fn is_tall_symbol(page: &PageContent, fragment: &Fragment) -> bool {
    iter_texts(page, fragment)
        .flat_map(str::chars)
        .all(|character| "()[]{}〈〉⟨⟩|∣‖∥∑∏∫∮⋃⋂√".contains(character))
}

/// Whether `line` has a relation and no words, so that it does not wrap like text.
pub fn is_equation(page_lines: &PageLines, line: &Line) -> bool {
    let get_texts = || page_lines.iter_words(line).map(|word| page_lines.page.get_word_text(word));
    let is_word = |text: &str| {
        text.len() > MAX_NAME_LENGTH
            && text.chars().take_while(|character| character.is_alphabetic()).nth(MAX_NAME_LENGTH).is_some()
    };
    !line.font.is_monospaced
        && !get_texts().any(is_word)
        && get_texts().any(|text| text.contains(is_relation))
}

/// Appends to each displayed formula its further lines and its equation number.
pub fn join_formula_lines(elements: &mut Vec<Element>) {
    elements.dedup_by(|next, formula| {
        let Some(separator) = find_separator(formula, next) else { return false };
        if let (Content::Paragraph(first), Content::Paragraph(second)) =
            (&mut formula.content, &mut next.content)
        {
            first.text.text.push(separator);
            append_text(&mut first.text, std::mem::take(&mut second.text));
            first.line_count += second.line_count;
            first.last_line_room = f32::INFINITY;
        }
        formula.bounds = formula.bounds.union(&next.bounds);
        true
    });
}

/// Returns what separates `next` from `formula` in one paragraph, or `None` when it is no part of it.
fn find_separator(formula: &Element, next: &Element) -> Option<char> {
    let (first, second) = (formula.as_paragraph()?, next.as_paragraph()?);
    let em = first.font.size;
    let gap = next.bounds.top - formula.bounds.bottom;
    let separator = if is_equation_number(&second.text.text) {
        (gap < 0.0 && next.bounds.bottom > formula.bounds.top && next.bounds.left > formula.bounds.right)
            .then_some(' ')?
    } else {
        // A further line starts with an operator, under the first one's relation or to the right of it.
        let starts_with_operator = second
            .text
            .text
            .starts_with(|first: char| is_relation(first) || matches!(first, '+' | '−' | '±' | '×'));
        (starts_with_operator
            && (0.0..MAX_LINE_GAP_EM * em).contains(&gap)
            && next.bounds.left > formula.bounds.left - MIN_INDENT_EM * em
            && next.bounds.left < formula.bounds.right)
            .then_some('\n')?
    };
    let is_formula = first.text.text.contains(is_relation)
        && first.marker.is_none()
        && !first.font.is_monospaced
        && !first.is_contents_entry;
    (is_formula && (formula.zone, next.zone) == (Zone::Body, Zone::Body)).then_some(separator)
}
