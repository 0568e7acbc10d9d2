//! Lexical classes of words.

use plainleaf_model::{is_cjk, is_hangul};

/// A unit or a month beside a number ("12 kg", "3 Jan") has at most this many letters.
const MAX_UNIT_LETTER_COUNT: usize = 3;
/// A variable has a letter and an index at most.
const MAX_VARIABLE_LETTER_COUNT: usize = 2;

/// Labels that open a caption when a number follows them.
const CAPTION_LABELS: [&str; 16] = [
    "example",
    "listing",
    "table",
    "tab.",
    "figure",
    "fig.",
    "exhibit",
    "chart",
    "tabelle",
    "tableau",
    "tabla",
    "tabella",
    "tabela",
    "tabel",
    "abbildung",
    "figura",
];

/// Labels that open a note under a table when a colon or period follows them.
const NOTE_LABELS: [&str; 8] = ["source", "sources", "note", "notes", "quelle", "fuente", "fonte", "nota"];

/// Words that cannot end a label, so the next line continues it.
const CONNECTIVES: [&str; 14] =
    ["and", "or", "of", "the", "for", "to", "in", "on", "with", "by", "from", "at", "per", "&"];

/// Whether `words` form a number, date or amount, or the dash that stands for a missing one.
pub fn is_value<'a>(words: impl IntoIterator<Item = &'a str>) -> bool {
    let (mut digit_count, mut letter_count, mut has_dash) = (0, 0, false);
    for character in words.into_iter().flat_map(str::chars) {
        if character.is_ascii_digit() {
            digit_count += 1;
        } else if character.is_alphabetic() {
            letter_count += 1;
            if letter_count > MAX_UNIT_LETTER_COUNT {
                return false;
            }
        } else {
            digit_count += usize::from(character.is_numeric());
            has_dash |= matches!(character, '-' | '–' | '—' | '−');
        }
    }
    digit_count > 0 || (has_dash && letter_count == 0)
}

/// Whether `word` is digits with punctuation only.
pub fn is_number(word: &str) -> bool {
    word.bytes().any(|byte| byte.is_ascii_digit()) && !word.chars().any(char::is_alphabetic)
}

/// Whether `word` is a whole date or amount, such as "2026-03-01" or "3,000", and not a group of digits.
pub fn is_punctuated_number(word: &str) -> bool {
    word.starts_with(|character: char| character.is_ascii_digit())
        && word.ends_with(|character: char| character.is_ascii_digit())
        && word.contains([',', '.', '-', '/'])
}

/// Whether `word` is a year or starts with one, as in "2003–04". Years label columns more often than they fill them.
pub fn is_year(word: &str) -> bool {
    let digit_count = word.bytes().take_while(u8::is_ascii_digit).count();
    digit_count == 4
        && (word.starts_with("19") || word.starts_with("20"))
        && !word.contains('.')
        && word.len() < 10
}

/// Whether `word` is a time of day, such as "14:05".
pub fn is_time(word: &str) -> bool {
    matches!(word.as_bytes(), [b'0'..=b'9', .., b':', b'0'..=b'5', b'0'..=b'9'])
}

pub fn is_currency_sign(word: &str) -> bool {
    matches!(word, "$" | "€" | "£" | "¥" | "₹")
}

/// Symbol fonts map their bullets into the private use area.
pub fn is_bullet(word: &str) -> bool {
    let mut characters = word.chars();
    let is_symbol = matches!(
        characters.next(),
        Some('•' | '◦' | '▪' | '■' | '●' | '○' | '‣' | '·' | '➢' | '►' | '❖' | '\u{e000}'..='\u{f8ff}')
    );
    is_symbol && characters.next().is_none()
}

/// Whether `word` can label a list item, clause or footnote: "1.", "(a)", "[12]", "3.1", "iv)" or a symbol.
pub fn is_list_label(word: &str) -> bool {
    let core = word.trim_matches(['(', ')', '[', ']', '.', ':']);
    let is_numbering = core.split('.').all(|part| {
        part.chars().count() <= 1 || (part.len() <= 3 && part.bytes().all(|byte| byte.is_ascii_digit()))
    });
    is_numbering || is_roman_numeral(core) || (word.starts_with('[') && word.ends_with(']'))
}

