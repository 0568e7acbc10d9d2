//! Converts between the visual order of glyphs and the logical order of Arabic and Hebrew text.

use unicode_normalization::char::is_combining_mark;

use crate::glyph::{Glyph, PageGlyphs};

/// Glyphs of one line are shifted against each other by less than this, in em.
const MAX_BASELINE_SHIFT: f32 = 0.3;

/// Hebrew, Arabic, Syriac, Thaana and N'Ko, without the Arabic digits and number signs, which run left to right.
#[inline]
pub fn is_right_to_left(character: char) -> bool {
    matches!(character, '\u{590}'..='\u{8FF}')
        && !matches!(character, '\u{660}'..='\u{66C}' | '\u{6F0}'..='\u{6F9}')
}

/// Reorders the text of a ligature or an `ActualText` entry like the glyphs around it.
pub fn convert_to_visual_order(characters: &mut Vec<char>) {
    if characters.iter().copied().any(is_right_to_left) {
        *characters = reverse_text(characters);
    }
}

/// Sorts the glyphs of each line with right-to-left letters from left to right, because producers draw such
/// lines in either direction, and in pieces. Returns whether the page has such a line.
pub fn sort_right_to_left_lines(page_glyphs: &mut PageGlyphs) -> bool {
    let PageGlyphs { glyphs, runs, .. } = page_glyphs;
    let has_right_to_left_letter =
        |glyphs: &[Glyph]| glyphs.iter().any(|glyph| is_right_to_left(glyph.character));
    if !has_right_to_left_letter(glyphs) {
        return false;
    }
    let is_same_line = |previous: &Glyph, next: &Glyph| {
        let (previous_run, next_run) = (&runs[previous.run_index as usize], &runs[next.run_index as usize]);
        previous_run.frame == next_run.frame
            && (next.baseline - previous.baseline).abs() <= MAX_BASELINE_SHIFT * next_run.font_size
    };
    for line in glyphs.chunk_by_mut(is_same_line).filter(|line| has_right_to_left_letter(line)) {
        if !line.is_sorted_by(|first, second| first.end <= second.end) {
            // The sort is stable, and a mark ends with its letter, so it stays behind it.
            line.sort_by(|first, second| first.end.total_cmp(&second.end));
            // The order of the spaces is lost, so the gaps alone separate the words.
            line.iter_mut().for_each(|glyph| glyph.follows_space = false);
        }
    }
    true
}

/// Reorders the word at the end of `text`, which begins at the byte offset `start`.
pub fn convert_to_logical_order(text: &mut String, start: usize) {
    if text[start..].chars().any(is_right_to_left) {
        let visual: Vec<char> = text.drain(start..).collect();
        text.extend(reverse_text(&visual));
    }
}

/// Reverses right-to-left text, except within numbers and Latin words, and keeps marks after their letters.
/// The operation is its own inverse.
fn reverse_text(characters: &[char]) -> Vec<char> {
    let is_strong =
        |index: usize| characters.get(index).is_some_and(|character| is_left_to_right(*character));
    let is_embedded = |index: usize| {
        let is_separator =
            matches!(characters[index], '.' | ',' | ':' | '/' | '-' | '@' | '_' | '\u{66B}' | '\u{66C}');
        is_strong(index) || (is_separator && index > 0 && is_strong(index - 1) && is_strong(index + 1))
    };
    let mut reversed = Vec::with_capacity(characters.len());
    let mut end = characters.len();
    for index in (0..characters.len()).rev() {
        let continues_unit = index > 0
            && (is_combining_mark(characters[index]) || (is_embedded(index) && is_embedded(index - 1)));
        if !continues_unit {
            reversed.extend_from_slice(&characters[index..end]);
            end = index;
        }
    }
    reversed
}

fn is_left_to_right(character: char) -> bool {
    character.is_alphanumeric() && !is_right_to_left(character)
}
