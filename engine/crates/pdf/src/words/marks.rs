//! Accents and other marks that are drawn as glyphs of their own.

use unicode_normalization::char::{compose, is_combining_mark};

use super::bidi::is_right_to_left;
use crate::glyph::{Glyph, PageGlyphs};

/// An accent over a capital is raised by about 0.25 em. Text on the next line is further away.
const MAX_ACCENT_SHIFT: f32 = 0.7;
/// A zero-width mark is drawn at the edge of its letter or at most this far from it, in em.
const MAX_MARK_DISTANCE: f32 = 0.5;
/// The ink of a zero-width Hebrew or Arabic mark lies about this far to the right of its origin, in em.
const RIGHT_TO_LEFT_MARK_OFFSET: f32 = 0.15;

/// Moves each mark behind its letter and composes the two where Unicode has one character for them.
pub fn attach_marks(page_glyphs: &mut PageGlyphs) {
    let PageGlyphs { glyphs, runs, .. } = page_glyphs;
    let Some(first_index) = glyphs
        .iter()
        .position(|glyph| get_combining_form(glyph.character).is_some() || glyph.character == '∈')
    else {
        return;
    };
    // `glyphs[..length]` is the output so far, and it never overtakes the input.
    let mut length = first_index;
    let mut early_marks: Vec<char> = Vec::new();
    let mut has_early_space = false;
    for index in first_index..glyphs.len() {
        let glyph = glyphs[index];
        if let Some(mark) = get_combining_form(glyph.character) {
            let font_size = runs[glyph.run_index as usize].font_size;
            let next =
                glyphs[index + 1..].iter().take(3).find(|next| get_combining_form(next.character).is_none());
            let previous_distance =
                glyphs[..length].last().and_then(|base| measure_distance(&glyph, base, font_size));
            let next_distance = next.and_then(|base| measure_distance(&glyph, base, font_size));
            // Spacing accents, right-to-left marks and TeX's negation slash can be drawn before their letters.
            let can_precede = mark != glyph.character || is_right_to_left(mark) || mark == '\u{338}';
            if can_precede
                && next_distance.is_some_and(|next| previous_distance.is_none_or(|previous| next < previous))
            {
                early_marks.push(mark);
                has_early_space |= glyph.follows_space;
                continue;
            }
            if previous_distance.is_some() {
                length = append_mark(glyphs, length, mark);
                continue;
            }
        }
        if let Some(slash) = glyphs[..length].last_mut().filter(|previous| is_struck_out(&glyph, previous)) {
            *slash = Glyph { character: '∉', follows_space: slash.follows_space, ..glyph };
            continue;
        }
        let follows_space = glyph.follows_space | std::mem::take(&mut has_early_space);
        glyphs[length] = Glyph { follows_space, ..glyph };
        length += 1;
        for mark in early_marks.drain(..) {
            length = append_mark(glyphs, length, mark);
        }
    }
    glyphs.truncate(length);
}

/// TeX draws "∉" as an ordinary slash and then "∈" in the same place.
fn is_struck_out(glyph: &Glyph, previous: &Glyph) -> bool {
    (previous.character, glyph.character) == ('/', '∈')
        && (glyph.start..glyph.end).contains(&previous.start.midpoint(previous.end))
}

/// Adds `mark` to the glyph at `length - 1`, and returns the new length.
fn append_mark(glyphs: &mut [Glyph], length: usize, mark: char) -> usize {
    let base = glyphs[length - 1];
    // TeX puts accents on a dotless i.
    let letter = if base.character == 'ı' { 'i' } else { base.character };
    match compose(letter, mark) {
        Some(character) => {
            glyphs[length - 1].character = character;
            length
        }
        None => {
            // The mark ends with its letter, so that the gap to the next letter stays the same.
            glyphs[length] = Glyph { character: mark, start: base.end, follows_space: false, ..base };
            length + 1
        }
    }
}

/// Returns the distance between the centres, or `None` when `mark` is not on `base`.
fn measure_distance(mark: &Glyph, base: &Glyph, font_size: f32) -> Option<f32> {
    let has_ink_after_origin = mark.start == mark.end && is_right_to_left(mark.character);
    let center = (mark.start + mark.end) / 2.0
        + if has_ink_after_origin { RIGHT_TO_LEFT_MARK_OFFSET * font_size } else { 0.0 };
    let is_spacing_accent = !is_combining_mark(mark.character);
    let margin = if is_spacing_accent { 0.0 } else { MAX_MARK_DISTANCE * font_size };
    let is_on_base = (!is_spacing_accent || (base.character.is_alphabetic() && mark.end > mark.start))
        && (mark.baseline - base.baseline).abs() <= MAX_ACCENT_SHIFT * font_size
        && center > base.start - margin
        && center < base.end + margin;
    is_on_base.then(|| (center - (base.start + base.end) / 2.0).abs())
}

#[inline]
fn get_combining_form(character: char) -> Option<char> {
    Some(match character {
        '\0'..='\u{5D}' | 'a'..='z' => return None,
        '`' | 'ˋ' => '\u{300}',
        '´' | 'ˊ' => '\u{301}',
        'ˆ' | '^' => '\u{302}',
        '˜' | '~' => '\u{303}',
        '¯' | 'ˉ' => '\u{304}',
        '˘' => '\u{306}',
        '˙' => '\u{307}',
        '¨' => '\u{308}',
        '˚' => '\u{30A}',
        '˝' => '\u{30B}',
        'ˇ' => '\u{30C}',
        '¸' => '\u{327}',
        '˛' => '\u{328}',
        // The vowel signs of South and Southeast Asian scripts have advances of their own.
        '\u{900}'..='\u{1CFF}' => return None,
        _ if is_combining_mark(character) => character,
        _ => return None,
    })
}