pub fn is_roman_numeral(word: &str) -> bool {
    !word.is_empty() && word.bytes().all(|byte| b"ivxIVX".contains(&byte))
}

/// Returns the number of dots in `word` when it consists of nothing else.
pub fn count_leader_dots(word: &str) -> Option<usize> {
    word.chars().try_fold(0, |dot_count, character| match character {
        '.' | '·' | '․' => Some(dot_count + 1),
        '…' => Some(dot_count + 3),
        _ => None,
    })
}

/// Whether `word` is a line typed with hyphens or equals signs. Up to three hyphens stand for a missing value.
pub fn is_typed_rule(word: &str) -> bool {
    word.len() > 3 && word.chars().all(|character| matches!(character, '-' | '=' | '─' | '+')) && word != "─"
}

pub fn is_bar(word: &str) -> bool {
    word == "|"
}

/// Whether a line whose first words are `first` and `second` is a caption or a note.
pub fn starts_caption_or_note(first: &str, second: Option<&str>) -> bool {
    let is_any_of = |word: &str, labels: &[&str]| labels.iter().any(|label| word.eq_ignore_ascii_case(label));
    let is_numbered = second.is_some_and(|word| {
        word.bytes().any(|byte| byte.is_ascii_digit()) || is_roman_numeral(word.trim_end_matches(['.', ':']))
    });
    (is_numbered && is_any_of(first, &CAPTION_LABELS))
        || first.strip_suffix([':', '.']).is_some_and(|label| is_any_of(label, &NOTE_LABELS))
}

/// Whether a line that ends with `word` must continue on the next line.
pub fn ends_incomplete(word: &str) -> bool {
    (word.len() > 1 && word.ends_with([',', '-', '/', '\u{ad}'])) || CONNECTIVES.contains(&word)
}

pub fn starts_lowercase(word: &str) -> bool {
    word.starts_with(char::is_lowercase)
}

/// Whether `character` occurs in formulas but rarely in cells.
pub fn is_mathematical(character: char) -> bool {
    matches!(character, '=' | '←'..='⇿' | '∀'..='∑' | '∓'..='≣' | '≦'..='⋿' | '⟨'..='⟿' | '\u{1d400}'..='\u{1d7ff}')
}

pub fn ends_sentence(word: &str) -> bool {
    word.ends_with(['.', '?', '!']) && !is_number(word)
}

/// Whether `word` can be a page number, alone or in an index entry's list.
pub fn is_page_number(word: &str) -> bool {
    let word = word.trim_end_matches(',');
    is_roman_numeral(word) || (word.len() <= 4 && word.bytes().all(|byte| byte.is_ascii_digit()))
}

/// Whether `word` has too many letters to be a variable. One ideograph or syllable block is a word.
pub fn is_word(word: &str) -> bool {
    let letters = word.chars().filter(|character| character.is_alphabetic());
    letters
        .enumerate()
        .any(|(index, letter)| index >= MAX_VARIABLE_LETTER_COUNT || is_cjk(letter) || is_hangul(letter))
}

/// Whether `word` ends with two decimals, as an amount of money does.
pub fn is_amount(word: &str) -> bool {
    matches!(word.as_bytes(), [.., b'0'..=b'9', b'.' | b',', b'0'..=b'9', b'0'..=b'9'])
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn amounts_dates_and_dashes_are_values() {
        for text in ["1,204.50", "(4.7)", "12 kg", "3 Jan 2026", "—"] {
            assert!(is_value(text.split(' ')), "{text}");
        }
    }

    #[test]
    fn a_label_with_a_number_is_not_a_value() {
        assert!(!is_value(["Order", "1002"]));
    }

    #[test]
    fn a_caption_label_needs_a_number() {
        assert!(starts_caption_or_note("Table", Some("4.")));
        assert!(!starts_caption_or_note("Table", Some("lamp")));
    }

    #[test]
    fn a_note_label_needs_punctuation() {
        assert!(starts_caption_or_note("SOURCE:", None));
        assert!(!starts_caption_or_note("Source", None));
    }

    #[test]
    fn numbering_styles_are_list_labels() {
        for word in ["1.", "(a)", "[12]", "3.1.2", "iv)", "–"] {
            assert!(is_list_label(word), "{word}");
        }
    }
}
