//! Converts between the visual order of glyphs and the logical order of Arabic and Hebrew text.

use plainleaf_model::{PageContent, Word};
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

/// Reorders the text of the right-to-left words of `content`, and the punctuation of the numbers and Latin
/// words that stand among them: ",2024" reads "2024,".
pub fn convert_to_logical_order(content: &mut PageContent) {
    let is_right_to_left_word = |word: &Word| content.get_word_text(word).chars().any(is_right_to_left);
    let has_letters = |word: &Word| content.get_word_text(word).chars().any(char::is_alphabetic);
    let mut text = String::with_capacity(content.text.len());
    for (index, word) in content.words.iter().enumerate() {
        let neighbors = [index.wrapping_sub(1), index + 1].map(|index| content.words.get(index));
        let is_on_line =
            |neighbor: &&Word| neighbor.bounds.vertical_overlap(&word.bounds) > word.font_size / 2.0;
        let mut neighbors =
            neighbors.into_iter().flatten().filter(is_on_line).filter(|word| has_letters(word)).peekable();
        let is_embedded = neighbors.peek().is_some() && neighbors.all(is_right_to_left_word);
        let word_text = content.get_word_text(word);
        if is_embedded || is_right_to_left_word(word) {
            text.extend(reverse_text(&word_text.chars().collect::<Vec<_>>()));
        } else {
            text.push_str(word_text);
        }
    }
    // The words are stored end to end and keep their lengths, so their ranges stay valid.
    content.text = text;
}

/// Reverses right-to-left text, except within numbers and Latin words, and keeps marks after their letters.
/// The operation is its own inverse.
fn reverse_text(characters: &[char]) -> Vec<char> {
    let is_strong =
        |index: usize| characters.get(index).is_some_and(|character| is_left_to_right(*character));
    let is_embedded = |index: usize| {
        let (follows_strong, precedes_strong) = (is_strong(index.wrapping_sub(1)), is_strong(index + 1));
        match characters[index] {
            '.' | ',' | ':' | '/' | '-' | '@' | '_' | '\'' | '’' | '&' | '\u{66B}' | '\u{66C}' => {
                follows_strong && precedes_strong
            }
            '%' | '°' => follows_strong,
            '$' | '€' | '£' | '₪' | '#' => precedes_strong,
            _ => is_strong(index),
        }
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
