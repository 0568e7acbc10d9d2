//! Character classes and punctuation tests that several stages share.

/// Stands for a hyphen at a line end until the whole document's vocabulary decides whether it stays.
pub const LINE_END_HYPHEN: char = '\u{ad}';

const SUPERSCRIPT_DIGITS: [char; 10] = ['⁰', '¹', '²', '³', '⁴', '⁵', '⁶', '⁷', '⁸', '⁹'];

pub fn is_right_to_left(character: char) -> bool {
    matches!(character, '\u{590}'..='\u{8ff}' | '\u{fb1d}'..='\u{fdff}' | '\u{fe70}'..='\u{fefc}')
        && !character.is_numeric()
}

pub fn contains_right_to_left(text: &str) -> bool {
    // The UTF-8 forms of these scripts start with a byte that Latin text and its punctuation lack.
    let has_lead_byte =
        text.bytes().fold(false, |has_lead_byte, byte| has_lead_byte | matches!(byte, 0xd6..=0xe0 | 0xef));
    has_lead_byte && text.chars().any(is_right_to_left)
}

pub fn is_hyphen(character: char) -> bool {
    matches!(character, '-' | '\u{2010}' | LINE_END_HYPHEN)
}

pub fn is_checkbox(character: char) -> bool {
    matches!(character, '☐' | '☑' | '☒')
}

/// The signs that make a line a formula: equalities, inequalities, set relations and arrows.
pub fn is_relation(character: char) -> bool {
    matches!(character, '=' | '≠' | '≈' | '≡' | '≅' | '≤' | '≥' | '∈' | '⊂' | '⊆' | '→' | '↦' | '⇒' | '⇔')
}

pub fn is_superscript_digit(character: char) -> bool {
    SUPERSCRIPT_DIGITS.contains(&character)
}

/// Returns the superscript form of a digit, sign or parenthesis.
pub fn convert_to_superscript(character: char) -> Option<char> {
    match character {
        '-' | '−' | '–' => Some('⁻'),
        '+' => Some('⁺'),
        ',' => Some(','),
        '(' => Some('⁽'),
        ')' => Some('⁾'),
        _ => character.to_digit(10).map(|digit| SUPERSCRIPT_DIGITS[digit as usize]),
    }
}

/// Returns the last character before closing quotes, brackets and note references.
pub fn get_final_character(text: &str) -> Option<char> {
    text.chars().rev().find(|&character| {
        !matches!(character, '"' | '\'' | '”' | '’' | '»' | ')' | ']' | '」' | '』' | '）' | '⁽' | '⁾' | ' ')
            && !is_superscript_digit(character)
    })
}

pub fn ends_sentence(text: &str) -> bool {
    matches!(
        get_final_character(text),
        Some('.' | '!' | '?' | ':' | '…' | '。' | '！' | '？' | '：' | '؟' | '।')
    )
}

/// Whether `text` ends in an abbreviation that a number follows, as in "see Fig.".
pub fn ends_with_reference_label(text: &str) -> bool {
    const LABELS: [&str; 14] = [
        "fig.", "figs.", "tab.", "eq.", "eqs.", "sec.", "ch.", "ref.", "no.", "vol.", "p.", "pp.", "abb.",
        "nr.",
    ];
    let last_word = text.rsplit([' ', '(']).next().unwrap_or_default();
    LABELS.iter().any(|label| label.eq_ignore_ascii_case(last_word))
}

pub fn starts_lowercase(text: &str) -> bool {
    text.starts_with(char::is_lowercase)
}

/// Whether `word` can only be in mid-sentence. An email or web address is in lowercase anywhere.
pub fn continues_sentence(word: &str) -> bool {
    starts_lowercase(word) && !word.contains('@') && !word.starts_with("www.")
}

pub fn count_letters(text: &str) -> usize {
    text.chars().filter(|character| character.is_alphabetic()).count()
}

pub fn is_all_uppercase(text: &str) -> bool {
    !text.chars().any(char::is_lowercase) && text.chars().filter(|letter| letter.is_uppercase()).count() > 1
}

/// Parses a Roman numeral below 90 in one letter case. Larger ones collide with words such as "mix" and "cd".
pub fn parse_roman_numeral(text: &str) -> Option<u32> {
    const TENS: [&str; 9] = ["", "x", "xx", "xxx", "xl", "l", "lx", "lxx", "lxxx"];
    const UNITS: [&str; 10] = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
    let consists_of = |digits: &[u8]| text.bytes().all(|byte| digits.contains(&byte));
    if text.is_empty() || !(consists_of(b"ivxl") || consists_of(b"IVXL")) {
        return None;
    }
    TENS.iter().zip(0..).find_map(|(tens, ten_count)| {
        let (head, tail) = text.split_at_checked(tens.len())?;
        let unit_count = UNITS.iter().position(|units| units.eq_ignore_ascii_case(tail))?;
        head.eq_ignore_ascii_case(tens).then_some(ten_count * 10 + unit_count as u32)
    })
}

/// Parses an Arabic or Roman page number.
pub fn parse_page_number(text: &str) -> Option<u32> {
    let is_arabic = text.len() <= 4 && text.bytes().all(|byte| byte.is_ascii_digit());
    if is_arabic { text.parse().ok() } else { parse_roman_numeral(text) }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_sentence_ends_before_quotes_and_note_references() {
        assert!(ends_sentence("he said.”¹²"));
        assert!(!ends_sentence("(see the appendix)"));
    }

    #[test]
    fn roman_numerals_parse_only_in_standard_form() {
        let values = ["xiv", "IX", "xl", "ill", "Xi", ""].map(parse_roman_numeral);
        assert_eq!(values, [Some(14), Some(9), Some(40), None, None, None]);
    }

    #[test]
    fn arabic_digits_have_no_direction() {
        assert!(contains_right_to_left("عام"));
        assert!(!contains_right_to_left("٢٠٢٦"));
    }
}
