//! Converts between the visual order of glyphs and the logical order of Arabic and Hebrew text.

use unicode_normalization::char::is_combining_mark;

use crate::glyph::{Glyph, UNDECODED};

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

/// Appends the text of a word that has right-to-left letters.
pub fn push_in_logical_order(glyphs: &[Glyph], text: &mut String) {
    let mut clusters: Vec<&[Glyph]> = glyphs.chunk_by(|_, next| is_combining_mark(next.character)).collect();
    clusters.sort_by(|first, second| {
        (first[0].start + first[0].end).total_cmp(&(second[0].start + second[0].end))
    });
    let characters = clusters.into_iter().flatten().map(|glyph| glyph.character);
    let visual: Vec<char> =
        characters.filter(|character| *character != ' ' && *character != UNDECODED).collect();
    text.extend(reverse_text(&visual));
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
