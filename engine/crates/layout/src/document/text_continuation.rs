//! Joins the parts of a paragraph or listing that a column break, a page break or a float divides.

use plainleaf_model::is_cjk;

use super::continuation::Transition;
use crate::characters::{ends_sentence, ends_with_reference_label, is_hyphen, is_relation, starts_lowercase};
use crate::element::{Listing, MIN_INDENT_EM, Paragraph};
use crate::marker::{MarkerKind, is_equation_number, starts_with_caption_label};
use crate::text_edits::append_wrapped;

/// Ragged text can leave this much more room than the next word needs.
const MAX_RAGGED_SLACK_EM: f32 = 3.0;
const SPACE_WIDTH_EM: f32 = 0.35;
/// The lines of a paragraph are at most double-spaced.
const MAX_LINE_GAP_EM: f32 = 1.6;
/// A gap this tall inside a sentence holds a picture.
const MIN_PICTURE_HEIGHT_EM: f32 = 6.0;
/// A gap of one blank line is part of a listing. A larger one separates two listings.
const MAX_CODE_GAP_EM: f32 = 2.0;
/// Leading leaves up to half an em between lines.
const MIN_BLANK_LINE_GAP_EM: f32 = 0.7;
/// Indenting a listing again copies it. A limit of a few pages, in bytes, keeps the total time linear.
const MAX_REINDENTED_LENGTH: usize = 10_000;

/// Moves the text of `second` to the end of `first` if it continues there.
pub fn try_append_paragraph(first: &mut Paragraph, second: &mut Paragraph, transition: &Transition) -> bool {
    let is_continued = is_compatible(first, second)
        && is_adjacent(first, second, transition)
        && (continues_sentence(first, second) || continues_flow(first, second, transition));
    if is_continued {
        append_wrapped(&mut first.text, std::mem::take(&mut second.text));
        first.line_count += second.line_count;
        first.last_line_room = second.last_line_room;
    }
    is_continued
}

/// Whether both are running text of one size, and the last line of `first` is full.
fn is_compatible(first: &Paragraph, second: &Paragraph) -> bool {
    let is_running_text =
        |part: &Paragraph| part.heading_level.is_none() && !part.is_contents_entry && !part.has_tab_gap;
    first.last_line_room <= second.first_word_width + MAX_RAGGED_SLACK_EM * second.font.size
        && is_running_text(first)
        && is_running_text(second)
        && !is_numbered_formula(first)
        && (second.marker.is_none() || starts_with_cited_number(second))
        && first.font.has_size_of(&second.font)
        && !starts_with_caption_label(&second.text.text)
}

/// An equation number fills the line, although the formula does not.
fn is_numbered_formula(paragraph: &Paragraph) -> bool {
    let text = &paragraph.text.text;
    paragraph.line_count == 1
        && text.rsplit(' ').next().is_some_and(is_equation_number)
        && text.contains(is_relation)
}

/// A clause starts with a capital after its number. A lowercase word follows a number in a sentence: "3.2 of the Act".
fn starts_with_cited_number(paragraph: &Paragraph) -> bool {
    paragraph.marker.is_some_and(|marker| matches!(marker.kind, MarkerKind::Multilevel { .. }))
        && paragraph.first_line_indent == 0.0
        && paragraph.text.text.split_once(' ').is_some_and(|(_, rest)| starts_lowercase(rest))
}

fn is_adjacent(first: &Paragraph, second: &Paragraph, transition: &Transition) -> bool {
    let em = second.font.size;
    let is_below = transition.gap_below.is_some_and(|gap| {
        gap <= MAX_LINE_GAP_EM * em || (first.line_count > 1 && gap >= MIN_PICTURE_HEIGHT_EM * em)
    });
    // A displayed formula or quotation is indented.
    let is_displayed = transition.indent_change > first.text_indent + MIN_INDENT_EM * em;
    transition.is_next_column || ((is_below || transition.is_interrupted) && !is_displayed)
}

fn continues_sentence(first: &Paragraph, second: &Paragraph) -> bool {
    let (head, tail) = (&first.text.text, &second.text.text);
    if ends_sentence(head) {
        ends_with_reference_label(head) && tail.starts_with(|first: char| first.is_ascii_digit())
    } else {
        starts_lowercase(tail)
            || (starts_with_cited_number(second) && first.marker.is_none())
            || head.ends_with(is_hyphen)
    }
}

/// Decides by geometry where the wording does not: before a capital, a number, or a script without letter case.
fn continues_flow(first: &Paragraph, second: &Paragraph, transition: &Transition) -> bool {
    let em = second.font.size;
    let starts_paragraph = second.first_line_indent >= MIN_INDENT_EM * em
        || second.text.spans.first().is_some_and(|span| span.range.start == 0 && span.style.is_bold)
        || first.font.is_bold != second.font.is_bold;
    if starts_paragraph || transition.is_interrupted {
        return false;
    }
    let is_sentence_open = !ends_sentence(&first.text.text);
    if !transition.is_next_column {
        let is_next_line = transition.gap_below.is_some_and(|gap| gap <= MAX_LINE_GAP_EM * em);
        return is_sentence_open && is_next_line && second.text.text.starts_with(is_cjk);
    }
    // A sentence that ends exactly with a full line ends a paragraph less often than not.
    let is_wrapped = first.last_line_room <= second.first_word_width + SPACE_WIDTH_EM * em
        && second.line_count > 1
        && first.marker.is_none()
        && first.font.id == second.font.id
        && first.element_id == second.element_id;
    transition.has_same_measure && first.line_count > 1 && (is_sentence_open || is_wrapped)
}

/// Appends `next` to `listing` if it continues there, keeping their relative indentation.
pub fn try_append_listing(listing: &mut Listing, next: &Listing, transition: &Transition) -> bool {
    let gap_em = transition.gap_below.map(|gap| gap / next.font_size);
    let is_adjacent = transition.is_next_column || gap_em.is_some_and(|gap_em| gap_em <= MAX_CODE_GAP_EM);
    let outdent = listing.count_spaces(-transition.indent_change);
    if !is_adjacent || (outdent > 0 && listing.text.len() > MAX_REINDENTED_LENGTH) {
        return false;
    }
    if outdent > 0 {
        listing.text = indent_lines(&listing.text, outdent);
    }
    let has_blank_line = gap_em.is_some_and(|gap_em| gap_em > MIN_BLANK_LINE_GAP_EM);
    listing.text.push_str(if has_blank_line { "\n\n" } else { "\n" });
    listing.text.push_str(&indent_lines(&next.text, listing.count_spaces(transition.indent_change)));
    true
}

fn indent_lines(text: &str, space_count: usize) -> String {
    let indent = " ".repeat(space_count);
    text.split_inclusive('\n').flat_map(|line| [if line == "\n" { "" } else { &indent }, line]).collect()
}
