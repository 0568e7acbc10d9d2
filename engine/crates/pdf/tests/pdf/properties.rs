use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use crate::builder::*;

const TOKENS: &[&str] = &[
    "BT",
    "ET",
    "q",
    "Q",
    "cm",
    "Tm",
    "Td",
    "TD",
    "T*",
    "Tj",
    "TJ",
    "'",
    "\"",
    "Tc",
    "Tw",
    "Tz",
    "Ts",
    "Tr",
    "m",
    "l",
    "c",
    "re",
    "h",
    "f",
    "S",
    "W n",
    "w",
    "EMC",
    "/F1 10 Tf",
    "/F1 -7 Tf",
    "/Span << /ActualText (x y) >> BDC",
    "(word) Tj",
    "(a \\302b) Tj",
    "[",
    "]",
    "0",
    "1",
    "-1",
    "0.001",
    "300",
    "99999999999999999999999999999999999999999",
    "1 0 0 1 100 700",
    "0 1 1 0 50 50",
    "0 0 0 0 0 0",
    "(",
    "<",
    "<<",
];

/// Draws one line with drawn spaces, with position adjustments, or glyph by glyph.
fn draw_line(words: &[String], method_index: usize) -> String {
    let line = words.join(" ");
    match method_index {
        0 => format!("{} Tj", encode_utf16(&line)),
        1 => {
            format!("[{}] TJ", words.iter().map(|word| encode_utf16(word)).collect::<Vec<_>>().join(" -600 "))
        }
        _ => line.chars().map(|character| format!("{} Tj ", encode_utf16(&character.to_string()))).collect(),
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn every_word_is_read_once_whatever_the_drawing_method_and_rotation(
        lines in vec((vec("[a-zA-Z0-9éßЖ.,]{1,8}", 1..8), 0..3usize), 1..12),
        rotation in select(&[0, 90, 180, 270][..]),
        copy_count in 1..3usize,
    ) {
        let mut builder = PdfBuilder::default();
        builder.page_entries = format!("/Rotate {rotation}");
        let operators: String = lines.iter().map(|(words, method_index)| draw_line(words, *method_index) + " 0 -12 Td ").collect();
        let expected: Vec<String> = lines.iter().map(|(words, _)| words.join(" ")).collect();
        prop_assert_eq!(builder.set_unicode_font("").read_text(&wrap_text(&operators).repeat(copy_count)), expected.join(" "));
    }

    #[test]
    fn any_operator_sequence_gives_finite_words_without_whitespace(tokens in vec(select(TOKENS), 0..80)) {
        let content = read_content(&wrap_text(&tokens.join(" ")));
        for word in &content.words {
            let text = content.get_word_text(word);
            prop_assert!(!text.is_empty() && !text.contains(char::is_whitespace));
            prop_assert!(word.font_size > 0.0 && word.bounds.width() >= 0.0 && word.bounds.area().is_finite());
        }
        let bounds = content.rules.iter().map(|rule| rule.bounds).chain(content.shapes.iter().map(|shape| shape.bounds));
        prop_assert!(bounds.map(|bounds| bounds.area()).all(f32::is_finite));
    }
}
