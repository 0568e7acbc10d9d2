//! What the length and wording of a paragraph say about its being a heading.

use plainleaf_model::StructureRole;

use crate::characters::{count_letters, get_final_character, starts_lowercase};
use crate::element::Paragraph;
use crate::marker::{parse_section_depth, starts_with_caption_label, starts_with_note_word};

/// A heading is a phrase. Only display sizes wrap it over more than three lines.
pub const MAX_LINE_COUNT: u32 = 4;
const MAX_CHARACTER_COUNT: usize = 200;
/// A heading in the very font of the text is a few capitalized words.
const MAX_PLAIN_WORD_COUNT: usize = 6;
/// Title case leaves words up to this length, such as "of" and "with", in lowercase.
const MAX_MINOR_WORD_LENGTH: usize = 4;
/// OCR reads marks in pictures as words of up to three letters.
const MIN_REAL_WORD_LENGTH: usize = 4;
/// A telephone number has at least this many digits, and a date or a range of years fewer.
const MIN_TELEPHONE_DIGIT_COUNT: usize = 9;
/// A postal code is longer than a year.
const MIN_POSTAL_CODE_LENGTH: usize = 5;
/// Symbols that start a note.
const NOTE_SYMBOLS: [char; 3] = ['*', '†', '‡'];

pub fn has_heading_form(paragraph: &Paragraph) -> bool {
    let text = &paragraph.text.text;
    paragraph.line_count <= MAX_LINE_COUNT
        && !paragraph.is_contents_entry
        && !paragraph.is_rotated
        && (text.len() <= MAX_CHARACTER_COUNT || text.chars().count() <= MAX_CHARACTER_COUNT)
        && text.chars().filter(|character| character.is_alphabetic()).nth(1).is_some()
}

pub fn get_section_depth(paragraph: &Paragraph) -> Option<u8> {
    parse_section_depth(paragraph.get_first_word())
}

/// A heading can end in a colon or a question mark, but rarely in one of these.
pub fn ends_clause(text: &str) -> bool {
    matches!(get_final_character(text), Some('.' | ',' | ';' | '。'))
}

pub fn is_caption(paragraph: &Paragraph) -> bool {
    starts_with_caption_label(&paragraph.text.text)
        || paragraph.role == Some(StructureRole::Caption)
        || (paragraph.text.text.starts_with(NOTE_SYMBOLS) && ends_clause(&paragraph.text.text))
        || starts_with_note_word(&paragraph.text.text)
}

/// Whether `text` is a block of lines with a postal code or a telephone number, as under a letterhead.
pub fn is_address(text: &str) -> bool {
    let is_postal_code =
        |word: &str| word.len() >= MIN_POSTAL_CODE_LENGTH && word.bytes().all(|byte| byte.is_ascii_digit());
    let has_telephone_number =
        |line: &str| line.bytes().filter(u8::is_ascii_digit).count() >= MIN_TELEPHONE_DIGIT_COUNT;
    text.contains('\n')
        && (text.split([' ', '\n', ',']).any(is_postal_code) || text.lines().any(has_telephone_number))
}

/// Whether `text` is mostly words, unlike a formula, a row of figures or an address on the web.
pub fn is_phrase(text: &str) -> bool {
    let text = text
        .split_once(' ')
        .filter(|(label, _)| parse_section_depth(label).is_some())
        .map_or(text, |(_, title)| title);
    let is_aside = text.starts_with(['(', '[']) && text.find([')', ']']) == Some(text.len() - 1);
    let is_quotation = text.starts_with(['“', '"', '«'])
        && text.ends_with(['”', '"', '»'])
        && text.split(' ').count() > MAX_PLAIN_WORD_COUNT;
    let visible_count = text.chars().filter(|character| !character.is_whitespace()).count();
    !is_aside
        && !is_quotation
        && 2 * count_letters(text) > visible_count
        && !text.contains(['=', '@', '≤', '≥', '∑', '∫'])
        && !text.contains("://")
}

/// Whether at least a third of `text` is in words that are too long to be misread marks.
pub fn has_real_words(text: &str) -> bool {
    let words = text
        .split(|character: char| !character.is_alphabetic())
        .filter(|word| word.len() >= MIN_REAL_WORD_LENGTH);
    3 * words.map(str::len).sum::<usize>() >= text.len()
}

pub fn is_title_case(text: &str) -> bool {
    let is_title_word = |word: &str| {
        word.starts_with(char::is_uppercase)
            || (word.len() <= MAX_MINOR_WORD_LENGTH && starts_lowercase(word))
    };
    text.split(' ').all(is_title_word)
        && text.split(' ').count() <= MAX_PLAIN_WORD_COUNT
        && text.ends_with(char::is_alphabetic)
        && !text.contains([',', ':', '\n'])
}
