//! Replaces characters that name a glyph's shape with the characters that a user would type.

use unicode_normalization::UnicodeNormalization;

use crate::glyph::{SILENT, UNDECODED};

/// Appends the zero or more characters that stand for `character`. All whitespace becomes U+0020.
pub fn push_normalized(character: char, output: &mut Vec<char>) {
    match character {
        ' '..='~' => output.push(character),
        // A soft hyphen that has a glyph is a visible hyphen.
        '\u{AD}' | '\u{2010}' | '\u{2011}' => output.push('-'),
        // The tatweel stretches an Arabic word to justify its line.
        '\u{640}' => output.push(SILENT),
        // Zero-width spaces, direction marks, variation selectors and byte order marks.
        '\u{200B}'
        | '\u{200E}'
        | '\u{200F}'
        | '\u{202A}'..='\u{202E}'
        | '\u{2060}'..='\u{2069}'
        | '\u{FEFF}' => {}
        '\u{FE00}'..='\u{FE0E}' | '\u{E0100}'..='\u{E01EF}' => {}
        // Latin ligatures, Hebrew and Arabic presentation forms, and the radicals that share glyphs with ideographs.
        '\u{FB00}'..='\u{FDFB}'
        | '\u{FE70}'..='\u{FEFC}'
        | '\u{2E80}'..='\u{2FD5}'
        | '\u{F900}'..='\u{FAFF}' => {
            let expansion = std::iter::once(character).nfkc();
            output.extend(expansion.skip_while(|character| *character == ' '));
        }
        // Adobe's private-use characters for small capitals and old-style figures are offset from Latin-1.
        '\u{F730}'..='\u{F739}' | '\u{F761}'..='\u{F77A}' | '\u{F7E0}'..='\u{F7FF}' => {
            output.push(char::from(character as u8));
        }
        '\u{E000}'..='\u{F8FF}' | '\u{FFFE}' | '\u{FFFF}' | '\u{F0000}'.. => output.push(UNDECODED),
        _ if character.is_whitespace() => output.push(' '),
        _ if character.is_control() => {}
        _ => output.push(character),
    }
}

/// Tests for the values that producers map a glyph to when they do not know its character.
pub fn is_placeholder(text: &str) -> bool {
    let is_unknown = |character: char| {
        matches!(character, '\u{FFFD}'..='\u{FFFF}') || (character.is_control() && !character.is_whitespace())
    };
    !text.is_empty() && text.chars().all(is_unknown)
}
