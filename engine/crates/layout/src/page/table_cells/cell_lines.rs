//! Decides where the lines of a cell end, and how each one continues the line above it.

use plainleaf_model::{PageContent, Word};

use super::get_pitch_em;
use crate::characters::{count_letters, starts_lowercase};
use crate::marker::{Marker, is_bullet_glyph, parse_marker};
use crate::page::fragments::MAX_SCRIPT_SIZE_RATIO;

/// Scripts move less than this from their line's baseline, and the next line more.
const MIN_LINE_PITCH_EM: f32 = 0.7;
/// Lines this far apart in a cell are separate paragraphs.
const MIN_PARAGRAPH_PITCH_EM: f32 = 1.9;
/// A narrow cell still holds this many letters. Shorter heads, such as "in" and "any", are words of their own.
const MIN_HEAD_LETTER_COUNT: usize = 5;
/// Bounds the search for a whole word in each direction, which keeps a page of any density linear in time.
const NEARBY_WORD_COUNT: usize = 200;

pub fn share_line(page: &PageContent, first: &Word, second: &Word) -> bool {
    // A scan's text layer has no scripts, and a stroke near a line can double its font size.
    if page.is_text_invisible && first.quarter_turns == 0 {
        return (second.baseline - first.baseline).abs()
            < MIN_LINE_PITCH_EM * first.font_size.min(second.font_size);
    }
    get_pitch_em(first, second) < MIN_LINE_PITCH_EM
}

/// Moves a raised note mark that was listed as a line of its own to its position in `line`.
pub fn sort_raised_words(page: &PageContent, line: &mut [u32]) {
    let get_word = |index: u32| &page.words[index as usize];
    let precedes_its_base = |pair: &[u32]| {
        let (mark, base) = (get_word(pair[0]), get_word(pair[1]));
        mark.quarter_turns == 0
            && mark.font_size < base.font_size * MAX_SCRIPT_SIZE_RATIO
            && mark.baseline < base.baseline
            && mark.bounds.left > base.bounds.center_x()
    };
    if line.windows(2).any(precedes_its_base) {
        line.sort_by(|&first, &second| get_word(first).bounds.left.total_cmp(&get_word(second).bounds.left));
    }
}

/// Whether `line` is a new paragraph or list item after `previous_line`. `labels` are those of all lines of the cell.
pub fn starts_paragraph(page: &PageContent, previous_line: &[u32], line: &[u32], labels: &[Marker]) -> bool {
    let Some(&previous_index) = previous_line.first() else { return false };
    let first = &page.words[line[0] as usize];
    get_pitch_em(&page.words[previous_index as usize], first) >= MIN_PARAGRAPH_PITCH_EM
        || page.get_word_text(first).starts_with(is_bullet_glyph)
        || (labels.len() > 1 && parse_label(page, line).is_some_and(|label| is_in_list(label, labels)))
}

/// Whether `line` starts with the rest of a word that is wider than its cell, which word processors break without
/// a hyphen. The evidence is that no space is drawn, and that the whole word occurs nearby.
pub fn continues_word(page: &PageContent, previous_line: &[u32], line: &[u32]) -> bool {
    let &[head_index] = previous_line else { return false };
    let (head_index, tail_word) = (head_index as usize, &page.words[line[0] as usize]);
    let (head, tail) = (page.get_word_text(&page.words[head_index]), page.get_word_text(tail_word));
    let mut nearby_words =
        page.words[head_index.saturating_sub(NEARBY_WORD_COUNT)..].iter().take(2 * NEARBY_WORD_COUNT);
    !tail_word.follows_space
        && starts_lowercase(tail)
        && head.ends_with(char::is_alphabetic)
        && count_letters(head) >= MIN_HEAD_LETTER_COUNT
        && nearby_words.any(|word| page.get_word_text(word).strip_prefix(head) == Some(tail))
}

/// Returns the list label that starts `line`.
pub fn parse_label(page: &PageContent, line: &[u32]) -> Option<Marker> {
    let [first, _, ..] = line else { return None };
    match page.get_word_text(&page.words[*first as usize]) {
        "-" | "–" | "—" => Some(Marker::bullet('-')),
        word => parse_marker(word),
    }
}

/// One dash or number can start a wrapped line. Several dashes, or numbers that count up, label a list.
fn is_in_list(label: Marker, labels: &[Marker]) -> bool {
    let mut same_kind = labels.iter().filter(|other| other.kind == label.kind);
    if label.is_bullet() {
        same_kind.count() > 1
    } else {
        same_kind.any(|other| other.ordinal.abs_diff(label.ordinal) == 1)
    }
}
