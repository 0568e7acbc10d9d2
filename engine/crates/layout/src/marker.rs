//! Recognizes the labels that start list items, numbered headings and captions.

use crate::characters::{parse_page_number, parse_roman_numeral};

/// The style of a list label. Items of one list share it.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum MarkerKind {
    Bullet(char),
    /// "3.", "3)", "(3)" or "[3]".
    Decimal(Delimiter),
    /// "3.1" has a depth of 2.
    Multilevel {
        depth: u8,
    },
    Letter {
        delimiter: Delimiter,
        is_uppercase: bool,
    },
    Roman {
        delimiter: Delimiter,
        is_uppercase: bool,
    },
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Delimiter {
    Period,
    Parenthesis,
    Parentheses,
    Brackets,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Marker {
    pub kind: MarkerKind,
    /// The position in the sequence: 3 for "3.", "c)", "iii." and "2.3". 0 for a bullet.
    pub ordinal: u32,
}

impl Marker {
    pub const fn bullet(character: char) -> Self {
        Self { kind: MarkerKind::Bullet(character), ordinal: 0 }
    }

    pub fn is_bullet(&self) -> bool {
        matches!(self.kind, MarkerKind::Bullet(_))
    }
}

/// Stands for a bullet that is a shape, and so is not in the text.
pub const SHAPE_BULLET: char = '\u{fffc}';

/// Words that start the caption of a picture when a number follows.
const FIGURE_LABELS: [&str; 17] = [
    "figure",
    "fig",
    "chart",
    "graph",
    "diagram",
    "exhibit",
    "plate",
    "photo",
    "image",
    "map",
    "scheme",
    "illustration",
    "abbildung",
    "abb",
    "figura",
    "рис",
    "그림",
];
/// Words that start the caption of a table or listing when a number follows.
const TABLE_LABELS: [&str; 9] =
    ["table", "tab", "listing", "tabelle", "tableau", "tabla", "tabella", "таблица", "표"];

/// Words that start a note under a table or figure.
const NOTE_WORDS: [&str; 4] = ["source:", "sources:", "note:", "notes:"];

/// Words that name a division of a book when a number follows.
const DIVISION_LABELS: [&str; 12] = [
    "chapter",
    "part",
    "section",
    "appendix",
    "annex",
    "unit",
    "lesson",
    "module",
    "article",
    "kapitel",
    "chapitre",
    "capítulo",
];

/// Glyphs that are a bullet wherever they start a line. Symbol fonts map theirs to the private use area.
pub fn is_bullet_glyph(character: char) -> bool {
    matches!(character,
        '•' | '·' | '‣' | '⁃' | '∙' | '⚫' | '⚬' | '⬤' | '・' | '■'..='◿' | '★' | '☆' | '♦' | '✓' | '✔'
        | '✦'..='❖' | '➔'..='➾' | '\u{e000}'..='\u{f8ff}')
}

/// Parses `word`, the first word of a line, as a list label.
pub fn parse_marker(word: &str) -> Option<Marker> {
    let mut characters = word.chars();
    let first = characters.next()?;
    if characters.next().is_none() {
        return (is_bullet_glyph(first) || matches!(first, '-' | '–' | '−' | '*'))
            .then(|| Marker::bullet(first));
    }
    parse_delimited_label(word).or_else(|| parse_multilevel_label(word))
}

fn parse_delimited_label(word: &str) -> Option<Marker> {
    let (label, delimiter) = if let Some(rest) = word.strip_suffix(')') {
        rest.strip_prefix('(').map_or((rest, Delimiter::Parenthesis), |label| (label, Delimiter::Parentheses))
    } else if let Some(rest) = word.strip_suffix(']') {
        (rest.strip_prefix('[')?, Delimiter::Brackets)
    } else {
        (word.strip_suffix('.')?, Delimiter::Period)
    };
    if let Some(ordinal) = parse_ordinal(label, 3) {
        return Some(Marker { kind: MarkerKind::Decimal(delimiter), ordinal });
    }
    let is_uppercase = label.starts_with(char::is_uppercase);
    match label.as_bytes() {
        [letter] if letter.is_ascii_alphabetic() && !matches!(letter, b'i' | b'I') => Some(Marker {
            kind: MarkerKind::Letter { delimiter, is_uppercase },
            ordinal: u32::from(letter.to_ascii_lowercase() - b'a') + 1,
        }),
        _ => Some(Marker {
            kind: MarkerKind::Roman { delimiter, is_uppercase },
            ordinal: parse_roman_numeral(label)?,
        }),
    }
}

/// Parses "3.1", "3.1.2." and "B.2". Components of two digits at most exclude dates and most amounts.
fn parse_multilevel_label(word: &str) -> Option<Marker> {
    let (first, rest) = word.strip_suffix('.').unwrap_or(word).split_once('.')?;
    let is_appendix_letter = matches!(first.as_bytes(), [b'A'..=b'Z']);
    if !is_appendix_letter && parse_ordinal(first, 2).is_none() {
        return None;
    }
    let (mut depth, mut ordinal) = (1u8, 0);
    for component in rest.split('.') {
        ordinal = parse_ordinal(component, 2)?;
        depth = depth.saturating_add(1);
    }
    Some(Marker { kind: MarkerKind::Multilevel { depth }, ordinal })
}

fn parse_ordinal(label: &str, max_digit_count: usize) -> Option<u32> {
    let is_valid = label.len() <= max_digit_count && label.bytes().all(|byte| byte.is_ascii_digit());
    if is_valid { label.parse().ok() } else { None }
}

/// Returns the depth of a section number: 1 for "7", "7.", "IV." and "A.", 2 for "7.1".
pub fn parse_section_depth(word: &str) -> Option<u8> {
    if parse_ordinal(word, 2).is_some() {
        return Some(1);
    }
    match parse_marker(word)?.kind {
        MarkerKind::Multilevel { depth } => Some(depth),
        MarkerKind::Decimal(Delimiter::Period)
        | MarkerKind::Letter { delimiter: Delimiter::Period, is_uppercase: true }
        | MarkerKind::Roman { delimiter: Delimiter::Period, is_uppercase: true } => Some(1),
        _ => None,
    }
}

/// Whether `text` is a label such as "Chapter 4" or "PART II." and nothing else.
pub fn is_division_label(text: &str) -> bool {
    text.trim_end_matches(['.', ':']).split_once(' ').is_some_and(|(label, number)| {
        (parse_page_number(number).is_some() || matches!(number.as_bytes(), [b'A'..=b'Z']))
            && DIVISION_LABELS.iter().any(|known| known.eq_ignore_ascii_case(label))
    })
}

/// Whether `text` is only "(3)" or "(2.1)".
pub fn is_equation_number(text: &str) -> bool {
    text.strip_prefix('(').and_then(|rest| rest.strip_suffix(')')).and_then(parse_section_depth).is_some()
}

/// Whether `text` starts like "Figure 3" or "TABLE IV".
pub fn starts_with_caption_label(text: &str) -> bool {
    read_numbered_label(text)
        .is_some_and(|label| FIGURE_LABELS.iter().chain(&TABLE_LABELS).any(|known| *known == label))
}

pub fn starts_with_figure_label(text: &str) -> bool {
    read_numbered_label(text).is_some_and(|label| FIGURE_LABELS.contains(&label.as_str()))
}

pub fn starts_with_note_word(text: &str) -> bool {
    let first_word = text.split([' ', '\n']).next().unwrap_or_default();
    NOTE_WORDS.iter().any(|word| word.eq_ignore_ascii_case(first_word))
}

/// Returns the first word of `text` in lowercase, if a number follows it.
fn read_numbered_label(text: &str) -> Option<String> {
    let label_end = text.find(|character: char| !character.is_alphabetic()).unwrap_or(text.len());
    let (label, rest) = text.split_at(label_end);
    if !rest.trim_start_matches(['.', ' ']).starts_with(|first: char| !first.is_lowercase()) {
        return None;
    }
    let number = rest.trim_start_matches(['.', ' ']).split([' ', '\n', ':']).next().unwrap_or_default();
    let is_number = number.chars().take(5).any(|character| character.is_ascii_digit())
        || parse_roman_numeral(number.trim_end_matches('.')).is_some();
    is_number.then(|| label.to_lowercase())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn labels_report_their_ordinal() {
        let ordinals = ["3.", "(c)", "iv)", "[12]", "2.5"].map(|word| parse_marker(word).unwrap().ordinal);
        assert_eq!(ordinals, [3, 3, 4, 12, 5]);
    }

    #[test]
    fn words_years_and_dates_are_not_labels() {
        for word in ["o", "often", "e.g.", "2021.", "(2021)", "01.03.2026", "etc."] {
            assert_eq!(parse_marker(word), None, "{word}");
        }
    }

    #[test]
    fn section_depth_counts_components() {
        assert_eq!(["7", "IV.", "B.2", "1.2.3."].map(parse_section_depth), [1, 1, 2, 3].map(Some));
    }

    #[test]
    fn a_caption_label_needs_a_number() {
        assert!(starts_with_caption_label("Fig. 4.2: Capacity"));
        assert!(starts_with_caption_label("TABLE IV"));
        assert!(!starts_with_caption_label("Table of Contents"));
    }
}
